import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from wend.regions.topology import Network, find_bridges

VERTEX_COUNT = 9
vertices = st.integers(0, VERTEX_COUNT - 1)
edges = st.tuples(vertices, vertices)


def are_connected(edge_list, source, target):
    reached = {source}
    for _ in range(VERTEX_COUNT):
        reached |= {vertex for edge in edge_list if reached & set(edge) for vertex in edge}
    return target in reached


@settings(derandomize=True, deadline=None, database=None)
@given(st.lists(edges, min_size=1, max_size=14))
def test_bridge_is_an_edge_whose_removal_separates_its_ends(edge_list):
    tails, heads = np.array(edge_list, np.int32).T
    network = Network(tails, heads, np.ones(len(tails)), VERTEX_COUNT)

    assert find_bridges(network, np.ones(len(tails), bool)).tolist() == [
        not are_connected(edge_list[:index] + edge_list[index + 1 :], *edge)
        for index, edge in enumerate(edge_list)
    ]
