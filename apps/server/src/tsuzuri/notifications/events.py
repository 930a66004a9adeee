from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.connections.models import Connection
from tsuzuri.users.models import User


def notify_new_transactions(
    session: Session, user: User, *, connection: Connection, transaction_ids: Sequence[str]
) -> None:
    """Announce one sync's new rows. The caller holds the user's lock."""


def notify_login_error(session: Session, user: User, *, connection: Connection) -> None:
    """Announce that `connection` needs a relink. The caller holds the user's lock."""
