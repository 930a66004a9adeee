import importlib
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, MetaData

from tsuzuri.database.base import Base

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import every domain's `models` module and return the complete schema."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        importlib.import_module(f"tsuzuri.{path.parent.name}.models")
    return Base.metadata


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "tsuzuri:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    config = create_alembic_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
