from datetime import timedelta

import pytest

from tests.support.accounts import NEW_PASSWORD, Account, get_error, list_stored_values


def post_start(server, username="maya"):
    return server.client.post("/auth/password-reset", json={"username": username})


def post_code(server, challenge_id, code):
    body = {"challengeId": challenge_id, "code": code}
    return server.client.post("/auth/password-reset/verify", json=body)


@pytest.fixture
def challenge_id(server, account):
    return post_start(server).json()["challengeId"]


@pytest.fixture
def post_completion(server, account, challenge_id):
    def post(**fields):
        body = {"challengeId": challenge_id, "newPassword": NEW_PASSWORD} | account.card_details
        return server.client.post("/auth/password-reset/complete", json=body | fields)

    return post


@pytest.fixture
def complete_reset(server, account, challenge_id, post_completion):
    """`post_completion`, after the code has passed."""
    post_code(server, challenge_id, account.get_code()).raise_for_status()
    return post_completion


def test_code_and_an_unlinked_card_reset_the_password(account, complete_reset):
    complete_reset().raise_for_status()

    assert account.post_login().status_code == 401
    assert account.post_login(NEW_PASSWORD).status_code == 200


def test_card_without_the_code_is_not_enough(post_completion):
    assert get_error(post_completion()) == (422, "challenge_expired")


def test_code_with_the_card_of_someone_else_is_not_enough(server, account, complete_reset):
    response = complete_reset(**Account(server).card_details)

    assert get_error(response) == (422, "card_not_verified")
    assert account.post_login().status_code == 200


def test_reset_code_does_not_sign_in(account, challenge_id):
    assert get_error(account.post_code(challenge_id)) == (401, "challenge_expired")


def test_completed_sign_in_does_not_reset(account, post_completion):
    sign_in_challenge_id = account.start_sign_in()
    account.post_code(sign_in_challenge_id).raise_for_status()

    response = post_completion(challengeId=sign_in_challenge_id)

    assert get_error(response) == (422, "challenge_expired")


def test_reset_works_once(complete_reset):
    complete_reset().raise_for_status()

    assert get_error(complete_reset()) == (422, "challenge_expired")


def test_verified_reset_expires(server, complete_reset):
    server.clock.advance_time(timedelta(minutes=30))

    assert get_error(complete_reset()) == (422, "challenge_expired")


def test_weak_password_can_be_corrected(complete_reset):
    assert get_error(complete_reset(newPassword="short")) == (422, "password_too_short")
    assert complete_reset().status_code == 204


def test_reset_revokes_every_session(device, complete_reset, live_topics):
    complete_reset()

    assert device.api.get("/me").status_code == 401
    assert live_topics == ["sessions"]


def test_reset_is_announced_and_audited(server, account, complete_reset):
    complete_reset()

    [event] = server.create_device(account.user.id).api.get("/audit-events").json()["items"]
    assert (event["action"], event["actor"]) == ("passwordReset", "cardholder")
    assert account.list_mails()[0].subject == "Your Alder password was reset"


def test_reset_ends_a_sign_in_lock(account, complete_reset):
    account.fail_passwords(5)

    complete_reset()

    assert account.post_login(NEW_PASSWORD).status_code == 200


def test_reset_shares_the_throttle_of_card_link(account, device, complete_reset):
    for _ in range(3):
        device.api.post("/cards/link", json=account.card_details | {"cvv": "0000"})
    for _ in range(2):
        complete_reset(cvv="0000")

    assert get_error(complete_reset()) == (429, "throttled")


def test_five_wrong_codes_lock_the_reset_but_not_sign_in(server, account, challenge_id):
    for _ in range(5):
        post_code(server, challenge_id, account.get_wrong_code())

    assert get_error(post_code(server, challenge_id, account.get_code())) == (429, "throttled")
    assert account.post_login().status_code == 200


def test_requests_cannot_flood_a_mailbox(server, account):
    statuses = [post_start(server).status_code for _ in range(7)]

    assert statuses == [200] * 5 + [429] * 2
    assert len(account.list_mails()) == 5


def test_unknown_username_gets_the_same_responses(server, account, monkeypatch):
    monkeypatch.setattr("alder.auth.challenges.derive_code", lambda *_: "111111")

    def list_responses(username):
        challenge_id = post_start(server, username).json()["challengeId"]
        responses = [server.client.post("/auth/resend", json={"challengeId": challenge_id})]
        responses += [post_code(server, challenge_id, "222222") for _ in range(6)]
        responses.append(post_start(server, username))
        return [(response.status_code, response.text) for response in responses]

    assert list_responses("nobody") == list_responses("maya")


def test_reset_of_an_unknown_username_never_passes(server, monkeypatch):
    monkeypatch.setattr("alder.auth.challenges.derive_code", lambda *_: "111111")
    challenge_id = post_start(server, "nobody").json()["challengeId"]

    assert get_error(post_code(server, challenge_id, "111111")) == (422, "invalid_code")


def test_reset_stores_neither_card_nor_password(server, account, complete_reset):
    complete_reset().raise_for_status()

    stored_text = " ".join(list_stored_values(server))
    assert account.issued_card.card_number not in stored_text
    assert NEW_PASSWORD not in stored_text
