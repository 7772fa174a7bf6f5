"""Checks that end a command or a server process with a readable message."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import ArgumentError, OperationalError

from alder.core.database import Database
from alder.core.migrations import create_alembic_config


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


def open_migrated_database(database_url: str) -> Database:
    """Open the database, or exit with status 1 unless it has the newest schema."""
    try:
        database = Database(database_url)
        with database.engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except (ArgumentError, OperationalError) as error:
        raise SystemExit(f"Cannot open ALDER_DATABASE_URL: {error.args[0]}") from None

    newest = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    if revision != newest:
        database.close()
        raise SystemExit(
            f"The database at ALDER_DATABASE_URL has schema revision {revision}, not {newest}. "
            "Run `alder migrate`."
        )
    return database
