"""The WebSocket that tells an open app which of its queries to refetch."""

import asyncio
import time
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from alder.api.dependencies import Context
from alder.api.live_subscriptions import LiveSubscription, LiveSubscriptions
from alder.auth.sessions import Caller, authenticate_token
from alder.context import ServerContext
from alder.core.errors import UnauthorizedError
from alder.core.schemas import RequestModel

AUTHENTICATION_TIMEOUT_SECONDS = 5.0
HEARTBEAT_INTERVAL_SECONDS = 25.0
"""Each heartbeat also checks the session, since a revocation by the CLI may send no event."""

CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_TIMEOUT = 4408

router = APIRouter()


class AuthenticationMessage(RequestModel):
    token: str


def _authenticate_socket(context: ServerContext, token: str) -> Caller:
    with context.database.read() as session:
        return authenticate_token(
            session, token=token, settings=context.settings, now=context.clock.get_now()
        )


async def _receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise UnauthorizedError(
            "unauthorized", 'The first message must be the JSON text {"token": "..."}.'
        ) from None


async def _send_changes(
    websocket: WebSocket, context: ServerContext, subscription: LiveSubscription, token: str
) -> None:
    """Send topics and heartbeats. Raise `UnauthorizedError` once the session has ended."""
    await websocket.send_json({"type": "ready"})
    heartbeat_at = time.monotonic() + HEARTBEAT_INTERVAL_SECONDS
    while True:
        topics = await subscription.take_topics(timeout_seconds=heartbeat_at - time.monotonic())
        is_heartbeat_due = time.monotonic() >= heartbeat_at
        if is_heartbeat_due or "sessions" in topics:
            await run_in_threadpool(_authenticate_socket, context, token)
        if topics:
            await websocket.send_json({"type": "changed", "topics": sorted(topics)})
        if is_heartbeat_due:
            await websocket.send_json({"type": "heartbeat"})
            heartbeat_at = time.monotonic() + HEARTBEAT_INTERVAL_SECONDS


async def _cancel_on_disconnect(websocket: WebSocket, scope: anyio.CancelScope) -> None:
    """Discard the client's further messages until it disconnects."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    scope.cancel()


async def _serve_client(websocket: WebSocket, context: ServerContext) -> None:
    subscriptions: LiveSubscriptions = websocket.app.state.live_subscriptions
    token = await _receive_token(websocket)
    caller = await run_in_threadpool(_authenticate_socket, context, token)
    with subscriptions.subscribe_user(caller.user_id) as subscription, anyio.CancelScope() as scope:
        receiver = asyncio.create_task(_cancel_on_disconnect(websocket, scope))
        try:
            await _send_changes(websocket, context, subscription, token)
        finally:
            receiver.cancel()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, context: Context) -> None:
    """Authenticate by the first message, then send the topics of the user's changes."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_client(websocket, context)
        except UnauthorizedError as error:
            await websocket.close(CLOSE_CODE_UNAUTHORIZED, error.message)
        except TimeoutError:
            reason = f"No token arrived within {AUTHENTICATION_TIMEOUT_SECONDS} seconds."
            await websocket.close(CLOSE_CODE_TIMEOUT, reason)
