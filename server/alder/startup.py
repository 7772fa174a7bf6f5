"""What commands and server processes open at start. A failure exits with a readable message."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib.util import find_spec

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import ArgumentError, DatabaseError

from alder.adapters.event_bus import EventBus, InMemoryEventBus
from alder.adapters.redis_event_bus import RedisEventBus
from alder.core.database import Database
from alder.core.migrations import create_alembic_config
from alder.core.settings import BrokerSettings, DatabaseSettings


def _describe_setting_problem(problem: ErrorDetails) -> str:
    message = problem["msg"].removeprefix("Value error, ")
    if not problem["loc"]:
        return message
    variable = f"ALDER_{problem['loc'][0]}".upper()
    if problem["type"] == "missing":
        return f"{variable} is not set"
    return message if variable in message else f"{variable}: {message}"


@contextmanager
def exit_on_invalid_settings() -> Iterator[None]:
    """Name each invalid environment variable, never its value, and exit with status 1."""
    try:
        yield
    except ValidationError as error:
        lines = [f"  {_describe_setting_problem(problem)}" for problem in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


@contextmanager
def exit_on_unusable_database() -> Iterator[None]:
    try:
        yield
    except (ArgumentError, DatabaseError) as error:
        raise SystemExit(f"Cannot use ALDER_DATABASE_URL: {error.args[0]}") from None


def open_migrated_database(database_url: str) -> Database:
    """Open the database, or exit with status 1 unless it has the newest schema."""
    with exit_on_unusable_database():
        database = Database(database_url)
        with database.engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()

    newest = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    if revision != newest:
        database.close()
        raise SystemExit(
            f"The database at ALDER_DATABASE_URL has schema revision {revision}, not {newest}. "
            "Run `alder migrate`."
        )
    return database


def open_configured_database() -> Database:
    return open_migrated_database(DatabaseSettings().database_url)


def load_broker_settings() -> BrokerSettings:
    with exit_on_invalid_settings():
        return BrokerSettings()


def create_event_bus(settings: BrokerSettings) -> EventBus:
    if settings.broker_url is None:
        return InMemoryEventBus()
    return RedisEventBus(settings.broker_url, prefix=settings.broker_prefix)


def check_celery_installed() -> None:
    if find_spec("celery") is None:
        raise SystemExit(
            "ALDER_BROKER_URL needs Celery, which is not installed. "
            "Run `pip install -r requirements/worker.txt`."
        )
