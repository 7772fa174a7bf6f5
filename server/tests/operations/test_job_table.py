from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import event, insert

from alder import scheduler
from alder.handlers.registry import create_job_executor
from alder.jobs.backlog import FAILED_JOB_RETENTION
from alder.jobs.models import Job
from alder.jobs.service import MAX_SWEEP_JOB_COUNT


class RecordingJobRunner:
    def __init__(self):
        self.job_ids_by_queue = {}

    def redispatch_jobs(self, queue, jobs):
        self.job_ids_by_queue[queue] = [job.id for job in jobs]


def insert_jobs(server, name, job_ids, *, age=timedelta(0), has_failed=False):
    instant = datetime.now(UTC) - age
    columns = {"name": name, "payload": {}, "run_at": instant, "created_at": instant}
    if has_failed:
        columns |= {"failed_at": instant, "attempt_count": 300, "last_error": "OSError('down')"}
    with server.database.write() as session:
        session.execute(insert(Job), [columns | {"id": str(job_id)} for job_id in job_ids])


def sweep_jobs(server):
    runner = RecordingJobRunner()
    scheduler.sweep_jobs(server.context, runner)
    return runner.job_ids_by_queue


def test_backlog_of_one_queue_is_swept_in_batches_and_hides_no_push(server):
    insert_jobs(server, "sync_card_settings", range(3 * MAX_SWEEP_JOB_COUNT), age=timedelta(1))
    insert_jobs(server, "send_push", ["push"])

    job_ids_by_queue = sweep_jobs(server)

    assert len(job_ids_by_queue["processor"]) == MAX_SWEEP_JOB_COUNT
    assert job_ids_by_queue["push"] == ["push"]


def test_sweep_passes_over_failed_jobs_and_unknown_names(server):
    insert_jobs(server, "removed_handler", ["unknown"], age=timedelta(1))
    insert_jobs(server, "send_push", ["failed"], age=timedelta(1), has_failed=True)
    insert_jobs(server, "send_push", ["due"])

    assert sweep_jobs(server) == {"push": ["due"]}


def test_sweep_reads_only_the_index_of_pending_jobs(server):
    insert_jobs(server, "send_push", range(5000), age=timedelta(1), has_failed=True)
    queries = []
    engine = server.database.engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: queries.append(arguments[2:4]))
    sweep_jobs(server)
    statement, parameters = next(query for query in queries if "FROM jobs" in query[0])
    explain = "EXPLAIN QUERY PLAN" if server.database.is_sqlite else "EXPLAIN"

    with engine.connect() as connection:
        connection.exec_driver_sql("ANALYZE jobs")
        plan = connection.exec_driver_sql(f"{explain} {statement}", parameters).all()

    assert "ix_jobs_name_run_at" in str(plan)


def test_worker_leaves_a_job_with_an_unknown_name_for_a_retry(server):
    insert_jobs(server, "newer_handler", ["unknown"])

    create_job_executor(server.context).run_job("unknown")

    [job] = server.jobs.list_jobs()
    assert (job.is_running, job.failed_at) == (False, None)
    assert "newer_handler" in job.last_error


def test_simultaneous_purges_delete_only_the_expired_failed_jobs(server):
    expired_age = FAILED_JOB_RETENTION + timedelta(days=1)
    insert_jobs(server, "send_push", range(500), age=expired_age, has_failed=True)
    insert_jobs(server, "send_push", ["recent"], has_failed=True)
    insert_jobs(server, "send_push", ["pending"], age=expired_age)
    purges = [scheduler.purge_failed_jobs, scheduler.purge_auth_records, scheduler.purge_positions]

    with ThreadPoolExecutor(9) as pool:
        list(pool.map(lambda purge: purge(server.context), purges * 3))

    assert {job.id for job in server.jobs.list_jobs()} == {"recent", "pending"}


def test_status_counts_pending_and_failed_jobs(server, run_command):
    insert_jobs(server, "send_push", ["a", "b"])
    insert_jobs(server, "send_push", ["c"], has_failed=True)

    assert run_command("jobs", "status").stdout == "send_push: 2 pending, 1 failed\n"


def test_list_prints_the_failed_jobs_with_their_errors(server, run_command):
    insert_jobs(server, "send_push", ["pending"])
    insert_jobs(server, "send_push", ["failed"], has_failed=True)

    [line] = run_command("jobs", "list").stdout.splitlines()

    assert line.startswith("failed\tsend_push\t")
    assert line.endswith("OSError('down')")


@pytest.mark.parametrize(("arguments", "expected_ids"), [(["a"], ["a"]), (["--all"], ["a", "b"])])
def test_retry_makes_failed_jobs_due(server, run_command, arguments, expected_ids):
    insert_jobs(server, "send_push", ["a", "b"], has_failed=True)

    assert run_command("jobs", "retry", *arguments).exit_code == 0

    assert sorted(sweep_jobs(server)["push"]) == expected_ids


@pytest.mark.parametrize(
    ("arguments", "expected_text"), [(["a", "typo"], "id='typo'"), ([], "--all")]
)
def test_retry_with_bad_arguments_changes_nothing(server, run_command, arguments, expected_text):
    insert_jobs(server, "send_push", ["a"], has_failed=True)

    result = run_command("jobs", "retry", *arguments)

    assert (result.exit_code, sweep_jobs(server)) == (1, {})
    assert expected_text in result.output
