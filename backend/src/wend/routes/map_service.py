from itertools import pairwise

import numpy as np
import shapely

from wend.engine.arrays import Floats
from wend.engine.description.traversal import WAY_KINDS
from wend.regions import maps
from wend.regions.map_shapes import Shape
from wend.regions.models import Bounds
from wend.routes.engine_conversion import convert_options, translate_routing_errors
from wend.routes.map_schemas import (
    UNITS_PER_DEGREE,
    Backdrop,
    BackdropRequest,
    MapLabel,
    MapShape,
    OfflineMap,
    OfflineMapRequest,
    OfflineWays,
)
from wend.services.container import get_current_time, get_services


@translate_routing_errors()
def build_offline_map(request: OfflineMapRequest) -> OfflineMap:
    offline_map = get_services().region_catalog.build_offline_map(
        request.geometry, convert_options(request.options), get_current_time()
    )
    return convert_offline_map(offline_map)


def build_backdrop(request: BackdropRequest) -> Backdrop:
    shapes = get_services().region_catalog.build_backdrop(Bounds(**dict(request)))
    return Backdrop(shapes=convert_shapes(shapes))


def convert_offline_map(offline_map: maps.OfflineMap) -> OfflineMap:
    network, shapes = offline_map
    ways = OfflineWays(
        points=_pack_points(network.coordinates),
        point_counts=network.point_counts.tolist(),
        start_nodes=network.start_nodes.tolist(),
        end_nodes=network.end_nodes.tolist(),
        kinds=np.array(WAY_KINDS, object)[network.way_kinds].tolist(),
        name_indices=network.name_indices.tolist(),
        names=network.names,
        is_busy=network.is_busy.tolist(),
        is_usable=network.is_usable.tolist(),
    )
    return OfflineMap(
        ways=ways,
        next_ways_to_line=network.next_ways_to_line.tolist(),
        next_ways_to_end=network.next_ways_to_end.tolist(),
        end_way=network.end_way,
        shapes=convert_shapes(shapes),
        labels=[
            MapLabel(name=name, category=category, lat=round(lat, 5), lon=round(lon, 5))
            for name, category, (lat, lon) in network.labels
        ],
    )


def convert_shapes(shapes: list[Shape]) -> list[MapShape]:
    """Pack all shapes at once, since a call into Shapely for each would dominate the request."""
    geometries = np.array([shape.geometry for shape in shapes], object)
    is_area = shapely.get_dimensions(geometries) == 2
    geometries[is_area] = shapely.boundary(geometries[is_area])
    lines, owners = shapely.get_parts(geometries, return_index=True)
    bounds = np.concatenate(([0], shapely.get_num_coordinates(lines).cumsum())).tolist()
    coordinates = shapely.get_coordinates(lines)
    packed = _pack_points(coordinates, bounds[:-1])
    parts_by_owner: dict[int, list[list[int]]] = {}
    for owner, (start, stop) in zip(owners.tolist(), pairwise(bounds), strict=True):
        parts_by_owner.setdefault(owner, []).append(packed[2 * start : 2 * stop])
    return [
        MapShape(kind=shapes[owner].kind, parts=parts) for owner, parts in parts_by_owner.items()
    ]


def _pack_points(coordinates: Floats, restarts: list[int] | None = None) -> list[int]:
    """Return `PackedPoints`, in which the rows `restarts` begin new lists."""
    units = np.rint(coordinates * UNITS_PER_DEGREE).astype(np.int64)
    deltas = np.diff(units, axis=0, prepend=0)
    if restarts:
        deltas[restarts] = units[restarts]
    return deltas.ravel().tolist()
