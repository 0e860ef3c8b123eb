"""The calls that return a path or map data for a given line."""

import gzip
from dataclasses import replace

import numpy as np
import pytest

from tests.api.support.factories import HELSINKI_START, create_generation_request
from tests.api.support.helpers import get_error
from tests.engine.support import MIDDAY

CATHEDRAL = {"lat": 60.1695, "lon": 24.9522}
NULL_ISLAND_LINE = [[0, 0.001], [0, 0.002]]
CENTRE_BOUNDS = {"south": 60.165, "west": 24.935, "north": 60.175, "east": 24.955}
# About 2.8 km.
DIAGONAL = [[60.16, 24.93], [60.18, 24.96]]


@pytest.fixture
def line(walker):
    return walker.post("/routes/generate", create_generation_request(requestedKm=5)).json[
        "geometry"
    ]


def unpack_points(packed):
    return np.reshape(packed, (-1, 2)).cumsum(axis=0) / 100_000


def test_return_path_leads_from_the_position_to_the_line(walker, line):
    target = line[len(line) // 3 : len(line) // 2]

    path = walker.post("/routes/return-path", {"position": HELSINKI_START, "geometry": target}).json

    assert path["geometry"][0] == list(HELSINKI_START.values())
    assert abs(np.subtract(target, path["geometry"][-1])).sum(axis=1).min() < 1e-3


def test_direct_path_has_instructions_from_departure_to_arrival(walker):
    path = walker.post("/routes/direct", {"start": HELSINKI_START, "end": CATHEDRAL}).json

    assert 0.4 < path["distanceKm"] < 0.8
    assert [path["instructions"][index]["type"] for index in (0, -1)] == ["depart", "arrive"]


def test_matching_a_route_returns_its_line_with_a_description(walker, line):
    path = walker.post("/routes/match", {"geometry": line}).json

    assert path["distanceKm"] == pytest.approx(5, rel=0.1)
    assert path["sections"][-1]["endIndex"] == len(path["geometry"]) - 1


def test_trace_with_more_turns_than_a_route_may_have_is_rejected(
    walker, line, region_catalog, monkeypatch
):
    path = region_catalog.match_trace(line, MIDDAY)
    winding_path = replace(path, instructions=path.instructions[:1] * 5_001)
    monkeypatch.setattr(region_catalog, "match_trace", lambda *_: winding_path)

    assert get_error(walker.post("/routes/match", {"geometry": line})) == (422, "validation_failed")


def test_offline_map_of_a_five_kilometre_loop_is_under_300_kb(walker, line):
    response = walker.post("/routes/offline-map", {"geometry": line})

    assert response.status_code == 200
    assert len(gzip.compress(response.data)) < 300_000


def test_end_way_of_an_offline_map_passes_the_end_of_the_line(walker, line):
    offline_map = walker.post("/routes/offline-map", {"geometry": line}).json

    ways = offline_map["ways"]
    points = np.split(unpack_points(ways["points"]), np.cumsum(ways["pointCounts"]))
    assert abs(points[offline_map["endWay"]] - line[-1]).sum(axis=1).min() < 2e-3


def test_backdrop_areas_lie_within_the_rectangle(walker):
    shapes = walker.post("/routes/backdrop", CENTRE_BOUNDS).json["shapes"]

    parks = [shape["parts"][0] for shape in shapes if shape["kind"] == "park"]
    points = np.concatenate([unpack_points(ring) for ring in parks])
    assert (abs(points - (60.17, 24.945)) <= (0.00501, 0.01001)).all()


def test_backdrop_outside_every_region_is_empty(walker):
    bounds = {"south": 0, "west": 0, "north": 0.01, "east": 0.01}

    assert walker.post("/routes/backdrop", bounds).json == {"shapes": []}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("return-path", {"position": {"lat": 0, "lon": 0}, "geometry": NULL_ISLAND_LINE}),
        ("direct", {"start": {"lat": 0, "lon": 0}, "end": {"lat": 0, "lon": 0.01}}),
        ("match", {"geometry": NULL_ISLAND_LINE}),
        ("offline-map", {"geometry": NULL_ISLAND_LINE}),
    ],
)
def test_request_outside_every_region_is_reported(walker, path, body):
    assert get_error(walker.post(f"/routes/{path}", body)) == (422, "outside_coverage")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("return-path", {"position": HELSINKI_START, "geometry": DIAGONAL * 200}),
        ("direct", {"start": HELSINKI_START, "end": {"lat": 60.5, "lon": 24.9}}),
        ("match", {"geometry": DIAGONAL * 40}),
        ("offline-map", {"geometry": DIAGONAL * 20}),
        ("backdrop", {**CENTRE_BOUNDS, "north": 61}),
        ("backdrop", {**CENTRE_BOUNDS, "north": 60}),
    ],
)
def test_request_beyond_a_size_limit_is_rejected(walker, path, body):
    assert get_error(walker.post(f"/routes/{path}", body)) == (422, "validation_failed")
