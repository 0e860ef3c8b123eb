from enum import StrEnum
from typing import Annotated

from pydantic import Field

from wend.core.schemas import Schema, Text


class Tier(StrEnum):
    FREE = "free"
    SUBSCRIBER = "subscriber"


class ReceiptSubmission(Schema):
    receipt: Annotated[Text, Field(min_length=1, max_length=60_000)]
