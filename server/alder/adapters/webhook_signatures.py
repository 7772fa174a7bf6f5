"""The Standard Webhooks signature scheme, by which the processor proves its messages."""

import base64
import hmac
import time
from collections.abc import Sequence

from alder.core.errors import UnauthorizedError

TIMESTAMP_TOLERANCE_SECONDS = 5 * 60
_MAX_TIMESTAMP_LENGTH = 12


def _compute_signature(key: bytes, *, webhook_id: str, timestamp: str, body: bytes) -> bytes:
    digest = hmac.digest(key, f"{webhook_id}.{timestamp}.".encode() + body, "sha256")
    return b"v1," + base64.b64encode(digest)


def create_signature_headers(
    key: bytes, *, webhook_id: str, body: bytes, timestamp: int | None = None
) -> dict[str, str]:
    sent_at = str(int(time.time()) if timestamp is None else timestamp)
    signature = _compute_signature(key, webhook_id=webhook_id, timestamp=sent_at, body=body)
    return {
        "webhook-id": webhook_id,
        "webhook-timestamp": sent_at,
        "webhook-signature": signature.decode(),
    }


def verify_signature(
    keys: Sequence[bytes], *, webhook_id: str, timestamp: str, signatures: str, body: bytes
) -> None:
    """Raise unless one of the space-separated `signatures` was made with one of `keys`."""
    is_recent = (
        timestamp.isdecimal()
        and len(timestamp) <= _MAX_TIMESTAMP_LENGTH
        and abs(time.time() - int(timestamp)) <= TIMESTAMP_TOLERANCE_SECONDS
    )
    if not is_recent:
        raise UnauthorizedError(
            "invalid_signature",
            f"webhook-timestamp={timestamp[:20]!r} is not within "
            f"{TIMESTAMP_TOLERANCE_SECONDS} seconds of the server's time.",
        )
    for key in keys:
        expected = _compute_signature(key, webhook_id=webhook_id, timestamp=timestamp, body=body)
        if any(hmac.compare_digest(expected, given) for given in signatures.encode().split()):
            return
    raise UnauthorizedError("invalid_signature", "webhook-signature does not match the body.")
