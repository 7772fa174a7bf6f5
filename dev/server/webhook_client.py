"""Calls the server's real `/processor` routes in process, signed as the processor signs them."""

import json
import uuid
from typing import Any

import httpx
from starlette.types import ASGIApp

from alder.adapters.webhook_signatures import create_signature_headers
from alder.core.settings import Settings, decode_webhook_keys
from dev.server.persistent_processor import PersistentProcessor


def create_local_client(app: ASGIApp) -> httpx.AsyncClient:
    """Return a client that calls `app` without a socket."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")


class WebhookClient:
    """Each accepted message also enters its card's history at `processor`."""

    def __init__(self, app: ASGIApp, settings: Settings, processor: PersistentProcessor) -> None:
        self._client = create_local_client(app)
        self._key = decode_webhook_keys(settings.processor_webhook_secret.get_secret_value())[0]
        self._processor = processor

    async def send_authorization(self, body: bytes) -> httpx.Response:
        response = await self._send_json("/processor/authorizations", body)
        if response.is_success:
            message = json.loads(body) | {"type": "authorization"}
            self._processor.record_events(message | response.json())
        return response

    async def send_event(self, body: bytes) -> httpx.Response:
        response = await self._send_json("/processor/events", body)
        if response.is_success:
            event: dict[str, Any] = json.loads(body)
            # The server accepts an event of an unknown type without reading its fields.
            if all(isinstance(event.get(name), str) for name in ("id", "processorCardId")):
                self._processor.record_events(event)
        return response

    async def upload_logo(self, merchant_id: str, png: bytes) -> httpx.Response:
        path = f"/processor/merchants/{merchant_id}/logo"
        return await self._send_signed("PUT", path, png, "image/png")

    async def _send_json(self, path: str, body: bytes) -> httpx.Response:
        return await self._send_signed("POST", path, body, "application/json")

    async def _send_signed(
        self, method: str, path: str, body: bytes, content_type: str
    ) -> httpx.Response:
        headers = create_signature_headers(self._key, webhook_id=uuid.uuid4().hex, body=body)
        headers["content-type"] = content_type
        return await self._client.request(method, path, content=body, headers=headers)
