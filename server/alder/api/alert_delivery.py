"""Which alerts a user gets, and where each device receives its pushes."""

from typing import Annotated, Literal

from fastapi import APIRouter, status
from pydantic import Field, StrictBool

from alder.adapters.push import PushService
from alder.api.dependencies import Context, CurrentCaller
from alder.audit.service import record_audit_event
from alder.core.live_events import emit_live_event
from alder.core.schemas import CamelModel, RequestModel
from alder.devices.service import register_push_token
from alder.users.models import User

MAX_THRESHOLD_CENTS = 10_000_000
MAX_PUSH_TOKEN_LENGTH = 1024

router = APIRouter(tags=["alerts"])


class AlertPreferences(CamelModel):
    every_purchase: bool
    above_amount_cents: int | None
    """A purchase above this amount raises an alert even when `everyPurchase` is false."""
    declined: bool
    suspicious: Literal[True] = True


class AlertPreferencesRequest(RequestModel):
    every_purchase: StrictBool
    above_amount_cents: Annotated[int, Field(ge=0, le=MAX_THRESHOLD_CENTS, strict=True)] | None
    declined: StrictBool
    suspicious: Literal[True] | None = None
    """Suspicious alerts cannot be switched off, so `false` is refused."""


class PushTokenRequest(RequestModel):
    token: Annotated[str, Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[A-Za-z0-9_:-]+$")]
    service: PushService


def _get_preferences(user: User) -> AlertPreferences:
    return AlertPreferences(
        every_purchase=user.alerts_every_purchase,
        above_amount_cents=user.alerts_above_amount_cents,
        declined=user.alerts_declined,
    )


@router.get("/me/alert-preferences")
def get_alert_preferences(context: Context, caller: CurrentCaller) -> AlertPreferences:
    """Return the optional kinds of alert that the user has switched on."""
    with context.database.read() as session:
        return _get_preferences(session.get_one(User, caller.user_id))


@router.put("/me/alert-preferences")
def update_alert_preferences(
    context: Context, caller: CurrentCaller, body: AlertPreferencesRequest
) -> AlertPreferences:
    """Replace the alert preferences, which apply to all of the user's cards and devices."""
    with context.database.write() as session:
        user = session.get_one(User, caller.user_id)
        user.alerts_every_purchase = body.every_purchase
        user.alerts_above_amount_cents = body.above_amount_cents
        user.alerts_declined = body.declined
        if session.is_modified(user):
            record_audit_event(
                session,
                user_id=user.id,
                caller=caller,
                action="alertPreferencesChanged",
                now=context.clock.get_now(),
            )
            emit_live_event(session, user_id=user.id, topic="alerts")
        return _get_preferences(user)


@router.put("/me/push-token", status_code=status.HTTP_204_NO_CONTENT)
def update_push_token(context: Context, caller: CurrentCaller, body: PushTokenRequest) -> None:
    """Send this session's pushes to a device token, which any other session then loses."""
    with context.database.write() as session:
        register_push_token(
            session, session_id=caller.session_id, token=body.token, service=body.service
        )
