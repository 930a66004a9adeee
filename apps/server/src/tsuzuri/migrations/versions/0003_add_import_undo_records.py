"""Add the records that undoing an import needs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("imports", sa.Column("file_rows", mysql.LONGBLOB(), nullable=True))
    op.add_column("imports", sa.Column("annotations", mysql.LONGBLOB(), nullable=True))
