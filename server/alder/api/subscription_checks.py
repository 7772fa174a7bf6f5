from typing import Annotated

from fastapi import APIRouter, Query

from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.authorization.linked_card import get_linked_card
from alder.authorization.subscriptions import (
    SubscriptionCharge,
    SubscriptionCheck,
    check_subscriptions,
    list_charges_over_limit,
)
from alder.cards.service import get_card
from alder.core.schemas import Identifier, ItemList
from alder.limits.service import MAX_LIMIT_CENTS, LimitTerms
from alder.rules.types import LimitPeriod, LimitScopeType

router = APIRouter(prefix="/cards/{cardId}", tags=["card checks"])


@router.get("/subscription-checks")
def list_subscription_checks(
    card_id: CardIdPath, context: Context, caller: CurrentCaller
) -> ItemList[SubscriptionCheck]:
    """List each subscription's next charge with the rules that would decline it."""
    with context.database.read() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        checks = check_subscriptions(
            session,
            card=get_linked_card(session, card.processor_card_id),
            settings=context.settings,
            now=context.clock.get_now(),
        )
    return ItemList(items=checks)


@router.get("/subscriptions-over-limit")
def list_subscriptions_over_limit(
    card_id: CardIdPath,
    scope_type: Annotated[LimitScopeType, Query(alias="scopeType")],
    scope_value: Annotated[Identifier, Query(alias="scopeValue")],
    period: LimitPeriod,
    amount_cents: Annotated[int, Query(alias="amountCents", ge=0, le=MAX_LIMIT_CENTS)],
    context: Context,
    caller: CurrentCaller,
) -> ItemList[SubscriptionCharge]:
    """List the subscriptions whose next charge a limit that is not saved yet would decline."""
    terms = LimitTerms(scope_type, scope_value, period, amount_cents)
    now = context.clock.get_now()
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        charges = list_charges_over_limit(
            session, card_id=card_id, terms=terms, time_zone=caller.time_zone, now=now
        )
    return ItemList(items=charges)
