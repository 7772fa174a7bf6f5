"""Connections, transaction boundaries and the events that follow a commit."""

import sqlite3
import threading
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from typing import Any, TypeVar

import structlog
from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, Session

Event = TypeVar("Event")

_COMMIT_EVENTS_KEY = "commit_events"
_SQLITE_BUSY_TIMEOUT_SECONDS = 30
_SQLITE_CHECKPOINT_PAGE_COUNT = 4000
_SQLITE_CACHE_KIBIBYTES = 16_000
_POOL_SIZE = 16
_POOL_OVERFLOW = 16

logger = structlog.get_logger()


def _configure_sqlite(connection: sqlite3.Connection, _record: object) -> None:
    # `Database` issues BEGIN itself; the driver would defer it to the first write.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode=WAL")
    connection.execute("PRAGMA synchronous=FULL")
    connection.execute("PRAGMA foreign_keys=ON")
    # A rarer checkpoint writes each hot page once. Commits are durable in the log either way.
    connection.execute(f"PRAGMA wal_autocheckpoint={_SQLITE_CHECKPOINT_PAGE_COUNT}")
    connection.execute(f"PRAGMA cache_size=-{_SQLITE_CACHE_KIBIBYTES}")


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url)
    is_sqlite = url.get_backend_name() == "sqlite"
    engine = create_engine(
        url,
        pool_size=_POOL_SIZE,
        max_overflow=_POOL_OVERFLOW,
        pool_use_lifo=True,
        pool_pre_ping=not is_sqlite,
        hide_parameters=True,
        connect_args={"timeout": _SQLITE_BUSY_TIMEOUT_SECONDS} if is_sqlite else {},
    )
    if is_sqlite:
        event.listen(engine, "connect", _configure_sqlite)
    return engine


class Database:
    """Opens sessions. Services take the session and never commit; `write` commits once."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url)
        self.is_sqlite = self.engine.dialect.name == "sqlite"
        # SQLite has one writer and polls for its lock; waiting in the process is cheaper.
        self._write_lock: AbstractContextManager[object] = (
            threading.Lock() if self.is_sqlite else nullcontext()
        )
        # The writer gives up the interpreter lock at each SQLite call and must win it back from
        # every running reader, so parallel reads would push authorizations past their deadline.
        self._read_lock: AbstractContextManager[object] = (
            threading.Lock() if self.is_sqlite else nullcontext()
        )
        self._listeners: defaultdict[type, list[Callable[[Any], None]]] = defaultdict(list)

    @contextmanager
    def read(self) -> Iterator[Session]:
        """Open a session that takes no write lock and commits nothing. Not reentrant."""
        with self._read_lock, self._open_session(sqlite_begin="BEGIN") as session:
            yield session

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Open a transaction that commits on exit and rolls back on an exception.

        Not reentrant. Run no network call and no password hash inside it.
        """
        with self._write_lock, self._open_session(sqlite_begin="BEGIN IMMEDIATE") as session:
            yield session
            session.commit()
        for commit_event in session.info.get(_COMMIT_EVENTS_KEY, ()):
            self._notify_listeners(commit_event)

    def add_commit_listener(
        self, event_type: type[Event], listener: Callable[[Event], None]
    ) -> None:
        """Call `listener` after each commit that emitted an `event_type`. It must not block."""
        self._listeners[event_type].append(listener)

    def close(self) -> None:
        self.engine.dispose()

    @contextmanager
    def _open_session(self, *, sqlite_begin: str) -> Iterator[Session]:
        with Session(self.engine, expire_on_commit=False) as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql(sqlite_begin)
            yield session

    def _notify_listeners(self, commit_event: object) -> None:
        for listener in self._listeners[type(commit_event)]:
            try:
                listener(commit_event)
            except Exception:
                # The commit stands, so the caller must still get its response.
                logger.exception("commit_listener_failed", event_type=type(commit_event).__name__)


def emit_after_commit(session: Session, commit_event: object) -> None:
    """Pass `commit_event` to its listeners if, and after, `session` commits."""
    session.info.setdefault(_COMMIT_EVENTS_KEY, []).append(commit_event)


def create_upsert(
    session: Session, model: type[DeclarativeBase]
) -> sqlite.Insert | postgresql.Insert:
    """Return an INSERT that offers `on_conflict_do_nothing` and `on_conflict_do_update`."""
    is_sqlite = session.get_bind().dialect.name == "sqlite"
    return sqlite.insert(model) if is_sqlite else postgresql.insert(model)
