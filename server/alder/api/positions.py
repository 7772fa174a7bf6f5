from fastapi import APIRouter
from pydantic import Field

from alder.api.dependencies import BearerToken, Context, CurrentCaller
from alder.controls.location_credentials import (
    authenticate_position_sender,
    encode_location_credential,
)
from alder.controls.positions import is_position_used, store_position
from alder.core.live_events import emit_live_event
from alder.core.schemas import CamelModel, RequestModel

MAX_ACCURACY_METERS = 100_000

router = APIRouter(prefix="/me", tags=["controls"])


class PositionRequest(RequestModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_meters: float = Field(ge=0, le=MAX_ACCURACY_METERS)


class PositionSharing(CamelModel):
    is_used: bool = Field(description="A card in `nearPhone` mode follows the calling phone.")


class LocationCredential(CamelModel):
    token: str


@router.get("/position")
def get_position_sharing(context: Context, caller: CurrentCaller) -> PositionSharing:
    """Tell whether this phone should upload its position. The position itself is never returned."""
    with context.database.read() as session:
        return PositionSharing(is_used=is_position_used(session, session_id=caller.session_id))


@router.put("/position")
def replace_position(
    body: PositionRequest, context: Context, token: BearerToken
) -> PositionSharing:
    """Store this phone's rounded position if a card follows it; takes a location credential too."""
    now = context.clock.get_now()
    with context.database.read() as session:
        caller = authenticate_position_sender(
            session, token=token, settings=context.settings, now=now
        )
    with context.database.write() as session:
        is_stored = store_position(
            session,
            session_id=caller.session_id,
            lat=body.lat,
            lng=body.lng,
            accuracy_meters=body.accuracy_meters,
            now=now,
        )
        if is_stored:
            emit_live_event(session, user_id=caller.user_id, topic="controls")
    return PositionSharing(is_used=is_stored)


@router.post("/location-credential")
def create_location_credential(context: Context, caller: CurrentCaller) -> LocationCredential:
    """Issue a token that works only for `PUT /me/position`, and only while its session does."""
    return LocationCredential(token=encode_location_credential(caller.session_id, context.settings))
