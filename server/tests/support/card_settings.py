"""Changes a card's settings through the API, as its cardholder does."""

from sqlalchemy import select, update

from alder.audit.models import AuditEvent
from alder.cards.models import Card


def get_controls(device, card_id):
    return device.api.get(f"/cards/{card_id}/controls").raise_for_status().json()


def put_controls(device, card_id, **fields):
    """Send the card's current controls with `fields` replaced, and return the response."""
    return device.api.put(f"/cards/{card_id}/controls", json=get_controls(device, card_id) | fields)


def post_limit(cardholder, **fields):
    """The default is $100 a month for restaurants."""
    defaults = {
        "cardId": cardholder.card_id,
        "scopeType": "category",
        "scopeValue": "restaurants",
        "period": "monthly",
        "amountCents": 10_000,
    }
    return cardholder.api.post("/limits", json=defaults | fields)


def post_notice(cardholder, **fields):
    """The default is California from April 20 to 26, five days after the test clock's start."""
    defaults = {
        "cardId": cardholder.card_id,
        "destinations": ["US-CA"],
        "startDate": "2026-04-20",
        "endDate": "2026-04-26",
    }
    return cardholder.api.post("/travel-notices", json=defaults | fields)


def close_card(server, card_id):
    with server.database.write() as session:
        session.execute(update(Card).where(Card.id == card_id).values(status="closed"))


def list_audit_entries(server):
    """Return `(action, details)` of every audit event, oldest first."""
    with server.database.read() as session:
        events = session.scalars(select(AuditEvent).order_by(AuditEvent.id))
        return [(event.action, event.details) for event in events]
