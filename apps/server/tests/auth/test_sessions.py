from datetime import timedelta

import jwt
from sqlalchemy import select

from tests.helpers.api_user import ApiUser
from tests.helpers.identity import build_headers, log_in
from tests.helpers.ledger import get_error
from tsuzuri.auth.cleanup import delete_expired_sessions_and_codes
from tsuzuri.auth.models import AuthSession


def read_claims(user):
    token = user.headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


def test_token_subject_is_the_user_id(user):
    assert read_claims(user)["sub"] == user.id


def test_token_expires_after_30_days(user, time_machine):
    time_machine.shift(timedelta(days=30, minutes=1))

    assert get_error(user.get("/sync")) == (401, "unauthorized")


def test_renewed_token_is_valid_after_the_first_expires(user, time_machine):
    time_machine.shift(timedelta(days=20))
    headers = build_headers(user.post("/auth/renew"))
    time_machine.shift(timedelta(days=20))

    assert user.get("/sync", headers=headers).status_code == 200


def test_logout_revokes_every_token_of_the_session(user):
    renewed_headers = build_headers(user.post("/auth/renew"))

    user.post("/auth/logout").raise_for_status()

    assert user.get("/sync").status_code == 401
    assert user.get("/sync", headers=renewed_headers).status_code == 401


def test_revoked_session_cannot_be_renewed(user):
    user.post("/auth/logout").raise_for_status()

    assert get_error(user.post("/auth/renew")) == (401, "unauthorized")


def test_logout_keeps_other_devices_signed_in(client, user):
    other_device_headers = build_headers(log_in(client, user.email))

    user.post("/auth/logout").raise_for_status()

    assert client.get("/sync", headers=other_device_headers).status_code == 200


def test_token_signed_with_another_secret_is_refused(client, user):
    token = jwt.encode(read_claims(user), jwt.Key.load("x" * 40, "HS256"), "HS256")

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_cleanup_deletes_only_expired_sessions(app, context, time_machine):
    ApiUser(app)
    time_machine.shift(timedelta(days=31))
    active_user = ApiUser(app)

    delete_expired_sessions_and_codes(context)

    with context.session_factory() as session:
        assert session.scalars(select(AuthSession.user_id)).all() == [active_user.id]
