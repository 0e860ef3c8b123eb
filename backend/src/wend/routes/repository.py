"""Storage of routes, and each user's history of generated routes."""

from typing import TypeVar
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from pydantic_core import from_json
from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from wend.core.database import db
from wend.routes.models import RouteRow
from wend.routes.schemas import Route

HISTORY_LENGTH = 50

_COORDINATE_DTYPE = "<f8"

T = TypeVar("T")


def create_route_row(user_id: UUID, route: Route) -> RouteRow:
    return RouteRow(
        user_id=user_id,
        id=route.id,
        signature=route.signature,
        geometry=np.array(route.geometry, _COORDINATE_DTYPE).tobytes(),
        document=route.model_dump_json(exclude={"id", "user_id", "signature", "geometry"}),
    )


def convert_route_row(row: RouteRow) -> Route:
    return Route(
        id=row.id,
        user_id=str(row.user_id),
        signature=row.signature,
        geometry=_decode_geometry(row.geometry).tolist(),
        **from_json(row.document),
    )


def select_history(
    user_id: UUID, column: InstrumentedAttribute[T], route_count: int = HISTORY_LENGTH
) -> Select[T]:
    """Select `column` of the user's last generated routes, newest first."""
    return (
        select(column)
        .where(RouteRow.user_id == user_id, RouteRow.change_number.is_not(None))
        .order_by(RouteRow.change_number.desc())
        .limit(route_count)
    )


def list_recent_signatures(user_id: UUID) -> set[str]:
    return set(db.session.scalars(select_history(user_id, RouteRow.signature)))


def list_recent_geometries(user_id: UUID, route_count: int) -> list[NDArray[np.float64]]:
    geometries = db.session.scalars(select_history(user_id, RouteRow.geometry, route_count))
    return [_decode_geometry(geometry) for geometry in geometries]


def _decode_geometry(geometry: bytes) -> NDArray[np.float64]:
    return np.frombuffer(geometry, _COORDINATE_DTYPE).astype(np.float64).reshape(-1, 2)
