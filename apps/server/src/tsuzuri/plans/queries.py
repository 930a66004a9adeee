from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.connections.models import ConnectionStatus
from tsuzuri.connections.schemas import ConnectionResponse
from tsuzuri.plans.models import PendingConnectionChoice
from tsuzuri.users.models import User


def is_connection_choice_pending(
    session: Session, user: User, *, connections: Sequence[ConnectionResponse]
) -> bool:
    """False once the user has chosen, or has unlinked every disabled one of `connections`."""
    has_disabled = any(connection.status == ConnectionStatus.DISABLED for connection in connections)
    return has_disabled and session.get(PendingConnectionChoice, user.id) is not None
