from sqlalchemy import select

from tsuzuri.auth.service import create_user
from tsuzuri.context import AppContext
from tsuzuri.users.models import Language, User

PASSWORD = "tsuzuri-dev-password"


def seed_database(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        if session.scalar(select(User.id).limit(1)) is None:
            for email in ("free@example.com", "premium@example.com"):
                create_user(session, email=email, password=PASSWORD, language=Language.JA)
