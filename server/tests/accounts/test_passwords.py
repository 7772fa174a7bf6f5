from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    get_error,
    list_audit_actions,
    run_in_parallel,
)


def unlock_app(device, password=PASSWORD):
    return device.api.post("/auth/unlock", json={"password": password})


def change_password(device, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return device.api.post("/auth/password", json=body)


def fail_unlocks(device, count):
    for _ in range(count):
        assert get_error(unlock_app(device, "wrong password")) == (422, "invalid_password")


def test_five_failed_unlocks_throttle_for_fifteen_minutes(server, device):
    fail_unlocks(device, 5)
    assert get_error(unlock_app(device)) == (429, "throttled")

    server.clock.advance_time(timedelta(minutes=15))

    assert unlock_app(device).status_code == 204


def test_successful_unlock_resets_its_count(device):
    fail_unlocks(device, 4)
    unlock_app(device)

    fail_unlocks(device, 4)

    assert unlock_app(device).status_code == 204


def test_failed_unlocks_affect_neither_sign_in_nor_another_device(server, account, device):
    fail_unlocks(device, 5)

    assert account.post_login().status_code == 200
    assert unlock_app(server.create_device(device.user_id)).status_code == 204


def test_only_five_parallel_unlocks_get_an_answer(device):
    statuses = run_in_parallel(lambda: unlock_app(device, "wrong password"), 12)

    assert statuses == [422] * 5 + [429] * 7


def test_change_replaces_the_password(account, device):
    change_password(device).raise_for_status()

    assert account.post_login(PASSWORD).status_code == 401
    assert account.post_login(NEW_PASSWORD).status_code == 200


def test_change_revokes_only_the_other_sessions(server, device, live_topics):
    other_device = server.create_device(device.user_id)

    change_password(device)

    assert other_device.api.get("/me").status_code == 401
    assert list_audit_actions(device.api) == ["passwordChanged"]
    assert live_topics == ["sessions"]


def test_change_ends_a_sign_in_that_used_the_old_password(account, device):
    challenge_id = account.start_sign_in()
    code = account.get_code()

    change_password(device)

    assert get_error(account.post_code(challenge_id, code)) == (401, "challenge_expired")


def test_change_is_announced_by_mail(account, device):
    change_password(device)

    assert account.list_mails()[0].subject == "Your Alder password was changed"


def test_wrong_current_password_changes_nothing(account, device):
    response = change_password(device, current_password="wrong password")

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "invalid_password"}
    assert account.post_login().status_code == 200


def test_change_shares_the_unlock_count(device):
    fail_unlocks(device, 5)

    assert get_error(change_password(device)) == (429, "throttled")


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        ("short one", "password_too_short"),
        pytest.param("long words " * 100, "password_too_long", id="long"),
        ("Password123!", "password_too_common"),
        ("1234567890", "password_too_common"),
        ("abababababab", "password_too_common"),
        ("Maya-20260415", "password_too_common"),
    ],
)
def test_weak_password_is_refused_and_not_repeated(device, new_password, expected_code):
    response = change_password(device, new_password=new_password)

    assert response.json()["fields"] == {"newPassword": expected_code}
    assert new_password not in response.text
