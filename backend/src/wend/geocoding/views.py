from apiflask import APIBlueprint

from wend.auth.bearer import bearer_auth
from wend.engine.models import Coordinate
from wend.geocoding.schemas import PlaceList, PlaceQuery, RegionList
from wend.services.container import get_services

blueprint = APIBlueprint("geocoding", __name__)


@blueprint.get("/geocode")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PlaceQuery, location="query", arg_name="query")
@blueprint.output(PlaceList)
def search_places(query: PlaceQuery) -> PlaceList:
    """Find places by name, kind or coordinate; important ones near `lat` and `lon` come first."""
    near = None if query.lat is None or query.lon is None else Coordinate(query.lat, query.lon)
    result = get_services().region_catalog.search_places(query.q, near)
    return PlaceList.model_validate(
        {"items": result.places, "uncovered_city": result.uncovered_city}
    )


@blueprint.get("/regions")
@blueprint.auth_required(bearer_auth)
@blueprint.output(RegionList)
def list_regions() -> RegionList:
    """List the areas in which routes can be generated."""
    return RegionList.model_validate({"items": get_services().region_catalog.list_regions()})
