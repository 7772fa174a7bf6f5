"""Creating, changing and deleting spending limits."""

from dataclasses import asdict, dataclass
from datetime import datetime
from typing import get_args

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.core.errors import ConflictError, InvalidInputError, NotFoundError
from alder.limits.models import LimitWarning, SpendLimit
from alder.rules.types import Category, LimitPeriod, LimitScopeType
from alder.transactions.models import CardMerchant

MIN_LIMIT_CENTS = 100
MAX_LIMIT_CENTS = 10_000_000
MAX_LIMIT_COUNT = 100

_SELECT_LIMITS = (
    select(SpendLimit)
    .where(SpendLimit.card_id == bindparam("card_id"))
    .order_by(SpendLimit.created_at, SpendLimit.id)
)


@dataclass(frozen=True, slots=True)
class LimitTerms:
    scope_type: LimitScopeType
    scope_value: str
    period: LimitPeriod
    amount_cents: int


def get_limit_terms(limit: SpendLimit) -> LimitTerms:
    return LimitTerms(limit.scope_type, limit.scope_value, limit.period, limit.amount_cents)


def get_limit(session: Session, *, user_id: str, limit_id: str) -> SpendLimit:
    limit = session.scalar(
        select(SpendLimit)
        .join(Card)
        .where(SpendLimit.id == limit_id, Card.user_id == user_id)
        .execution_options(populate_existing=True)
    )
    if limit is None:
        raise NotFoundError("limitId", limit_id)
    return limit


def list_limits(session: Session, *, card_id: str) -> list[SpendLimit]:
    return list(session.scalars(_SELECT_LIMITS, {"card_id": card_id}))


def _check_scope(session: Session, *, card_id: str, terms: LimitTerms) -> None:
    if terms.scope_type == "category":
        if terms.scope_value in get_args(Category):
            return
        code, expectation = "unknown_category", f"one of {', '.join(get_args(Category))}"
    else:
        if session.get(CardMerchant, (card_id, terms.scope_value)) is not None:
            return
        code, expectation = "unknown_merchant", "the id of a merchant in the card's history"
    message = f"scopeValue={terms.scope_value!r} must be {expectation}."
    raise InvalidInputError(code, message, fields={"scopeValue": code})


def _check_uniqueness(terms: LimitTerms, other_limits: list[SpendLimit]) -> None:
    key = (terms.scope_type, terms.scope_value, terms.period)
    if any(key == (limit.scope_type, limit.scope_value, limit.period) for limit in other_limits):
        message = f"A limit with scopeValue={terms.scope_value!r}, period={terms.period!r} exists."
        raise ConflictError("limit_exists", message, fields={"period": "limit_exists"})


def create_limit(session: Session, *, card_id: str, terms: LimitTerms, now: datetime) -> SpendLimit:
    """Add a limit to a locked card."""
    _check_scope(session, card_id=card_id, terms=terms)
    limits = list_limits(session, card_id=card_id)
    _check_uniqueness(terms, limits)
    if len(limits) >= MAX_LIMIT_COUNT:
        message = f"The card with cardId={card_id!r} has {MAX_LIMIT_COUNT} limits."
        raise ConflictError("too_many_limits", message)
    limit = SpendLimit(card_id=card_id, created_at=now, **asdict(terms))
    session.add(limit)
    session.flush()
    return limit


def update_limit(session: Session, *, limit: SpendLimit, terms: LimitTerms) -> None:
    """Change a limit of a locked card."""
    _check_scope(session, card_id=limit.card_id, terms=terms)
    limits = list_limits(session, card_id=limit.card_id)
    _check_uniqueness(terms, [other for other in limits if other.id != limit.id])
    limit.scope_type = terms.scope_type
    limit.scope_value = terms.scope_value
    limit.period = terms.period
    limit.amount_cents = terms.amount_cents
    # The warnings that were sent concerned the previous terms.
    session.execute(delete(LimitWarning).where(LimitWarning.limit_id == limit.id))
