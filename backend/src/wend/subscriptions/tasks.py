from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from wend.auth.sockets import publish_event
from wend.core.database import db
from wend.core.events import Event
from wend.services.container import get_current_time
from wend.subscriptions.models import SubscriptionRow

LAPSE_CHECK_INTERVAL = timedelta(minutes=1)


@shared_task
def announce_lapses() -> None:
    """Tell open apps that a paid period has just ended. The tier itself never waits for this."""
    now = get_current_time()
    # Consecutive windows overlap, so that a late run misses nothing.
    has_just_ended = SubscriptionRow.current_period_end.between(now - 2 * LAPSE_CHECK_INTERVAL, now)
    for user_id in db.session.scalars(select(SubscriptionRow.user_id).where(has_just_ended)):
        publish_event(user_id, Event.USER)
