"""Every operation of the OpenAPI document, with each of its fields malformed in turn."""

import pytest
from sqlalchemy import delete

from alder.auth.models import ThrottleCounter
from alder.jobs.models import Job
from tests.support.bad_input import generate_mutations
from tests.support.openapi import OPERATIONS

OPERATIONS_WITH_INPUT = [item for item in OPERATIONS if item.parameters or item.body_schema]
READ_OPERATIONS = [item for item in OPERATIONS if item.method == "GET" and item.takes_token]


def find_defect(owner, request):
    """Send the request. Return its response, if any, and what is wrong with it, if anything."""
    try:
        response = owner.send_request(request)
    except Exception as error:  # The test client raises what the server answers with 500.
        return None, repr(error)[:200]
    is_valid = response.status_code < 400 or (
        response.status_code < 500 and {"code", "message"} <= response.json().keys()
    )
    return response, None if is_valid else f"{response.status_code} {response.text[:200]}"


def delete_rows(server, model):
    with server.database.write() as session:
        session.execute(delete(model))


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=lambda operation: operation.name)
def test_bad_input_causes_no_server_error(server, owner, operation):
    stores_input = operation.body_schema is not None
    reads = [owner.create_request(item) for item in READ_OPERATIONS if stores_input]
    request = owner.create_request(operation)
    defects = {}

    for description, mutate_request in generate_mutations(request):
        response, defects[description] = find_defect(owner, mutate_request(request))
        if response is not None and response.status_code == 429:
            delete_rows(server, ThrottleCounter)
            response, defects[description] = find_defect(owner, mutate_request(request))
        if operation.method != "GET" and response is not None and response.is_success:
            request = owner.create_request(operation)  # Its version, code or id is used up.

    # What was accepted and stored must break no job, read or authorization either.
    server.jobs.run_due_jobs()
    defects |= {f"job {job.name}": job.last_error for job in server.jobs.list_jobs()}
    delete_rows(server, Job)
    defects |= {f"then {read.operation.name}": find_defect(owner, read)[1] for read in reads}
    owner.cardholder.traffic.authorize_purchase()
    report = "\n".join(f"{name}: {defect}" for name, defect in defects.items() if defect)
    assert not report, report


def test_unchanged_examples_pass_validation(owner):
    """Otherwise a mutation would never get past the field that is invalid already."""
    # Closing the card, signing out and deleting would invalidate the examples that follow.
    operations = [item for item in OPERATIONS_WITH_INPUT if item.variant != "CardClosedEvent"]
    operations.sort(key=lambda item: (item.path == "/auth/password", item.method == "DELETE"))

    responses = {item.name: owner.send_request(owner.create_request(item)) for item in operations}

    errors = {name: item.json()["code"] for name, item in responses.items() if item.is_error}
    assert errors == {
        "POST /auth/step-up/verify": "invalid_code",
        "GET /logos/{fileName}": "not_found",
    }
