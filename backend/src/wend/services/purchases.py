"""The interface behind which a store's receipt verification is attached."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class SubscriptionStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class SubscriptionPeriod(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


@dataclass(frozen=True)
class VerifiedPurchase:
    """The store's current state of a subscription. `transaction_id` survives renewals."""

    transaction_id: str
    status: SubscriptionStatus
    period: SubscriptionPeriod
    current_period_end: datetime


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase that `receipt` proves, or None if it proves none."""


class NoStorePurchaseVerifier:
    """Rejects every receipt, since no store is attached."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        return None
