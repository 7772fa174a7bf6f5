import pytest
from typer.testing import CliRunner

from alder.cli import cli
from tests.support.accounts import PASSWORD, get_error, list_audit_actions

OPTIONS = {"auth-subject": "member-17", "display-name": "Noor Haddad", "email": "noor@example.com"}


@pytest.fixture
def run_command(database_url):
    def run(*arguments, stdin=None, url=database_url):
        environment = {"ALDER_DATABASE_URL": url, "ALDER_BCRYPT_ROUNDS": "10"}
        return CliRunner().invoke(cli, ["cardholders", *arguments], input=stdin, env=environment)

    return run


@pytest.fixture
def run_create(run_command):
    def run(username="Noor", password=PASSWORD, options=None):
        flags = [f"--{name}={value}" for name, value in (OPTIONS | (options or {})).items()]
        return run_command("create", username, *flags, "--password-stdin", stdin=f"{password}\n")

    return run


def post_login(server, username):
    return server.client.post("/auth/login", json={"username": username, "password": PASSWORD})


def test_created_cardholder_gets_a_code_at_their_address(server, run_create):
    assert run_create().exit_code == 0

    post_login(server, "noor").raise_for_status()
    server.jobs.run_due_jobs()

    assert server.mailbox.list_mails("noor@example.com")[0].body.startswith("Hello Noor Haddad,")


def test_prompt_does_not_echo_the_password(server, run_command):
    flags = [f"--{name}={value}" for name, value in OPTIONS.items()]

    result = run_command("create", "noor", *flags, stdin=f"{PASSWORD}\n{PASSWORD}\n")

    assert PASSWORD not in result.output
    assert post_login(server, "noor").status_code == 200


def test_home_states_are_accepted_in_any_spelling(run_create):
    result = run_create(options={"home-states": "id, US-MT,Idaho,"})

    assert result.output == "Created noor with home states ID, MT.\n"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"options": {"home-states": "OR,Narnia"}}, "home_states='Narnia'"),
        ({"options": {"email": "noor"}}, "email='noor'"),
        ({"options": {"display-name": " "}}, "display_name=' '"),
        ({"username": " "}, "username=' '"),
        ({"password": "short"}, "fewer than 10 characters"),
    ],
)
def test_invalid_input_is_named(run_create, arguments, expected_message):
    result = run_create(**arguments)

    assert result.exit_code == 1
    assert expected_message in result.output


@pytest.mark.parametrize(
    ("username", "expected_message"),
    [(" NOOR", "username='noor' exists"), ("other", "auth_subject='member-17' exists")],
)
def test_duplicate_is_refused(run_create, username, expected_message):
    run_create()

    assert expected_message in run_create(username).output


def test_unlock_ends_a_sign_in_lock(account, device, run_command):
    account.fail_passwords(5)

    run_command("unlock", "Maya")

    assert account.post_login().status_code == 200
    assert list_audit_actions(device.api) == ["userUnlocked", "signInLocked"]


def test_disable_refuses_sign_in_like_a_wrong_password(account, run_command):
    run_command("disable", "maya")

    assert get_error(account.post_login()) == (401, "invalid_credentials")


def test_disable_ends_a_sign_in_in_progress(account, run_command):
    challenge_id = account.start_sign_in()
    code = account.get_code()

    run_command("disable", "maya")

    assert get_error(account.post_code(challenge_id, code)) == (401, "challenge_expired")


def test_enable_allows_sign_in_but_restores_no_session(account, device, run_command):
    run_command("disable", "maya")

    run_command("enable", "maya")

    assert account.post_login().status_code == 200
    assert device.api.get("/me").status_code == 401


@pytest.mark.parametrize("command", ["unlock", "disable", "enable"])
def test_unknown_username_is_named(run_command, command):
    result = run_command(command, "nobody")

    assert (result.exit_code, result.output) == (1, "No cardholder has username='nobody'.\n")


def test_unmigrated_database_names_the_remedy(run_command, tmp_path):
    result = run_command("unlock", "maya", url=f"sqlite:///{tmp_path}/empty.db")

    assert "Run `alder migrate`." in result.output
