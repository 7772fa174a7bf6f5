"""The Prometheus metrics that a server process counts itself."""

import os
from collections.abc import Iterable

from prometheus_client import CollectorRegistry, Counter, Histogram, Metric
from prometheus_client.multiprocess import MultiProcessCollector

MULTIPROCESS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

_REGISTRY = CollectorRegistry()

AUTHORIZATION_DURATION = Histogram(
    "alder_authorization_duration_seconds",
    "Time from the arrival of an authorization to its decision being sent.",
    buckets=(0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2, 5),
    registry=_REGISTRY,
)
HTTP_RESPONSES = Counter(
    "alder_http_responses", "HTTP responses by status code.", ["status"], registry=_REGISTRY
)
_DECISIONS = Counter(
    "alder_authorization_decisions",
    "Answers to authorizations: `approved`, or the decline reason.",
    ["outcome"],
    registry=_REGISTRY,
)


def record_decision(decline_reason: str | None) -> None:
    _DECISIONS.labels(decline_reason or "approved").inc()


def collect_process_metrics() -> Iterable[Metric]:
    """Return this process's metrics, or the sum over the processes that share a directory."""
    if MULTIPROCESS_DIRECTORY_VARIABLE not in os.environ:
        return _REGISTRY.collect()
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return registry.collect()
