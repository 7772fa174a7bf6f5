"""The HTTP interface that the production `ProcessorClient` calls, on a `SimulatedProcessor`."""

import secrets
from http import HTTPStatus
from typing import Annotated, Any, Literal

from fastapi import Depends, FastAPI, HTTPException, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alder.adapters.processor import CardCredentials, CardSettingsSnapshot
from alder.adapters.processor_http import CardEventPage, CardVerification
from alder.api.error_responses import add_error_handlers
from dev.server.processor import SimulatedProcessor

EVENT_PAGE_SIZE = 200


class CardVerificationRequest(CardCredentials):
    auth_subject: str


def create_processor_api(processor: SimulatedProcessor, *, api_key: str) -> FastAPI:
    def check_api_key(
        credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    ) -> None:
        if not secrets.compare_digest(credentials.credentials.encode(), api_key.encode()):
            raise HTTPException(HTTPStatus.UNAUTHORIZED, "The API key is not valid.")

    def check_card_exists(card_id: str) -> None:
        if card_id not in processor.cards:
            raise HTTPException(HTTPStatus.NOT_FOUND, f"No card has card_id={card_id!r}.")

    app = FastAPI(dependencies=[Depends(check_api_key)], openapi_url=None)
    add_error_handlers(app)
    card_checks = [Depends(check_card_exists)]

    @app.post("/card-verifications")
    def verify_card(body: CardVerificationRequest) -> CardVerification:
        card = processor.verify_card(auth_subject=body.auth_subject, credentials=body)
        return CardVerification(card=card)

    @app.get("/cards/{card_id}/events", dependencies=card_checks)
    def list_card_events(card_id: str, cursor: Annotated[int, Query(ge=0)] = 0) -> CardEventPage:
        events = processor.list_card_events(card_id)
        end_index = cursor + EVENT_PAGE_SIZE
        next_cursor = str(end_index) if end_index < len(events) else None
        return CardEventPage(items=events[cursor:end_index], next_cursor=next_cursor)

    @app.put(
        "/cards/{card_id}/settings", dependencies=card_checks, status_code=HTTPStatus.NO_CONTENT
    )
    def update_card_settings(card_id: str, snapshot: CardSettingsSnapshot) -> None:
        processor.update_card_settings(card_id, snapshot)

    @app.post("/cards/{card_id}/provisioning-payloads/{wallet}", dependencies=card_checks)
    def create_provisioning_payload(
        card_id: str, wallet: Literal["apple", "google"], body: dict[str, Any]
    ) -> dict[str, Any]:
        return processor.create_provisioning_payload(card_id, wallet=wallet, request=body)

    return app
