"""A user who goes through the real sign-in, and helpers for the account tests."""

import re
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from alder.core.models import Base
from alder.users.passwords import hash_password

PASSWORD = "correct horse battery"
NEW_PASSWORD = "staple pier lantern"
TIME_ZONE = "America/Los_Angeles"


class Account:
    """A user with a password and one unlinked card. Keyword arguments replace JSON fields."""

    def __init__(self, server, password=PASSWORD, **user_columns):
        self._server = server
        self.user = server.create_user(
            password_hash=hash_password(password, rounds=4), **user_columns
        )
        self.issued_card = server.processor.issue_card(self.user.auth_subject)
        self.card_details = get_card_details(self.issued_card)

    def post_login(self, password=PASSWORD, **fields):
        body = {"username": self.user.username, "password": password} | fields
        return self._server.client.post("/auth/login", json=body)

    def start_sign_in(self):
        return self.post_login().raise_for_status().json()["challengeId"]

    def post_code(self, challenge_id, code=None, **fields):
        body = {"challengeId": challenge_id, "code": code or self.get_code(), "timeZone": TIME_ZONE}
        return self._server.client.post("/auth/verify", json=body | fields)

    def sign_in(self, **fields):
        """Return the headers of a new session."""
        token = self.post_code(self.start_sign_in(), **fields).raise_for_status().json()["token"]
        return {"Authorization": f"Bearer {token}"}

    def fail_passwords(self, count):
        for _ in range(count):
            assert self.post_login("wrong password").status_code == 401

    def list_mails(self):
        self._server.jobs.run_due_jobs()
        return self._server.mailbox.list_mails(self.user.email)

    def get_code(self):
        """Return the code in the newest mail."""
        return re.search(r"\b\d{6}\b", self.list_mails()[0].body).group()

    def get_wrong_code(self):
        return f"{(int(self.get_code()) + 1) % 10**6:06d}"


def get_card_details(issued_card):
    return {
        "cardNumber": issued_card.card_number,
        "expiryMonth": issued_card.expiry_month,
        "expiryYear": issued_card.expiry_year,
        "cvv": issued_card.cvv,
    }


def get_error(response):
    return response.status_code, response.json()["code"]


def list_audit_actions(api):
    return [event["action"] for event in api.get("/audit-events").json()["items"]]


def run_in_parallel(send_request, count):
    """Return the sorted status codes of `count` simultaneous requests."""
    with ThreadPoolExecutor(count) as pool:
        return sorted(pool.map(lambda _: send_request().status_code, range(count)))


def list_stored_values(server):
    """Return every value in every table, as text."""
    with server.database.read() as session:
        return [
            str(value)
            for table in Base.metadata.sorted_tables
            for row in session.execute(select(table))
            for value in row
        ]
