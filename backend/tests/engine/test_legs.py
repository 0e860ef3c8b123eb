"""The paths that connect a route's targets, before its length is fitted."""

import pytest

from tests.engine.support import create_request, import_map
from tests.regions.osm import OsmMap, to_coordinate
from wend.engine.network.snapping import snap_coordinate
from wend.engine.planning.context import build_context
from wend.engine.planning.legs import connect_targets
from wend.engine.planning.selection import Target


def test_closing_leg_avoids_the_far_pavement_of_a_wide_street(tmp_path):
    town = OsmMap()
    crossings = range(0, 1_501, 150)
    for y in (0, 34, 184):
        town.add_way([(x, y) for x in crossings], highway="footway")
    for x in crossings:
        town.add_street((x, 0), (x, 34), (x, 184))
    (region,) = import_map(town, tmp_path).load_regions()
    graph, request = region.graph, create_request()
    start = snap_coordinate(graph, request.itinerary.start, 0)
    far_end = [graph.get_coordinate(node) for node in range(len(graph.nodes))].index(
        pytest.approx(tuple(to_coordinate(1_500, 0)), abs=1e-6)
    )

    with region.tree_pool.acquire_trees() as trees:
        context = build_context(graph, trees, start, request)
        path = connect_targets(context, [Target(far_end), context.anchors[-1]], radius_m=1_500)

    assert path.repeated_ratio < 0.1
