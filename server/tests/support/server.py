"""The real application on fakes, and shortcuts past sign-in and card link."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime

import bcrypt
from fastapi.testclient import TestClient

from alder.adapters.event_bus import InMemoryEventBus
from alder.app import create_app
from alder.auth.sessions import create_session, encode_session_token
from alder.cards.models import Card
from alder.context import ServerContext
from alder.controls.models import ControlSet
from alder.core.database import Database
from alder.core.settings import Settings
from alder.users.models import User
from dev.server.clock import AdjustableClock
from dev.server.mailbox import Mailbox
from dev.server.processor import SimulatedProcessor
from dev.server.push_outbox import PushOutbox
from tests.support.jobs import ManualJobRunner
from tests.support.processor import WEBHOOK_SECRET, CardTraffic

SESSION_SECRET = "tV0qL8mZ3xK7bN1cR5yH9wE2uJ6aS4dF8gP0oI3l"
START_TIME = datetime(2026, 4, 15, 19, 0, tzinfo=UTC)
"""Noon on Wednesday, April 15 in America/Los_Angeles."""


@dataclass
class SignedInDevice:
    user_id: str
    session_id: str
    token: str
    api: TestClient
    """Sends the session's bearer token."""


@dataclass
class Cardholder(SignedInDevice):
    card_id: str
    processor_card_id: str
    traffic: CardTraffic


class AlderServer:
    def __init__(self, database_url, directory, **settings):
        self.clock = AdjustableClock()
        self.clock.set_now(START_TIME)
        self.processor = SimulatedProcessor()
        self.mailbox = Mailbox()
        self.push_outbox = PushOutbox()
        self.database = Database(database_url)
        default_settings = {
            "database_url": database_url,
            "session_secret": SESSION_SECRET,
            "processor_webhook_secret": WEBHOOK_SECRET,
            "logo_directory": directory / "logos",
            "bcrypt_rounds": 4,
        }
        self.context = ServerContext(
            settings=Settings(**default_settings | settings),
            database=self.database,
            clock=self.clock,
            processor=self.processor,
            mail_sender=self.mailbox,
            push_sender=self.push_outbox,
            event_bus=InMemoryEventBus(),
        )
        self.jobs = ManualJobRunner(self.context)
        self.app = create_app(self.context, self.jobs)
        self.client = TestClient(self.app)

    def insert_rows(self, *rows):
        with self.database.write() as session:
            for row in rows:
                session.add(row)
                session.flush()

    def create_user(self, **columns):
        """Insert a user who cannot sign in by password."""
        name = f"user-{uuid.uuid4().hex[:8]}"
        defaults = {
            "username": name,
            "auth_subject": name,
            "display_name": "Test Cardholder",
            "email": f"{name}@example.com",
            "password_hash": bcrypt.hashpw(uuid.uuid4().hex.encode(), bcrypt.gensalt(4)).decode(),
            "created_at": self.clock.get_now(),
        }
        user = User(**defaults | columns)
        self.insert_rows(user)
        return user

    def create_device(self, user_id, device_name="Test phone"):
        with self.database.write() as session:
            auth_session = create_session(
                session, user_id=user_id, device_name=device_name, now=self.clock.get_now()
            )
        token = encode_session_token(auth_session.id, self.context.settings)
        api = TestClient(self.app, headers={"Authorization": f"Bearer {token}"})
        api.portal = self.client.portal  # One event loop, as in a server process.
        return SignedInDevice(user_id, auth_session.id, token, api)

    def create_card(self, user):
        """Insert a linked card with the default controls; return it and its `CardTraffic`."""
        issued_card = self.processor.issue_card(user.auth_subject)
        card = Card(
            id=str(uuid.uuid4()),
            user_id=user.id,
            processor_card_id=issued_card.processor_card_id,
            last4=issued_card.card_number[-4:],
            network="visa",
            created_at=self.clock.get_now(),
        )
        self.insert_rows(card, ControlSet(card_id=card.id, updated_at=self.clock.get_now()))
        return card, CardTraffic(self.client, self.clock, card.processor_card_id)

    def create_cardholder(self, **user_columns):
        """Create a signed-in user with one linked card."""
        user = self.create_user(**user_columns)
        card, traffic = self.create_card(user)
        return Cardholder(
            **vars(self.create_device(user.id)),
            card_id=card.id,
            processor_card_id=card.processor_card_id,
            traffic=traffic,
        )
