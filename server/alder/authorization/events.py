"""The bodies of `POST /processor/events`, told apart by `type`."""

from typing import Annotated, Literal, Self, get_args

from pydantic import AfterValidator, Discriminator, Field, Tag, model_validator

from alder.core.schemas import CalendarDate, CamelModel, Identifier
from alder.rules.regions import normalize_destination
from alder.transactions.messages import (
    OptionalIdentifier,
    OptionalText,
    ProcessorMessageFields,
    TransactionEvent,
    TransactionEventType,
)


class RiskFlaggedEvent(ProcessorMessageFields):
    type: Literal["risk.flagged"]
    transaction_id: OptionalIdentifier = None


class CardClosedEvent(ProcessorMessageFields):
    type: Literal["card.closed"]


class WalletUpdatedEvent(ProcessorMessageFields):
    type: Literal["wallet.updated"]
    token_id: Identifier
    wallet: Literal["apple", "google"]
    status: Literal["active", "pending", "suspended", "removed"]
    device_name: OptionalText = None


class TravelNoticeFiledEvent(ProcessorMessageFields):
    """A later event with the same `noticeId` replaces the notice."""

    type: Literal["travelNotice.filed"]
    notice_id: Identifier
    destinations: Annotated[
        list[Annotated[str, AfterValidator(normalize_destination)]],
        Field(min_length=1, max_length=50),
    ]
    start_date: CalendarDate
    end_date: CalendarDate
    is_cancelled: bool = False

    @model_validator(mode="after")
    def _check_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"endDate={self.end_date} is before startDate={self.start_date}")
        return self


class UnknownEvent(CamelModel):
    """Any other `type` is accepted and ignored."""

    type: str


CardEvent = RiskFlaggedEvent | CardClosedEvent | WalletUpdatedEvent | TravelNoticeFiledEvent

_CARD_EVENT_TYPES = ("risk.flagged", "card.closed", "wallet.updated", "travelNotice.filed")


def _get_event_tag(body: object) -> str:
    event_type = body.get("type") if isinstance(body, dict) else None
    if event_type in get_args(TransactionEventType):
        return "transaction"
    return str(event_type) if event_type in _CARD_EVENT_TYPES else "unknown"


ProcessorEvent = Annotated[
    Annotated[TransactionEvent, Tag("transaction")]
    | Annotated[RiskFlaggedEvent, Tag("risk.flagged")]
    | Annotated[CardClosedEvent, Tag("card.closed")]
    | Annotated[WalletUpdatedEvent, Tag("wallet.updated")]
    | Annotated[TravelNoticeFiledEvent, Tag("travelNotice.filed")]
    | Annotated[UnknownEvent, Tag("unknown")],
    Discriminator(_get_event_tag),
]
