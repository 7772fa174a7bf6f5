"""Questions about what a card would do. They record nothing."""

from typing import Annotated

from fastapi import APIRouter, Query

from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.authorization.linked_card import get_linked_card
from alder.authorization.simulation import PlannedPurchase, simulate_authorization
from alder.cards.service import get_card
from alder.core.schemas import MAX_AMOUNT_CENTS, CamelModel, Identifier
from alder.limits.backtest import LimitBacktest, backtest_limit
from alder.rules.types import DeclineReason, LimitPeriod, LimitScopeType
from alder.rules.violations import RuleViolation

router = APIRouter(prefix="/cards/{cardId}", tags=["card checks"])


class CardCheckResult(CamelModel):
    approved: bool
    decline_reason: DeclineReason | None
    violations: list[RuleViolation]
    is_location_unverified: bool
    """In `nearPhone` mode, the answer assumes that the distance is unknown."""
    uses_override: bool


@router.post("/check")
def check_card(
    card_id: CardIdPath, plan: PlannedPurchase, context: Context, caller: CurrentCaller
) -> CardCheckResult:
    """Return the decision that a planned purchase would get. The balance is not checked."""
    with context.database.read() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        decision = simulate_authorization(
            session,
            card=get_linked_card(session, card.processor_card_id),
            plan=plan,
            settings=context.settings,
            now=context.clock.get_now(),
        )
    return CardCheckResult(
        approved=decision.decline_reason is None,
        decline_reason=decision.decline_reason,
        violations=list(decision.violations),
        is_location_unverified=decision.is_location_unverified,
        uses_override=bool(decision.consumed_override_ids),
    )


@router.get("/limit-backtest")
def get_limit_backtest(
    card_id: CardIdPath,
    scope_type: Annotated[LimitScopeType, Query(alias="scopeType")],
    scope_value: Annotated[Identifier, Query(alias="scopeValue")],
    period: LimitPeriod,
    amount_cents: Annotated[int, Query(alias="amountCents", ge=0, le=MAX_AMOUNT_CENTS)],
    context: Context,
    caller: CurrentCaller,
) -> LimitBacktest:
    """Count the purchases of the last 90 days that a limit would have declined."""
    with context.database.read() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        return backtest_limit(
            session,
            card_id=card.id,
            scope_type=scope_type,
            scope_value=scope_value,
            period=period,
            amount_cents=amount_cents,
            time_zone=caller.time_zone,
            now=context.clock.get_now(),
        )
