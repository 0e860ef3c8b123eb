"""Makes up for dropped or missing waypoints with candidates that a path passes anyway."""

from wend.engine.arrays import Integers, Records
from wend.engine.graph import Graph
from wend.engine.path import NEUTRAL, Stop


def add_passed_pois(
    graph: Graph, candidates: Records, arcs: Integers, stops: list[Stop], poi_count: int
) -> list[Stop]:
    """Return `stops` with further POIs along `arcs`, until they include `poi_count` POIs."""
    poi_stops = [stop for stop in stops if stop.access_point != NEUTRAL]
    if len(poi_stops) >= poi_count:
        return stops
    visited_pois = {int(graph.access_points["poi"][stop.access_point]) for stop in poi_stops}
    taken_indices = {stop.arc_index for stop in poi_stops}
    pois_by_node = {
        node: (access_point, poi)
        for node, access_point, poi in candidates[["node", "access_point", "poi"]].tolist()
        if poi != NEUTRAL
    }
    added_stops = []
    for arc_index, node in enumerate(graph.arcs["head"][arcs[:-1]].tolist(), start=1):
        if node in pois_by_node and arc_index not in taken_indices:
            access_point, poi = pois_by_node[node]
            if poi not in visited_pois and len(visited_pois) < poi_count:
                visited_pois.add(poi)
                added_stops.append(Stop(arc_index, access_point))
    return sorted(stops + added_stops, key=lambda stop: stop.arc_index)
