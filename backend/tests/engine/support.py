"""Requests and measurements in the metric frame of `tests.regions.osm`."""

from dataclasses import replace
from datetime import UTC, datetime

import numpy as np
import shapely
from scipy.spatial import KDTree

from tests.regions.osm import ORIGIN, to_coordinate, to_position
from wend.engine.description.models import WaypointCategory
from wend.engine.models import GenerationRequest, Itinerary, WalkOptions
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

SAME_GROUND_M = 12
# A Wednesday, 12:00 at ORIGIN.
MIDDAY = datetime(2026, 6, 17, 10, tzinfo=UTC)


def import_map(osm_map, directory):
    import_region(osm_map.write_file(directory / "town.osm"), directory / "regions")
    return RegionCatalog(directory / "regions")


def create_request(start=(0, 0), requested_km=3.0, **fields):
    return create_request_at(to_coordinate(*start), requested_km, **fields)


def create_request_at(
    start, requested_km, *, loop=True, categories=(), seed="seed", departure_time=MIDDAY, **fields
):
    """`start` is a Coordinate."""
    itinerary = Itinerary.create_loop(start) if loop else Itinerary(start)
    return GenerationRequest(itinerary, requested_km, categories, seed, departure_time, **fields)


def generate_routes(catalog, count=8, **options):
    """Return routes for `count` independent seeds."""
    return [
        catalog.generate_route(create_request(seed=str(seed), **options)) for seed in range(count)
    ]


def regenerate_routes(catalog, request, count):
    """Return `count` routes, each generated with the history that the server keeps."""
    routes = []
    for index in range(count):
        next_request = replace(
            request,
            seed=f"{request.seed}-{index}",
            excluded_signatures={route.signature for route in routes[-50:]},
            recent_geometries=[route.geometry for route in reversed(routes)],
        )
        routes.append(catalog.generate_route(next_request))
    return routes


def find_path(catalog, position, target_line, **options):
    """Return the return path from `position` to a line of positions."""
    geometry = [to_coordinate(*point) for point in target_line]
    return catalog.find_return_path(
        to_coordinate(*position), geometry, WalkOptions(**options), MIDDAY
    )


def to_line(result, origin=ORIGIN):
    return shapely.LineString([to_position(*point, origin) for point in result.geometry])


def list_pois(route):
    return [
        waypoint for waypoint in route.waypoints if waypoint.category != WaypointCategory.NEUTRAL
    ]


def sample_route(route, origin=ORIGIN):
    line = to_line(route, origin)
    return shapely.get_coordinates(
        shapely.line_interpolate_point(line, np.arange(0, line.length, 10))
    )


def compute_retraced_ratio(route, radius_m=SAME_GROUND_M):
    samples = sample_route(route)
    pairs = KDTree(samples).query_pairs(radius_m)
    return len({later for earlier, later in pairs if later - earlier >= 6}) / len(samples)


def compute_overlap_ratio(route, other, origin=ORIGIN):
    distances_m, _ = KDTree(sample_route(other, origin)).query(sample_route(route, origin))
    return np.mean(distances_m <= SAME_GROUND_M)
