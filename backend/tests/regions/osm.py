"""Builds small OpenStreetMap XML files from positions in metres."""

import math
from xml.etree import ElementTree

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import METERS_PER_DEGREE

ORIGIN = Coordinate(48.0, 11.0)


def to_coordinate(x, y, origin=ORIGIN):
    lon_scale = METERS_PER_DEGREE * math.cos(math.radians(origin.lat))
    return Coordinate(origin.lat + y / METERS_PER_DEGREE, origin.lon + x / lon_scale)


def to_position(lat, lon, origin=ORIGIN):
    lon_scale = METERS_PER_DEGREE * math.cos(math.radians(origin.lat))
    return (lon - origin.lon) * lon_scale, (lat - origin.lat) * METERS_PER_DEGREE


def get_rectangle(west, south, east, north):
    return [(west, south), (east, south), (east, north), (west, north), (west, south)]


class OsmMap:
    """Ways that share a position share its node. In tag keywords, `__` stands for `:`."""

    def __init__(self, origin=ORIGIN):
        self.origin = origin
        self._node_ids = {}
        self._node_tags = {}
        self._omitted_positions = set()
        self._ways = []
        self._relations = []

    def add_node(self, position, **tags):
        node_id = self._node_ids.setdefault(position, len(self._node_ids) + 1)
        self._node_tags.setdefault(node_id, {}).update(tags)
        return node_id

    def omit_node(self, position):
        """Leave the node out of the file while its ways still refer to it."""
        self._omitted_positions.add(position)

    def add_way(self, positions, **tags):
        self._ways.append(([self.add_node(position) for position in positions], tags))
        return len(self._ways)

    def add_street(self, *positions, **tags):
        return self.add_way(positions, **{"highway": "residential", **tags})

    def add_multipolygon(self, outer_ways, inner_ways=(), **tags):
        members = [(self.add_way(positions), "outer") for positions in outer_ways]
        members += [(self.add_way(positions), "inner") for positions in inner_ways]
        self._relations.append((members, {"type": "multipolygon", **tags}))

    def add_route(self, way_ids, **tags):
        self._relations.append(([(way_id, "") for way_id in way_ids], {"type": "route", **tags}))

    def add_grid(self, west, south, east, north, spacing=100):
        columns, rows = range(west, east + 1, spacing), range(south, north + 1, spacing)
        for y in rows:
            self.add_street(*((x, y) for x in columns), name=f"Street {y}")
        for x in columns:
            self.add_street(*((x, y) for y in rows), name=f"Avenue {x}")
        return self

    def write_file(self, path):
        root = ElementTree.Element("osm", version="0.6")
        for position, node_id in self._node_ids.items():
            if position not in self._omitted_positions:
                lat, lon = to_coordinate(*position, self.origin)
                tags = self._node_tags[node_id]
                _add_element(root, "node", node_id, tags, lat=f"{lat:.7f}", lon=f"{lon:.7f}")
        for way_id, (node_ids, tags) in enumerate(self._ways, start=1):
            way = _add_element(root, "way", way_id, tags)
            way[:0] = [ElementTree.Element("nd", ref=str(node_id)) for node_id in node_ids]
        for relation_id, (members, tags) in enumerate(self._relations, start=1):
            relation = _add_element(root, "relation", relation_id, tags)
            relation[:0] = [
                ElementTree.Element("member", type="way", ref=str(way_id), role=role)
                for way_id, role in members
            ]
        ElementTree.ElementTree(root).write(path, encoding="utf-8")
        return path


def _add_element(root, kind, element_id, tags, **attributes):
    element = ElementTree.SubElement(root, kind, id=str(element_id), version="1", **attributes)
    for key, value in tags.items():
        ElementTree.SubElement(element, "tag", k=key.replace("__", ":"), v=value)
    return element
