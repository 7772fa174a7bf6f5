"""A `ProcessorClient` that issues its own cards and keeps them in memory."""

import base64
import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any, Literal

from alder.adapters.processor import (
    CardCredentials,
    CardSettingsSnapshot,
    ProcessorUnavailableError,
    VerifiedCard,
)


@dataclass(slots=True)
class IssuedCard:
    processor_card_id: str
    auth_subject: str
    card_number: str
    expiry_month: int
    expiry_year: int
    cvv: str
    events: list[dict[str, Any]] = field(default_factory=list)
    settings: CardSettingsSnapshot | None = None


def generate_card_number(last4: str | None = None) -> str:
    """Return a random number in a test range that passes the Luhn check."""
    prefix = f"400000{secrets.randbelow(10**5):05d}"
    suffix = last4 or f"{secrets.randbelow(10**4):04d}"
    # The twelfth digit has weight 1, so it can correct the checksum whatever `last4` is.
    digits = f"{prefix}0{suffix}"
    weighted_digits = [int(digit) * (2 - index % 2) for index, digit in enumerate(digits)]
    checksum = sum(value // 10 + value % 10 for value in weighted_digits)
    return f"{prefix}{-checksum % 10}{suffix}"


def _generate_opaque_value() -> str:
    return base64.b64encode(secrets.token_bytes(32)).decode()


class SimulatedProcessor:
    def __init__(self) -> None:
        self.cards: dict[str, IssuedCard] = {}
        self.is_available = True

    def issue_card(self, auth_subject: str, *, last4: str | None = None) -> IssuedCard:
        card = IssuedCard(
            processor_card_id=f"card_{secrets.token_hex(8)}",
            auth_subject=auth_subject,
            card_number=generate_card_number(last4),
            expiry_month=8,
            expiry_year=datetime.now(UTC).year + 4,
            cvv=f"{secrets.randbelow(1000):03d}",
        )
        self.cards[card.processor_card_id] = card
        return card

    def verify_card(
        self, *, auth_subject: str, credentials: CardCredentials
    ) -> VerifiedCard | None:
        self._check_availability()
        for card in list(self.cards.values()):
            if (
                card.auth_subject == auth_subject
                and card.card_number == credentials.card_number.get_secret_value()
                and card.expiry_month == credentials.expiry_month
                and card.expiry_year == credentials.expiry_year
                and card.cvv == credentials.cvv.get_secret_value()
            ):
                return VerifiedCard(
                    processor_card_id=card.processor_card_id,
                    last4=card.card_number[-4:],
                    network="visa",
                )
        return None

    def list_card_events(self, processor_card_id: str) -> list[dict[str, Any]]:
        self._check_availability()
        return list(self.cards[processor_card_id].events)

    def update_card_settings(self, processor_card_id: str, snapshot: CardSettingsSnapshot) -> None:
        self._check_availability()
        card = self.cards[processor_card_id]
        if card.settings is None or snapshot.version > card.settings.version:
            card.settings = snapshot

    def create_provisioning_payload(
        self, processor_card_id: str, *, wallet: Literal["apple", "google"], request: dict[str, Any]
    ) -> dict[str, Any]:
        self._check_availability()
        if wallet == "apple":
            return {
                "activationData": _generate_opaque_value(),
                "encryptedPassData": _generate_opaque_value(),
                "ephemeralPublicKey": _generate_opaque_value(),
            }
        return {
            "opaquePaymentCard": _generate_opaque_value(),
            "userAddress": {
                "name": "Test Cardholder",
                "addressOne": "12 Example St",
                "locality": "Portland",
                "administrativeArea": "OR",
                "postalCode": "97205",
                "countryCode": "US",
                "phoneNumber": "+15035550100",
            },
        }

    def _check_availability(self) -> None:
        if not self.is_available:
            raise ProcessorUnavailableError("The simulated processor is switched off.")
