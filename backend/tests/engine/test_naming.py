from dataclasses import replace

from tests.engine.support import create_request, generate_routes, import_map, list_pois
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.models import Category

POSITIONS = [(x, y) for x in (-250, 250) for y in (-290, 10, 310)]


def create_town(**tags):
    town = OsmMap().add_grid(-800, -800, 800, 800)
    for position in POSITIONS:
        town.add_node(position, **tags)
    return town


def test_route_is_not_named_after_a_chain(tmp_path):
    catalog = import_map(create_town(amenity="cafe", name="Beanstop", brand="Beanstop"), tmp_path)

    routes = generate_routes(catalog, categories=[Category.CAFE])

    assert all(list_pois(route) and "Beanstop" not in route.name for route in routes)


def test_one_route_gets_a_new_name_while_its_others_are_recent(grid_town):
    request, names = create_request(categories=[Category.PARK]), []
    for _ in range(8):
        names.append(grid_town.generate_route(replace(request, recent_names=names)).name)

    assert len(set(names)) == 8


def test_category_without_a_place_is_reported_as_missing(tmp_path):
    catalog = import_map(create_town(historic="ruins"), tmp_path)

    route = catalog.generate_route(create_request(categories=[Category.HISTORIC, Category.WATER]))

    assert route.missing_categories == [Category.WATER]


def test_place_has_its_kind_and_hours(tmp_path):
    town = create_town(amenity="cafe", name="Nook", opening_hours="05:00-23:00")

    route = import_map(town, tmp_path).generate_route(create_request(categories=[Category.CAFE]))

    waypoint = list_pois(route)[0]
    assert (waypoint.kind, waypoint.schedule.text) == ("cafe", "05:00-23:00")


def test_route_without_a_named_way_or_place_is_named_by_its_direction(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), *get_rectangle(-375, 0, 375, 750)[1:], (0, 0)], highway="path")

    assert import_map(town, tmp_path).generate_route(create_request()).name == "Loop to the north"
