from fastapi import APIRouter
from sqlalchemy.orm import Session

from alder.api.account_fields import TimeZoneName
from alder.api.dependencies import Context, CurrentCaller
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.cards.service import mirror_user_settings
from alder.core.live_events import LiveTopic, emit_live_event
from alder.core.schemas import CamelModel, RequestModel
from alder.users.models import Language, User
from alder.users.service import get_user, lock_user, mask_email

_TIME_ZONE_TOPICS: tuple[LiveTopic, ...] = (
    "cards",
    "limits",
    "travel",
    "transactions",
    "recurring",
)

router = APIRouter(tags=["profile"])


class Profile(CamelModel):
    id: str
    username: str
    display_name: str
    masked_email: str
    home_states: list[str]
    language: Language
    time_zone: str


class ProfileUpdate(RequestModel):
    language: Language | None = None
    time_zone: TimeZoneName | None = None


def _build_profile(user: User) -> Profile:
    return Profile(
        id=user.id,
        username=user.username,
        display_name=user.display_name,
        masked_email=mask_email(user.email),
        home_states=user.home_states,
        language=user.language,
        time_zone=user.time_zone,
    )


def set_time_zone(session: Session, user: User, *, time_zone: str) -> None:
    """Change a locked user's time zone, which the processor holds for each open card."""
    user.time_zone = time_zone
    mirror_user_settings(session, user_id=user.id)
    for topic in _TIME_ZONE_TOPICS:
        emit_live_event(session, user_id=user.id, topic=topic)


@router.get("/me")
def get_profile(context: Context, caller: CurrentCaller) -> Profile:
    """Return the signed-in user."""
    with context.database.read() as session:
        return _build_profile(get_user(session, user_id=caller.user_id))


@router.patch("/me")
def update_profile(context: Context, caller: CurrentCaller, body: ProfileUpdate) -> Profile:
    """Change the language or the time zone."""
    with context.database.write() as session:
        user = lock_user(session, user_id=caller.user_id)
        user.language = body.language or user.language
        if body.time_zone and body.time_zone != user.time_zone:
            set_time_zone(session, user, time_zone=body.time_zone)
            record_audit_event(
                session,
                user_id=user.id,
                action="timeZoneChanged",
                caller=caller,
                details=AuditDetails(time_zone=body.time_zone),
                now=context.clock.get_now(),
            )
        emit_live_event(session, user_id=user.id, topic="profile")
        return _build_profile(user)
