from pydantic import ValidationError

from wend.core.schemas import Label, Schema, Timestamp
from wend.services.purchases import SubscriptionPeriod, SubscriptionStatus, VerifiedPurchase

RECEIPT_PREFIX = "fake:"


class FakeReceipt(Schema):
    transaction_id: Label
    period: SubscriptionPeriod
    status: SubscriptionStatus
    current_period_end: Timestamp

    def encode(self) -> str:
        return RECEIPT_PREFIX + self.model_dump_json(by_alias=True)


class FakePurchaseVerifier:
    """A `PurchaseVerifier` that believes the receipts of the app's `FakeBilling`."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        if not receipt.startswith(RECEIPT_PREFIX):
            return None
        try:
            fields = FakeReceipt.model_validate_json(receipt.removeprefix(RECEIPT_PREFIX))
        except ValidationError:
            return None
        return VerifiedPurchase(**dict(fields))
