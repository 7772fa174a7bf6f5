"""Bounds how many requests hash a password at once.

A request waits on the event loop, not on a thread, so a burst of sign-ins leaves the thread pool
and half the cores to authorizations. Users who are already verified have their own semaphore,
so that the burst does not keep them from unlocking the app.
"""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from fastapi import Depends, Request

from alder.core.errors import UnavailableError

MAX_SIGN_IN_HASH_COUNT = min(8, max(1, (os.cpu_count() or 1) // 2))
MAX_VERIFIED_HASH_COUNT = max(1, MAX_SIGN_IN_HASH_COUNT // 2)
QUEUE_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, slots=True)
class HashingSemaphores:
    sign_in: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_SIGN_IN_HASH_COUNT)
    )
    verified: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_VERIFIED_HASH_COUNT)
    )


@asynccontextmanager
async def _hold_semaphore(semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        message = f"No password hash could start within {QUEUE_TIMEOUT_SECONDS} seconds."
        raise UnavailableError("server_busy", message) from None
    try:
        yield
    finally:
        semaphore.release()


async def _limit_sign_in_hashing(request: Request) -> AsyncIterator[None]:
    async with _hold_semaphore(request.app.state.hashing_semaphores.sign_in):
        yield


async def _limit_verified_hashing(request: Request) -> AsyncIterator[None]:
    async with _hold_semaphore(request.app.state.hashing_semaphores.verified):
        yield


SIGN_IN_HASHING_LIMIT = Depends(_limit_sign_in_hashing, scope="function")
VERIFIED_HASHING_LIMIT = Depends(_limit_verified_hashing, scope="function")
