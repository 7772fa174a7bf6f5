"""Every operation of the OpenAPI document, without credentials and with another user's ids."""

import pytest

from tests.support.accounts import list_stored_values
from tests.support.api_examples import ExampleUser
from tests.support.openapi import OPERATIONS, send_request
from tests.support.processor import sign_body

PUBLIC_OPERATION_NAMES = {
    "GET /health",
    "GET /ready",
    "GET /logos/{fileName}",
    "POST /auth/login",
    "POST /auth/verify",
    "POST /auth/resend",
    "POST /auth/password-reset",
    "POST /auth/password-reset/verify",
    "POST /auth/password-reset/complete",
}
PROTECTED_OPERATIONS = [item for item in OPERATIONS if item.name not in PUBLIC_OPERATION_NAMES]
TOKEN_OPERATIONS = [item for item in OPERATIONS if item.takes_token]
# Merchants are shared between users, and the others identify a phone or a step-up.
UNOWNED_ID_NAMES = {"merchantId", "deviceId", "walletAccountId", "challengeId"}


def list_owned_id_fields(operation):
    """Return the location and name of each field that names one of the user's resources."""
    fields = [(parameter["in"], parameter["name"]) for parameter in operation.parameters]
    fields += [("body", name) for name in (operation.body_schema or {}).get("properties", ())]
    return [
        (location, name)
        for location, name in fields
        if name.endswith("Id") and name not in UNOWNED_ID_NAMES
    ]


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_protected_operations_refuse_a_request_without_credentials(server, owner, token):
    requests = [owner.create_request(operation) for operation in PROTECTED_OPERATIONS]

    statuses = {
        request.operation.name: send_request(
            server.client, request, token=token, is_signed=False
        ).status_code
        for request in requests
    }

    assert statuses == dict.fromkeys(statuses, 401)


@pytest.mark.parametrize(
    "name", ["authorization", "webhook-id", "webhook-timestamp", "webhook-signature"]
)
@pytest.mark.parametrize(
    "value",
    [b"", b"\xb2\xff", b"-1", b"9" * 5000, b"Bearer \xff.\xff.\xff"],
    ids=lambda value: repr(value[:8]),
)
def test_malformed_credential_header_is_refused(server, name, value):
    path = "/auth/logout" if name == "authorization" else "/processor/events"

    response = server.client.post(path, content=b"{}", headers=sign_body(b"{}") | {name: value})

    assert response.status_code == 401


def test_processor_operations_refuse_a_session_token(server, owner):
    requests = [owner.create_request(item) for item in OPERATIONS if item.takes_signature]
    token = owner.cardholder.token

    responses = [
        send_request(server.client, item, token=token, is_signed=False) for item in requests
    ]

    assert {response.status_code for response in responses} == {401}


def test_another_users_id_is_not_found_and_changes_nothing(server, owner):
    stranger = ExampleUser(server)
    requests = {}
    for operation in TOKEN_OPERATIONS:
        if fields := list_owned_id_fields(operation):
            requests[operation.name] = owner.create_request(operation)
        # Also each id alone, beside the stranger's own.
        for location, name in fields if len(fields) > 1 else ():
            request = stranger.create_request(operation)
            request.values[location][name] = requests[operation.name].values[location][name]
            requests[f"{operation.name} {name}"] = request
    stored_values = list_stored_values(server)

    statuses = {name: stranger.send_request(item).status_code for name, item in requests.items()}

    assert statuses == dict.fromkeys(statuses, 404)
    assert list_stored_values(server) == stored_values


def test_no_read_shows_another_users_data(server, owner):
    operations = [operation for operation in TOKEN_OPERATIONS if operation.method == "GET"]
    owner_ids = {owner.cardholder.user_id, owner.cardholder.session_id, owner.merchant_id}
    for operation in TOKEN_OPERATIONS:
        values = owner.create_request(operation).values
        owner_ids |= {values[location][name] for location, name in list_owned_id_fields(operation)}
    stranger = ExampleUser(server)

    leaking_names = []
    for operation in operations:
        request = stranger.create_request(operation)
        for parameter in operation.parameters:
            if not parameter["required"]:
                request.values["query"].pop(parameter["name"], None)
        text = stranger.send_request(request).raise_for_status().text
        if any(owner_id in text for owner_id in owner_ids):
            leaking_names.append(operation.name)

    assert leaking_names == []
