"""`alder jobs`: the backlog, and the jobs that used up their attempts."""

import json
from contextlib import closing
from typing import Annotated

import typer

from alder.jobs.backlog import list_failed_jobs, list_job_backlogs, retry_failed_jobs
from alder.startup import open_configured_database

cli = typer.Typer(help="List and retry failed jobs.", no_args_is_help=True)


@cli.command("status")
def print_backlog() -> None:
    """Print how many jobs of each name are pending and how many have failed."""
    with closing(open_configured_database()) as database, database.read() as session:
        backlogs = list_job_backlogs(session)
    for backlog in backlogs:
        typer.echo(
            f"{backlog.name}: {backlog.pending_count} pending, {backlog.failed_count} failed"
        )
    if not backlogs:
        typer.echo("No job is pending or has failed.")


@cli.command("list")
def print_failed_jobs(
    limit: Annotated[int, typer.Option(min=1, max=1_000_000, help="The most to print.")] = 100,
) -> None:
    """Print the failed jobs, newest first: id, name, time, payload and error, tab-separated."""
    with closing(open_configured_database()) as database, database.read() as session:
        jobs = list_failed_jobs(session, max_count=limit)
    for job in jobs:
        failed_at = f"{job.failed_at:%Y-%m-%dT%H:%M:%SZ}"
        columns = [job.id, job.name, failed_at, json.dumps(job.payload), job.last_error or ""]
        typer.echo("\t".join(columns))
    if not jobs:
        typer.echo("No job has failed.", err=True)


@cli.command("retry")
def retry_jobs(
    job_ids: Annotated[list[str] | None, typer.Argument(help="Ids from `jobs list`.")] = None,
    retry_all: Annotated[bool, typer.Option("--all", help="Retry every failed job.")] = False,
) -> None:
    """Give failed jobs a new series of attempts. A running server picks them up."""
    if bool(job_ids) == retry_all:
        raise SystemExit("Pass either job ids or --all.")
    with closing(open_configured_database()) as database, database.write() as session:
        retried_ids = retry_failed_jobs(session, job_ids=None if retry_all else job_ids)
        if unknown_ids := sorted(set(job_ids or ()) - set(retried_ids)):
            raise SystemExit(f"No failed job has id={unknown_ids[0]!r}. Nothing was retried.")
    typer.echo(f"Jobs due again: {len(retried_ids)}.")
