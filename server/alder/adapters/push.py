from dataclasses import dataclass
from typing import Literal, Protocol

PushService = Literal["apns", "apnsSandbox", "fcm"]


@dataclass(frozen=True, slots=True)
class PushMessage:
    alert_id: str
    alert_type: str
    title: str
    body: str
    category: Literal["suspicious", "activity"]
    """The notification category and Android channel; `suspicious` has answer buttons."""


class PushTokenExpiredError(Exception):
    """The push service no longer knows the token, so it must be deleted."""


class PushSender(Protocol):
    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        """Deliver `message`, or raise `PushTokenExpiredError` or an error worth a retry."""
