"""When a search stops before it has covered its scope."""

import numpy as np
import pytest

from tests.engine.support import create_request, import_map
from tests.regions.osm import OsmMap
from wend.engine.network.snapping import snap_coordinate
from wend.engine.planning.context import build_context
from wend.engine.search.models import SearchScope

LONG_PATH_M = 650.0
LONG_PATH_COUNT = 5


@pytest.fixture(scope="module")
def context(tmp_path_factory):
    town = OsmMap()
    offsets = range(-1_000, 1_001, 100)
    for offset in offsets:
        town.add_street(*[(x, offset) for x in offsets])
        town.add_street(*[(offset, y) for y in offsets])
    (region,) = import_map(town, tmp_path_factory.mktemp("grid")).load_regions()
    request = create_request()
    start = snap_coordinate(region.graph, request.itinerary.start, 0)
    with region.tree_pool.acquire_trees() as trees:
        yield build_context(region.graph, trees, start, request)


def search_towards(context, east_m):
    """Return the tree of a search from the start, and its target `east_m` east of the start."""
    router, graph = context.router, context.graph
    positions = graph.get_positions(np.arange(len(graph.nodes)))
    target = int(np.linalg.norm(positions - router.centre - (east_m, 0), axis=1).argmin())
    scope = SearchScope(
        0.0, 0.0, 5_000.0, target=target, long_path_m=LONG_PATH_M, long_path_count=LONG_PATH_COUNT
    )
    return router.grow_tree(router.create_edge_terminal(context.anchors[0]), scope), target


def test_search_continues_beyond_its_target_until_it_has_enough_long_paths(context):
    tree, _ = search_towards(context, east_m=100)

    assert np.count_nonzero(tree.labels["length_m"][tree.nodes] >= LONG_PATH_M) == LONG_PATH_COUNT


def test_search_with_enough_long_paths_continues_until_its_target(context):
    tree, target = search_towards(context, east_m=1_000)

    assert tree.nodes[-1] == target
