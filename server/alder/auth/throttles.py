"""Attempt counters. They are database rows, so they hold across processes and restarts."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from alder.auth.models import ThrottleCounter
from alder.core.database import create_upsert
from alder.core.errors import ThrottledError
from alder.users.service import normalize_username


@dataclass(frozen=True, slots=True)
class Throttle:
    scope: str
    max_attempt_count: int
    lock_duration: timedelta
    retention: timedelta
    """How long a count below the maximum lasts after the latest attempt."""
    error_code: str = "throttled"


_QUARTER_HOUR = timedelta(minutes=15)
_HOUR = timedelta(hours=1)
_MONTH = timedelta(days=30)

# Keyed by `digest_username`, so that an unknown username is counted like a known one.
SIGN_IN_FAILURES = Throttle("signInFailures", 5, _QUARTER_HOUR, _MONTH, "account_locked")
SIGN_IN_MAILS = Throttle("signInMails", 10, _QUARTER_HOUR, _QUARTER_HOUR)
RESET_FAILURES = Throttle("resetFailures", 5, _HOUR, _MONTH)
RESET_MAILS = Throttle("resetMails", 5, _HOUR, _HOUR)

# Keyed by session id, so that a stolen phone cannot lock the owner's other devices.
UNLOCK_FAILURES = Throttle("unlockFailures", 5, _QUARTER_HOUR, _MONTH)
STEP_UP_FAILURES = Throttle("stepUpFailures", 5, _QUARTER_HOUR, _MONTH)
STEP_UP_MAILS = Throttle("stepUpMails", 5, _QUARTER_HOUR, _QUARTER_HOUR)

# Keyed by user id.
CARD_FAILURES = Throttle("cardFailures", 5, _HOUR, _HOUR)
WALLET_REQUESTS = Throttle("walletRequests", 10, _HOUR, _HOUR)


def digest_username(username: str) -> str:
    """Return a fixed-size key, so that mistyped input (often a password) is not stored."""
    return hashlib.sha256(normalize_username(username).encode()).hexdigest()


def _check_counter(throttle: Throttle, counter: ThrottleCounter | None, now: datetime) -> None:
    if counter and counter.attempt_count >= throttle.max_attempt_count and counter.expires_at > now:
        raise ThrottledError(
            throttle.error_code,
            f"The limit of {throttle.max_attempt_count} {throttle.scope} has been reached.",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )


def is_limit_reached(session: Session, throttle: Throttle, *, key: str) -> bool:
    """Return whether the attempt that this transaction counted was the last one allowed."""
    counter = session.get_one(ThrottleCounter, (throttle.scope, key))
    return counter.attempt_count >= throttle.max_attempt_count


def check_throttle(session: Session, throttle: Throttle, *, key: str, now: datetime) -> None:
    """Raise while the limit is reached. It locks nothing: use it to skip expensive work."""
    _check_counter(throttle, session.get(ThrottleCounter, (throttle.scope, key)), now)


def lock_throttle(
    session: Session, throttle: Throttle, *, key: str, now: datetime
) -> ThrottleCounter:
    """Raise while the limit is reached; otherwise hold parallel attempts until the commit."""
    # The update changes nothing. It locks the row, which the same statement may have created.
    session.execute(
        create_upsert(session, ThrottleCounter)
        .values(scope=throttle.scope, key=key, attempt_count=0, expires_at=now)
        .on_conflict_do_update(index_elements=["scope", "key"], set_={"key": key})
    )
    counter = session.get_one(ThrottleCounter, (throttle.scope, key), populate_existing=True)
    _check_counter(throttle, counter, now)
    return counter


def count_attempt(session: Session, throttle: Throttle, *, key: str, now: datetime) -> None:
    """Count an attempt, or raise while the limit is reached.

    The count is part of the transaction: commit it before raising the attempt's own error.
    """
    counter = lock_throttle(session, throttle, key=key, now=now)
    counter.attempt_count = counter.attempt_count + 1 if counter.expires_at > now else 1
    is_last_attempt = counter.attempt_count >= throttle.max_attempt_count
    counter.expires_at = now + (throttle.lock_duration if is_last_attempt else throttle.retention)
    session.flush()


def release_attempt(session: Session, throttle: Throttle, *, key: str) -> None:
    """Take back an attempt that was counted in advance and did not fail."""
    session.execute(
        update(ThrottleCounter)
        .filter_by(scope=throttle.scope, key=key)
        .where(ThrottleCounter.attempt_count > 0)
        .values(attempt_count=ThrottleCounter.attempt_count - 1)
    )


def reset_throttle(session: Session, throttle: Throttle, *, key: str) -> None:
    session.execute(delete(ThrottleCounter).filter_by(scope=throttle.scope, key=key))


def delete_expired_counters(session: Session, *, now: datetime) -> None:
    session.execute(delete(ThrottleCounter).where(ThrottleCounter.expires_at <= now))
