from tsuzuri.notifications.push_delivery import deliver_pending_pushes


def update_preferences(user, **changes):
    return user.patch("/notifications/preferences", json=changes)


def list_inbox(user):
    """Return (title, body) of each notification, newest first."""
    return [(item["title"], item["body"]) for item in user.get_snapshot()["notifications"]]


def register_push_token(user, token="device-token"):
    body = {"platform": "ios", "token": token}
    user.put("/notifications/push-token", json=body).raise_for_status()


def receive_pushes(context, token="device-token"):
    """Run the worker's push job, then return what was sent to `token` since the last call."""
    deliver_pending_pushes(context)
    return context.adapters.push_sender.pop_messages(token)
