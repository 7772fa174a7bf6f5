from datetime import timedelta

import pytest

from tests.support.accounts import (
    PASSWORD,
    Account,
    get_error,
    list_stored_values,
    run_in_parallel,
)


def resend_code(server, challenge_id):
    return server.client.post("/auth/resend", json={"challengeId": challenge_id})


def count_new_device_mails(account):
    return sum(mail.subject == "New sign-in to Alder" for mail in account.list_mails())


def test_password_and_code_open_a_session_without_cards(server, account):
    response = server.client.get("/cards", headers=account.sign_in())

    assert response.json() == {"items": []}


def test_username_ignores_case_and_outer_spaces(account):
    assert account.post_login(username="  MAYA ").status_code == 200


def test_wrong_password_sends_no_mail(account):
    assert get_error(account.post_login("wrong password")) == (401, "invalid_credentials")
    assert account.list_mails() == []


def test_long_password_is_not_truncated(server):
    password = "é" * 500
    account = Account(server, password=password + "a")

    assert account.post_login(password + "b").status_code == 401
    assert account.post_login(password + "a").status_code == 200


def test_composed_and_decomposed_passwords_are_equal(server):
    account = Account(server, password="caf\u00e9 au lait")

    assert account.post_login("cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize("field", ["username", "password"])
@pytest.mark.parametrize("text", ["x" * 5000, "\\ud800"], ids=["oversized", "surrogate"])
def test_unusable_text_is_refused(server, field, text):
    fields = {"username": "maya", "password": PASSWORD, field: text}
    body = '{{"username": "{username}", "password": "{password}"}}'.format(**fields)

    response = server.client.post(
        "/auth/login", content=body, headers={"content-type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n", "{}\u00a0{}"])
def test_code_is_accepted_as_people_type_it(account, template):
    challenge_id = account.start_sign_in()
    code = account.get_code()

    assert account.post_code(challenge_id, template.format(code[:3], code[3:])).status_code == 200


def test_wrong_code_is_refused(account):
    response = account.post_code(account.start_sign_in(), account.get_wrong_code())

    assert get_error(response) == (401, "invalid_code")


def test_code_works_once(account):
    challenge_id = account.start_sign_in()
    code = account.get_code()
    account.post_code(challenge_id, code).raise_for_status()

    assert get_error(account.post_code(challenge_id, code)) == (401, "challenge_expired")


def test_parallel_uses_of_a_code_open_one_session(account):
    challenge_id = account.start_sign_in()
    code = account.get_code()

    assert run_in_parallel(lambda: account.post_code(challenge_id, code), 8) == [200] + [401] * 7


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 401)])
def test_code_expires_after_five_minutes(server, account, age_seconds, expected_status):
    challenge_id = account.start_sign_in()
    code = account.get_code()
    server.clock.advance_time(timedelta(seconds=age_seconds))

    assert account.post_code(challenge_id, code).status_code == expected_status


def test_expired_code_can_be_replaced(server, account):
    challenge_id = account.start_sign_in()
    code = account.get_code()
    server.clock.advance_time(timedelta(minutes=6))
    assert get_error(account.post_code(challenge_id, code)) == (401, "code_expired")

    resend_code(server, challenge_id).raise_for_status()

    assert account.post_code(challenge_id).status_code == 200


def test_resend_invalidates_the_old_code_before_the_mail_is_sent(server, account):
    challenge_id = account.start_sign_in()
    old_code = account.get_code()

    resend_code(server, challenge_id).raise_for_status()

    assert get_error(account.post_code(challenge_id, old_code)) == (401, "invalid_code")


def test_resend_cannot_flood_a_mailbox(server, account):
    challenge_id = account.start_sign_in()

    statuses = [resend_code(server, challenge_id).status_code for _ in range(12)]

    assert statuses == [204] * 9 + [429] * 3
    assert get_error(account.post_login()) == (429, "throttled")
    assert len(account.list_mails()) == 10


def test_resend_ends_half_an_hour_after_the_password(server, account):
    challenge_id = account.start_sign_in()
    server.clock.advance_time(timedelta(minutes=30))

    assert get_error(resend_code(server, challenge_id)) == (422, "challenge_expired")


def test_code_and_password_are_neither_stored_nor_logged(server, account, capfd):
    account.start_sign_in()
    stored_values = list_stored_values(server)
    code = account.get_code()

    output = "".join(capfd.readouterr())
    assert not any(secret in text for secret in (code, PASSWORD) for text in stored_values)
    assert code not in output


def test_code_mail_is_retried_while_the_mail_server_fails(server, account, monkeypatch):
    challenge_id = account.start_sign_in()
    with monkeypatch.context() as patch:
        patch.setattr(server.mailbox, "send_mail", lambda **_: 1 / 0)
        assert account.list_mails() == []

    server.jobs.retry_jobs()

    assert account.post_code(challenge_id).status_code == 200


def test_expired_code_is_not_mailed(server, account):
    account.start_sign_in()
    server.clock.advance_time(timedelta(minutes=5))

    assert account.list_mails() == []


def test_mail_is_in_the_language_of_the_user(server):
    account = Account(server, language="fr")

    account.sign_in()

    notice, code_mail = account.list_mails()
    assert code_mail.subject == "Votre code de connexion Alder"
    assert "le 15 avril 2026 à 12:00" in notice.body


def test_only_the_first_sign_in_sets_time_zone_and_language(server, account):
    account.sign_in(timeZone="Europe/Paris", language="fr")

    headers = account.sign_in(timeZone="Asia/Tokyo", language="en")

    profile = server.client.get("/me", headers=headers).json()
    assert (profile["timeZone"], profile["language"]) == ("Europe/Paris", "fr")


def test_unknown_time_zone_does_not_consume_the_code(account):
    challenge_id = account.start_sign_in()

    assert "timeZone" in account.post_code(challenge_id, timeZone="Mars/Base").json()["fields"]
    assert account.post_code(challenge_id).status_code == 200


def test_sign_in_on_a_new_device_is_announced_with_its_name_as_text(account):
    account.sign_in(deviceId="phone-1", deviceName="{name}\r\n<b>Pixel</b>")

    assert "Device: {name} <b>Pixel</b>\n" in account.list_mails()[0].body


def test_sign_in_on_a_known_device_is_not_announced(server, account):
    server.client.post("/auth/logout", headers=account.sign_in(deviceId="phone-1"))

    account.sign_in(deviceId="phone-1")

    assert count_new_device_mails(account) == 1


def test_sign_in_on_a_revoked_device_is_announced_again(account, device):
    account.sign_in(deviceId="phone-1")
    account.list_mails()
    device.api.delete(f"/sessions/{device.api.get('/sessions').json()['items'][1]['id']}")

    account.sign_in(deviceId="phone-1")

    assert count_new_device_mails(account) == 2
