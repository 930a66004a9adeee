from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.api.errors import NotFoundError
from tsuzuri.database.base import Base

ModelT = TypeVar("ModelT", bound=Base)


def get_owned(session: Session, model: type[ModelT], *, user_id: str, row_id: str) -> ModelT:
    """Return the row `row_id` of `user_id`. Another user's row is reported as missing."""
    row = session.scalar(select(model).filter_by(user_id=user_id, id=row_id))
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row
