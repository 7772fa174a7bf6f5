"""Notices that tell a user's open apps what to refetch. They carry no card data."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy.orm import Session

from alder.core.database import emit_after_commit

LiveTopic = Literal[
    "cards",
    "controls",
    "limits",
    "travel",
    "transactions",
    "recurring",
    "alerts",
    "overrides",
    "wallet",
    "profile",
    "sessions",
]


@dataclass(frozen=True, slots=True)
class LiveEvent:
    user_id: str
    topic: LiveTopic


def emit_live_event(session: Session, *, user_id: str, topic: LiveTopic) -> None:
    emit_after_commit(session, LiveEvent(user_id, topic))
