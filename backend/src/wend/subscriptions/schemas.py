from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictBool

from wend.core.schemas import Schema, Text


class Tier(StrEnum):
    FREE = "free"
    SUBSCRIBER = "subscriber"


class StoreReceipt(Schema):
    receipt: Annotated[Text, Field(min_length=1, max_length=60_000)]


class PurchasePreparation(Schema):
    is_payment_required: bool = Field(
        description="False if the purchase is active: submit its receipt in place of a payment."
    )


class ReceiptSubmission(StoreReceipt):
    is_renewal: StrictBool = Field(
        default=False, description="Only update a purchase that this account already holds."
    )
