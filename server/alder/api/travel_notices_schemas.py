from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from alder.core.schemas import CalendarDate, CamelModel, Identifier, RequestModel
from alder.rules.regions import normalize_destination
from alder.travel.service import TravelNoticeStatus

MAX_DESTINATION_COUNT = 10
MAX_NOTE_LENGTH = 200


def _remove_duplicates(destinations: list[str]) -> list[str]:
    return list(dict.fromkeys(destinations))


Destinations = Annotated[
    list[Annotated[str, AfterValidator(normalize_destination)]],
    Field(
        min_length=1,
        max_length=MAX_DESTINATION_COUNT,
        description="ISO 3166 codes: `US-CA` is California and `CA` is Canada.",
    ),
    AfterValidator(_remove_duplicates),
]
Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]


class CreateTravelNoticeRequest(RequestModel):
    card_id: Identifier
    destinations: Destinations
    start_date: CalendarDate
    end_date: CalendarDate
    note: Note | None = None


class UpdateTravelNoticeRequest(RequestModel):
    """An absent field keeps its value. A null or empty `note` removes the note."""

    destinations: Destinations | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    note: Note | None = None
    status: TravelNoticeStatus | None = Field(
        default=None, description="`cancelled` acts as DELETE. The dates decide any other status."
    )


class TravelNotice(CamelModel):
    id: str
    card_id: str
    source: Literal["cardholder", "issuer"]
    destinations: list[str]
    start_date: date
    end_date: date
    note: str | None
    status: TravelNoticeStatus
