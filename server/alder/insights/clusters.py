"""Merges the cities whose markers would overlap on a map that shows them all."""

import math
from collections.abc import Sequence

from alder.insights.schemas import SpendCluster
from alder.insights.totals import GroupTotal
from alder.transactions.filters import MAX_FILTER_VALUE_COUNT
from alder.transactions.models import ONLINE_LOCATION_KEY, UNKNOWN_LOCATION_KEY

MARKERS_PER_MAP_EXTENT = 6
COORDINATE_DECIMALS = 4


def _get_map_distance(first: SpendCluster, second: SpendCluster) -> float:
    """Return the approximate distance in degrees of latitude."""
    lng_difference = (first.lng - second.lng + 180) % 360 - 180
    lng_scale = math.cos(math.radians((first.lat + second.lat) / 2))
    return math.hypot(first.lat - second.lat, lng_difference * lng_scale)


def _list_mappable_cities(locations: Sequence[GroupTotal]) -> list[SpendCluster]:
    return [
        SpendCluster(
            lat=round(location.lat, COORDINATE_DECIMALS),
            lng=round(location.lng, COORDINATE_DECIMALS),
            amount_cents=location.amount_cents,
            purchase_count=location.purchase_count,
            location_keys=[location.group_key],
        )
        for location in locations
        if location.group_key not in (ONLINE_LOCATION_KEY, UNKNOWN_LOCATION_KEY)
        and location.lat is not None
        and location.lng is not None
        and location.amount_cents > 0
    ]


def cluster_locations(locations: Sequence[GroupTotal]) -> list[SpendCluster]:
    """`locations` must be sorted by descending spend.

    A cluster holds whole cities, and no more than the transaction list accepts as a filter, so
    its `location_keys` select exactly its transactions.
    """
    cities = _list_mappable_cities(locations)
    extent = max((_get_map_distance(cities[0], city) for city in cities), default=0)
    merge_radius = extent / MARKERS_PER_MAP_EXTENT

    clusters: list[SpendCluster] = []
    for city in cities:
        for cluster in clusters:
            has_capacity = len(cluster.location_keys) < MAX_FILTER_VALUE_COUNT
            if has_capacity and _get_map_distance(cluster, city) <= merge_radius:
                cluster.amount_cents += city.amount_cents
                cluster.purchase_count += city.purchase_count
                cluster.location_keys += city.location_keys
                break
        else:
            clusters.append(city)
    return sorted(clusters, key=lambda cluster: -cluster.amount_cents)
