import json
from uuid import uuid4

import pytest

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_point,
    create_recording,
    create_route,
)
from tests.api.support.helpers import get_error


def post_generation_text(client, text):
    return client.post("/routes/generate", data=text, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe", b"[" * 30_000 + b"]" * 30_000],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deep nesting"],
)
def test_malformed_body_is_rejected(walker, body):
    assert get_error(post_generation_text(walker, body)) == (422, "validation_failed")


@pytest.mark.parametrize("lat", ["NaN", "Infinity", "1e999", "90.01", '"60"', "true", "9" * 5_000])
def test_invalid_coordinate_is_rejected(walker, lat):
    text = json.dumps(create_generation_request(start={"lat": "LAT", "lon": 0}))

    response = post_generation_text(walker, text.replace('"LAT"', lat))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("name", ["a\0b", "a\ud800b"], ids=["NUL", "lone surrogate"])
def test_text_that_no_database_can_store_is_rejected(walker, name):
    response = walker.put(f"/favourites/{uuid4()}", data=json.dumps(create_favourite(name=name)))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "changes",
    [
        {"startedAt": "2026-06-01T12:00:00"},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"startedAt": "9999-12-31T23:59:59-14:00"},
        {"movingSeconds": 2**31},
        {"distanceKm": -1},
    ],
    ids=str,
)
def test_value_out_of_range_is_rejected_by_name(walker, changes):
    assert list(walker.put_recording(create_recording(**changes)).json["details"]) == list(changes)


def test_only_the_first_invalid_point_is_reported(walker):
    response = walker.put_recording(create_recording(points=[create_point(lat=91)] * 1_000))

    assert list(response.json["details"]) == ["points.0.lat"]


def test_too_many_points_are_rejected(walker):
    route = create_route(geometry=[[0, 0]] * 150_001)

    response = walker.put_favourite(create_favourite(route=route))

    assert list(response.json["details"]) == ["route.geometry"]


@pytest.mark.parametrize(
    ("method", "path", "max_bytes"),
    [
        ("POST", "/auth/code", 64 * 1024),
        ("POST", "/routes/return-path", 8 * 1024**2),
        ("PUT", f"/favourites/{uuid4()}", 8 * 1024**2),
        ("PUT", f"/recordings/{uuid4()}", 32 * 1024**2),
    ],
    ids=["default", "return path", "favourite", "recording"],
)
def test_body_over_its_limit_is_rejected(walker, method, path, max_bytes):
    assert walker.send_request(method, path, data=b"{}".ljust(max_bytes)).status_code == 422

    response = walker.send_request(method, path, data=b"{}".ljust(max_bytes + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_body_of_millions_of_tiny_values_is_rejected_before_parsing(walker):
    response = walker.put(f"/recordings/{uuid4()}", data=b"[" + b"[]," * 2_000_000 + b"[]]")

    assert "over 2,000,000 values" in response.json["message"]


def test_chunked_body_over_the_limit_is_rejected(anonymous_client):
    response = anonymous_client.post(
        "/auth/code",
        {"email": "x" * 100_000},
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19, "²", "1%0A"])
def test_invalid_cursor_is_rejected(walker, cursor):
    assert get_error(walker.get(f"/favourites?cursor={cursor}")) == (422, "validation_failed")


@pytest.mark.parametrize("header", ["Bearer", "Bearer é.é.é", "Bearer a=b", "Basic !", "x" * 9_000])
def test_malformed_authorization_is_rejected(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_unknown_path_has_the_error_format(anonymous_client):
    assert anonymous_client.get("/recordings/not-an-id").json == {
        "code": "not_found",
        "message": "Not Found",
    }


def test_unknown_method_has_the_error_format(anonymous_client):
    assert get_error(anonymous_client.put("/health")) == (405, "method_not_allowed")
