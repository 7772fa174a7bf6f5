"""The alerts that a transaction message raises, in the commit that records the message."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from alder.alerts.details import AlertDetails, LimitAlertDetails
from alder.alerts.models import AlertType
from alder.alerts.recording import get_transaction_alert_types, raise_alert
from alder.authorization.linked_card import LinkedCard
from alder.core.local_time import get_local_date
from alder.limits.usage import get_period_range
from alder.limits.warnings import claim_limit_warning, get_reached_threshold
from alder.merchants.names import get_display_name
from alder.rules.inputs import LimitUsage
from alder.rules.types import DeclineReason
from alder.rules.violations import RuleViolation
from alder.transactions.messages import AuthorizationRequest


@dataclass(frozen=True, slots=True)
class TransactionAlerts:
    session: Session
    card: LinkedCard
    message: AuthorizationRequest
    now: datetime

    def report_decline(self, reason: DeclineReason, violations: Sequence[RuleViolation]) -> None:
        if self.card.alerts_declined:
            details = self._create_details(self.message.amount_cents)
            details.decline_reason = reason
            details.violations = list(violations)
            self._raise_alert("declined", details)

    def report_purchase(self, total_cents: int) -> None:
        threshold_cents = self.card.alerts_above_amount_cents
        is_above_threshold = threshold_cents is not None and total_cents > threshold_cents
        if self.card.alerts_every_purchase or is_above_threshold:
            self._raise_alert_once("purchase", self._create_details(total_cents))

    def report_unverified_location(self) -> None:
        details = self._create_details(self.message.amount_cents)
        self._raise_alert_once("locationUnverified", details)

    def report_forced_post(self, violations: Sequence[RuleViolation]) -> None:
        details = self._create_details(self.message.amount_cents)
        details.violations = list(violations)
        self._raise_alert_once("postedWhileBlocked", details)

    def report_limit_usage(self, limit: LimitUsage, *, used_cents: int, dated_at: datetime) -> None:
        """Warn if `used_cents`, the usage with this message counted, reaches a threshold."""
        threshold = get_reached_threshold(limit_cents=limit.amount_cents, used_cents=used_cents)
        period_range = threshold and get_period_range(limit.period, dated_at, self.card.time_zone)
        if threshold is None or period_range is None:
            return
        period_start_date = get_local_date(period_range.start, self.card.time_zone)
        if claim_limit_warning(
            self.session,
            limit_id=limit.id,
            period_start_date=period_start_date,
            threshold=threshold,
        ):
            details = self._create_details(self.message.amount_cents)
            details.limit = LimitAlertDetails(
                limit_id=limit.id,
                scope_type=limit.scope_type,
                scope_value=limit.scope_value,
                period=limit.period,
                period_start_date=period_start_date,
                limit_cents=limit.amount_cents,
                used_cents=used_cents,
                threshold=threshold,
            )
            self._raise_alert("overLimit", details)

    def _create_details(self, amount_cents: int) -> AlertDetails:
        merchant_name = get_display_name(self.message.merchant.name)
        return AlertDetails(merchant_name=merchant_name, amount_cents=amount_cents)

    def _raise_alert_once(self, alert_type: AlertType, details: AlertDetails) -> None:
        raised_types = get_transaction_alert_types(
            self.session, card_id=self.card.id, transaction_id=self.message.transaction_id
        )
        if alert_type not in raised_types:
            self._raise_alert(alert_type, details)

    def _raise_alert(self, alert_type: AlertType, details: AlertDetails) -> None:
        raise_alert(
            self.session,
            user_id=self.card.user_id,
            card_id=self.card.id,
            transaction_id=self.message.transaction_id,
            alert_type=alert_type,
            details=details,
            now=self.now,
        )
