"""Which subscriptions a card's rules, or a limit that is not saved yet, would decline."""

from datetime import date, datetime

from sqlalchemy.orm import Session

from alder.authorization.linked_card import LinkedCard
from alder.authorization.simulation import PlannedPurchase, simulate_authorization
from alder.core.local_time import get_day_start, get_local_date
from alder.core.schemas import CamelModel
from alder.core.settings import Settings
from alder.limits.service import LimitTerms
from alder.limits.usage import get_period_range, get_used_cents
from alder.recurring.overview import get_recurring_overview
from alder.rules.decision import exceeds_limit
from alder.rules.types import Category, Channel
from alder.rules.violations import RuleViolation


class SubscriptionCharge(CamelModel):
    """The next charge of an active recurring series."""

    merchant_id: str
    merchant_name: str
    category: Category
    channel: Channel
    amount_cents: int
    due_date: date
    """Today for a charge that is overdue."""


class SubscriptionCheck(SubscriptionCharge):
    violations: list[RuleViolation]
    """Empty if the charge would be approved."""


def _list_next_charges(
    session: Session, *, card_id: str, time_zone: str, now: datetime
) -> list[SubscriptionCharge]:
    today = get_local_date(now, time_zone)
    overview = get_recurring_overview(session, card_id=card_id, time_zone=time_zone, now=now)
    return [
        SubscriptionCharge(
            merchant_id=item.merchant_id,
            merchant_name=item.merchant.name,
            category=item.category,
            channel=item.channel,
            amount_cents=item.expected_amount_cents,
            due_date=max(item.next_expected_at, today),
        )
        for item in overview.items
        if item.is_active and item.next_expected_at and item.channel and item.expected_amount_cents
    ]


def check_subscriptions(
    session: Session, *, card: LinkedCard, settings: Settings, now: datetime
) -> list[SubscriptionCheck]:
    """Simulate each subscription's next charge, the soonest first."""
    checks = []
    for charge in _list_next_charges(session, card_id=card.id, time_zone=card.time_zone, now=now):
        plan = PlannedPurchase(
            amount_cents=charge.amount_cents,
            channel=charge.channel,
            merchant_id=charge.merchant_id,
            date=charge.due_date,
            is_recurring=True,
        )
        decision = simulate_authorization(session, card=card, plan=plan, settings=settings, now=now)
        checks.append(SubscriptionCheck(**dict(charge), violations=list(decision.violations)))
    return checks


def list_charges_over_limit(
    session: Session, *, card_id: str, terms: LimitTerms, time_zone: str, now: datetime
) -> list[SubscriptionCharge]:
    """List the next charges that a limit with `terms` would decline, the soonest first."""

    def is_declined(charge: SubscriptionCharge) -> bool:
        scope_value = charge.category if terms.scope_type == "category" else charge.merchant_id
        if scope_value != terms.scope_value:
            return False
        due_at = get_day_start(charge.due_date, time_zone)
        used_cents = get_used_cents(
            session,
            card_id=card_id,
            scope_type=terms.scope_type,
            scope_value=terms.scope_value,
            period_range=get_period_range(terms.period, due_at, time_zone),
        )
        return exceeds_limit(
            limit_cents=terms.amount_cents, used_cents=used_cents, amount_cents=charge.amount_cents
        )

    charges = _list_next_charges(session, card_id=card_id, time_zone=time_zone, now=now)
    return [charge for charge in charges if is_declined(charge)]
