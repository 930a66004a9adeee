from sqlalchemy import delete

from tsuzuri.auth.models import AuthSession, OneTimeCode
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext


def delete_expired_sessions_and_codes(context: AppContext) -> None:
    for model in (AuthSession, OneTimeCode):
        with context.engine.begin() as connection:
            connection.execute(delete(model).where(model.expires_at <= get_now()))
