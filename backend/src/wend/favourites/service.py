from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from wend.core.clock_skew import MAX_CLOCK_SKEW, check_clock_skew, is_later
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.favourites.models import FavouriteRow
from wend.favourites.schemas import Favourite, FavouriteInput, FavouritePage
from wend.quotas.storage import Quota, check_quota, sum_user_bytes
from wend.routes.models import RouteRow
from wend.routes.repository import convert_route_row, create_route_row
from wend.services.container import get_current_time
from wend.subscriptions.service import is_subscriber
from wend.sync.collection import SyncedCollection
from wend.sync.models import TombstoneRow
from wend.sync.schemas import Tombstone
from wend.users.service import begin_user_write

FREE_FAVOURITE_LIMIT = 3
PAGE_SIZE = 25
MAX_FORMER_NAME_COUNT = 10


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
        route_updated_at=row.route_updated_at,
        deleted=False,
    )


_favourites = SyncedCollection(
    FavouriteRow,
    PAGE_SIZE,
    _convert_row,
    size_bytes=select(RouteRow.size_bytes)
    .where(RouteRow.user_id == FavouriteRow.user_id, RouteRow.id == FavouriteRow.route_id)
    .scalar_subquery(),
    count_quota=Quota.FAVOURITES,
)


def list_favourites(user_id: UUID, cursor: str) -> FavouritePage:
    return FavouritePage.model_validate(_favourites.list_changes(user_id, cursor))


def delete_favourite(
    user_id: UUID, favourite_id: UUID, updated_at: datetime | None
) -> Favourite | Tombstone:
    return _favourites.delete_item(user_id, favourite_id, updated_at)


def save_favourite(
    user_id: UUID, favourite_id: UUID, favourite: FavouriteInput
) -> Favourite | Tombstone:
    """Merge the name, the route and the last walk, each by its own time."""
    now = get_current_time()
    check_clock_skew(max(favourite.updated_at, favourite.route_updated_at or now), now)
    uploaded_route = create_route_row(user_id, favourite.route)
    change_number = begin_user_write(user_id)
    stored = _favourites.find_version(user_id, favourite_id)
    if isinstance(stored, TombstoneRow) and favourite.updated_at <= stored.updated_at:
        return _favourites.convert_version(stored)
    if isinstance(stored, TombstoneRow) and favourite.is_dated_by_walk:
        # The phone ignores a tombstone that is older than its version.
        return Tombstone(id=favourite_id, updated_at=favourite.updated_at, deleted=True)

    if isinstance(stored, FavouriteRow):
        row = stored
        has_edits = _merge_edits(row, favourite, uploaded_route)
    else:
        _check_favourite_limit(user_id)
        _favourites.check_new_item(user_id)
        if stored is not None:
            db.session.delete(stored)
        row = FavouriteRow(
            user_id=user_id,
            id=favourite_id,
            name=favourite.name,
            saved_at=favourite.saved_at,
            updated_at=favourite.updated_at,
        )
        _set_route(row, uploaded_route, favourite.route_updated_at)
        has_edits = True

    has_new_walk = _merge_last_walk(row, favourite.last_walked_at, now)
    if not has_edits and not has_new_walk:
        return _convert_row(row)
    row.change_number = change_number
    return _favourites.commit_version(row)


def _merge_edits(row: FavouriteRow, favourite: FavouriteInput, uploaded_route: RouteRow) -> bool:
    """Apply the name and the route where they are newer. Return whether `row` changed."""
    is_newer = favourite.updated_at > row.updated_at
    is_name_stale = favourite.is_dated_by_walk and favourite.name in row.former_names
    is_renamed = is_newer and favourite.name != row.name and not is_name_stale
    if favourite.route_updated_at or row.route_updated_at:
        is_route_replaced = is_later(favourite.route_updated_at, row.route_updated_at)
    else:
        is_route_replaced = is_newer and uploaded_route.id != row.route_id
    if (is_renamed or is_route_replaced) and not _is_editable(row):
        raise RequestError(
            ErrorCode.FAVOURITE_READ_ONLY,
            f"The free tier can edit only its {FREE_FAVOURITE_LIMIT} oldest favourites.",
        )

    if is_route_replaced:
        _set_route(row, uploaded_route, favourite.route_updated_at)
    if is_renamed:
        row.former_names = [*row.former_names, row.name][-MAX_FORMER_NAME_COUNT:]
        row.name = favourite.name
    if is_newer:
        row.updated_at = favourite.updated_at
    return is_newer or is_route_replaced


def _set_route(
    row: FavouriteRow, uploaded_route: RouteRow, route_updated_at: datetime | None
) -> None:
    """Reference the route. Only a replacement overwrites a stored route of the same id."""
    route = db.session.get(RouteRow, (row.user_id, uploaded_route.id)) or uploaded_route
    if route_updated_at is not None:
        route.geometry, route.document = uploaded_route.geometry, uploaded_route.document
    db.session.add(route)
    check_quota(Quota.ROUTE_BYTES, sum_user_bytes(RouteRow.size_bytes, row.user_id))
    row.route, row.route_updated_at = route, route_updated_at


def _merge_last_walk(row: FavouriteRow, walked_at: datetime | None, now: datetime) -> bool:
    """Keep the later of `walked_at` and the stored time. Return whether `row` changed."""
    # A time far in the future would supersede every later walk.
    if is_later(walked_at, now + MAX_CLOCK_SKEW):
        walked_at = now
    if not is_later(walked_at, row.last_walked_at):
        return False
    row.last_walked_at = walked_at
    return True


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
