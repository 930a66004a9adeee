from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.database.ownership import get_owned
from tsuzuri.imports.models import ImportStatus, StatementImport
from tsuzuri.users.models import User

MAX_LISTED_IMPORTS = 200


def lock_import(session: Session, user: User, *, import_id: str) -> StatementImport:
    statement_import = get_owned(session, StatementImport, user_id=user.id, row_id=import_id)
    session.refresh(statement_import, with_for_update=True)
    return statement_import


def list_started_imports(session: Session, user: User) -> Sequence[StatementImport]:
    query = (
        select(StatementImport)
        .where(StatementImport.user_id == user.id, StatementImport.status != ImportStatus.PREVIEW)
        .order_by(StatementImport.created_at.desc())
        .limit(MAX_LISTED_IMPORTS)
    )
    return session.scalars(query).all()
