"""The `JobRunner` of several processes. Import it only when a broker is configured."""

import ssl
from collections.abc import Sequence
from functools import partial
from typing import get_args

from celery import Celery

from alder.core.background_sender import BackgroundSender
from alder.core.settings import BROKER_TIMEOUT_SECONDS
from alder.jobs.executor import JobExecutor, JobQueue
from alder.jobs.service import JobReference

TASK_NAME = "alder.run_job"


def create_celery_app(broker_url: str, *, prefix: str) -> Celery:
    app = Celery("alder", broker=broker_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{prefix}:",
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_keepalive": True,
            "max_retries": 0,
        },
        # Kombu's default for `rediss://` accepts any certificate.
        broker_use_ssl=broker_url.startswith("rediss:") and {"ssl_cert_reqs": ssl.CERT_REQUIRED},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
    )
    return app


class CeleryJobRunner:
    """Sends job ids to Celery, one Celery queue for each `JobQueue`.

    A message only wakes a worker: a lost one is repeated by the sweep, and a duplicate finds
    its job claimed or deleted.
    """

    def __init__(self, celery_app: Celery, executor: JobExecutor) -> None:
        self._celery_app = celery_app
        self._executor = executor
        # One for each queue, so that sending a processor backlog delays no push.
        self._senders = {queue: BackgroundSender(f"broker-{queue}") for queue in get_args(JobQueue)}

    def start(self) -> None:
        for sender in self._senders.values():
            sender.start()

    def dispatch_job(self, job: JobReference) -> None:
        queue = self._executor.get_queue(job.name)
        self._senders[queue].submit_call(partial(self._send_job, queue, job))

    def redispatch_jobs(self, queue: JobQueue, jobs: Sequence[JobReference]) -> None:
        self._senders[queue].submit_call(partial(self._refill_queue, queue, jobs))

    def stop(self) -> None:
        for sender in self._senders.values():
            sender.stop()

    def _send_job(self, queue: JobQueue, job: JobReference) -> None:
        self._celery_app.send_task(TASK_NAME, [job.id], queue=queue)

    def _refill_queue(self, queue: JobQueue, jobs: Sequence[JobReference]) -> None:
        """Send `jobs` only to an empty queue: any other may still hold their earlier messages."""
        with self._celery_app.pool.acquire(block=True) as connection:
            message_count = connection.default_channel.queue_declare(queue).message_count
        if message_count == 0:
            for job in jobs:
                self._send_job(queue, job)
