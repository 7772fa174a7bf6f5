from dataclasses import asdict, replace
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Path
from sqlalchemy.orm import Session

from alder.api.dependencies import CardIdQuery, Context, CurrentCaller
from alder.api.limits_schemas import CreateLimitRequest, SpendLimit, UpdateLimitRequest
from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction
from alder.auth.sessions import Caller
from alder.authorization.card_changes import record_card_change
from alder.cards.models import Card
from alder.cards.service import get_card, lock_open_card
from alder.core.schemas import Identifier, ItemList
from alder.limits import models, service
from alder.limits.usage import get_period_range, get_used_cents
from alder.limits.warnings import get_reached_threshold
from alder.transactions.merchant_search import get_known_merchants

router = APIRouter(prefix="/limits", tags=["limits"])

LimitIdPath = Annotated[Identifier, Path(alias="limitId")]


def _describe_limits(
    session: Session, card_id: str, limits: list[models.SpendLimit], caller: Caller, now: datetime
) -> list[SpendLimit]:
    merchant_ids = [limit.scope_value for limit in limits if limit.scope_type == "merchant"]
    merchants = get_known_merchants(session, card_id=card_id, merchant_ids=merchant_ids)

    def describe_limit(limit: models.SpendLimit) -> SpendLimit:
        period_range = get_period_range(limit.period, now, caller.time_zone)
        used_cents = get_used_cents(
            session,
            card_id=card_id,
            scope_type=limit.scope_type,
            scope_value=limit.scope_value,
            period_range=period_range,
        )
        threshold = get_reached_threshold(limit_cents=limit.amount_cents, used_cents=used_cents)
        return SpendLimit(
            **asdict(service.get_limit_terms(limit)),
            id=limit.id,
            card_id=card_id,
            created_at=limit.created_at,
            used_cents=used_cents,
            is_near_limit=threshold is not None,
            resets_at=period_range.end if period_range else None,
            merchant=merchants.get(limit.scope_value) if limit.scope_type == "merchant" else None,
        )

    return [describe_limit(limit) for limit in limits]


def _lock_limit(session: Session, caller: Caller, limit_id: str) -> tuple[Card, models.SpendLimit]:
    card_id = service.get_limit(session, user_id=caller.user_id, limit_id=limit_id).card_id
    card = lock_open_card(session, user_id=caller.user_id, card_id=card_id)
    # Another request may have changed the limit before the lock was granted.
    return card, service.get_limit(session, user_id=caller.user_id, limit_id=limit_id)


def _record_limit_change(
    session: Session,
    card: Card,
    caller: Caller,
    action: AuditAction,
    limit: SpendLimit,
    now: datetime,
) -> None:
    details = AuditDetails.model_validate(
        {
            "category": limit.scope_value if limit.scope_type == "category" else None,
            "merchant_name": limit.merchant and limit.merchant.name,
            "amount_cents": limit.amount_cents,
            "period": limit.period,
        }
    )
    record_card_change(
        session, card=card, caller=caller, action=action, topic="limits", details=details, now=now
    )


@router.get("")
def list_limits(
    card_id: CardIdQuery, context: Context, caller: CurrentCaller
) -> ItemList[SpendLimit]:
    """List a card's limits, oldest first, each with its usage in the current period."""
    now = context.clock.get_now()
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        limits = service.list_limits(session, card_id=card_id)
        return ItemList(items=_describe_limits(session, card_id, limits, caller, now))


@router.post("", status_code=201)
def create_limit(body: CreateLimitRequest, context: Context, caller: CurrentCaller) -> SpendLimit:
    """Add a limit. A second limit for one scope and period gets 409."""
    now = context.clock.get_now()
    terms = service.LimitTerms(body.scope_type, body.scope_value, body.period, body.amount_cents)
    with context.database.write() as session:
        card = lock_open_card(session, user_id=caller.user_id, card_id=body.card_id)
        limit = service.create_limit(session, card_id=card.id, terms=terms, now=now)
        [response] = _describe_limits(session, card.id, [limit], caller, now)
        _record_limit_change(session, card, caller, "limitCreated", response, now)
    return response


@router.get("/{limitId}")
def get_limit(limit_id: LimitIdPath, context: Context, caller: CurrentCaller) -> SpendLimit:
    """Return a limit with its usage in the current period."""
    now = context.clock.get_now()
    with context.database.read() as session:
        limit = service.get_limit(session, user_id=caller.user_id, limit_id=limit_id)
        [response] = _describe_limits(session, limit.card_id, [limit], caller, now)
    return response


@router.put("/{limitId}", name="replace_limit")
@router.patch("/{limitId}")
def update_limit(
    limit_id: LimitIdPath, body: UpdateLimitRequest, context: Context, caller: CurrentCaller
) -> SpendLimit:
    """Change a limit's scope, period or amount."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card, limit = _lock_limit(session, caller, limit_id)
        saved_terms = service.get_limit_terms(limit)
        terms = replace(saved_terms, **body.model_dump(by_alias=False, exclude_none=True))
        is_changed = terms != saved_terms
        if is_changed:
            service.update_limit(session, limit=limit, terms=terms)
        [response] = _describe_limits(session, card.id, [limit], caller, now)
        if is_changed:
            _record_limit_change(session, card, caller, "limitUpdated", response, now)
    return response


@router.delete("/{limitId}", status_code=204)
def delete_limit(limit_id: LimitIdPath, context: Context, caller: CurrentCaller) -> None:
    """Delete a limit."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card, limit = _lock_limit(session, caller, limit_id)
        [deleted_limit] = _describe_limits(session, card.id, [limit], caller, now)
        session.delete(limit)
        _record_limit_change(session, card, caller, "limitDeleted", deleted_limit, now)
