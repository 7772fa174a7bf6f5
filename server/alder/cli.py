"""The `alder` command."""

import json
from pathlib import Path
from typing import get_args

import typer

from alder import cli_cardholders
from alder.app import create_api
from alder.core.migrations import migrate_database
from alder.core.settings import DatabaseSettings
from alder.travel.destinations import list_destination_names
from alder.users.models import Language

cli = typer.Typer(help="Operate an Alder server.", pretty_exceptions_enable=False)
cli.add_typer(cli_cardholders.cli, name="cardholders")


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database at ALDER_DATABASE_URL to the newest schema."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command("export-destinations")
def export_destinations(output_path: Path) -> None:
    """Write the travel destinations' names in each language to OUTPUT_PATH, for the app."""
    names = {language: list_destination_names(language) for language in get_args(Language)}
    output_path.write_text(json.dumps(names, indent=2, ensure_ascii=False) + "\n", "utf-8")
