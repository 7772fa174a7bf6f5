"""Sends pushes to iPhones through the Apple Push Notification service."""

import threading
from datetime import datetime, timedelta
from typing import Any

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import FilePath

from alder.adapters.push import (
    PushConfigurationError,
    PushMessage,
    PushService,
    PushTokenExpiredError,
    PushUnavailableError,
)
from alder.adapters.push_http import REQUEST_TIMEOUT_SECONDS, get_retry_after, is_retryable
from alder.core.clock import Clock
from alder.core.settings import EnvironmentSettings

PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
"""APNs refuses a provider token that is renewed within 20 minutes or older than 60."""

IDLE_CONNECTION_TIMEOUT_SECONDS = 30 * 60


class ApnsSettings(EnvironmentSettings):
    apns_key_file: FilePath
    apns_key_id: str
    apns_team_id: str
    apns_topic: str
    """The app's bundle identifier."""
    apns_url: str = "https://api.push.apple.com"
    apns_sandbox_url: str = "https://api.sandbox.push.apple.com"


class _ThreadClient(threading.local):
    """One connection for each thread: httpx does not lock the stream ids of an HTTP/2 one."""

    def __init__(self) -> None:
        self.client = httpx.Client(
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            limits=httpx.Limits(keepalive_expiry=IDLE_CONNECTION_TIMEOUT_SECONDS),
        )


def _build_payload(message: PushMessage) -> dict[str, Any]:
    # expo-notifications exposes only the top-level `body` as the notification's data.
    return {
        "aps": {
            "alert": {"title": message.title, "body": message.body},
            "sound": "default",
            "category": message.category,
        },
        "body": {"alertId": message.alert_id},
    }


def _get_reason(response: httpx.Response) -> str | None:
    try:
        return str(response.json()["reason"])
    except (ValueError, KeyError):
        return None


class ApnsSender:
    def __init__(self, settings: ApnsSettings, clock: Clock) -> None:
        signing_key = load_pem_private_key(settings.apns_key_file.read_bytes(), password=None)
        if not isinstance(signing_key, EllipticCurvePrivateKey):
            raise ValueError(f"ALDER_APNS_KEY_FILE={settings.apns_key_file} is not an ES256 key.")
        self._signing_key = signing_key
        self._settings = settings
        self._clock = clock
        self._thread_local = _ThreadClient()
        self._provider_token_lock = threading.Lock()
        self._provider_token = ""
        self._provider_token_issued_at: datetime | None = None

    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        settings = self._settings
        base_url = settings.apns_sandbox_url if service == "apnsSandbox" else settings.apns_url
        url = f"{base_url}/3/device/{token}"

        provider_token = self._get_provider_token()
        response = self._post_message(url, provider_token, message)
        if _get_reason(response) == "ExpiredProviderToken":
            provider_token = self._get_provider_token(rejected_token=provider_token)
            response = self._post_message(url, provider_token, message)
        if response.is_success:
            return

        reason = _get_reason(response)
        description = f"APNs answered status={response.status_code}, reason={reason}."
        if response.status_code == httpx.codes.GONE:
            raise PushTokenExpiredError(description)
        if is_retryable(response) or reason in ("ExpiredProviderToken", "IdleTimeout"):
            raise PushUnavailableError(description, min_delay=get_retry_after(response))
        raise PushConfigurationError(description)

    def _post_message(self, url: str, provider_token: str, message: PushMessage) -> httpx.Response:
        headers = {
            "authorization": f"bearer {provider_token}",
            "apns-topic": self._settings.apns_topic,
            "apns-push-type": "alert",
            "apns-priority": "10",
            # A job may run twice; the second notification then replaces the first.
            "apns-collapse-id": message.alert_id,
        }
        return self._thread_local.client.post(url, headers=headers, json=_build_payload(message))

    def _get_provider_token(self, *, rejected_token: str | None = None) -> str:
        with self._provider_token_lock:
            now = self._clock.get_now()
            issued_at = self._provider_token_issued_at
            is_current = issued_at is not None and now - issued_at < PROVIDER_TOKEN_LIFETIME
            if not is_current or self._provider_token == rejected_token:
                self._provider_token_issued_at = now
                self._provider_token = jwt.encode(
                    {"iss": self._settings.apns_team_id, "iat": now},
                    self._signing_key,
                    algorithm="ES256",
                    headers={"kid": self._settings.apns_key_id},
                )
            return self._provider_token
