import pytest
from sqlalchemy import func, select

from dev.seed.users import PASSWORD, PREMIUM_EMAIL, seed_database
from tsuzuri.clock import get_today
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def test_seed_gives_a_premium_login_with_synced_connections(context, client):
    seed_database(context)

    login = client.post("/auth/login", json={"email": PREMIUM_EMAIL, "password": PASSWORD}).json()
    client.headers["Authorization"] = f"Bearer {login['token']}"
    snapshot = client.get("/sync").json()["snapshot"]

    assert snapshot["user"]["plan"] == "premium"
    assert [connection["status"] for connection in snapshot["connections"]] == ["ok"] * 4


def test_seed_covers_over_a_year_until_today(context):
    seed_database(context)

    with context.session_factory() as session:
        dates = session.scalars(select(Transaction.date)).all()

    assert max(dates) == get_today()
    assert (max(dates) - min(dates)).days > 365


# On the second date, a suggestion lies in the history that the free user cannot view.
@pytest.mark.parametrize("start_time", ["2026-06-15T03:00:00+00:00", "2027-01-11T03:00:00+00:00"])
def test_seed_leaves_no_merge_suggestion(context, time_machine, start_time):
    time_machine.move_to(start_time)

    seed_database(context)

    with context.session_factory() as session:
        assert session.scalar(select(func.count(Transaction.merge_candidate_id))) == 0


def test_seed_leaves_a_used_database_unchanged(context, user):
    seed_database(context)

    with context.session_factory() as session:
        assert session.scalar(select(func.count(User.id))) == 1
