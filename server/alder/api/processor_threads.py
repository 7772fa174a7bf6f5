"""The processor's requests have their own threads, so that app traffic cannot use them up."""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from fastapi import Request

from alder.core.database import Database

Result = TypeVar("Result")

# SQLite has one writer. Waiting in the limiter is first come, first served; on the lock it is not.
SQLITE_THREAD_COUNT = 1
POSTGRESQL_THREAD_COUNT = 8


def create_processor_limiter(database: Database) -> CapacityLimiter:
    return CapacityLimiter(SQLITE_THREAD_COUNT if database.is_sqlite else POSTGRESQL_THREAD_COUNT)


async def run_processor_task(request: Request, task: Callable[[], Result]) -> Result:
    return await to_thread.run_sync(task, limiter=request.app.state.processor_limiter)
