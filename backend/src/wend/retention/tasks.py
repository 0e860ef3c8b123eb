from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from wend.auth.models import SessionRow, SignInCodeRow
from wend.core.database import db
from wend.core.errors import RequestError
from wend.retention.routes import list_users_with_expired_routes, remove_expired_routes
from wend.services.container import get_current_time
from wend.users.service import begin_user_write

# Until its row is deleted, a used or expired code is answered as expired, not as incorrect.
EXPIRED_CODE_RETENTION = timedelta(hours=1)


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SignInCodeRow).where(SignInCodeRow.expires_at <= now - EXPIRED_CODE_RETENTION)
    )
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at <= now))
    db.session.commit()


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def delete_unused_routes() -> None:
    for user_id in list_users_with_expired_routes():
        # The account may have been deleted since the query above.
        with suppress(RequestError):
            begin_user_write(user_id)
            remove_expired_routes(user_id)
        db.session.commit()
