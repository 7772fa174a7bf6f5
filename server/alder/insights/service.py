from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from statistics import fmean
from typing import Literal

from sqlalchemy.orm import Session

from alder.core.local_time import get_local_date, get_month_start
from alder.insights.clusters import cluster_locations
from alder.insights.periods import (
    DateRange,
    find_comparison_range,
    get_month_end,
    split_into_months,
)
from alder.insights.schemas import InsightItem, Insights, SpendComparison
from alder.insights.totals import (
    GroupTotal,
    find_first_posted_at,
    get_pending_cents,
    list_group_totals,
    list_period_totals,
)


def _summarize_groups(
    session: Session,
    card_ids: Sequence[str],
    groups: list[GroupTotal],
    dates: DateRange,
    time_zone: str,
) -> Insights:
    period = dates.get_period(time_zone)
    first_posted_at = find_first_posted_at(session, card_ids=card_ids)
    return Insights(
        total_cents=sum(group.amount_cents for group in groups),
        purchase_count=sum(group.purchase_count for group in groups),
        pending_cents=get_pending_cents(session, card_ids=card_ids, period=period),
        items=[InsightItem.model_validate(group) for group in groups],
        first_posted_date=first_posted_at and get_local_date(first_posted_at, time_zone),
    )


def _has_history_in(insights: Insights, dates: DateRange) -> bool:
    return insights.first_posted_date is not None and insights.first_posted_date <= dates.end_date


def _is_finished_month(month: DateRange, today: date) -> bool:
    whole_month = DateRange(get_month_start(month.start_date), get_month_end(month.start_date))
    return month == whole_month and month.end_date < today


def get_breakdown(
    session: Session,
    *,
    card_ids: Sequence[str],
    dimension: Literal["category", "location"],
    dates: DateRange,
    time_zone: str,
    now: datetime,
) -> Insights:
    groups = list_group_totals(
        session, card_ids=card_ids, dimension=dimension, period=dates.get_period(time_zone)
    )
    insights = _summarize_groups(session, card_ids, groups, dates, time_zone)
    if dimension == "location":
        insights.clusters = cluster_locations(groups)

    previous_dates = find_comparison_range(dates, get_local_date(now, time_zone))
    if previous_dates and _has_history_in(insights, previous_dates):
        [previous_total] = list_period_totals(
            session, card_ids=card_ids, periods=[previous_dates.get_period(time_zone)]
        )
        insights.comparison = SpendComparison(
            start_date=previous_dates.start_date,
            end_date=previous_dates.end_date,
            total_cents=previous_total.amount_cents,
        )
    return insights


def get_monthly_trend(
    session: Session, *, card_ids: Sequence[str], dates: DateRange, time_zone: str, now: datetime
) -> Insights:
    months = split_into_months(dates)
    totals = list_period_totals(
        session, card_ids=card_ids, periods=[month.get_period(time_zone) for month in months]
    )
    groups = {
        month: replace(total, group_key=f"{month.start_date:%Y-%m}")
        for month, total in zip(months, totals, strict=True)
    }
    insights = _summarize_groups(session, card_ids, list(groups.values()), dates, time_zone)

    today = get_local_date(now, time_zone)
    averaged_amounts = [
        group.amount_cents
        for month, group in groups.items()
        if _has_history_in(insights, month) and _is_finished_month(month, today)
    ]
    insights.monthly_average_cents = round(fmean(averaged_amounts)) if averaged_amounts else None
    return insights
