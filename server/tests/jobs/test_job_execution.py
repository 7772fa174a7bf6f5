import threading
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from alder.core.database import Database
from alder.jobs.executor import JobExecutor, JobHandler, RetryLaterError, get_retry_delay
from alder.jobs.models import Job
from alder.jobs.runner import THREADS_PER_QUEUE, InProcessJobRunner
from alder.jobs.service import JobReference, enqueue_job, list_due_jobs

WAIT_TIMEOUT_SECONDS = 30


@pytest.fixture
def database(database_url):
    database = Database(database_url)
    yield database
    database.close()


def add_job(database, name="task", **payload):
    with database.write() as session:
        enqueue_job(session, name=name, payload=payload)


def list_jobs(database):
    with database.read() as session:
        return session.scalars(select(Job)).all()


def run_only_job(database, handler):
    [job] = list_jobs(database)
    JobExecutor(database, {"task": handler}).run_job(job.id)


def raise_outage():
    raise ConnectionError("service is down")


def test_job_runs_with_its_payload_and_is_deleted(database):
    values = []
    add_job(database, value=7)

    run_only_job(database, JobHandler("mail", lambda value: values.append(value)))

    assert (values, list_jobs(database)) == ([7], [])


def test_rolled_back_job_is_neither_stored_nor_dispatched(database):
    dispatched = []
    database.add_commit_listener(JobReference, dispatched.append)

    with pytest.raises(ConnectionError), database.write() as session:  # noqa: PT012
        enqueue_job(session, name="task", payload={})
        raise_outage()

    assert (dispatched, list_jobs(database)) == ([], [])


def test_failed_job_is_kept_for_a_later_attempt(database):
    add_job(database)
    started_at = datetime.now(UTC)

    run_only_job(database, JobHandler("mail", raise_outage))

    [job] = list_jobs(database)
    assert job.run_at >= started_at + timedelta(seconds=1)
    assert (job.failed_at, job.last_error) == (None, "ConnectionError('service is down')")


def test_job_is_marked_failed_after_its_last_attempt(database):
    add_job(database)

    run_only_job(database, JobHandler("mail", raise_outage, max_attempt_count=1))

    assert list_jobs(database)[0].failed_at is not None


def test_running_job_cannot_be_claimed_again(database):
    calls = []
    add_job(database)
    second_handler = JobHandler("mail", lambda: calls.append("second"))

    run_only_job(database, JobHandler("mail", lambda: run_only_job(database, second_handler)))

    assert calls == []


@pytest.mark.parametrize(
    ("attempt_count", "error", "expected_seconds"),
    [
        (1, OSError(), 1),
        (4, OSError(), 8),
        (200, OSError(), 300),
        (1, RetryLaterError("throttled", min_delay=timedelta(seconds=60)), 60),
    ],
)
def test_retry_delay(attempt_count, error, expected_seconds):
    assert get_retry_delay(attempt_count, error) == timedelta(seconds=expected_seconds)


def test_start_releases_the_lease_of_a_killed_process(database):
    add_job(database)
    with database.write() as session:
        lease_end = datetime.now(UTC) + timedelta(hours=1)
        session.execute(update(Job).values(is_running=True, run_at=lease_end))

    InProcessJobRunner(database, JobExecutor(database, {})).start()

    with database.read() as session:
        assert len(list_due_jobs(session, names=["task"])) == 1


def test_commit_wakes_a_push_while_the_processor_queue_hangs(database):
    processor_answered, push_sent = threading.Event(), threading.Event()
    handlers = {
        "sync": JobHandler("processor", processor_answered.wait),
        "push": JobHandler("push", push_sent.set),
    }
    runner = InProcessJobRunner(database, JobExecutor(database, handlers))
    database.add_commit_listener(JobReference, runner.dispatch_job)
    for _ in range(THREADS_PER_QUEUE + 1):
        add_job(database, "sync")

    add_job(database, "push")

    was_pushed = push_sent.wait(WAIT_TIMEOUT_SECONDS)
    processor_answered.set()
    runner.stop()
    assert was_pushed
