from tsuzuri.billing.jobs import downgrade_expired_plans, verify_due_subscriptions


def buy_in_store(user, status="active"):
    """Return the token of a purchase that the server has not seen yet."""
    response = user.put("/dev/billing/purchase", json={"status": status})
    return response.raise_for_status().json()["token"]


def submit_purchase(user, purchase_token):
    return user.put("/subscription", json={"purchaseToken": purchase_token})


def set_billing_state(user, status):
    user.put("/dev/billing/state", json={"status": status}).raise_for_status()


def get_plan(user):
    return user.get_snapshot()["user"]["plan"]


def run_billing_jobs(context):
    verify_due_subscriptions(context)
    downgrade_expired_plans(context)
