import logging
import sys

import structlog
from structlog.typing import Processor

# At INFO these write a line for each timer tick, job or outgoing URL; an APNs URL holds a token.
_VERBOSE_LOGGER_NAMES = ("alembic", "apscheduler", "celery.app", "celery.worker.strategy", "httpx")

_ENRICHERS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]


def _omit_websocket_urls(record: logging.LogRecord) -> bool:
    """Drop Uvicorn's handshake lines, which repeat the query string."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(*, level: int | str = logging.INFO) -> None:
    """Write one JSON object a line to standard output. Tracebacks hold no local variables."""
    structlog.configure(
        processors=[*_ENRICHERS, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.addFilter(_omit_websocket_urls)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *_ENRICHERS],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.captureWarnings(True)
    for name in _VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(max(logging.WARNING, logging.root.level))
