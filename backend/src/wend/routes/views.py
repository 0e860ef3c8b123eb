from apiflask import APIBlueprint

from wend.auth.bearer import bearer_auth, get_current_user_id
from wend.core.rate_limits import ROUTES_PER_USER, limiter
from wend.core.request_bodies import MAX_ROUTE_BODY_BYTES, limit_body_size
from wend.routes import service
from wend.routes.schemas import GenerateRouteRequest, ReturnPath, ReturnPathRequest, Route

blueprint = APIBlueprint("routes", __name__, url_prefix="/routes")

limit_per_user = limiter.limit(ROUTES_PER_USER, key_func=lambda: str(get_current_user_id()))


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
@blueprint.output(ReturnPath)
@limit_per_user
def find_return_path(body: ReturnPathRequest) -> ReturnPath:
    """Find the shortest walking path from a position to a route's line."""
    return service.find_return_path(body)
