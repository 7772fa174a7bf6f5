from datetime import timedelta
from unittest.mock import Mock

import bcrypt
import pytest

from alder.auth.throttles import SIGN_IN_FAILURES, count_attempt, digest_username
from tests.support.accounts import (
    PASSWORD,
    Account,
    get_error,
    list_audit_actions,
    list_stored_values,
    run_in_parallel,
)

LOCKED = (429, "account_locked")


def test_four_failures_do_not_lock(account):
    account.fail_passwords(4)

    assert account.post_login().status_code == 200


def test_five_failed_passwords_lock_sign_in(account):
    account.fail_passwords(5)

    response = account.post_login()

    assert get_error(response) == LOCKED
    assert response.headers["Retry-After"] == "900"


def test_lock_ends_after_fifteen_minutes_despite_further_attempts(server, account):
    account.fail_passwords(5)
    server.clock.advance_time(timedelta(minutes=14, seconds=59))
    assert get_error(account.post_login("wrong password")) == LOCKED

    server.clock.advance_time(timedelta(seconds=1))

    account.fail_passwords(4)
    assert account.post_login().status_code == 200


def test_passwords_and_codes_share_one_count(account):
    account.fail_passwords(3)
    challenge_id = account.start_sign_in()
    for _ in range(2):
        account.post_code(challenge_id, account.get_wrong_code())

    assert get_error(account.post_code(challenge_id)) == LOCKED


def test_spellings_of_a_username_share_one_count(account):
    for username in ("maya", "MAYA", " maya", "maya ", "Maya"):
        account.post_login("wrong password", username=username)

    assert get_error(account.post_login()) == LOCKED


def test_resend_keeps_the_failure_count(server, account):
    challenge_id = account.start_sign_in()
    for _ in range(4):
        account.post_code(challenge_id, account.get_wrong_code())
    server.client.post("/auth/resend", json={"challengeId": challenge_id}).raise_for_status()

    account.post_code(challenge_id, account.get_wrong_code())

    assert get_error(account.post_code(challenge_id)) == LOCKED


def test_lock_refuses_a_resend(server, account):
    challenge_id = account.start_sign_in()
    account.fail_passwords(5)

    response = server.client.post("/auth/resend", json={"challengeId": challenge_id})

    assert get_error(response) == LOCKED


def test_right_password_does_not_reset_the_count(account):
    account.fail_passwords(4)
    account.start_sign_in()

    account.fail_passwords(1)

    assert get_error(account.post_login()) == LOCKED


def test_waiting_a_day_does_not_reset_the_count(server, account):
    account.fail_passwords(4)
    server.clock.advance_time(timedelta(days=1))

    account.fail_passwords(1)

    assert get_error(account.post_login()) == LOCKED


def test_verified_code_resets_the_count(account):
    account.fail_passwords(4)
    account.sign_in()

    account.fail_passwords(4)

    assert account.post_login().status_code == 200


def test_only_five_parallel_passwords_get_an_answer(account):
    statuses = run_in_parallel(lambda: account.post_login("wrong password"), 20)

    assert statuses == [401] * 5 + [429] * 15


def test_only_five_parallel_codes_get_an_answer(account):
    challenge_ids = [account.start_sign_in() for _ in range(4)] * 5
    codes = {mail.body.split("code is ")[1][:6] for mail in account.list_mails()}
    wrong_code = min({f"00000{digit}" for digit in range(5)} - codes)

    statuses = run_in_parallel(lambda: account.post_code(challenge_ids.pop(), wrong_code), 20)

    assert statuses == [401] * 5 + [429] * 15


def test_parallel_right_passwords_do_not_lock(account):
    assert run_in_parallel(account.post_login, 8) == [200] * 8


def test_right_password_is_refused_if_the_lock_starts_during_its_hash(server, account, monkeypatch):
    def lock_and_match(*_arguments):
        key, now = digest_username("maya"), server.clock.get_now()
        with server.database.write() as session:
            for _ in range(5):
                count_attempt(session, SIGN_IN_FAILURES, key=key, now=now)
        return True

    monkeypatch.setattr(bcrypt, "checkpw", lock_and_match)

    assert get_error(account.post_login()) == LOCKED


def test_unknown_username_gets_the_same_responses(account):
    def list_responses(username):
        responses = [account.post_login("wrong password", username=username) for _ in range(6)]
        for response in responses:
            del response.headers["x-request-id"]  # Random for every request.
        return [(item.status_code, item.json(), dict(item.headers)) for item in responses]

    assert list_responses("nobody") == list_responses("maya")


@pytest.mark.parametrize("username", ["maya", "nobody"])
def test_known_and_unknown_usernames_each_cost_one_equal_hash(account, monkeypatch, username):
    spies = {name: Mock(wraps=getattr(bcrypt, name)) for name in ("hashpw", "checkpw")}
    for name, spy in spies.items():
        monkeypatch.setattr(bcrypt, name, spy)

    account.post_login("wrong password", username=username)

    salts = [call.args[1] for spy in spies.values() for call in spy.call_args_list]
    assert [salt[:7] for salt in salts] == [b"$2b$04$"]


def test_mistyped_username_is_not_stored(server, account):
    account.post_login(username=PASSWORD)

    assert not any(PASSWORD in value for value in list_stored_values(server))


def test_lock_does_not_affect_another_user(server, account):
    account.fail_passwords(5)

    assert Account(server).post_login().status_code == 200


def test_locked_out_owner_can_still_unlock_the_app_and_freeze(server, account, device):
    card, _ = server.create_card(account.user)
    account.fail_passwords(5)

    device.api.post("/auth/unlock", json={"password": PASSWORD}).raise_for_status()
    response = device.api.patch(f"/cards/{card.id}/freeze", json={"frozen": True})

    assert response.json()["status"] == "frozen"


def test_lock_is_audited_once(account, device):
    for _ in range(7):
        account.post_login("wrong password")

    assert list_audit_actions(device.api) == ["signInLocked"]
