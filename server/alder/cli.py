"""The `alder` command."""

import json
from contextlib import closing
from pathlib import Path
from typing import get_args

import typer

from alder import cli_cardholders, cli_jobs, cli_processes
from alder.app import create_api
from alder.core.backup import back_up_sqlite_database
from alder.core.migrations import migrate_database
from alder.core.settings import DatabaseSettings
from alder.startup import exit_on_unusable_database, open_configured_database
from alder.travel.destinations import list_destination_names
from alder.users.models import Language

cli = typer.Typer(help="Operate an Alder server.", pretty_exceptions_enable=False)
cli.add_typer(cli_processes.cli)
cli.add_typer(cli_cardholders.cli, name="cardholders")
cli.add_typer(cli_jobs.cli, name="jobs")


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database at ALDER_DATABASE_URL to the newest schema."""
    with exit_on_unusable_database():
        migrate_database(DatabaseSettings().database_url)


@cli.command("backup")
def back_up_database(output_path: Path) -> None:
    """Copy the SQLite database to the new file OUTPUT_PATH. The server may keep running."""
    if output_path.exists():
        raise SystemExit(f"output_path={str(output_path)!r} exists. Name a new file.")
    with exit_on_unusable_database(), closing(open_configured_database()) as database:
        if not database.is_sqlite:
            raise SystemExit("ALDER_DATABASE_URL is not SQLite. Back PostgreSQL up with pg_dump.")
        try:
            back_up_sqlite_database(database, output_path)
        except OSError as error:
            message = f"Cannot write output_path={str(output_path)!r}: {error.strerror}."
            raise SystemExit(message) from None
    typer.echo(f"Wrote {output_path}.")


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command("export-destinations")
def export_destinations(output_path: Path) -> None:
    """Write the travel destinations' names in each language to OUTPUT_PATH, for the app."""
    names = {language: list_destination_names(language) for language in get_args(Language)}
    output_path.write_text(json.dumps(names, indent=2, ensure_ascii=False) + "\n", "utf-8")
