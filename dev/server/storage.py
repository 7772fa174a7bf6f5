"""The dev server's database, and the directory that holds the rest of its state."""

import base64
import json
import secrets
import threading
from pathlib import Path
from typing import Any

from sqlalchemy import Column, MetaData, String, Table, create_engine, inspect, make_url, select

from alder.core.migrations import migrate_database

DEFAULT_DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data"
DEFAULT_DATABASE_URL = f"sqlite:///{DEFAULT_DATA_DIRECTORY / 'alder.db'}"

_INSTANCE_TABLE = Table("dev_server_instance", MetaData(), Column("id", String, primary_key=True))


class UnusableDatabaseError(Exception):
    pass


def _claim_database(database_url: str) -> str:
    """Return the instance id that the dev server wrote when it found the database empty."""
    # A plain engine, because the server's own would switch a foreign SQLite file to WAL.
    engine = create_engine(database_url)
    try:
        with engine.begin() as connection:
            table_names = inspect(connection).get_table_names()
            if not table_names:
                _INSTANCE_TABLE.create(connection)
                connection.execute(_INSTANCE_TABLE.insert().values(id=secrets.token_hex(4)))
            elif _INSTANCE_TABLE.name not in table_names:
                raise UnusableDatabaseError(
                    f"ALDER_DATABASE_URL={engine.url} names a database that the dev server did "
                    "not create. Use an empty database."
                )
            return str(connection.execute(select(_INSTANCE_TABLE.c.id)).scalar_one())
    finally:
        engine.dispose()


def _get_data_directory(database_url: str) -> Path:
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        return DEFAULT_DATA_DIRECTORY
    if url.database is None or url.database in ("", ":memory:"):
        raise UnusableDatabaseError(f"ALDER_DATABASE_URL={url} must name a SQLite file.")
    return Path(url.database).parent


def prepare_storage(database_url: str) -> Path:
    """Claim and migrate the database, and return the state directory that belongs to it alone."""
    data_directory = _get_data_directory(database_url)
    data_directory.mkdir(parents=True, exist_ok=True)
    state_directory = data_directory / f"dev-state-{_claim_database(database_url)}"
    state_directory.mkdir(mode=0o700, exist_ok=True)
    migrate_database(database_url)
    return state_directory


def load_secret(path: Path) -> str:
    """Return the base64 secret at `path`, which the first call generates."""
    if not path.exists():
        path.write_bytes(base64.b64encode(secrets.token_bytes(32)))
    return path.read_text()


class Journal:
    """An append-only file of JSON records, one a line."""

    def __init__(self, path: Path) -> None:
        self._path = path
        self._lock = threading.Lock()
        path.touch()

    def read_records(self) -> list[dict[str, Any]]:
        with self._lock, self._path.open() as file:
            return [json.loads(line) for line in file]

    def append_records(self, *records: dict[str, Any]) -> None:
        with self._lock, self._path.open("a") as file:
            file.write("".join(f"{json.dumps(record)}\n" for record in records))
