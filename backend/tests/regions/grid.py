"""A generated town that is large enough for the longest routes."""

from itertools import product

from tests.regions.osm import ORIGIN, OsmMap, get_rectangle

GRID_CENTRE = ORIGIN
GRID_RADIUS_M = 7_000
GRID_SPACING_M = 200

POINT_POIS = (
    ("Café", {"amenity": "cafe"}),
    ("Restaurant", {"amenity": "restaurant"}),
    ("Monument", {"historic": "monument"}),
    ("Lookout", {"tourism": "viewpoint"}),
)
AREA_POIS = (("Park", {"leisure": "park"}), ("Lake", {"natural": "water"}))


def write_grid_extract(path):
    """Write a 14 km street grid around GRID_CENTRE, with every category in each 600 m square."""
    town = OsmMap().add_grid(
        -GRID_RADIUS_M, -GRID_RADIUS_M, GRID_RADIUS_M, GRID_RADIUS_M, GRID_SPACING_M
    )
    corners = product(range(-6_600, 6_600, 600), repeat=2)
    for number, (x, y) in enumerate(corners, start=1):
        for index, (name, tags) in enumerate(POINT_POIS):
            position = (x + 100 + 400 * (index % 2), y + 10 + 400 * (index // 2))
            town.add_node(position, name=f"{name} {number}", **tags)
        for index, (name, tags) in enumerate(AREA_POIS):
            west, south = x + 200 * index, y + 200 * index
            town.add_way(
                get_rectangle(west + 5, south + 5, west + 195, south + 195),
                name=f"{name} {number}",
                **tags,
            )
    return town.write_file(path)
