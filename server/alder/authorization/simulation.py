"""Will my card work? Runs the real decision on a purchase that has not happened."""

from dataclasses import replace
from datetime import date, datetime, time
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, model_validator
from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from alder.authorization.card_state import load_card_state
from alder.authorization.linked_card import LinkedCard
from alder.core.errors import InvalidInputError, NotFoundError
from alder.core.local_time import get_local_date
from alder.core.schemas import AmountCents, CalendarDate, Identifier, RequestModel
from alder.core.settings import Settings
from alder.rules.decision import Decision, evaluate_authorization
from alder.rules.distance import create_coordinate
from alder.rules.inputs import Purchase
from alder.rules.regions import US, get_destination, normalize_destination, split_destination
from alder.rules.types import Category, Channel
from alder.transactions.models import Transaction

_SELECT_LATEST_TRANSACTION = (
    select(
        Transaction.category,
        Transaction.country,
        Transaction.region,
        Transaction.lat,
        Transaction.lng,
    )
    .where(
        Transaction.card_id == bindparam("card_id"),
        Transaction.merchant_id == bindparam("merchant_id"),
    )
    .order_by(Transaction.occurred_at.desc())
    .limit(1)
)


class PlannedPurchase(RequestModel):
    amount_cents: AmountCents
    channel: Channel
    category: Category | None = None
    merchant_id: Identifier | None = None
    """A seller from the card's history. It supplies the category and the default place."""
    destination: Annotated[str, AfterValidator(normalize_destination)] | None = None
    """`US-CA` or `FR`. The default is the seller's place, or else the first home state."""
    date: CalendarDate | None = None
    """Today by default; never in the past."""
    is_recurring: bool = False

    @model_validator(mode="after")
    def _check_scope(self) -> Self:
        if (self.category is None) == (self.merchant_id is None):
            raise ValueError("exactly one of category and merchantId is required")
        return self


def simulate_authorization(
    session: Session, *, card: LinkedCard, plan: PlannedPurchase, settings: Settings, now: datetime
) -> Decision:
    """Return the decision that `plan` would get if nothing changed until then. Writes nothing."""
    instant = _get_planned_instant(plan.date, card.time_zone, now)
    purchase = _create_purchase(session, card, plan)
    card_state = load_card_state(
        session,
        card=card,
        purchase=purchase,
        occurred_at=instant,
        dated_at=instant,
        settings=settings,
        now=instant,
    )
    return evaluate_authorization(purchase, card_state, instant)


def _get_planned_instant(day: date | None, time_zone: str, now: datetime) -> datetime:
    today = get_local_date(now, time_zone)
    if day is None or day == today:
        return now
    if day < today:
        raise InvalidInputError(
            "invalid_input", f"date={day} is before today, {today}.", fields={"date": "in_past"}
        )
    return datetime.combine(day, time(12), ZoneInfo(time_zone))


def _create_purchase(session: Session, card: LinkedCard, plan: PlannedPurchase) -> Purchase:
    purchase = Purchase(
        transaction_id=None,
        merchant_id=plan.merchant_id,
        amount_cents=plan.amount_cents,
        category=plan.category or "other",
        channel=plan.channel,
        is_recurring=plan.is_recurring,
        country=US,
        region=next(iter(card.home_states), None),
    )
    if plan.merchant_id is not None:
        latest = _get_latest_transaction(session, card.id, plan.merchant_id)
        purchase = replace(
            purchase,
            category=latest.category,
            country=latest.country,
            region=latest.region,
            coordinate=create_coordinate(latest.lat, latest.lng),
        )
    if plan.destination in (None, get_destination(purchase.country, purchase.region)):
        return purchase
    country, region = split_destination(plan.destination)
    return replace(purchase, country=country, region=region, coordinate=None)


def _get_latest_transaction(
    session: Session, card_id: str, merchant_id: str
) -> Row[Category, str, str | None, float | None, float | None]:
    parameters = {"card_id": card_id, "merchant_id": merchant_id}
    row = session.connection().execute(_SELECT_LATEST_TRANSACTION, parameters).first()
    if row is None:
        raise NotFoundError("merchantId", merchant_id)
    return row
