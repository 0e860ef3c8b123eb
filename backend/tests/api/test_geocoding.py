import pytest

from tests.api.support.factories import HELSINKI_START, create_generation_request
from tests.api.support.helpers import get_error


@pytest.mark.parametrize("position", [{}, HELSINKI_START])
def test_places_are_suggested_by_prefix(walker, position):
    response = walker.get("/geocode", query_string={"q": " MANNERHEIMINT", **position})

    assert "Mannerheimintie" in [place["name"] for place in response.json["items"]]


@pytest.mark.parametrize(("lat", "lon"), [(-16.8, -179.97), (0, -180), (-90, 0), (90, 180)])
def test_places_are_suggested_from_a_pole_or_the_date_line(walker, lat, lon):
    response = walker.get("/geocode", query_string={"q": "m", "lat": lat, "lon": lon})

    assert response.json["items"]


@pytest.mark.parametrize("query", ["", "  ", '"*(', "zzzzzzzz"])
def test_query_without_a_match_gives_no_places(walker, query):
    assert walker.get("/geocode", query_string={"q": query}).json["items"] == []


@pytest.mark.parametrize("query", ["q=a&lat=60", "q=a&lat=nan&lon=0", "q=a&lat=91&lon=0", "q=%00"])
def test_invalid_query_is_rejected(walker, query):
    assert get_error(walker.get(f"/geocode?{query}")) == (422, "validation_failed")


def test_centre_of_a_listed_region_is_a_usable_start(walker):
    (region,) = walker.get("/regions").json["items"]

    response = walker.post("/routes/generate", create_generation_request(start=region["centre"]))

    assert region["name"] == "Helsinki"
    assert response.status_code == 200


def test_region_tells_whether_it_has_elevation_and_way_attributes(walker):
    (region,) = walker.get("/regions").json["items"]

    assert (region["hasElevation"], region["hasWayAttributes"]) == (False, True)
