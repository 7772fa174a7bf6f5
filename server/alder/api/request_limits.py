"""Refuses oversized bodies and NUL in URLs before a route sees them."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alder.api.error_responses import create_error_response
from alder.core.errors import InvalidInputError, TooLargeError

MAX_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = 1024 * 1024


def _create_size_error(max_bytes: int) -> TooLargeError:
    return TooLargeError("too_large", f"The request body exceeds {max_bytes} bytes.")


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
            error = InvalidInputError("invalid_input", "The URL must not contain NUL.")
            await create_error_response(error)(scope, receive, send)
            return

        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"].endswith("/logo") else MAX_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await create_error_response(_create_size_error(max_bytes))(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            # A chunked body declares no length.
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise _create_size_error(max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
