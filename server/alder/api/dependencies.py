from typing import Annotated

from fastapi import Depends, Path, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alder.auth.sessions import LAST_USED_RESOLUTION, Caller, authenticate_token, record_session_use
from alder.context import ServerContext
from alder.core.errors import UnauthorizedError
from alder.core.schemas import Identifier


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token.")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def authenticate_caller(context: Context, token: BearerToken) -> Caller:
    now = context.clock.get_now()
    with context.database.read() as session:
        caller = authenticate_token(session, token=token, settings=context.settings, now=now)
    if now - caller.last_used_at > LAST_USED_RESOLUTION:
        with context.database.write() as session:
            record_session_use(session, session_id=caller.session_id, now=now)
    return caller


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]

CardIdPath = Annotated[Identifier, Path(alias="cardId")]
CardIdQuery = Annotated[Identifier, Query(alias="cardId")]
OptionalCardIdQuery = Annotated[Identifier | None, Query(alias="cardId")]
