"""Settings of the server itself. Each adapter declares its own beside its code."""

import base64
import re
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SESSION_SECRET_LENGTH = 32
MIN_WEBHOOK_KEY_BYTES = 24
MIN_DISTINCT_SECRET_BYTES = 12
MIN_METRICS_TOKEN_LENGTH = 16
BROKER_TIMEOUT_SECONDS = 5


def decode_webhook_keys(secrets: str) -> list[bytes]:
    """Decode Standard Webhooks secrets (`whsec_<base64>`), separated by commas or spaces."""
    encoded_keys = [secret.removeprefix("whsec_") for secret in secrets.replace(",", " ").split()]
    # Surplus padding is ignored, so this accepts padded and unpadded keys.
    return [base64.b64decode(key + "==") for key in encoded_keys]


def _is_strong_secret(secret: bytes, min_length: int) -> bool:
    return len(secret) >= min_length and len(set(secret)) >= MIN_DISTINCT_SECRET_BYTES


class EnvironmentSettings(BaseSettings):
    """Base of every settings class: reads `ALDER_*` and keeps values out of error messages."""

    model_config = SettingsConfigDict(
        env_prefix="ALDER_", env_ignore_empty=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = "sqlite:///alder.db"

    @field_validator("database_url")
    @classmethod
    def _select_postgres_driver(cls, url: str) -> str:
        """Accept the URLs that hosting providers print, which name no driver."""
        return re.sub(r"^postgres(ql)?://", "postgresql+psycopg://", url.strip())


class BrokerSettings(EnvironmentSettings):
    broker_url: str | None = None
    broker_prefix: Annotated[str, Field(pattern=r"^[\w.-]+$")] = "alder"
    """Starts every key and channel, so that several installations can share one Redis."""

    @field_validator("broker_url")
    @classmethod
    def _check_broker_scheme(cls, url: str | None) -> str | None:
        if url is not None and not url.strip().startswith(("redis://", "rediss://")):
            raise ValueError("must start with redis:// or rediss://")
        return url and url.strip()


class LoggingSettings(EnvironmentSettings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    """DEBUG is not offered: at that level, libraries log request headers."""

    @field_validator("log_level", mode="before")
    @classmethod
    def _normalize_level(cls, level: str) -> str:
        return level.strip().upper()


class Settings(DatabaseSettings, BrokerSettings):
    session_secret: SecretStr
    processor_webhook_secret: SecretStr
    metrics_token: Annotated[SecretStr, Field(min_length=MIN_METRICS_TOKEN_LENGTH)] | None = None
    frozen_card_allows_recurring: bool = False
    logo_directory: Path = Path("logos")
    bcrypt_rounds: Annotated[int, Field(ge=4, le=20)] = 12


class ProductionHashingSettings(EnvironmentSettings):
    bcrypt_rounds: Annotated[int, Field(ge=10, le=20)] = 12


class ProductionSettings(ProductionHashingSettings, Settings):
    """`Settings` that refuse weak secrets and cheap password hashes."""

    @field_validator("session_secret")
    @classmethod
    def _check_session_secret(cls, secret: SecretStr) -> SecretStr:
        if not _is_strong_secret(secret.get_secret_value().encode(), MIN_SESSION_SECRET_LENGTH):
            raise ValueError(
                f"ALDER_SESSION_SECRET must be at least {MIN_SESSION_SECRET_LENGTH} "
                "random characters"
            )
        return secret

    @field_validator("processor_webhook_secret")
    @classmethod
    def _check_webhook_secret(cls, secret: SecretStr) -> SecretStr:
        keys = decode_webhook_keys(secret.get_secret_value())
        if not keys or not all(_is_strong_secret(key, MIN_WEBHOOK_KEY_BYTES) for key in keys):
            raise ValueError(
                "each key in ALDER_PROCESSOR_WEBHOOK_SECRET must be `whsec_` followed by the "
                f"base64 of at least {MIN_WEBHOOK_KEY_BYTES} random bytes"
            )
        return secret
