import pytest
from typer.testing import CliRunner

from alder.cli import cli


@pytest.fixture
def run_command(database_url):
    """Return a function that runs `alder`. Keyword arguments are environment variables."""

    def run_alder(*arguments, **variables):
        environment = {"ALDER_DATABASE_URL": database_url, "ALDER_BROKER_URL": None} | variables
        return CliRunner().invoke(cli, [str(argument) for argument in arguments], env=environment)

    return run_alder
