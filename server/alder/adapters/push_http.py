"""What the APNs and FCM senders share."""

from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

import httpx

REQUEST_TIMEOUT_SECONDS = 10


def is_retryable(response: httpx.Response) -> bool:
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error


def get_retry_after(response: httpx.Response) -> timedelta:
    """Return the delay of `Retry-After`, which holds seconds or an HTTP date; zero without one."""
    header = response.headers.get("retry-after", "")
    if header.isdecimal():
        return timedelta(seconds=int(header))
    try:
        return parsedate_to_datetime(header).astimezone(UTC) - datetime.now(UTC)
    except ValueError:
        return timedelta(0)
