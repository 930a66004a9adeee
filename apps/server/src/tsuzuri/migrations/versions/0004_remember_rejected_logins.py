"""Remember a rejected login while its connection is disabled."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "connections",
        sa.Column("is_login_rejected", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
