from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tsuzuri.database.migration import load_metadata


def test_migrations_match_the_models(context):
    with context.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []


def test_every_table_stores_four_byte_characters(context):
    query = "SELECT DISTINCT table_collation FROM information_schema.tables"
    with context.engine.connect() as connection:
        collations = connection.exec_driver_sql(
            f"{query} WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
        )
        assert collations.scalars().all() == ["utf8mb4_0900_ai_ci"]
