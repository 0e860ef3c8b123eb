from uuid import UUID

from wend.core.schemas import Schema, Timestamp
from wend.services.purchases import SubscriptionPeriod, SubscriptionStatus
from wend.subscriptions.schemas import Tier


class User(Schema):
    id: UUID
    email: str
    created_at: Timestamp
    tier: Tier
    subscription_status: SubscriptionStatus
    subscription_period: SubscriptionPeriod | None
    current_period_end: Timestamp | None
