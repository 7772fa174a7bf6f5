"""Migrated throwaway databases: SQLite files, or PostgreSQL at ALDER_TEST_POSTGRES_URL."""

import os
import shutil
import uuid
from contextlib import contextmanager

from sqlalchemy import create_engine, make_url

POSTGRES_URL = os.environ.get("ALDER_TEST_POSTGRES_URL")


def _execute_on_postgres(statement):
    engine = create_engine(POSTGRES_URL, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql(statement)
    engine.dispose()


@contextmanager
def create_database(directory, *, template_url=None):
    """Yield the URL of a new database: empty, or a copy of the one at `template_url`."""
    name = f"alder_test_{uuid.uuid4().hex}"
    template_name = template_url and make_url(template_url).database
    if POSTGRES_URL is None:
        path = directory / f"{name}.db"
        if template_name:
            shutil.copy(template_name, path)
        yield f"sqlite:///{path}"
        return

    _execute_on_postgres(f"CREATE DATABASE {name} TEMPLATE {template_name or 'template0'}")
    try:
        yield make_url(POSTGRES_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        _execute_on_postgres(f"DROP DATABASE {name} WITH (FORCE)")
