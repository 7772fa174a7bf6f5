"""Gives each request an id, one access log line and its share of the metrics."""

import re
import secrets
import time
from http import HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alder.core.metrics import AUTHORIZATION_DURATION, HTTP_RESPONSES

MAX_LOGGED_PATH_LENGTH = 200

_HEADER_NAME = b"x-request-id"
_VALID_REQUEST_ID = re.compile(rb"[\w.=-]{1,64}")

logger = structlog.get_logger()


def _get_request_id(scope: Scope) -> str:
    """Return the id that the proxy or the processor assigned, or a new one."""
    for name, value in scope["headers"]:
        if name == _HEADER_NAME and _VALID_REQUEST_ID.fullmatch(value):
            return str(value.decode())
    return secrets.token_hex(12)


def _record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    HTTP_RESPONSES.labels(status).inc()
    if status == HTTPStatus.OK and scope["path"] == "/processor/authorizations":
        AUTHORIZATION_DURATION.observe(duration_seconds)
    # The query string holds what users search for, so it stays out of the log.
    logger.info(
        "request",
        method=scope["method"],
        path=scope["path"][:MAX_LOGGED_PATH_LENGTH],
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        started_at = time.perf_counter()
        request_id = _get_request_id(scope)
        # Never unbound: the task ends with the request, after Uvicorn has logged any traceback.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR.value

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = int(message["status"])
                message["headers"] = [*message["headers"], (_HEADER_NAME, request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            _record_request(scope, status, time.perf_counter() - started_at)
