from sqlalchemy.orm import Session

from tsuzuri.users.models import User


def begin_revision(session: Session, *, user_id: str) -> User:
    """Lock the user's row until commit and increment `revision`.

    The lock serializes a user's writes. Revisions therefore commit in order, which lets a sync
    cursor never miss one, and a plan limit checked under the lock cannot be raced.
    """
    user = session.get_one(User, user_id, with_for_update=True, populate_existing=True)
    user.revision += 1
    session.flush()
    return user
