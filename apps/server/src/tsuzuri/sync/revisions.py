from sqlalchemy.orm import Session

from tsuzuri.users.models import User


def increment_revision(session: Session, user: User) -> None:
    """The caller has loaded `user` with FOR UPDATE."""
    user.revision += 1
    session.flush()


def begin_revision(session: Session, *, user_id: str) -> User:
    """Lock the user's row until commit and increment `revision`.

    The lock serializes a user's writes. Revisions therefore commit in order, so a sync cursor
    never skips one, and concurrent requests cannot exceed a plan limit checked under the lock.
    """
    user = session.get_one(User, user_id, with_for_update=True, populate_existing=True)
    increment_revision(session, user)
    return user
