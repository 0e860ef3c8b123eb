from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.services.purchases import SubscriptionPeriod, SubscriptionStatus
from wend.users.models import UserId


class SubscriptionRow(Base):
    """A verified purchase. The primary key binds it to one account."""

    __tablename__ = "subscriptions"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[SubscriptionStatus]
    period: Mapped[SubscriptionPeriod]
    current_period_end: Mapped[datetime] = mapped_column(index=True)
