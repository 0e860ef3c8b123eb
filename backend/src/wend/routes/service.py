import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.engine.models import WALKING_SPEED_KMH, GenerationRequest, Itinerary, Location
from wend.recordings.walked_tiles import load_walked_cells
from wend.routes import repository
from wend.routes.engine_conversion import (
    convert_coordinate,
    convert_options,
    translate_routing_errors,
)
from wend.routes.schemas import (
    GenerateRouteRequest,
    RequiredStop,
    Route,
    WalkOptions,
)
from wend.services.container import get_current_time, get_services
from wend.subscriptions.service import is_subscriber
from wend.users.service import begin_user_write

FREE_MAX_REQUESTED_KM = 5
# A generation is repeated if a concurrent request stores the same signature first.
MAX_GENERATION_COUNT = 4
MAX_DEPARTURE_OFFSET = timedelta(days=366)


def generate_route(user_id: UUID, request: GenerateRouteRequest) -> Route:
    if request.requested_km > FREE_MAX_REQUESTED_KM and not is_subscriber(user_id):
        raise RequestError(
            ErrorCode.DISTANCE_LIMIT_EXCEEDED,
            f"requestedKm {request.requested_km:g} is over the free limit {FREE_MAX_REQUESTED_KM}.",
        )
    for _ in range(MAX_GENERATION_COUNT):
        route = _compute_route(user_id, request)
        if _add_to_history(user_id, route):
            return route
    raise RequestError(ErrorCode.NO_ROUTE_FOUND, "Concurrent requests took every route found.")


def _compute_route(user_id: UUID, request: GenerateRouteRequest) -> Route:
    itinerary = _build_itinerary(request)
    history = repository.load_history(user_id)
    reach_m = request.requested_km * 1000 / (2 if request.loop else 1)
    engine_request = GenerationRequest(
        itinerary=itinerary,
        requested_km=request.requested_km,
        categories=request.categories,
        seed=request.seed or secrets.token_hex(8),
        departure_time=_resolve_departure_time(request),
        options=convert_options(request.options),
        excluded_signatures=history.signatures,
        recent_geometries=history.geometries,
        recent_names=history.names,
        walked_cells=load_walked_cells(user_id, itinerary.start, reach_m),
    )
    with translate_routing_errors():
        generated = get_services().region_catalog.generate_route(engine_request)
    return Route.model_validate(
        {
            **dict(request),
            **vars(generated),
            "actual_km": generated.actual_km,
            "id": uuid4(),
            "user_id": str(user_id),
            "est_minutes": generated.actual_km / WALKING_SPEED_KMH * 60,
            "options": request.options or WalkOptions(),
            "departure_time": engine_request.departure_time,
            "seed": engine_request.seed,
            "created_at": get_current_time(),
        },
        # Trying each field's camelCase alias first would more than double the time.
        by_alias=False,
        by_name=True,
    )


def _build_itinerary(request: GenerateRouteRequest) -> Itinerary:
    start = convert_coordinate(request.start)
    stops = [_convert_stop(stop) for stop in request.stops]
    if request.loop:
        return Itinerary.create_loop(start, stops)
    return Itinerary(start, stops, _convert_stop(request.end) if request.end else None)


def _convert_stop(stop: RequiredStop) -> Location:
    return Location(convert_coordinate(stop), stop.name or None)


def _resolve_departure_time(request: GenerateRouteRequest) -> datetime:
    now = get_current_time()
    departure_time = request.departure_time or now
    if abs(departure_time - now) > MAX_DEPARTURE_OFFSET:
        message = "departureTime must be within a year of now."
        raise RequestError(ErrorCode.VALIDATION_FAILED, message, {"departureTime": [message]})
    return departure_time


def _add_to_history(user_id: UUID, route: Route) -> bool:
    """Store `route`, or return False if a concurrent request has stored the same signature."""
    row = repository.create_history_row(user_id, route)
    row.change_number = begin_user_write(user_id)
    is_new = not repository.is_recent_signature(user_id, route.signature)
    if is_new:
        db.session.add(row)
    db.session.commit()
    return is_new
