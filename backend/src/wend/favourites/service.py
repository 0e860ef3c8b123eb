from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from wend.core.clock_skew import check_clock_skew
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.favourites.models import FavouriteRow
from wend.favourites.schemas import Favourite, FavouriteInput, FavouritePage
from wend.routes.models import RouteRow
from wend.routes.repository import convert_route_row, create_route_row
from wend.services.container import get_current_time
from wend.subscriptions.service import is_subscriber
from wend.sync.collection import SyncedCollection
from wend.sync.schemas import Tombstone
from wend.users.service import begin_user_write

FREE_FAVOURITE_LIMIT = 3
PAGE_SIZE = 25


def _convert_row(row: FavouriteRow) -> Favourite:
    return Favourite(
        id=row.id,
        user_id=row.user_id,
        route_id=row.route_id,
        name=row.name,
        saved_at=row.saved_at,
        last_walked_at=row.last_walked_at,
        updated_at=row.updated_at,
        route=convert_route_row(row.route),
        deleted=False,
    )


_favourites = SyncedCollection(FavouriteRow, PAGE_SIZE, _convert_row)


def list_favourites(user_id: UUID, cursor: str) -> FavouritePage:
    return FavouritePage.model_validate(_favourites.list_changes(user_id, cursor))


def delete_favourite(
    user_id: UUID, favourite_id: UUID, updated_at: datetime | None
) -> Favourite | Tombstone:
    return _favourites.delete_item(user_id, favourite_id, updated_at)


def save_favourite(
    user_id: UUID, favourite_id: UUID, favourite: FavouriteInput
) -> Favourite | Tombstone:
    check_clock_skew(favourite.updated_at, get_current_time())
    uploaded_route = create_route_row(user_id, favourite.route)
    change_number = begin_user_write(user_id)
    stored = _favourites.find_version(user_id, favourite_id)
    if stored is not None and favourite.updated_at <= stored.updated_at:
        return _favourites.convert_version(stored)

    if isinstance(stored, FavouriteRow):
        row = stored
        is_editable = _is_editable(row)
    else:
        _check_favourite_limit(user_id)
        row = FavouriteRow(user_id=user_id, id=favourite_id, saved_at=favourite.saved_at)
        is_editable = True
        if stored is not None:
            db.session.delete(stored)

    if is_editable:
        row.route = db.session.get(RouteRow, (user_id, favourite.route.id)) or uploaded_route
        row.name = favourite.name
    elif (row.name, row.route_id) != (favourite.name, favourite.route.id):
        raise RequestError(
            ErrorCode.FAVOURITE_READ_ONLY,
            f"The free tier can edit only its {FREE_FAVOURITE_LIMIT} oldest favourites.",
        )
    row.last_walked_at = favourite.last_walked_at
    row.updated_at = favourite.updated_at
    row.change_number = change_number
    return _favourites.commit_version(row)


def _check_favourite_limit(user_id: UUID) -> None:
    if not is_subscriber(user_id) and len(_list_oldest_ids(user_id)) == FREE_FAVOURITE_LIMIT:
        raise RequestError(
            ErrorCode.FAVOURITE_LIMIT_REACHED,
            f"The free tier keeps at most {FREE_FAVOURITE_LIMIT} favourites.",
        )


def _is_editable(row: FavouriteRow) -> bool:
    return is_subscriber(row.user_id) or row.id in _list_oldest_ids(row.user_id)


def _list_oldest_ids(user_id: UUID) -> list[UUID]:
    """Return the ids of the favourites that the free tier covers."""
    return list(
        db.session.scalars(
            select(FavouriteRow.id)
            .filter_by(user_id=user_id)
            .order_by(FavouriteRow.saved_at, FavouriteRow.id)
            .limit(FREE_FAVOURITE_LIMIT)
        )
    )
