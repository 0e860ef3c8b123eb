import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.engine import errors as engine_errors
from wend.engine.models import WALKING_SPEED_KMH, Coordinate, GenerationRequest, Itinerary
from wend.recordings.walked_cells import load_walked_cells
from wend.routes import repository
from wend.routes.schemas import GenerateRouteRequest, ReturnPath, ReturnPathRequest, Route
from wend.services.container import get_current_time, get_services
from wend.subscriptions.service import is_subscriber
from wend.users.service import begin_user_write

FREE_MAX_REQUESTED_KM = 5
MAX_ATTEMPT_COUNT = 4

_ERROR_CODE_BY_ROUTING_ERROR = {
    engine_errors.NoRouteFoundError: ErrorCode.NO_ROUTE_FOUND,
    engine_errors.RegionTooSmallError: ErrorCode.REGION_TOO_SMALL,
    engine_errors.OutsideCoverageError: ErrorCode.OUTSIDE_COVERAGE,
    engine_errors.NoWalkableWayError: ErrorCode.NO_WALKABLE_WAY,
}


def generate_route(user_id: UUID, request: GenerateRouteRequest) -> Route:
    if request.requested_km > FREE_MAX_REQUESTED_KM and not is_subscriber(user_id):
        raise RequestError(
            ErrorCode.DISTANCE_LIMIT_EXCEEDED,
            f"requestedKm {request.requested_km:g} is over the free limit {FREE_MAX_REQUESTED_KM}.",
        )
    for _ in range(MAX_ATTEMPT_COUNT):
        route = _compute_route(user_id, request)
        if _add_to_history(user_id, route):
            return route
    raise RequestError(ErrorCode.NO_ROUTE_FOUND, "Concurrent requests took every route found.")


def find_return_path(request: ReturnPathRequest) -> ReturnPath:
    position = Coordinate(request.position.lat, request.position.lon)
    with _translate_routing_errors():
        path = get_services().region_catalog.find_return_path(position, request.geometry)
    return ReturnPath.model_validate(path)


def _compute_route(user_id: UUID, request: GenerateRouteRequest) -> Route:
    start = Coordinate(request.start.lat, request.start.lon)
    engine_request = GenerationRequest(
        itinerary=Itinerary.create_loop(start) if request.loop else Itinerary(start),
        requested_km=request.requested_km,
        categories=request.categories,
        seed=secrets.token_hex(8),
        departure_time=get_current_time(),
        excluded_signatures=repository.list_recent_signatures(user_id),
        recent_geometries=repository.list_recent_geometries(user_id),
        walked_cells=load_walked_cells(user_id),
    )
    with _translate_routing_errors():
        generated = get_services().region_catalog.generate_route(engine_request)
    return Route.model_validate(
        {
            **dict(request),
            "id": uuid4(),
            "user_id": str(user_id),
            "name": generated.name,
            "actual_km": generated.actual_km,
            "est_minutes": generated.actual_km / WALKING_SPEED_KMH * 60,
            "geometry": generated.geometry,
            "waypoints": generated.waypoints,
            "instructions": generated.instructions,
            "has_preference_match": generated.has_preference_match,
            "green_ratio": generated.green_ratio,
            "novelty_ratio": generated.novelty_ratio,
            "seed": engine_request.seed,
            "signature": generated.signature,
            "created_at": get_current_time(),
        }
    )


def _add_to_history(user_id: UUID, route: Route) -> bool:
    """Store `route`, or return False if a concurrent request has stored the same signature."""
    row = repository.create_route_row(user_id, route)
    row.change_number = begin_user_write(user_id)
    is_new = not repository.is_recent_signature(user_id, route.signature)
    if is_new:
        db.session.add(row)
    db.session.commit()
    return is_new


@contextmanager
def _translate_routing_errors() -> Iterator[None]:
    try:
        yield
    except engine_errors.RoutingError as error:
        raise RequestError(_ERROR_CODE_BY_ROUTING_ERROR[type(error)], str(error)) from error
