import csv

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from tests.helpers.api_user import PASSWORD, ApiUser
from tests.helpers.connections import request_link
from tests.helpers.processes import build_environment
from tests.helpers.profile import update_profile
from tsuzuri import cli
from tsuzuri.accounts.models import Account
from tsuzuri.offers import feed


@pytest.fixture
def export_feed(database_url, tmp_path):
    def run_command():
        output_path = tmp_path / "feed.csv"
        arguments = ["offers", "export-feed", str(output_path)]
        CliRunner().invoke(
            cli.app,
            arguments,
            env=build_environment(DATABASE_URL=database_url),
            catch_exceptions=False,
        )
        return list(csv.DictReader(output_path.read_text().splitlines()))

    return run_command


def test_feed_holds_only_a_pseudonym_and_coarse_tags(user, export_feed):
    update_profile(user, ageBand="30s", householdSize=2)
    request_link(user).raise_for_status()

    [row] = export_feed()

    assert row.pop("pseudonymous_id") != user.id
    assert row == {"tags": "age:30s assets:under_1m household:2 institution:bank"}


@pytest.mark.parametrize(
    ("balance_jpy", "expected_tag"),
    [
        (-1, "assets:under_1m"),
        (999_999, "assets:under_1m"),
        (1_000_000, "assets:1m_to_5m"),
        (30_000_000, "assets:30m_plus"),
    ],
)
def test_total_assets_become_a_band(context, user, export_feed, balance_jpy, expected_tag):
    with context.session_factory.begin() as session:
        session.execute(update(Account).values(balance_jpy=balance_jpy))

    assert export_feed()[0]["tags"] == expected_tag


def test_pseudonym_is_stable_across_exports(user, export_feed):
    [first_row] = export_feed()

    assert export_feed() == [first_row]


def test_feed_omits_a_user_who_withdrew_consent(user, export_feed):
    update_profile(user, bankDataConsent=False)

    assert export_feed() == []


def test_feed_omits_a_deleted_user(user, export_feed):
    user.post("/me/deletion", json={"password": PASSWORD}).raise_for_status()

    assert export_feed() == []


def test_feed_covers_every_batch(app, export_feed, monkeypatch):
    monkeypatch.setattr(feed, "BATCH_SIZE", 2)
    for _ in range(3):
        ApiUser(app)

    assert len(export_feed()) == 3
