from typing import Annotated

from fastapi import APIRouter, Query

from alder.api.dependencies import Context, CurrentCaller, OptionalCardIdQuery
from alder.cards.service import list_card_ids
from alder.core.local_time import get_local_date
from alder.core.schemas import CalendarDate
from alder.insights.periods import resolve_open_range, resolve_trend_range
from alder.insights.schemas import InsightGrouping, Insights
from alder.insights.service import get_breakdown, get_monthly_trend

router = APIRouter(tags=["insights"])


@router.get("/insights")
def get_insights(
    context: Context,
    caller: CurrentCaller,
    group_by: Annotated[InsightGrouping, Query(alias="groupBy")],
    card_id: OptionalCardIdQuery = None,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
) -> Insights:
    """Sum spend by group. A missing date sets no bound, except that months default to 12."""
    now = context.clock.get_now()
    with context.database.read() as session:
        card_ids = list_card_ids(session, user_id=caller.user_id, card_id=card_id)
        if group_by == "month":
            dates = resolve_trend_range(start_date, end_date, get_local_date(now, caller.time_zone))
            return get_monthly_trend(
                session, card_ids=card_ids, dates=dates, time_zone=caller.time_zone, now=now
            )
        return get_breakdown(
            session,
            card_ids=card_ids,
            dimension=group_by,
            dates=resolve_open_range(start_date, end_date),
            time_zone=caller.time_zone,
            now=now,
        )
