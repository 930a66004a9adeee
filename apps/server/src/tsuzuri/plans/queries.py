from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tsuzuri.connections.models import Connection, ConnectionStatus
from tsuzuri.plans.models import PendingConnectionChoice
from tsuzuri.users.models import User


def is_connection_choice_pending(session: Session, user: User) -> bool:
    # Unlinking every disabled connection leaves nothing to choose.
    query = exists().where(
        PendingConnectionChoice.user_id == user.id,
        Connection.user_id == PendingConnectionChoice.user_id,
        Connection.status == ConnectionStatus.DISABLED,
    )
    return session.execute(select(query)).scalar_one()
