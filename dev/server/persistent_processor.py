from dataclasses import asdict
from pathlib import Path
from typing import Any

from dev.server.processor import IssuedCard, SimulatedProcessor
from dev.server.storage import Journal


class PersistentProcessor(SimulatedProcessor):
    """A `SimulatedProcessor` whose cards and messages survive a restart."""

    def __init__(self, state_directory: Path) -> None:
        super().__init__()
        self._card_journal = Journal(state_directory / "cards.jsonl")
        self._event_journal = Journal(state_directory / "events.jsonl")
        for record in self._card_journal.read_records():
            self.cards[record["processor_card_id"]] = IssuedCard(**record)
        for event in self._event_journal.read_records():
            self.cards[event["processorCardId"]].events.append(event)

    def issue_card(self, auth_subject: str, *, last4: str | None = None) -> IssuedCard:
        card = super().issue_card(auth_subject, last4=last4)
        self._card_journal.append_records(asdict(card))
        return card

    def record_events(self, *events: dict[str, Any]) -> None:
        """Add each event to its card's history. An event of an unknown card is dropped."""
        known_events = [event for event in events if event.get("processorCardId") in self.cards]
        self._event_journal.append_records(*known_events)
        for event in known_events:
            self.cards[event["processorCardId"]].events.append(event)

    def list_card_events(self, processor_card_id: str) -> list[dict[str, Any]]:
        """Return each message once, as it was first recorded."""
        events_by_id: dict[str, dict[str, Any]] = {}
        for event in super().list_card_events(processor_card_id):
            events_by_id.setdefault(event["id"], event)
        return list(events_by_id.values())
