"""The test logins."""

from datetime import timedelta

from dev.purchases import FakeReceipt
from wend.auth.account_ids import derive_user_id
from wend.core.database import db
from wend.services.container import get_current_time
from wend.services.purchases import SubscriptionPeriod, SubscriptionStatus
from wend.subscriptions.service import apply_receipt
from wend.users.service import find_or_create_user

FREE_EMAIL = "walker@example.com"
SUBSCRIBER_EMAIL = "subscriber@example.com"


def seed_test_logins() -> None:
    """Create both accounts if they are absent, and renew the subscriber for a year."""
    find_or_create_user(FREE_EMAIL, derive_user_id(FREE_EMAIL))
    subscriber_id = find_or_create_user(SUBSCRIBER_EMAIL, derive_user_id(SUBSCRIBER_EMAIL))
    db.session.commit()
    receipt = FakeReceipt(
        transaction_id=f"seed-{subscriber_id}",
        period=SubscriptionPeriod.ANNUAL,
        status=SubscriptionStatus.ACTIVE,
        current_period_end=get_current_time() + timedelta(days=365),
    )
    apply_receipt(subscriber_id, receipt.encode())
