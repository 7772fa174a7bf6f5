from importlib import import_module
from importlib.resources import files
from typing import Literal

from alembic import context

from alder.core.database import create_database_engine
from alder.core.models import Base, UtcDateTime
from alder.core.settings import DatabaseSettings


def import_models() -> None:
    """Register the tables of every domain with `Base.metadata`."""
    for package in files("alder").iterdir():
        if package.joinpath("models.py").is_file():
            import_module(f"alder.{package.name}.models")


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write plain column types, so that a migration imports nothing from the application."""
    if kind == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        if engine.dialect.name == "sqlite":
            # Without it, each statement commits alone and a failed migration stays half done.
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
    engine.dispose()


import_models()
run_migrations()
