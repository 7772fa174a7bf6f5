"""The base model and the field types of the JSON contract."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")

MIN_YEAR = 1970
MAX_YEAR = 2200
MAX_TEXT_LENGTH = 4096
MAX_AMOUNT_CENTS = 100_000_000_000


def _check_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"the year must be from {MIN_YEAR} to {MAX_YEAR}")


def _check_date(value: date) -> date:
    _check_year(value.year)
    return value


def _convert_to_utc(value: datetime) -> datetime:
    # Before, since the conversion can overflow; after, since a stored value is validated again.
    _check_year(value.year)
    utc_value = value.astimezone(UTC)
    _check_year(utc_value.year)
    return utc_value


CalendarDate = Annotated[date, AfterValidator(_check_date)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
Identifier = Annotated[str, Field(min_length=1, max_length=128, pattern=r"^[^\x00]*$")]
AmountCents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS, strict=True)]


class CamelModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON. Responses extend it."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(CamelModel):
    """A request body. Its text is bounded and holds no NUL, which PostgreSQL cannot store."""

    model_config = ConfigDict(
        str_max_length=MAX_TEXT_LENGTH, from_attributes=False, hide_input_in_errors=True
    )

    @field_validator("*")
    @classmethod
    def _reject_nul(cls, value: object) -> object:
        values = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in values):
            raise ValueError("text must not contain NUL")
        return value


class ItemList(CamelModel, Generic[Item]):
    items: list[Item]


class Page(CamelModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None
