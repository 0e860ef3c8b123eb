"""Storage of routes, and each user's history of generated routes."""

from typing import NamedTuple
from uuid import UUID, uuid4

import numpy as np
from numpy.typing import NDArray
from pydantic_core import from_json
from sqlalchemy import bindparam, select

from wend.core.database import db
from wend.quotas.storage import Quota, is_over_quota, sum_user_bytes
from wend.routes.models import RouteRow
from wend.routes.schemas import Route

HISTORY_LENGTH = 50
# The number of latest routes whose streets a new route steers away from.
AVOIDED_ROUTE_COUNT = 8
# A row with these holds only a signature. It takes a new id, so that a phone can still upload the
# whole route under the old one.
ERASED_VALUES = {"name": None, "geometry": b"", "document": "", "size_bytes": 0}

_COORDINATE_DTYPE = "<f8"

_SELECT_HISTORY = (
    select(RouteRow)
    .where(RouteRow.user_id == bindparam("user_id"), RouteRow.change_number.is_not(None))
    .order_by(RouteRow.change_number.desc())
)
_SELECT_SIGNATURES = _SELECT_HISTORY.with_only_columns(RouteRow.signature).limit(HISTORY_LENGTH)
_SELECT_LABELS = _SELECT_SIGNATURES.add_columns(RouteRow.name)
_SELECT_HAS_SIGNATURE = select(bindparam("signature").in_(_SELECT_SIGNATURES))
_SELECT_GEOMETRIES = (
    _SELECT_HISTORY.with_only_columns(RouteRow.geometry)
    .where(RouteRow.size_bytes > 0)
    .limit(AVOIDED_ROUTE_COUNT)
)


class RouteHistory(NamedTuple):
    """What a new route must differ from. The lists are newest first."""

    signatures: set[str]
    names: list[str]
    geometries: list[NDArray[np.float64]]


def create_route_row(user_id: UUID, route: Route) -> RouteRow:
    return RouteRow(
        user_id=user_id,
        id=route.id,
        signature=route.signature,
        name=route.name,
        geometry=np.array(route.geometry, _COORDINATE_DTYPE).tobytes(),
        document=route.model_dump_json(exclude={"id", "user_id", "signature", "geometry"}),
    )


def create_history_row(user_id: UUID, route: Route) -> RouteRow:
    """Over the quota, keep only the signature, since a recording would retain the whole route."""
    if is_over_quota(Quota.ROUTE_BYTES, sum_user_bytes(RouteRow.size_bytes, user_id)):
        return RouteRow(user_id=user_id, id=uuid4(), signature=route.signature, **ERASED_VALUES)
    return create_route_row(user_id, route)


def convert_route_row(row: RouteRow) -> Route:
    return Route(
        id=row.id,
        user_id=str(row.user_id),
        signature=row.signature,
        geometry=_decode_geometry(row.geometry).tolist(),
        **from_json(row.document),
    )


def load_history(user_id: UUID) -> RouteHistory:
    labels = db.session.execute(_SELECT_LABELS, {"user_id": user_id}).all()
    geometries = db.session.scalars(_SELECT_GEOMETRIES, {"user_id": user_id})
    return RouteHistory(
        signatures={signature for signature, _ in labels},
        names=[name for _, name in labels if name],
        geometries=[_decode_geometry(geometry) for geometry in geometries],
    )


def is_recent_signature(user_id: UUID, signature: str) -> bool:
    parameters = {"user_id": user_id, "signature": signature}
    return bool(db.session.scalar(_SELECT_HAS_SIGNATURE, parameters))


def _decode_geometry(geometry: bytes) -> NDArray[np.float64]:
    return np.frombuffer(geometry, _COORDINATE_DTYPE).astype(np.float64).reshape(-1, 2)
