"""Sends pushes to Android phones through the Firebase Cloud Messaging HTTP v1 API."""

import json
import threading
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import httpx
from google.oauth2.service_account import Credentials
from pydantic import FilePath

from alder.adapters.push import (
    PushConfigurationError,
    PushMessage,
    PushService,
    PushTokenExpiredError,
    PushUnavailableError,
)
from alder.adapters.push_http import REQUEST_TIMEOUT_SECONDS, get_retry_after, is_retryable
from alder.core.settings import EnvironmentSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
MIN_QUOTA_RETRY_DELAY = timedelta(seconds=60)


class FcmSettings(EnvironmentSettings):
    fcm_credentials_file: FilePath
    """A service account's JSON key. It also names the Firebase project and the token endpoint."""
    fcm_url: str = "https://fcm.googleapis.com"


@dataclass(frozen=True, slots=True)
class _AuthResponse:
    """The response interface of a google-auth transport."""

    status: int
    headers: Mapping[str, str]
    data: bytes


def _build_payload(token: str, message: PushMessage) -> dict[str, Any]:
    # Data only, with the keys that expo-notifications reads. Android itself would display a
    # `notification` member, without the answer buttons.
    data = {
        "title": message.title,
        "message": message.body,
        "body": json.dumps({"alertId": message.alert_id}),
        "channelId": message.category,
        "categoryId": message.category,
        "tag": message.alert_id,
    }
    return {"message": {"token": token, "android": {"priority": "HIGH"}, "data": data}}


def _get_error_code(response: httpx.Response) -> str | None:
    try:
        details = response.json()["error"]["details"]
    except (ValueError, KeyError):
        return None
    return next((detail["errorCode"] for detail in details if "errorCode" in detail), None)


class FcmSender:
    def __init__(self, settings: FcmSettings) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.fcm_credentials_file, scopes=[OAUTH_SCOPE]
        )
        self._credentials_lock = threading.Lock()
        self._url = f"{settings.fcm_url}/v1/projects/{self._credentials.project_id}/messages:send"
        self._client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)

    def send_push(self, *, service: PushService, token: str, message: PushMessage) -> None:
        payload = _build_payload(token, message)
        access_token = self._get_access_token()
        response = self._post_payload(payload, access_token)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            access_token = self._get_access_token(rejected_token=access_token)
            response = self._post_payload(payload, access_token)
        if response.is_success:
            return

        error_code = _get_error_code(response)
        description = f"FCM answered status={response.status_code}, errorCode={error_code}."
        if error_code == "UNREGISTERED":
            raise PushTokenExpiredError(description)
        if is_retryable(response) or response.status_code == httpx.codes.UNAUTHORIZED:
            min_delay = get_retry_after(response)
            if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
                min_delay = max(min_delay, MIN_QUOTA_RETRY_DELAY)
            raise PushUnavailableError(description, min_delay=min_delay)
        raise PushConfigurationError(description)

    def _post_payload(self, payload: dict[str, Any], access_token: str) -> httpx.Response:
        headers = {"authorization": f"Bearer {access_token}"}
        return self._client.post(self._url, headers=headers, json=payload)

    def _get_access_token(self, *, rejected_token: str | None = None) -> str:
        with self._credentials_lock:
            if not self._credentials.valid or self._credentials.token == rejected_token:
                self._credentials.refresh(self._send_auth_request)
            return str(self._credentials.token)

    def _send_auth_request(
        self, url: str, method: str, body: bytes, headers: Mapping[str, str]
    ) -> _AuthResponse:
        """Act as google-auth's transport; its own ones need `requests` or `urllib3`."""
        response = self._client.request(method, url, content=body, headers=headers)
        return _AuthResponse(response.status_code, response.headers, response.content)
