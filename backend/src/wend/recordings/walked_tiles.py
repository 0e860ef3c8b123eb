"""The walked cells of a user's recent recordings, merged into tiles.

Generation reads only the tiles near its start, however many recordings there are. A user's
tiles are either complete or absent: a deletion drops them, and the next use rebuilds them.
"""

import zlib
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import bindparam, delete, exists, select, tuple_

from wend.core.database import db
from wend.engine.models import Coordinate
from wend.engine.network.cells import (
    CELL_SIZE_M,
    decode_cells,
    find_cell_bounds,
    get_cell_centres,
    join_cell_ids,
    list_corners,
    split_cell_ids,
)
from wend.recordings.models import RecordingRow, WalkedTileRow
from wend.services.container import get_current_time
from wend.users.service import begin_user_write

LIFETIME = timedelta(days=30)
TILE_SIZE = 64
# Bound the work of one merge, in which the newest recordings take precedence.
MAX_RECORDING_COUNT = 200
MAX_TILE_COUNT = 1_000

_DAY_DTYPE = np.dtype("<u2")
_FIRST_DAY = date(1970, 1, 1)
_CELL_OFFSETS = join_cell_ids(*np.indices((TILE_SIZE, TILE_SIZE)))
_CORNER_OFFSETS = _CELL_OFFSETS[[0, 0, -1, -1], [0, -1, 0, -1]]

_IS_USERS_TILE = WalkedTileRow.user_id == bindparam("user_id")
_IS_RECENT_RECORDING = (RecordingRow.user_id == bindparam("user_id")) & (
    RecordingRow.started_at >= bindparam("earliest_start")
)
_SELECT_NEEDS_REBUILD = select(
    ~exists().where(_IS_USERS_TILE) & exists().where(_IS_RECENT_RECORDING)
)
_SELECT_RECORDINGS = (
    select(RecordingRow.walked_cells, RecordingRow.started_at)
    .where(_IS_RECENT_RECORDING)
    .order_by(RecordingRow.started_at.desc())
    .limit(MAX_RECORDING_COUNT)
)
_SELECT_TILES = (
    select(WalkedTileRow.tile_row, WalkedTileRow.tile_column, WalkedTileRow.days)
    .where(_IS_USERS_TILE)
    .where(WalkedTileRow.tile_row.between(bindparam("south"), bindparam("north")))
    .where(WalkedTileRow.tile_column.between(bindparam("west"), bindparam("east")))
)


def load_walked_cells(user_id: UUID, centre: Coordinate, radius_m: float) -> NDArray[np.int64]:
    """Return the recently walked cells within at least `radius_m` of `centre`, in any order."""
    if _needs_rebuild(user_id):
        begin_user_write(user_id)
        _merge_recordings(user_id, _list_recent_recordings(user_id))
        db.session.commit()
    south, west, north, east = (bound // TILE_SIZE for bound in find_cell_bounds(centre, radius_m))
    parameters = {"user_id": user_id, "south": south, "west": west, "north": north, "east": east}
    earliest_day = _get_day_number(_get_earliest_start())
    tiles = db.session.execute(_SELECT_TILES, parameters).all()
    indices = np.array([(row, column) for row, column, _ in tiles], np.int64).reshape(-1, 2)
    first_ids = join_cell_ids(*(TILE_SIZE * indices.T))
    cells = [
        _CELL_OFFSETS[_decode_days(tiles[index].days) >= earliest_day] + first_ids[index]
        for index in _find_tiles_in_longitude_range(first_ids, centre, radius_m)
    ]
    return np.concatenate([np.empty(0, np.int64), *cells])


def add_walked_cells(recording: RecordingRow) -> None:
    """Merge the cells of `recording`, in this transaction, which must hold the user's lock."""
    if recording.started_at < _get_earliest_start():
        return
    user_id = recording.user_id
    others = _list_recent_recordings(user_id) if _needs_rebuild(user_id) else []
    _merge_recordings(user_id, [(recording.walked_cells, recording.started_at), *others])
    earliest_day = _get_day_number(_get_earliest_start())
    db.session.execute(
        delete(WalkedTileRow)
        .filter_by(user_id=user_id)
        .where(WalkedTileRow.last_day < earliest_day)
    )


def drop_walked_tiles(user_id: UUID) -> None:
    db.session.execute(delete(WalkedTileRow).filter_by(user_id=user_id))


def _find_tiles_in_longitude_range(
    first_ids: NDArray[np.int64], centre: Coordinate, radius_m: float
) -> NDArray[np.intp]:
    """Columns slant far from the prime meridian, so half of the queried tiles can lie outside."""
    square_lons = list_corners(centre, radius_m + CELL_SIZE_M)[:, 1]
    corner_ids = first_ids[:, None] + _CORNER_OFFSETS
    lons = get_cell_centres(corner_ids.ravel())[:, 1].reshape(corner_ids.shape)
    return np.flatnonzero(
        (lons.max(axis=1) >= square_lons.min()) & (lons.min(axis=1) <= square_lons.max())
    )


def _needs_rebuild(user_id: UUID) -> bool:
    parameters = {"user_id": user_id, "earliest_start": _get_earliest_start()}
    return bool(db.session.scalar(_SELECT_NEEDS_REBUILD, parameters))


def _list_recent_recordings(user_id: UUID) -> list[tuple[bytes, datetime]]:
    parameters = {"user_id": user_id, "earliest_start": _get_earliest_start()}
    return [(cells, at) for cells, at in db.session.execute(_SELECT_RECORDINGS, parameters)]


def _merge_recordings(user_id: UUID, recordings: Iterable[tuple[bytes, datetime]]) -> None:
    """Store the union of the tiles and `recordings`, given as (walked_cells, started_at)."""
    days_by_tile = _rasterize_recordings(recordings)
    is_affected = tuple_(WalkedTileRow.tile_row, WalkedTileRow.tile_column).in_(days_by_tile)
    stored = db.session.scalars(select(WalkedTileRow).filter_by(user_id=user_id).where(is_affected))
    tiles = {(tile.tile_row, tile.tile_column): tile for tile in stored}
    for (row, column), days in days_by_tile.items():
        if tile := tiles.get((row, column)):
            days = np.maximum(days, _decode_days(tile.days))
        else:
            tile = WalkedTileRow(user_id=user_id, tile_row=row, tile_column=column)
        tile.days, tile.last_day = zlib.compress(days.tobytes()), int(days.max())
        db.session.add(tile)


def _rasterize_recordings(
    recordings: Iterable[tuple[bytes, datetime]],
) -> dict[tuple[int, int], NDArray[np.uint16]]:
    days_by_tile: dict[tuple[int, int], NDArray[np.uint16]] = {}
    for encoded_cells, started_at in recordings:
        if len(days_by_tile) >= MAX_TILE_COUNT:
            break
        day = _get_day_number(min(started_at, get_current_time()))
        rows, columns = split_cell_ids(decode_cells(encoded_cells))
        tile_ids = join_cell_ids(rows // TILE_SIZE, columns // TILE_SIZE)
        _, firsts = np.unique(tile_ids, return_index=True)
        for first in firsts[:MAX_TILE_COUNT].tolist():
            key = rows.item(first) // TILE_SIZE, columns.item(first) // TILE_SIZE
            days = days_by_tile.setdefault(key, np.zeros((TILE_SIZE, TILE_SIZE), _DAY_DTYPE))
            is_inside = tile_ids == tile_ids[first]
            cells = rows[is_inside] % TILE_SIZE, columns[is_inside] % TILE_SIZE
            days[cells] = np.maximum(days[cells], day)
    return days_by_tile


def _decode_days(encoded: bytes) -> NDArray[np.uint16]:
    return np.frombuffer(zlib.decompress(encoded), _DAY_DTYPE).reshape(TILE_SIZE, TILE_SIZE)


def _get_earliest_start() -> datetime:
    return get_current_time() - LIFETIME


def _get_day_number(instant: datetime) -> int:
    return (instant.date() - _FIRST_DAY).days
