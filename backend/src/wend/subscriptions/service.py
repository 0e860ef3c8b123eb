from dataclasses import asdict, replace
from uuid import UUID, uuid4

from sqlalchemy import select

from wend.auth.sockets import publish_event
from wend.core.database import create_insert, db
from wend.core.errors import ErrorCode, RequestError
from wend.core.events import Event
from wend.services.container import get_current_time, get_services
from wend.services.purchases import SubscriptionStatus, VerifiedPurchase
from wend.subscriptions.models import SubscriptionRow
from wend.subscriptions.schemas import PurchasePreparation, Tier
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
    if subscription is not None and not _has_ended(subscription):
        return Tier.SUBSCRIBER
    return Tier.FREE


def is_subscriber(user_id: UUID) -> bool:
    return compute_tier(find_subscription(user_id)) is Tier.SUBSCRIBER


def apply_receipt(user_id: UUID, receipt: str, *, is_renewal: bool = False) -> None:
    """Store the receipt's purchase. A renewal never binds a new purchase to the account."""
    purchase = _verify_receipt(receipt)
    begin_user_write(user_id)
    row = _lock_row(purchase.transaction_id)
    if row is not None and row.user_id == user_id:
        _update_row(row, purchase)
        return
    if is_renewal:
        raise _create_in_use_error()
    if _has_ended(purchase):
        db.session.rollback()
        return

    if row is not None:
        # Unless it was cancelled, a row past its period's end may have renewed for its account.
        if row.status is not SubscriptionStatus.CANCELED or not _has_ended(row):
            raise _create_in_use_error()
        _release_row(row)
    if not _insert_if_unclaimed(user_id, purchase):
        raise _create_in_use_error()
    db.session.commit()
    publish_event(user_id, Event.USER)


def prepare_purchase(user_id: UUID, receipt: str) -> PurchasePreparation:
    """Judge the store account's latest `receipt` before the user pays.

    A new payment can reuse its transaction id, so an ended purchase is released from its account.
    """
    purchase = _verify_receipt(receipt)
    begin_user_write(user_id)
    row = _lock_row(purchase.transaction_id)
    has_ended = _has_ended(purchase)
    if row is not None and row.user_id != user_id:
        if not has_ended:
            raise _create_in_use_error()
        _release_row(row)
        _update_row(row, replace(purchase, status=SubscriptionStatus.CANCELED))
    db.session.commit()
    return PurchasePreparation(is_payment_required=has_ended)


def _verify_receipt(receipt: str) -> VerifiedPurchase:
    purchase = get_services().purchase_verifier.verify_receipt(receipt)
    if purchase is None:
        raise RequestError(ErrorCode.RECEIPT_INVALID, "The receipt could not be verified.")
    return purchase


def _create_in_use_error() -> RequestError:
    return RequestError(ErrorCode.RECEIPT_IN_USE, "The receipt is not this account's.")


def _has_ended(subscription: SubscriptionRow | VerifiedPurchase) -> bool:
    return subscription.current_period_end <= get_current_time()


def _lock_row(transaction_id: str) -> SubscriptionRow | None:
    return db.session.get(SubscriptionRow, transaction_id, with_for_update=True)


def _update_row(row: SubscriptionRow, purchase: VerifiedPurchase) -> None:
    """Commit the state of `purchase` to `row`, and publish an event if it differs."""
    user_id = row.user_id
    row.status = purchase.status
    row.period = purchase.period
    row.current_period_end = purchase.current_period_end
    has_changed = db.session.is_modified(row)
    db.session.commit()
    if has_changed:
        publish_event(user_id, Event.USER)


def _release_row(row: SubscriptionRow) -> None:
    """Free the transaction id. The row stays, so that its account still reads when Plus ended."""
    row.transaction_id = f"released:{uuid4()}"
    db.session.flush()


def _insert_if_unclaimed(user_id: UUID, purchase: VerifiedPurchase) -> SubscriptionRow | None:
    return db.session.scalar(
        create_insert(SubscriptionRow)
        .values(user_id=user_id, **asdict(purchase))
        .on_conflict_do_nothing()
        .returning(SubscriptionRow)
    )
