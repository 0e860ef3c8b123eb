from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictBool

from wend.core.schemas import Schema, Text


class Tier(StrEnum):
    FREE = "free"
    SUBSCRIBER = "subscriber"


class ReceiptSubmission(Schema):
    receipt: Annotated[Text, Field(min_length=1, max_length=60_000)]
    is_renewal: StrictBool = Field(
        default=False, description="Only update a purchase that this account already holds."
    )
