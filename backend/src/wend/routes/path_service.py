from pydantic import ValidationError

from wend.core.errors import ErrorCode, RequestError
from wend.routes.engine_conversion import (
    convert_coordinate,
    convert_options,
    translate_routing_errors,
)
from wend.routes.path_schemas import DirectPathRequest, MatchRequest, ReturnPathRequest, WalkingPath
from wend.services.container import get_current_time, get_services


@translate_routing_errors()
def find_return_path(request: ReturnPathRequest) -> WalkingPath:
    path = get_services().region_catalog.find_return_path(
        convert_coordinate(request.position),
        request.geometry,
        convert_options(request.options),
        get_current_time(),
    )
    return WalkingPath.model_validate(path)


@translate_routing_errors()
def find_direct_path(request: DirectPathRequest) -> WalkingPath:
    path = get_services().region_catalog.find_direct_path(
        convert_coordinate(request.start),
        convert_coordinate(request.end),
        convert_options(request.options),
        get_current_time(),
    )
    return WalkingPath.model_validate(path)


@translate_routing_errors()
def match_trace(request: MatchRequest) -> WalkingPath:
    path = get_services().region_catalog.match_trace(request.geometry, get_current_time())
    try:
        return WalkingPath.model_validate(path)
    except ValidationError as error:
        message = "The matched line has more turns or sections than a route may have."
        raise RequestError(ErrorCode.VALIDATION_FAILED, message, {"geometry": [message]}) from error
