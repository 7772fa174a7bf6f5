"""`python -m dev.server`: the real server with a simulated processor, mailbox and push service."""

import asyncio
import logging
from typing import Annotated

import typer
import uvicorn

from alder.core.logging import configure_logging
from dev.server.access import allow_preview_origins
from dev.server.app import DevSettings, create_dev_app
from dev.server.demo.seeding import has_demo_data, is_demo_data_complete, seed_demo_data
from dev.server.storage import UnusableDatabaseError

KEEP_ALIVE_TIMEOUT_SECONDS = 3600
"""Longer than any client's idle timeout, so that no request meets a closing connection."""
SHUTDOWN_TIMEOUT_SECONDS = 2

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def run_server(
    demo_data: Annotated[bool, typer.Option(help="Create the demo logins once.")] = True,
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "0.0.0.0",
) -> None:
    """Serve on ALDER_PORT, with the database at ALDER_DATABASE_URL or in dev/.data."""
    configure_logging(level=logging.WARNING)
    settings = DevSettings()
    try:
        app = create_dev_app(settings)
    except UnusableDatabaseError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from None

    if demo_data and not has_demo_data(app.state.simulator):
        typer.echo("Creating the demo data.")
        asyncio.run(seed_demo_data(app))
    elif demo_data and not is_demo_data_complete(app.state.simulator):
        typer.echo("The demo data is incomplete. Delete the database to recreate it.", err=True)

    typer.echo(f"Processor simulator and test logins: http://localhost:{settings.port}/dev")
    uvicorn.run(
        allow_preview_origins(app),
        host=host,
        port=settings.port,
        log_level="warning",
        proxy_headers=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    cli()
