"""Who may call the `/dev` routes, and which browser origins may call the server."""

import re
from ipaddress import ip_address

from fastapi import Request
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from alder.core.errors import AlderError

_LOOPBACK_HOST = r"(localhost|127\.0\.0\.1|0\.0\.0\.0|\[::1\])(:\d+)?"
_LOOPBACK_ORIGIN = rf"https?://{_LOOPBACK_HOST}"


class ForbiddenError(AlderError):
    status_code = 403


async def require_loopback(request: Request) -> None:
    """Refuse other machines, and other sites' pages in a browser on this machine."""
    address = request.client.host if request.client else None
    host = request.headers.get("host", "")
    origin = request.headers.get("origin")
    if not (
        address is not None
        and ip_address(address).is_loopback
        and re.fullmatch(_LOOPBACK_HOST, host)
        and (origin is None or re.fullmatch(_LOOPBACK_ORIGIN, origin))
    ):
        raise ForbiddenError(
            "forbidden",
            f"The /dev routes answer loopback clients only: {address=}, {host=}, {origin=}.",
        )


def allow_preview_origins(app: ASGIApp) -> ASGIApp:
    """Wrap the whole application, so that a 500 response has the CORS headers too."""
    return CORSMiddleware(
        app,
        allow_origin_regex=_LOOPBACK_ORIGIN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
