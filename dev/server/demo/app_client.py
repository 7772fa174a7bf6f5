"""Uses the app's own routes as a signed-in cardholder, so the demo data obeys every rule."""

import re
from typing import Any

import httpx

from dev.server.cardholders import Login
from dev.server.processor import IssuedCard


class AppClient:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def send_request(self, method: str, path: str, **body: object) -> Any:
        response = await self._client.request(method, path, json=body or None)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def sign_in(self, login: Login, *, time_zone: str, device_name: str) -> None:
        challenge = await self.send_request(
            "POST", "/auth/login", username=login.username, password=login.password
        )
        mailbox = await self.send_request("GET", f"/dev/mail?username={login.username}")
        session = await self.send_request(
            "POST",
            "/auth/verify",
            challengeId=challenge["challengeId"],
            code=re.findall(r"\b\d{6}\b", mailbox["items"][0]["body"])[0],
            timeZone=time_zone,
            deviceName=device_name,
        )
        self._client.headers["Authorization"] = f"Bearer {session['token']}"

    async def link_card(self, card: IssuedCard, *, nickname: str) -> str:
        """Link the card, wait for its history, and return its id."""
        linked_card = await self.send_request(
            "POST",
            "/cards/link",
            cardNumber=card.card_number,
            expiryMonth=card.expiry_month,
            expiryYear=card.expiry_year,
            cvv=card.cvv,
        )
        card_id: str = linked_card["id"]
        await self.send_request("PATCH", f"/cards/{card_id}", nickname=nickname)
        await self.send_request("POST", "/dev/jobs/wait")
        return card_id

    async def update_controls(self, card_id: str, **changes: object) -> None:
        controls = await self.send_request("GET", f"/cards/{card_id}/controls")
        await self.send_request("PUT", f"/cards/{card_id}/controls", **controls | changes)

    async def create_limit(
        self, card_id: str, *, scope: tuple[str, str], period: str, amount_cents: int
    ) -> None:
        """`scope` is the scope type and its value."""
        await self.send_request(
            "POST",
            "/limits",
            cardId=card_id,
            scopeType=scope[0],
            scopeValue=scope[1],
            period=period,
            amountCents=amount_cents,
        )
