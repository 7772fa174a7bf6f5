"""Writes the title and body of an alert's push in the user's language."""

from datetime import date
from decimal import Decimal
from typing import assert_never

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from alder.adapters.push import PushMessage
from alder.alerts.details import AlertDetails, LimitAlertDetails
from alder.alerts.models import SECURITY_ALERT_TYPES, Alert, AlertType
from alder.alerts.push_templates import CATEGORY_NAMES, TEMPLATES
from alder.cards.models import Card
from alder.core.local_time import get_month_start
from alder.rules.regions import US
from alder.rules.violations import (
    CategoryViolation,
    DestinationViolation,
    DistanceViolation,
    LimitViolation,
    RuleViolation,
)
from alder.transactions.models import Transaction
from alder.travel.destinations import get_destination_name
from alder.users.models import Language

# A character takes at most 6 bytes in JSON, so these keep a payload below the 4,096 bytes that
# APNs and FCM accept.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 480
MAX_NAME_LENGTH = 48

_LOCALES: dict[Language, Locale] = {"en": Locale("en", "US"), "fr": Locale("fr", "CA")}


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


class _PushWriter:
    def __init__(
        self,
        details: AlertDetails,
        transaction: Transaction | None,
        language: Language,
        today: date,
    ) -> None:
        self._details = details
        self._transaction = transaction
        self._language = language
        self._today = today
        self._locale = _LOCALES[language]
        self._merchant_name = _truncate_text(details.merchant_name or "", MAX_NAME_LENGTH)

    def write_title(self, alert_type: AlertType) -> str:
        match alert_type:
            case "purchase":
                return self._describe_purchase()
            case "overLimit":
                limit = self._get_limit()
                is_reached = limit.used_cents == limit.limit_cents
                return self.translate(
                    f"overLimit.title.{'reached' if is_reached else limit.threshold}"
                )
            case "walletAdded":
                wallet = self.translate(f"wallet.{self._details.wallet or 'unknown'}")
                return self.translate("walletAdded.title", wallet=wallet)
            case _:
                return self.translate(f"{alert_type}.title", purchase=self._describe_purchase())

    def write_sentences(self, alert_type: AlertType) -> list[str]:
        rules = [self._describe_violation(violation) for violation in self._details.violations]
        match alert_type:
            case "suspicious" if not self._merchant_name:
                return [self.translate("suspicious.body.unknown")]
            case "suspicious" | "locationUnverified" | "postedWhileBlocked":
                purchase = self._describe_purchase()
                if location := self._describe_location():
                    purchase = self.translate(
                        "purchase.located", purchase=purchase, location=location
                    )
                return [self.translate(f"{alert_type}.body", purchase=purchase), *rules]
            case "declined":
                return rules or [self.translate("declined.body.issuer")]
            case "purchase":
                location = self._describe_location()
                key = "purchase.body.located" if location else "purchase.body"
                return [self.translate(key, location=location)]
            case "overLimit":
                return [self._describe_limit_usage()]
            case "walletAdded":
                device_name = self._details.wallet_device_name or self.translate("device.unknown")
                device = _truncate_text(device_name, MAX_NAME_LENGTH)
                return [self.translate("walletAdded.body", device=device)]
            case _:
                assert_never(alert_type)

    def translate(self, key: str, **values: str | None) -> str:
        return TEMPLATES[self._language][key].format(**values)

    def _get_limit(self) -> LimitAlertDetails:
        if self._details.limit is None:
            raise ValueError("An alert with type='overLimit' must have details.limit.")
        return self._details.limit

    def _describe_limit_usage(self) -> str:
        """A clearing often arrives after the day or month in which its purchase counts."""
        limit = self._get_limit()
        current_start = self._today if limit.period == "daily" else get_month_start(self._today)
        suffix = ".past" if limit.period_start_date < current_start else ""
        return self.translate(
            f"overLimit.body.{limit.period}{suffix}",
            date=format_date(limit.period_start_date, "long", locale=self._locale),
            month=format_date(limit.period_start_date, "MMMM", locale=self._locale),
            **self._format_limit_figures(limit),
        )

    def _describe_purchase(self) -> str:
        if self._details.amount_cents is None or not self._merchant_name:
            return self.translate("purchase.unknown")
        amount = self._format_money(self._details.amount_cents)
        return self.translate("purchase", amount=amount, merchant=self._merchant_name)

    def _describe_location(self) -> str | None:
        transaction = self._transaction
        if transaction is None or transaction.channel == "online" or not transaction.city:
            return None
        area = transaction.region
        if transaction.country != US:
            area = get_destination_name(transaction.country, self._language)
        city = _truncate_text(transaction.city, MAX_NAME_LENGTH)
        return f"{city}, {area}" if area else city

    def _describe_violation(self, violation: RuleViolation) -> str:
        key = f"rule.{violation.rule}"
        match violation:
            case DestinationViolation():
                destination = get_destination_name(violation.destination, self._language)
                return self.translate(key, destination=destination)
            case DistanceViolation():
                distance = format_decimal(violation.distance_km, locale=self._locale)
                return self.translate(key, distance=distance, radius=str(violation.radius_km))
            case CategoryViolation():
                category = CATEGORY_NAMES[violation.category][self._language]
                return self.translate(key, category=category)
            case LimitViolation():
                return self.translate(
                    "rule.limit.perTxn" if violation.period == "perTxn" else key,
                    amount=self._format_money(violation.amount_cents),
                    **self._format_limit_figures(violation),
                )
            case _:
                return self.translate(key)

    def _format_limit_figures(self, limit: LimitAlertDetails | LimitViolation) -> dict[str, str]:
        scope = self._merchant_name
        if limit.scope_type == "category":
            scope = CATEGORY_NAMES[limit.scope_value][self._language]
        return {
            "scope": scope,
            "used": self._format_money(limit.used_cents),
            "limit": self._format_money(limit.limit_cents),
        }

    def _format_money(self, cents: int) -> str:
        # The card has one currency, so the bare sign is unambiguous; French would add "US".
        pattern = self._locale.currency_formats["standard"].pattern.replace("¤", "$")
        return format_currency(Decimal(cents) / 100, "USD", pattern, locale=self._locale)


def create_push_message(
    alert: Alert, *, card: Card, transaction: Transaction | None, language: Language, today: date
) -> PushMessage:
    writer = _PushWriter(AlertDetails.model_validate(alert.details), transaction, language, today)
    card_label = writer.translate(
        "card" if card.nickname else "card.unnamed", nickname=card.nickname, last4=card.last4
    )
    body = f"{' '.join(writer.write_sentences(alert.type))}\n{card_label}"
    return PushMessage(
        alert_id=alert.id,
        alert_type=alert.type,
        title=_truncate_text(writer.write_title(alert.type), MAX_TITLE_LENGTH),
        body=_truncate_text(body, MAX_BODY_LENGTH),
        category="suspicious" if alert.type in SECURITY_ALERT_TYPES else "activity",
    )
