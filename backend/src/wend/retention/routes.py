"""Removal of the routes that no favourite or recording references."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, exists, func, select, update

from wend.core.database import db
from wend.favourites.models import FavouriteRow
from wend.recordings.models import RecordingRow
from wend.routes.models import RouteRow
from wend.routes.repository import ERASED_VALUES, HISTORY_LENGTH
from wend.services.container import get_current_time

UNSAVED_ROUTE_LIFETIME = timedelta(days=30)


def list_users_with_expired_routes() -> Sequence[UUID]:
    expired_routes = _select_expired_routes().subquery()
    return db.session.scalars(select(expired_routes.c.user_id).distinct()).all()


def remove_expired_routes(user_id: UUID) -> None:
    """Delete the user's unreferenced routes, in this transaction.

    One in the user's history stays whole for `UNSAVED_ROUTE_LIFETIME`, and then as a signature.
    """
    for _, route_id, is_in_history in db.session.execute(_select_expired_routes(user_id)).all():
        if is_in_history:
            query = update(RouteRow).filter_by(user_id=user_id, id=route_id)
            db.session.execute(query.values(id=uuid4(), **ERASED_VALUES))
        else:
            db.session.execute(delete(RouteRow).filter_by(user_id=user_id, id=route_id))


def _select_expired_routes(user_id: UUID | None = None) -> Select[UUID, UUID, bool]:
    """Select (user_id, id, is_in_history) of the routes to remove, of one user or of all."""
    history_rank = func.row_number().over(
        partition_by=RouteRow.user_id, order_by=RouteRow.change_number.desc().nulls_last()
    )
    earliest_time = get_current_time() - UNSAVED_ROUTE_LIFETIME
    query = select(
        RouteRow.user_id,
        RouteRow.id,
        (RouteRow.change_number.is_not(None) & (history_rank <= HISTORY_LENGTH)).label("is_recent"),
        ((RouteRow.stored_at <= earliest_time) & (RouteRow.size_bytes > 0)).label("is_stale"),
    )
    routes = (query.filter_by(user_id=user_id) if user_id else query).subquery()
    return select(routes.c.user_id, routes.c.id, routes.c.is_recent).where(
        ~routes.c.is_recent | routes.c.is_stale,
        *(
            ~exists().where(model.user_id == routes.c.user_id, model.route_id == routes.c.id)
            for model in (FavouriteRow, RecordingRow)
        ),
    )
