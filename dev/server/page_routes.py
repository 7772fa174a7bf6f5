"""The simulator page, and the data that only it reads."""

from pathlib import Path
from typing import Any

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from alder.core.errors import NotFoundError
from alder.core.schemas import CamelModel, ItemList
from alder.merchants.names import get_display_name
from alder.rules.types import Category
from dev.server.access import require_loopback
from dev.server.demo.merchants import MERCHANTS
from dev.server.simulator import CurrentSimulator

MAX_LISTED_EVENT_COUNT = 200

_PAGE_FILES = {path.name: path for path in Path(__file__).with_name("page").iterdir()}
_PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": "default-src 'self'; img-src data:; frame-ancestors 'none'",
}

router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)])


class ListedMerchant(CamelModel):
    key: str
    name: str
    category: Category
    channel: str
    details: dict[str, Any]


@router.get("")
def get_page() -> FileResponse:
    """Serve the simulator page."""
    return get_page_file("index.html")


@router.get("/page/{name}")
def get_page_file(name: str) -> FileResponse:
    """Serve a script or the style sheet of the simulator page."""
    if name not in _PAGE_FILES:
        raise NotFoundError("name", name)
    return FileResponse(_PAGE_FILES[name], headers=_PAGE_HEADERS)


@router.get("/merchants")
def list_demo_merchants() -> ItemList[ListedMerchant]:
    """List the invented merchants."""
    return ItemList(
        items=[
            ListedMerchant(
                key=key,
                name=get_display_name(merchant.details["name"]),
                category=merchant.category,
                channel=merchant.channel,
                details=merchant.details,
            )
            for key, merchant in MERCHANTS.items()
        ]
    )


@router.get("/cards/{processor_card_id}/events")
def list_recent_events(
    simulator: CurrentSimulator, processor_card_id: str
) -> ItemList[dict[str, Any]]:
    """List the card's latest messages and decisions, in the order in which they were sent."""
    card = simulator.processor.cards.get(processor_card_id)
    if card is None:
        raise NotFoundError("processorCardId", processor_card_id)
    return ItemList(items=card.events[-MAX_LISTED_EVENT_COUNT:])
