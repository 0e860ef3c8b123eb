"""Converts request fields to the engine's types, and the engine's errors to the API's."""

from collections.abc import Iterator
from contextlib import contextmanager

from wend.core.errors import ErrorCode, RequestError
from wend.core.schemas import Coordinate
from wend.engine import errors, models
from wend.routes.schemas import WalkOptions

_ERROR_CODE_BY_ROUTING_ERROR = {
    errors.NoRouteFoundError: ErrorCode.NO_ROUTE_FOUND,
    errors.RegionTooSmallError: ErrorCode.REGION_TOO_SMALL,
    errors.OutsideCoverageError: ErrorCode.OUTSIDE_COVERAGE,
    errors.NoWalkableWayError: ErrorCode.NO_WALKABLE_WAY,
    errors.NoStepFreeRouteError: ErrorCode.NO_STEP_FREE_ROUTE,
}


def convert_coordinate(coordinate: Coordinate) -> models.Coordinate:
    return models.Coordinate(coordinate.lat, coordinate.lon)


def convert_options(options: WalkOptions | None) -> models.WalkOptions:
    return models.WalkOptions(**dict(options or {}))


@contextmanager
def translate_routing_errors() -> Iterator[None]:
    try:
        yield
    except errors.RoutingError as error:
        raise _convert_error(error) from error


def _convert_error(error: errors.RoutingError) -> RequestError:
    message = str(error)
    match error:
        case errors.DistanceTooShortError(minimum_km=minimum_km):
            return RequestError(ErrorCode.DISTANCE_TOO_SHORT, message, {"minimumKm": minimum_km})
        case errors.UnreachableStopError(stop_index=int(stop_index)):
            return RequestError(ErrorCode.STOP_UNREACHABLE, message, {"stopIndex": stop_index})
        case errors.UnreachableStopError():
            return RequestError(ErrorCode.END_UNREACHABLE, message)
        case _:
            return RequestError(_ERROR_CODE_BY_ROUTING_ERROR[type(error)], message)
