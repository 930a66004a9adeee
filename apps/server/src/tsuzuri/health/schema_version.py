from functools import cache

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from tsuzuri.database.migration import create_alembic_config


@cache
def list_outdated_revisions() -> set[str | None]:
    """Return every known revision but the newest. None stands for an empty database."""
    scripts = ScriptDirectory.from_config(create_alembic_config()).walk_revisions()
    return {None, *(script.revision for script in scripts if not script.is_head)}


def has_pending_migrations(engine: Engine) -> bool:
    """An unknown revision comes from a newer release during a rolling upgrade, and is accepted."""
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision in list_outdated_revisions()
