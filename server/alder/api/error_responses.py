"""Turns every failure into `{"code", "message", "fields"?}`."""

import re
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from alder.core.errors import AlderError, InvalidInputError, ThrottledError
from alder.core.schemas import CamelModel

MAX_REPORTED_ERROR_COUNT = 10
MAX_REPORTED_VALUE_LENGTH = 60

_SECRET_PARAMETER = re.compile(r"cardnumber|cvv|password|code|token|nonce|certificate", re.I)
# A card number pasted into the wrong field must not be repeated either.
_CARD_NUMBER = re.compile(r"(\d[ -]?){12,}")


class ErrorResponse(CamelModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    """The error code of each invalid request field."""


def create_error_response(error: AlderError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    headers = {}
    if isinstance(error, ThrottledError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, headers)


def _get_parameter_name(problem: dict[str, Any]) -> str:
    location = [str(part) for part in problem["loc"]]
    if problem["type"] == "json_invalid":
        return "body"
    return ".".join(location[1:]) or location[0]


def _describe_problem(problem: dict[str, Any]) -> str:
    name = _get_parameter_name(problem)
    value = problem.get("input")
    is_reportable = (
        name != "body"
        and isinstance(value, str | int | float)
        and not _SECRET_PARAMETER.search(name)
        and not _CARD_NUMBER.search(str(value))
    )
    subject = f"{name}={repr(value)[:MAX_REPORTED_VALUE_LENGTH]}" if is_reportable else name
    return f"{subject}: {problem['msg'].removeprefix('Value error, ')}"


async def _handle_alder_error(_request: Request, error: AlderError) -> JSONResponse:
    return create_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    # FastAPI's own handler repeats the request body, card number and CVV included.
    problems = error.errors()[:MAX_REPORTED_ERROR_COUNT]
    message = "; ".join(_describe_problem(problem) for problem in problems)
    fields = {_get_parameter_name(problem): problem["type"] for problem in problems}
    return create_error_response(InvalidInputError("invalid_input", message, fields=fields))


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error.__cause__, AlderError):
        # FastAPI wraps an error that is raised while it reads the body.
        return create_error_response(error.__cause__)
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return create_error_response(InvalidInputError("invalid_input", f"body: {error.detail}"))
    body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = {"code": "internal_error", "message": "The server failed to handle the request."}
    return JSONResponse(body, HTTPStatus.INTERNAL_SERVER_ERROR)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AlderError)(_handle_alder_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(Exception)(_handle_unexpected_error)
