"""Errors that reach a client as `{"code", "message", "fields"?}`."""

from typing import ClassVar


class AlderError(Exception):
    """`code` is stable and translated by the app; `fields` maps a request field to its code."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, *, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(AlderError):
    status_code = 401


class NotFoundError(AlderError):
    """The resource does not exist or belongs to another user; the two are not told apart."""

    status_code = 404

    def __init__(self, parameter: str, value: str) -> None:
        super().__init__("not_found", f"No resource matches {parameter}={value[:80]!r}.")


class ConflictError(AlderError):
    status_code = 409


class TooLargeError(AlderError):
    status_code = 413


class InvalidInputError(AlderError):
    status_code = 422


class ThrottledError(AlderError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(AlderError):
    """A service that the request depends on did not answer."""

    status_code = 503
