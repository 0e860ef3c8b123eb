from contextlib import suppress
from uuid import UUID

from celery import shared_task
from sqlalchemy import Select, delete, exists, func, select
from sqlalchemy.exc import OperationalError

from wend.auth.models import DeletedAccountRow, SessionRow, SignInCodeRow
from wend.core.database import db
from wend.core.errors import RequestError
from wend.favourites.models import FavouriteRow
from wend.recordings.models import RecordingRow
from wend.routes.models import RouteRow
from wend.routes.repository import HISTORY_LENGTH
from wend.services.container import get_current_time
from wend.users.service import begin_user_write


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def delete_expired_credentials() -> None:
    now = get_current_time()
    for model in (SignInCodeRow, SessionRow, DeletedAccountRow):
        db.session.execute(delete(model).where(model.expires_at <= now))
    db.session.commit()


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def delete_unused_routes() -> None:
    """Delete the routes outside a user's history that no favourite or recording references."""
    user_ids = db.session.scalars(select(_select_unused_routes().subquery().c.user_id).distinct())
    for user_id in user_ids.all():
        # The account may have been deleted since the query above.
        with suppress(RequestError):
            begin_user_write(user_id)
            unused_ids = select(_select_unused_routes(user_id).subquery().c.id)
            db.session.execute(
                delete(RouteRow).where(RouteRow.user_id == user_id, RouteRow.id.in_(unused_ids))
            )
        db.session.commit()


def _select_unused_routes(user_id: UUID | None = None) -> Select[UUID, UUID]:
    """Select the (user_id, id) of the unused routes of one user, or of all users."""
    history_rank = func.row_number().over(
        partition_by=RouteRow.user_id, order_by=RouteRow.change_number.desc().nulls_last()
    )
    query = select(
        RouteRow.user_id, RouteRow.id, RouteRow.change_number, history_rank.label("rank")
    )
    routes = (query.filter_by(user_id=user_id) if user_id else query).subquery()
    return select(routes.c.user_id, routes.c.id).where(
        routes.c.change_number.is_(None) | (routes.c.rank > HISTORY_LENGTH),
        *(
            ~exists().where(model.user_id == routes.c.user_id, model.route_id == routes.c.id)
            for model in (FavouriteRow, RecordingRow)
        ),
    )
