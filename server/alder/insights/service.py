from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime
from statistics import fmean
from typing import Literal

from sqlalchemy.orm import Session

from alder.core.local_time import InstantRange, get_date_range, get_local_date, get_month_start
from alder.insights import totals
from alder.insights.clusters import cluster_locations
from alder.insights.periods import (
    DateRange,
    find_comparison_range,
    get_month_end,
    split_into_months,
)
from alder.insights.schemas import InsightItem, Insights, SpendComparison
from alder.insights.totals import GroupTotal


@dataclass(frozen=True, slots=True)
class _SpendHistory:
    """The cards that a request selects, read in the user's time zone."""

    session: Session
    card_ids: Sequence[str]
    time_zone: str

    def get_period(self, dates: DateRange) -> InstantRange:
        return get_date_range(dates.start_date, dates.end_date, self.time_zone)

    def get_total(self, dates: DateRange) -> GroupTotal:
        period = self.get_period(dates)
        return totals.get_period_total(self.session, card_ids=self.card_ids, period=period)

    def find_posted_dates(self) -> DateRange | None:
        bounds = totals.find_posted_bounds(self.session, card_ids=self.card_ids)
        return bounds and DateRange(*(get_local_date(bound, self.time_zone) for bound in bounds))


def _summarize_groups(
    history: _SpendHistory, groups: list[GroupTotal], dates: DateRange, posted: DateRange | None
) -> Insights:
    return Insights(
        total_cents=sum(group.amount_cents for group in groups),
        purchase_count=sum(group.purchase_count for group in groups),
        pending_cents=totals.get_pending_cents(
            history.session, card_ids=history.card_ids, period=history.get_period(dates)
        ),
        items=[InsightItem.model_validate(group) for group in groups],
        first_posted_date=posted.start_date if posted else None,
    )


def get_breakdown(
    session: Session,
    *,
    card_ids: Sequence[str],
    dimension: Literal["category", "location"],
    dates: DateRange,
    time_zone: str,
    now: datetime,
) -> Insights:
    history = _SpendHistory(session, card_ids, time_zone)
    posted_dates = history.find_posted_dates()
    groups = totals.list_group_totals(
        session, card_ids=card_ids, dimension=dimension, period=history.get_period(dates)
    )
    insights = _summarize_groups(history, groups, dates, posted_dates)
    if dimension == "location":
        insights.clusters = cluster_locations(groups)

    previous_dates = find_comparison_range(dates, get_local_date(now, time_zone))
    if previous_dates and posted_dates and posted_dates.start_date <= previous_dates.end_date:
        insights.comparison = SpendComparison(
            start_date=previous_dates.start_date,
            end_date=previous_dates.end_date,
            total_cents=history.get_total(previous_dates).amount_cents,
        )
    return insights


def _is_finished_month(month: DateRange, today: date) -> bool:
    whole_month = DateRange(get_month_start(month.start_date), get_month_end(month.start_date))
    return month == whole_month and month.end_date < today


def get_monthly_trend(
    session: Session, *, card_ids: Sequence[str], dates: DateRange, time_zone: str, now: datetime
) -> Insights:
    history = _SpendHistory(session, card_ids, time_zone)
    posted_dates = history.find_posted_dates()
    today = get_local_date(now, time_zone)
    groups = []
    averaged_amounts = []
    for month in split_into_months(dates):
        month_key = f"{month.start_date:%Y-%m}"
        if posted_dates and month.overlaps_range(posted_dates):
            groups.append(replace(history.get_total(month), group_key=month_key))
        else:
            groups.append(GroupTotal(month_key, amount_cents=0, purchase_count=0))
        has_history = posted_dates is not None and posted_dates.start_date <= month.end_date
        if has_history and _is_finished_month(month, today):
            averaged_amounts.append(groups[-1].amount_cents)

    insights = _summarize_groups(history, groups, dates, posted_dates)
    insights.monthly_average_cents = round(fmean(averaged_amounts)) if averaged_amounts else None
    return insights
