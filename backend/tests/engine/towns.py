"""Small maps that leave a loop one choice."""

import shapely

from tests.engine.support import to_line
from tests.regions.osm import OsmMap, get_rectangle

BRANCH = [(-200, 400), (-120, 500), (0, 500), (120, 500), (200, 400)]
BRANCH_WAY_ID = 2
BRANCH_GROUNDS = get_rectangle(-180, 440, 180, 640)


def create_ring_town(**branch_tags):
    """Return a ring of 2.1 km through (0, 0), which only BRANCH closes."""
    town = OsmMap()
    town.add_street(BRANCH[0], (-300, 400), (-300, 0), (0, 0), (300, 0), (300, 400), BRANCH[-1])
    town.add_way(BRANCH, **branch_tags)
    return town


def create_forked_town(**branch_tags):
    """Return the same ring, with a street of the same length as an alternative to BRANCH."""
    town = create_ring_town(**branch_tags)
    town.add_street(BRANCH[0], (-120, 300), (120, 300), BRANCH[-1])
    return town


def is_branch_used(route):
    return to_line(route).distance(shapely.MultiPoint(BRANCH[1:-1])) < 1
