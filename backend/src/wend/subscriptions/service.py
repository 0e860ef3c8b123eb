from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select

from wend.auth.sockets import publish_event
from wend.core.database import create_insert, db
from wend.core.errors import ErrorCode, RequestError
from wend.core.events import Event
from wend.services.container import get_current_time, get_services
from wend.services.purchases import VerifiedPurchase
from wend.subscriptions.models import SubscriptionRow
from wend.subscriptions.schemas import Tier
from wend.users.service import begin_user_write


def find_subscription(user_id: UUID) -> SubscriptionRow | None:
    """Return the user's subscription whose paid period ends last."""
    return db.session.scalar(
        select(SubscriptionRow)
        .filter_by(user_id=user_id)
        .order_by(SubscriptionRow.current_period_end.desc())
        .limit(1)
    )


def compute_tier(subscription: SubscriptionRow | None) -> Tier:
    """A paid period counts until its end, whatever the status."""
    if subscription is not None and get_current_time() < subscription.current_period_end:
        return Tier.SUBSCRIBER
    return Tier.FREE


def is_subscriber(user_id: UUID) -> bool:
    return compute_tier(find_subscription(user_id)) is Tier.SUBSCRIBER


def apply_receipt(user_id: UUID, receipt: str, *, is_renewal: bool = False) -> None:
    """Store the receipt's purchase. A renewal never binds a new purchase to the account."""
    purchase = get_services().purchase_verifier.verify_receipt(receipt)
    if purchase is None:
        raise RequestError(ErrorCode.RECEIPT_INVALID, "The receipt could not be verified.")

    begin_user_write(user_id)
    inserted_row = None if is_renewal else _insert_if_unclaimed(user_id, purchase)
    row = inserted_row or db.session.get(SubscriptionRow, purchase.transaction_id)
    if row is None or row.user_id != user_id:
        raise RequestError(ErrorCode.RECEIPT_IN_USE, "The receipt is not this account's.")
    row.status = purchase.status
    row.period = purchase.period
    row.current_period_end = purchase.current_period_end
    has_changed = inserted_row is not None or db.session.is_modified(row)
    db.session.commit()
    if has_changed:
        publish_event(user_id, Event.USER)


def _insert_if_unclaimed(user_id: UUID, purchase: VerifiedPurchase) -> SubscriptionRow | None:
    return db.session.scalar(
        create_insert(SubscriptionRow)
        .values(user_id=user_id, **asdict(purchase))
        .on_conflict_do_nothing()
        .returning(SubscriptionRow)
    )
