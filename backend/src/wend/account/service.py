from uuid import UUID

from sqlalchemy import delete

from wend.account.schemas import User
from wend.auth.account_ids import mark_account_deleted
from wend.auth.models import SignInCodeRow
from wend.auth.native import schedule_apple_revocations
from wend.auth.sessions import list_session_ids
from wend.auth.tasks import revoke_apple_tokens
from wend.core.database import db
from wend.core.events import Event, emit_event
from wend.core.task_queue import enqueue_task
from wend.files.service import get_user_key_prefix, schedule_file_deletion
from wend.files.tasks import purge_files
from wend.services.purchases import SubscriptionStatus
from wend.subscriptions.service import compute_tier, find_subscription
from wend.users.service import begin_user_write, get_user_row


def get_user(user_id: UUID) -> User:
    user = get_user_row(user_id)
    subscription = find_subscription(user_id)
    return User(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        tier=compute_tier(subscription),
        subscription_status=subscription.status if subscription else SubscriptionStatus.NONE,
        subscription_period=subscription.period if subscription else None,
        current_period_end=subscription.current_period_end if subscription else None,
    )


def delete_account(user_id: UUID) -> None:
    """Delete the user's rows, and in the same transaction record what is left to purge."""
    user = get_user_row(user_id)
    # Sign-in locks the code and then the user. The opposite order would deadlock on PostgreSQL.
    db.session.execute(delete(SignInCodeRow).filter_by(email=user.verified_email))
    begin_user_write(user_id)
    mark_account_deleted(user_id)
    schedule_apple_revocations(user_id)
    schedule_file_deletion(get_user_key_prefix(user_id))
    session_ids = list_session_ids(user_id)
    db.session.delete(user)
    db.session.commit()
    emit_event(session_ids, Event.USER)
    enqueue_task(purge_files)
    enqueue_task(revoke_apple_tokens)
