"""Allow once: overrides that waive the rules of one decline."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.cards.service import check_card_active
from alder.controls.models import AuthorizationOverride
from alder.core.errors import ConflictError, NotFoundError
from alder.rules.inputs import Override
from alder.rules.violations import RuleViolation, get_rule_key, is_waivable

OVERRIDE_DURATION = timedelta(minutes=15)

_IS_CURRENT = (AuthorizationOverride.expires_at > bindparam("now")) & (
    AuthorizationOverride.cancelled_at.is_(None)
)
IS_CURRENT_FOR_MERCHANT = (
    (AuthorizationOverride.card_id == bindparam("card_id"))
    & (AuthorizationOverride.merchant_id == bindparam("merchant_id"))
    & _IS_CURRENT
)
"""Binds `card_id`, `merchant_id` and `now`."""


def load_merchant_overrides(
    session: Session, *, card_id: str, merchant_id: str | None, now: datetime
) -> list[Override]:
    parameters = {"card_id": card_id, "merchant_id": merchant_id, "now": now}
    rows = session.scalars(select(AuthorizationOverride).where(IS_CURRENT_FOR_MERCHANT), parameters)
    return [
        Override(
            id=row.id,
            rule_keys=row.rule_keys,
            max_amount_cents=row.max_amount_cents,
            consuming_transaction_id=row.consuming_transaction_id,
        )
        for row in rows
    ]


def list_current_overrides(
    session: Session, *, card_ids: Collection[str], now: datetime
) -> Sequence[AuthorizationOverride]:
    """Return the unexpired, uncancelled overrides, consumed ones included; newest first."""
    return session.scalars(
        select(AuthorizationOverride)
        .where(AuthorizationOverride.card_id.in_(card_ids), _IS_CURRENT)
        .order_by(AuthorizationOverride.created_at.desc()),
        {"now": now},
    ).all()


def get_override(session: Session, *, user_id: str, override_id: str) -> AuthorizationOverride:
    override = session.scalar(
        select(AuthorizationOverride)
        .join(Card)
        .where(AuthorizationOverride.id == override_id, Card.user_id == user_id)
    )
    if override is None:
        raise NotFoundError("overrideId", override_id)
    return override


def find_unused_override(
    session: Session, *, card_id: str, declined_transaction_id: str, now: datetime
) -> AuthorizationOverride | None:
    for override in list_current_overrides(session, card_ids=[card_id], now=now):
        is_unused = override.consuming_transaction_id is None
        if is_unused and override.declined_transaction_id == declined_transaction_id:
            return override
    return None


def _get_waivable_keys(violations: Sequence[RuleViolation]) -> set[str]:
    return {get_rule_key(violation) for violation in violations if is_waivable(violation)}


def covers_decline(
    override: AuthorizationOverride, *, violations: Sequence[RuleViolation], amount_cents: int
) -> bool:
    has_every_rule = _get_waivable_keys(violations) <= set(override.rule_keys)
    return has_every_rule and amount_cents <= override.max_amount_cents


def create_override(
    session: Session,
    *,
    card: Card,
    declined_transaction_id: str,
    merchant_id: str,
    violations: Sequence[RuleViolation],
    max_amount_cents: int,
    replaced_override: AuthorizationOverride | None,
    now: datetime,
) -> AuthorizationOverride:
    """Waive the controls and limits among `violations`, on a locked card."""
    check_card_active(card)
    rule_keys = _get_waivable_keys(violations)
    if not rule_keys:
        raise ConflictError(
            "not_overridable",
            f"No control or limit declined transactionId={declined_transaction_id!r}.",
        )
    if replaced_override:
        # The newer decline does not list the rules that `replaced_override` waived.
        rule_keys.update(replaced_override.rule_keys)
        replaced_override.cancelled_at = now
    override = AuthorizationOverride(
        card_id=card.id,
        merchant_id=merchant_id,
        declined_transaction_id=declined_transaction_id,
        rule_keys=sorted(rule_keys),
        max_amount_cents=max_amount_cents,
        created_at=now,
        expires_at=now + OVERRIDE_DURATION,
    )
    session.add(override)
    session.flush()
    return override


def consume_overrides(
    session: Session, *, override_ids: Collection[str], transaction_id: str
) -> None:
    session.execute(
        update(AuthorizationOverride)
        .where(AuthorizationOverride.id.in_(override_ids))
        .values(consuming_transaction_id=transaction_id)
    )


def cancel_card_overrides(session: Session, *, card_id: str, now: datetime) -> None:
    for override in list_current_overrides(session, card_ids=[card_id], now=now):
        override.cancelled_at = now
