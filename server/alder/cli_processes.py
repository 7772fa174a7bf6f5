"""`alder serve` and `alder worker`: the commands that run until they are stopped."""

import os
import tempfile
from contextlib import ExitStack
from typing import Annotated, get_args

import typer
import uvicorn

from alder.core.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from alder.jobs.executor import JobQueue
from alder.jobs.runner import THREADS_PER_QUEUE
from alder.main import configure_production_logging, create_production_context
from alder.startup import check_celery_installed, load_broker_settings

KEEP_ALIVE_TIMEOUT_SECONDS = 75
"""Longer than the usual 60 of a proxy, so that no request meets a closing connection."""
SHUTDOWN_TIMEOUT_SECONDS = 15
PROCESS_HEALTH_TIMEOUT_SECONDS = 60
MAX_WEBSOCKET_MESSAGE_BYTES = 64 * 1024

_QUEUE_NAMES = ", ".join(get_args(JobQueue))

cli = typer.Typer()


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="ALDER_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="ALDER_PORT", min=0, max=65535)] = 8000,
    processes: Annotated[
        int, typer.Option(envvar="ALDER_PROCESSES", min=1, help="Above 1, needs a broker.")
    ] = 1,
) -> None:
    """Serve the API until SIGTERM or SIGINT."""
    if processes > 1 and load_broker_settings().broker_url is None:
        raise SystemExit(f"--processes={processes} needs ALDER_BROKER_URL.")
    configure_production_logging()
    with ExitStack() as stack:
        if processes > 1:
            # Uvicorn would restart a process with invalid settings forever.
            check_celery_installed()
            create_production_context().database.close()
            metrics_directory = stack.enter_context(tempfile.TemporaryDirectory(prefix="alder-"))
            os.environ[MULTIPROCESS_DIRECTORY_VARIABLE] = metrics_directory
        uvicorn.run(
            "alder.main:create_production_app",
            factory=True,
            host=host,
            port=port,
            workers=processes,
            log_config=None,
            access_log=False,
            proxy_headers=False,
            server_header=False,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_SECONDS,
            ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        )


@cli.command("worker")
def run_job_worker(
    queues: Annotated[list[str], typer.Argument(help=f"One or more of {_QUEUE_NAMES}.")],
    threads: Annotated[int, typer.Option(min=1, help="Jobs at a time.")] = THREADS_PER_QUEUE,
) -> None:
    """Run jobs from ALDER_BROKER_URL. Give each queue its own worker, so none delays another."""
    for queue in queues:
        if queue not in get_args(JobQueue):
            raise SystemExit(f"queue={queue!r} must be one of {_QUEUE_NAMES}.")
    broker_url = load_broker_settings().broker_url
    if broker_url is None:
        raise SystemExit("ALDER_BROKER_URL is not set. Without it, `alder serve` runs the jobs.")
    check_celery_installed()
    from alder.worker import run_worker

    configure_production_logging()
    raise typer.Exit(run_worker(broker_url, queues=queues, thread_count=threads))
