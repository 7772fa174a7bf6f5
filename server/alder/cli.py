"""The `alder` command."""

import json
from pathlib import Path

import typer

from alder.app import create_api
from alder.core.migrations import migrate_database
from alder.core.settings import DatabaseSettings

cli = typer.Typer(help="Operate an Alder server.", pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database at ALDER_DATABASE_URL to the newest schema."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
