from datetime import date
from typing import Literal

from pydantic import Field

from alder.core.schemas import CamelModel

InsightGrouping = Literal["category", "location", "month"]


class InsightItem(CamelModel):
    group_key: str
    """A category, a `locationKey` (`online` and `unknown` included) or a month as `YYYY-MM`."""
    amount_cents: int
    """Posted purchases minus posted refunds, so it can be negative."""
    purchase_count: int


class SpendCluster(CamelModel):
    """Neighbouring cities, drawn as one marker at the city with the highest spend."""

    lat: float
    lng: float
    amount_cents: int
    purchase_count: int
    location_keys: list[str]
    """Highest spend first."""


class SpendComparison(CamelModel):
    """The previous month, up to the day that the requested month has reached."""

    start_date: date
    end_date: date
    total_cents: int


class Insights(CamelModel):
    total_cents: int
    """The sum of `items`."""
    purchase_count: int
    pending_cents: int
    """Not part of `totalCents`."""
    items: list[InsightItem]
    """Highest spend first; months oldest first, empty ones included."""
    first_posted_date: date | None
    """The date of the cards' first posted transaction, whatever dates were requested."""
    clusters: list[SpendCluster] = Field(default_factory=list)
    """For `groupBy=location`."""
    comparison: SpendComparison | None = None
    """For dates within one month from its 1st, if the history reaches back far enough."""
    monthly_average_cents: int | None = None
    """For `groupBy=month`: the mean of the finished months since `firstPostedDate`."""
