import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from alder.audit.details import AuditDetails
from alder.audit.models import AuditEvent
from alder.audit.service import record_audit_event
from tests.support.accounts import list_audit_actions


def record_limit_events(server, user_id, amounts):
    with server.database.write() as session:
        for amount_cents in amounts:
            record_audit_event(
                session,
                user_id=user_id,
                action="limitCreated",
                caller=None,
                details=AuditDetails(amount_cents=amount_cents),
                now=server.clock.get_now(),
            )


def list_amounts(page):
    return [item["details"]["amountCents"] for item in page["items"]]


def test_event_names_its_time_card_and_device(cardholder):
    cardholder.api.patch(f"/cards/{cardholder.card_id}/freeze", json={"frozen": True})

    [event] = cardholder.api.get("/audit-events").json()["items"]

    assert (event["action"], event["actor"]) == ("cardFrozen", "cardholder")
    assert (event["card"]["id"], event["deviceName"]) == (cardholder.card_id, "Test phone")
    assert event["createdAt"] == "2026-04-15T19:00:00Z"


def test_sign_in_is_recorded_with_its_device(account, device):
    account.sign_in(deviceName="Pixel 9")

    [event] = device.api.get("/audit-events").json()["items"]

    assert (event["action"], event["deviceName"], event["card"]) == ("signedIn", "Pixel 9", None)


def test_pages_neither_skip_nor_repeat_while_events_arrive(server, device):
    record_limit_events(server, device.user_id, range(100))
    first_page = device.api.get("/audit-events").json()
    record_limit_events(server, device.user_id, [100])

    last_page = device.api.get("/audit-events", params={"cursor": first_page["nextCursor"]}).json()

    assert list_amounts(first_page) + list_amounts(last_page) == list(reversed(range(100)))
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_malformed_cursor_is_named(device, cursor):
    response = device.api.get("/audit-events", params={"cursor": cursor})

    assert list(response.json()["fields"]) == ["cursor"]


def test_events_of_another_user_are_not_listed(server, device, cardholder):
    record_limit_events(server, cardholder.user_id, [100])

    assert list_audit_actions(device.api) == []


@pytest.mark.parametrize(
    "statement",
    [update(AuditEvent).values(action="signedIn"), delete(AuditEvent)],
    ids=["update", "delete"],
)
def test_database_refuses_to_change_an_event(server, device, statement):
    record_limit_events(server, device.user_id, [100])

    with pytest.raises(DBAPIError, match="append-only"), server.database.write() as session:
        session.execute(statement)
