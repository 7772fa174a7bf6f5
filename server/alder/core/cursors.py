"""Opaque keyset cursors for lists that are ordered by an instant and an id."""

import base64
from datetime import datetime

from pydantic import TypeAdapter

from alder.core.errors import InvalidInputError
from alder.core.schemas import Identifier, Instant

_CURSOR_ADAPTER = TypeAdapter(tuple[Instant, Identifier])


def encode_cursor(instant: datetime, row_id: str) -> str:
    return base64.urlsafe_b64encode(_CURSOR_ADAPTER.dump_json((instant, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, str]:
    try:
        return _CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_input",
            f"cursor={cursor[:80]!r} is not a nextCursor that this server returned.",
            fields={"cursor": "invalid"},
        ) from error
