from collections.abc import Callable

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tsuzuri.context import AppContext
from tsuzuri.users.models import User

logger = structlog.get_logger()


def process_users(
    context: AppContext, operation: Callable[[Session, User], None], *, where: ColumnElement[bool]
) -> None:
    """Call `operation` for each user that matches `where`, in a transaction that locks the user.

    A user who is locked, or whose `operation` fails, is skipped until the next run.
    """
    with context.session_factory() as session:
        user_ids = session.scalars(select(User.id).where(where)).all()
    for user_id in user_ids:
        query = select(User).where(User.id == user_id, where).with_for_update(skip_locked=True)
        try:
            with context.session_factory.begin() as session:
                if user := session.scalar(query):
                    operation(session, user)
        except Exception:
            logger.exception("user_job_failed", user_id=user_id)
