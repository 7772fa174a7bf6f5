"""Test logins. Their passwords are kept in clear, so that the simulator page can show them."""

import secrets
from dataclasses import asdict, dataclass
from pathlib import Path

from alder.context import ServerContext
from alder.users.passwords import hash_password
from alder.users.service import create_user, normalize_username
from dev.server.storage import Journal


@dataclass(frozen=True, slots=True)
class Login:
    username: str
    """Also the `auth_subject` under which the processor issues the cardholder's cards."""
    password: str
    display_name: str

    @property
    def email(self) -> str:
        return f"{self.username}@example.com"


class CardholderRegistry:
    def __init__(self, context: ServerContext, state_directory: Path) -> None:
        self._context = context
        self._journal = Journal(state_directory / "logins.jsonl")
        self._logins = {
            record["username"]: Login(**record) for record in self._journal.read_records()
        }

    def create_login(self, login: Login) -> None:
        password_hash = hash_password(login.password, rounds=self._context.settings.bcrypt_rounds)
        with self._context.database.write() as session:
            create_user(
                session,
                username=login.username,
                auth_subject=login.username,
                display_name=login.display_name,
                email=login.email,
                password_hash=password_hash,
                now=self._context.clock.get_now(),
            )
        self._journal.append_records(asdict(login))
        self._logins[login.username] = login

    def create_random_login(self) -> Login:
        login = Login(
            username=f"user-{secrets.token_hex(5)}",
            password=secrets.token_urlsafe(12),
            display_name="Test Cardholder",
        )
        self.create_login(login)
        return login

    def find_login(self, username: str) -> Login | None:
        return self._logins.get(normalize_username(username))

    def list_logins(self) -> list[Login]:
        return list(self._logins.values())
