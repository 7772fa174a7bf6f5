"""One-time codes: six random digits, mailed by a job, valid once and for five minutes."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from alder.auth import throttles
from alder.auth.models import ChallengePurpose, CodeChallenge
from alder.auth.throttles import Throttle, count_attempt, lock_throttle, reset_throttle
from alder.core.errors import InvalidInputError
from alder.core.models import generate_id
from alder.core.settings import Settings
from alder.jobs.service import enqueue_job
from alder.users.service import lock_user

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=5)
CHALLENGE_LIFETIME = timedelta(minutes=30)
"""How long after its first code a challenge allows a resend, or the rest of a password reset."""

_FAILURE_THROTTLES: dict[ChallengePurpose, Throttle] = {
    "signIn": throttles.SIGN_IN_FAILURES,
    "stepUp": throttles.STEP_UP_FAILURES,
    "passwordReset": throttles.RESET_FAILURES,
}
_MAIL_THROTTLES: dict[ChallengePurpose, Throttle] = {
    "signIn": throttles.SIGN_IN_MAILS,
    "stepUp": throttles.STEP_UP_MAILS,
    "passwordReset": throttles.RESET_MAILS,
}


class ChallengeExpiredError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("challenge_expired", "challengeId is unknown, used or expired.")


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "code does not match.", fields={"code": "invalid_code"})


def derive_code(code_seed: str, settings: Settings) -> str:
    """Return the code of a random seed. The database alone does not reveal it."""
    secret = settings.session_secret.get_secret_value().encode()
    digest = hmac.digest(secret, f"alder:code:{code_seed}".encode(), "sha256")
    return f"{int.from_bytes(digest) % 10**CODE_DIGIT_COUNT:0{CODE_DIGIT_COUNT}d}"


def issue_code(session: Session, challenge: CodeChallenge, *, now: datetime) -> None:
    """Replace the challenge's code and have it mailed. The failure count stays."""
    key = challenge.throttle_key
    lock_throttle(session, _FAILURE_THROTTLES[challenge.purpose], key=key, now=now)
    count_attempt(session, _MAIL_THROTTLES[challenge.purpose], key=key, now=now)
    challenge.code_seed = secrets.token_urlsafe()
    challenge.code_expires_at = now + CODE_LIFETIME
    challenge.expires_at = max(challenge.expires_at, challenge.code_expires_at)
    enqueue_job(session, name="send_code_mail", payload={"challenge_id": challenge.id})


def create_challenge(
    session: Session,
    *,
    purpose: ChallengePurpose,
    user_id: str | None,
    throttle_key: str,
    now: datetime,
) -> CodeChallenge:
    challenge = CodeChallenge(
        id=generate_id(),
        purpose=purpose,
        user_id=user_id,
        throttle_key=throttle_key,
        expires_at=now + CHALLENGE_LIFETIME,
    )
    issue_code(session, challenge, now=now)
    session.add(challenge)
    return challenge


def _lock_challenge(session: Session, *, challenge_id: str, now: datetime) -> CodeChallenge:
    challenge = session.get(CodeChallenge, challenge_id)
    if challenge and challenge.user_id:
        lock_user(session, user_id=challenge.user_id)
    challenge = session.get(
        CodeChallenge, challenge_id, with_for_update=True, populate_existing=True
    )
    if challenge is None or challenge.expires_at <= now:
        raise ChallengeExpiredError
    return challenge


def lock_pending_challenge(
    session: Session, *, challenge_id: str, now: datetime, purpose: ChallengePurpose | None = None
) -> CodeChallenge:
    """Return a challenge that awaits its code, locked together with its user."""
    challenge = _lock_challenge(session, challenge_id=challenge_id, now=now)
    if challenge.code_seed is None or purpose not in (None, challenge.purpose):
        raise ChallengeExpiredError
    return challenge


def lock_verified_reset(session: Session, *, challenge_id: str, now: datetime) -> str:
    """Return the id of the user whose password reset has passed its code, and lock the user."""
    challenge = _lock_challenge(session, challenge_id=challenge_id, now=now)
    if challenge.purpose != "passwordReset" or challenge.code_seed or challenge.user_id is None:
        raise ChallengeExpiredError
    return challenge.user_id


def verify_code(
    session: Session, challenge: CodeChallenge, *, code: str, settings: Settings, now: datetime
) -> bool:
    """Consume the code of a locked challenge, or count a failure for the caller to commit."""
    key = challenge.throttle_key
    failure_throttle = _FAILURE_THROTTLES[challenge.purpose]
    lock_throttle(session, failure_throttle, key=key, now=now)
    if challenge.code_seed is None or challenge.code_expires_at <= now:
        raise InvalidInputError("code_expired", "code has expired; request another one.")

    is_match = hmac.compare_digest(code, derive_code(challenge.code_seed, settings))
    if not is_match or challenge.user_id is None:
        count_attempt(session, failure_throttle, key=key, now=now)
        return False

    challenge.code_seed = None
    reset_throttle(session, failure_throttle, key=key)
    reset_throttle(session, _MAIL_THROTTLES[challenge.purpose], key=key)
    return True


def delete_user_challenges(session: Session, *, user_id: str) -> None:
    session.execute(delete(CodeChallenge).where(CodeChallenge.user_id == user_id))


def delete_expired_challenges(session: Session, *, now: datetime) -> None:
    session.execute(delete(CodeChallenge).where(CodeChallenge.expires_at <= now))
