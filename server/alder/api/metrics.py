"""The Prometheus endpoint. It is no part of the app's API, so OpenAPI omits it."""

import secrets
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter, Depends, HTTPException, Response
from prometheus_client import CONTENT_TYPE_LATEST, Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector

from alder.api.dependencies import BearerToken, Context
from alder.core.errors import UnauthorizedError
from alder.core.metrics import collect_process_metrics
from alder.jobs.backlog import JobBacklog, list_job_backlogs

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class _ServerCollector(Collector):
    backlogs: list[JobBacklog]

    def collect(self) -> Iterator[Metric]:
        yield from collect_process_metrics()

        counts = GaugeMetricFamily("alder_jobs", "Jobs in the table.", labels=["name", "state"])
        ages = GaugeMetricFamily(
            "alder_oldest_job_age_seconds", "Age of the oldest pending job.", labels=["name"]
        )
        now = datetime.now(UTC)
        for backlog in self.backlogs:
            counts.add_metric([backlog.name, "pending"], backlog.pending_count)
            counts.add_metric([backlog.name, "failed"], backlog.failed_count)
            age = now - (backlog.oldest_created_at or now)
            ages.add_metric([backlog.name], age.total_seconds())
        yield from (counts, ages)


async def check_metrics_enabled(context: Context) -> None:
    if context.settings.metrics_token is None:
        raise HTTPException(HTTPStatus.NOT_FOUND)


@router.get("/metrics", dependencies=[Depends(check_metrics_enabled)])
def get_metrics(context: Context, token: BearerToken) -> Response:
    expected_token = context.settings.metrics_token
    if not expected_token or not secrets.compare_digest(
        token.encode(), expected_token.get_secret_value().encode()
    ):
        raise UnauthorizedError("unauthorized", "The bearer token is not ALDER_METRICS_TOKEN.")
    with context.database.read() as session:
        backlogs = list_job_backlogs(session)
    return Response(generate_latest(_ServerCollector(backlogs)), media_type=CONTENT_TYPE_LATEST)
