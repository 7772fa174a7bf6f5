from typing import Annotated

from fastapi import APIRouter, Path, Query
from pydantic import Field

from alder.api.dependencies import Context, CurrentCaller, OptionalCardIdQuery
from alder.cards.service import list_card_ids
from alder.transactions.filters import TransactionFilters, build_filter_parameters
from alder.transactions.items import TransactionDetail, get_transaction_detail
from alder.transactions.listing import PAGE_SIZE, TransactionPage, get_transaction_page
from alder.transactions.totals import TransactionTotals, sum_transactions

router = APIRouter(tags=["transactions"])


class TransactionQuery(TransactionFilters):
    cursor: str | None = None
    page_size: Annotated[int, Field(ge=1, le=PAGE_SIZE)] = PAGE_SIZE


@router.get("/transactions")
def list_transactions(
    context: Context, caller: CurrentCaller, query: Annotated[TransactionQuery, Query()]
) -> TransactionPage:
    """List transactions, newest first, with the total of each day on the page."""
    with context.database.read() as session:
        return get_transaction_page(
            session,
            card_ids=list_card_ids(session, user_id=caller.user_id, card_id=query.card_id),
            filter_parameters=build_filter_parameters(query, caller.time_zone),
            cursor=query.cursor,
            page_size=query.page_size,
            time_zone=caller.time_zone,
        )


@router.get("/transaction-totals")
def get_transaction_totals(
    context: Context, caller: CurrentCaller, filters: Annotated[TransactionFilters, Query()]
) -> TransactionTotals:
    """Sum the spend and the pending amount of the transactions that the filters select."""
    with context.database.read() as session:
        return sum_transactions(
            session,
            card_ids=list_card_ids(session, user_id=caller.user_id, card_id=filters.card_id),
            filter_parameters=build_filter_parameters(filters, caller.time_zone),
        )


# The processor chooses the id, which may contain a slash.
@router.get("/transactions/{transactionId:path}")
def get_transaction(
    context: Context,
    caller: CurrentCaller,
    transaction_id: Annotated[str, Path(alias="transactionId")],
    card_id: OptionalCardIdQuery = None,
) -> TransactionDetail:
    """Return a transaction with its merchant's contact details and the rules that declined it."""
    with context.database.read() as session:
        return get_transaction_detail(
            session,
            card_ids=list_card_ids(session, user_id=caller.user_id, card_id=card_id),
            transaction_id=transaction_id,
            time_zone=caller.time_zone,
        )
