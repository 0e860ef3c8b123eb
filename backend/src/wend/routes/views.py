from apiflask import APIBlueprint

from wend.auth.bearer import bearer_auth, get_current_user_id
from wend.core.rate_limits import MAPS_PER_USER, ROUTES_PER_USER, limiter
from wend.core.request_bodies import MAX_ROUTE_BODY_BYTES, limit_body_size
from wend.routes import map_service, path_service, service
from wend.routes.map_schemas import Backdrop, BackdropRequest, OfflineMap, OfflineMapRequest
from wend.routes.path_schemas import DirectPathRequest, MatchRequest, ReturnPathRequest, WalkingPath
from wend.routes.schemas import GenerateRouteRequest, Route

blueprint = APIBlueprint("routes", __name__, url_prefix="/routes")

limit_per_user = limiter.limit(ROUTES_PER_USER, key_func=lambda: str(get_current_user_id()))
limit_maps_per_user = limiter.limit(MAPS_PER_USER, key_func=lambda: str(get_current_user_id()))


@blueprint.post("/generate")
@blueprint.auth_required(bearer_auth)
@blueprint.input(GenerateRouteRequest, arg_name="body")
@blueprint.output(Route)
@limit_per_user
def generate_route(body: GenerateRouteRequest) -> Route:
    """Generate a walk that differs from the user's last 50."""
    return service.generate_route(get_current_user_id(), body)


@blueprint.post("/return-path")
@blueprint.auth_required(bearer_auth)
@limit_body_size(MAX_ROUTE_BODY_BYTES)
@blueprint.input(ReturnPathRequest, arg_name="body")
@blueprint.output(WalkingPath)
@limit_per_user
def find_return_path(body: ReturnPathRequest) -> WalkingPath:
    """Find the shortest safe path from a position to a route's line."""
    return path_service.find_return_path(body)


@blueprint.post("/direct")
@blueprint.auth_required(bearer_auth)
@blueprint.input(DirectPathRequest, arg_name="body")
@blueprint.output(WalkingPath)
@limit_per_user
def find_direct_path(body: DirectPathRequest) -> WalkingPath:
    """Find the shortest safe path between two points."""
    return path_service.find_direct_path(body)


@blueprint.post("/match")
@blueprint.auth_required(bearer_auth)
@limit_body_size(MAX_ROUTE_BODY_BYTES)
@blueprint.input(MatchRequest, arg_name="body")
@blueprint.output(WalkingPath)
@limit_maps_per_user
def match_trace(body: MatchRequest) -> WalkingPath:
    """Move a trace onto the ways that it follows, and keep it where it leaves them."""
    return path_service.match_trace(body)


@blueprint.post("/offline-map")
@blueprint.auth_required(bearer_auth)
@limit_body_size(MAX_ROUTE_BODY_BYTES)
@blueprint.input(OfflineMapRequest, arg_name="body")
@blueprint.output(OfflineMap)
@limit_maps_per_user
def build_offline_map(body: OfflineMapRequest) -> OfflineMap:
    """Return the map around a route, with the paths back to its line and to its end."""
    return map_service.build_offline_map(body)


@blueprint.post("/backdrop")
@blueprint.auth_required(bearer_auth)
@blueprint.input(BackdropRequest, arg_name="body")
@blueprint.output(Backdrop)
@limit_per_user
def build_backdrop(body: BackdropRequest) -> Backdrop:
    """Return the parks, water and streets of a rectangle, simplified for a thumbnail."""
    return map_service.build_backdrop(body)
