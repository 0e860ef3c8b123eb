"""Imports small maps, and reads the facts that their graphs store."""

import numpy as np
import shapely

from tests.regions.osm import OsmMap, to_coordinate
from wend.engine.network.facts import POI_KINDS
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

WEST, MIDDLE, EAST = (0, 0), (200, 0), (400, 0)


def create_block_map(**link_tags):
    """A street from WEST to EAST around a block, closed by a straight link with `link_tags`."""
    town = OsmMap()
    town.add_street(WEST, (0, 500), (400, 500), EAST, name="Block Street")
    town.add_way([WEST, MIDDLE, EAST], **(link_tags or {"highway": "footway"}))
    return town


def import_town(osm_map, directory, **options):
    import_region(osm_map.write_file(directory / "town.osm"), directory / "regions", **options)
    (region,) = RegionCatalog(directory / "regions").load_regions()
    return region


def import_graph(osm_map, directory, **options):
    return import_town(osm_map, directory, **options).graph


def project_position(graph, position):
    return graph.projection.project_points(np.array(to_coordinate(*position)))


def find_arc_indices(graph, geometry):
    """Return the forward arcs within 1 m of a shapely geometry in the frame of OsmMap."""
    projected = shapely.transform(
        geometry, lambda points: np.array([project_position(graph, point) for point in points])
    )
    return [
        index
        for index, (first, last) in enumerate(graph.shapes[["first_point", "last_point"]].tolist())
        if first < last
        and shapely.LineString(graph.point_positions[first : last + 1]).dwithin(projected, 1)
    ]


def find_arc(graph, position=(190, 0)):
    """Return the forward arc through `position`, or None."""
    indices = find_arc_indices(graph, shapely.Point(position))
    return graph.arcs[indices[0]] if indices else None


def find_shape(graph, position=(190, 0)):
    return graph.shapes[find_arc_indices(graph, shapely.Point(position))[0]]


def list_poi_kinds(graph):
    return [POI_KINDS[kind] for kind in graph.pois["kind"]]
