from dev.stand_ins.institution_connector import LOGIN_ID, PASSWORD
from tsuzuri.connections.jobs import sync_due_connections


def request_link(user, institution_id="0005", *, login_id=LOGIN_ID, password=PASSWORD):
    body = {"institutionId": institution_id, "loginId": login_id, "password": password}
    return user.post("/connections", json=body)


def link_institution(user, institution_id="0005", **credentials):
    """Link, run the first sync, and return the connection's id."""
    response = request_link(user, institution_id, **credentials).raise_for_status()
    sync_due_connections(user.context)
    return response.json()["id"]


def refresh_connection(user, connection_id):
    user.post(f"/connections/{connection_id}/refresh").raise_for_status()
    sync_due_connections(user.context)


def add_bank_transaction(user, connection_id, **body):
    """Add a row, dated today by default, at the stand-in institution and sync it."""
    user.post(f"/dev/connections/{connection_id}/transactions", json=body).raise_for_status()
    sync_due_connections(user.context)


def get_connection(user, connection_id):
    connections = user.get_snapshot()["connections"]
    return next(connection for connection in connections if connection["id"] == connection_id)


def list_linked_accounts(user):
    return [account for account in user.get_snapshot()["accounts"] if account["connectionId"]]
