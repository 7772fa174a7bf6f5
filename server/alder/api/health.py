from fastapi import APIRouter

from alder.core.schemas import CamelModel

router = APIRouter(tags=["operations"])


class Health(CamelModel):
    status: str


@router.get("/health")
async def get_health() -> Health:
    """Answer 200 while the process serves requests."""
    return Health(status="ok")
