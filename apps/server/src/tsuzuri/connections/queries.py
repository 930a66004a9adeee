from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.connections.models import Connection
from tsuzuri.connections.schemas import ConnectionResponse
from tsuzuri.users.models import User


def list_connections(session: Session, user: User) -> list[ConnectionResponse]:
    query = select(Connection).where(Connection.user_id == user.id).order_by(Connection.created_at)
    return [ConnectionResponse.model_validate(row) for row in session.scalars(query)]
