from dataclasses import dataclass
from datetime import timedelta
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


class PushConfigurationError(Exception):
    """The push cannot be sent until an operator corrects a setting, so it is not retried."""


class PushUnavailableError(Exception):
    """The push service asks for another attempt, no sooner than `min_delay` from now."""

    def __init__(self, message: str, *, min_delay: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.min_delay = min_delay


class PushSender(Protocol):
    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        """Deliver `message`, or raise.

        Every error but `PushTokenExpiredError` and `PushConfigurationError` is worth a retry.
        """
