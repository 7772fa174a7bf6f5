from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from alder.api.dependencies import Context
from alder.core.errors import UnavailableError
from alder.core.schemas import CamelModel

router = APIRouter(tags=["operations"])


class Health(CamelModel):
    status: str


@router.get("/health")
async def get_health() -> Health:
    """Answer 200 while the process serves requests."""
    return Health(status="ok")


@router.get("/ready")
def get_readiness(context: Context) -> Health:
    """Answer 200 while the database answers, which is all that an authorization needs."""
    try:
        with context.database.read() as session:
            session.execute(select(1))
    except SQLAlchemyError:
        raise UnavailableError("server_busy", "The database does not answer.") from None
    return Health(status="ok")
