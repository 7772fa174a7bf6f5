import sqlite3
import stat
from contextlib import closing

import pytest
from sqlalchemy import update

from alder import startup
from alder.cards.models import Card
from alder.core.settings import DatabaseSettings
from tests.support.accounts import Account, get_error, list_audit_actions
from tests.support.databases import POSTGRES_URL

on_sqlite = pytest.mark.skipif(POSTGRES_URL is not None, reason="backs up SQLite")
on_postgres = pytest.mark.skipif(POSTGRES_URL is None, reason="ALDER_TEST_POSTGRES_URL is not set")


@on_sqlite
def test_backup_during_a_write_holds_what_was_committed(server, cardholder, run_command, tmp_path):
    cardholder.traffic.authorize_purchase(1234)
    backup_path = tmp_path / "it's a backup.db"

    with server.database.write() as session:
        session.execute(update(Card).values(nickname="uncommitted"))
        assert run_command("backup", backup_path).exit_code == 0

    with closing(sqlite3.connect(backup_path)) as backup:
        assert backup.execute("SELECT amount_cents FROM transactions").fetchall() == [(1234,)]
        assert backup.execute("SELECT nickname FROM cards").fetchall() == [(None,)]
    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600
    assert (
        run_command("jobs", "status", ALDER_DATABASE_URL=f"sqlite:///{backup_path}").exit_code == 0
    )


def test_backup_overwrites_no_file(run_command, tmp_path):
    backup_path = tmp_path / "backup.db"
    backup_path.write_text("earlier backup")

    result = run_command("backup", backup_path)

    assert (result.exit_code, backup_path.read_text()) == (1, "earlier backup")


@on_sqlite
def test_backup_into_a_missing_directory_names_the_cause(run_command, tmp_path):
    result = run_command("backup", tmp_path / "missing" / "backup.db")

    assert "No such file or directory" in result.output


@on_postgres
def test_backup_of_postgres_points_to_pg_dump(run_command, tmp_path):
    assert "pg_dump" in run_command("backup", tmp_path / "backup.db").output


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", " postgresql+psycopg"])
def test_postgres_url_gets_the_installed_driver(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://alder:p%40ss@db/alder?sslmode=require\n")

    assert settings.database_url == "postgresql+psycopg://alder:p%40ss@db/alder?sslmode=require"


@on_postgres
def test_commands_accept_a_postgres_url_without_a_driver(run_command, database_url):
    pasted_url = "postgres://" + database_url.partition("://")[2]

    assert run_command("migrate", ALDER_DATABASE_URL=pasted_url).exit_code == 0
    assert run_command("jobs", "status", ALDER_DATABASE_URL=pasted_url).exit_code == 0


def test_migrate_names_an_unusable_database_url(run_command):
    assert "ALDER_DATABASE_URL" in run_command("migrate", ALDER_DATABASE_URL="not a url").output


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["serve", "--processes", "2"], "needs ALDER_BROKER_URL"),
        (["worker", "push"], "ALDER_BROKER_URL is not set"),
        (["worker", "pushes"], "queue='pushes' must be one of push, mail"),
    ],
)
def test_process_that_cannot_work_exits_with_the_cause(run_command, arguments, expected_text):
    result = run_command(*arguments)

    assert result.exit_code == 1
    assert expected_text in result.output


def test_broker_without_celery_says_what_to_install(run_command, monkeypatch):
    monkeypatch.setattr(startup, "find_spec", lambda _name: None)

    result = run_command("worker", "push", ALDER_BROKER_URL="redis://127.0.0.1:1")

    assert "requirements/worker.txt" in result.output


def test_new_home_states_are_mirrored_and_audited(server, run_command):
    cardholder = server.create_cardholder(username="maya")

    run_command("cardholders", "update", "Maya", "--home-states", "california, nv")
    server.jobs.run_due_jobs()

    assert server.processor.cards[cardholder.processor_card_id].settings.home_states == ["CA", "NV"]
    assert list_audit_actions(cardholder.api) == ["homeStatesChanged"]


def test_new_email_receives_the_codes(server, run_command):
    account = Account(server, username="maya")

    run_command("cardholders", "update", "maya", "--email", " new@example.com ")
    account.start_sign_in()

    assert account.list_mails() == []
    assert len(server.mailbox.list_mails("new@example.com")) == 1


def test_new_email_invalidates_a_code_sent_to_the_old_address(server, run_command):
    account = Account(server, username="maya")
    challenge_id = account.start_sign_in()
    code = account.get_code()

    run_command("cardholders", "update", "maya", "--email", "new@example.com")

    assert get_error(account.post_code(challenge_id, code)) == (401, "challenge_expired")


def test_update_with_one_invalid_value_changes_nothing(server, run_command):
    cardholder = server.create_cardholder(username="maya", email="maya@example.com")
    options = ["--email", "new@example.org", "--home-states", "Atlantis"]

    result = run_command("cardholders", "update", "maya", *options)

    assert "home_states='Atlantis'" in result.output
    assert cardholder.api.get("/me").json()["maskedEmail"].endswith("@example.com")
    assert list_audit_actions(cardholder.api) == []
