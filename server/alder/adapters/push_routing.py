"""The production `PushSender`: each token goes to the service that issued it."""

import os
from collections.abc import Mapping

import structlog

from alder.adapters.apns import ApnsSender, ApnsSettings
from alder.adapters.fcm import FcmSender, FcmSettings
from alder.adapters.push import PushConfigurationError, PushMessage, PushSender, PushService
from alder.core.clock import SystemClock

logger = structlog.get_logger()


class RoutingPushSender:
    def __init__(self, senders: Mapping[PushService, PushSender]) -> None:
        self._senders = senders

    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        if service not in self._senders:
            raise PushConfigurationError(f"The settings of service={service!r} are not set.")
        self._senders[service].send_push(service=service, token=token, message=message)


def _has_settings(prefix: str) -> bool:
    return any(name.startswith(prefix) and value for name, value in os.environ.items())


def create_push_sender() -> PushSender:
    """Create a sender from the environment. A service needs all of its settings, or none."""
    senders: dict[PushService, PushSender] = {}
    if _has_settings("ALDER_APNS_"):
        senders["apns"] = senders["apnsSandbox"] = ApnsSender(ApnsSettings(), SystemClock())
    else:
        logger.warning("push_service_not_configured", service="apns")
    if _has_settings("ALDER_FCM_"):
        senders["fcm"] = FcmSender(FcmSettings())
    else:
        logger.warning("push_service_not_configured", service="fcm")
    return RoutingPushSender(senders)
