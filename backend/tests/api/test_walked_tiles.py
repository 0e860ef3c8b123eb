from uuid import UUID

import pytest

from tests.api.support.factories import create_point, create_recording, create_timestamp
from wend.engine.models import Coordinate
from wend.engine.network.cells import compute_cells
from wend.recordings.walked_tiles import load_walked_cells

VANCOUVER = Coordinate(49.28, -123.12)
SYDNEY = Coordinate(-33.87, 151.21)


def create_line(start, *, north=0.0, east=0.0):
    return [(start.lat + north * step / 9, start.lon + east * step / 9) for step in range(10)]


def upload_line(client, line, **overrides):
    points = [create_point(lat=lat, lon=lon) for lat, lon in line]
    recording = create_recording(points=points, **overrides)
    client.put_recording(recording)
    return recording


def load_cells(client, centre):
    user_id = UUID(client.get("/me").json["id"])
    with client.app.app_context():
        return sorted(load_walked_cells(user_id, centre, 2_500).tolist())


@pytest.mark.parametrize("start", [VANCOUVER, SYDNEY])
def test_cells_of_all_recordings_within_the_radius_are_loaded_once(walker, start):
    lines = [create_line(start, north=0.02), create_line(start, north=-0.015, east=-0.015)]
    for line in lines:
        upload_line(walker, line)

    assert load_cells(walker, start) == compute_cells(lines).tolist()


def test_distant_recording_is_not_loaded(walker):
    upload_line(walker, create_line(SYDNEY, north=0.01))

    assert load_cells(walker, VANCOUVER) == []


def test_deleted_recording_leaves_the_cells_of_the_others(walker):
    kept_line = create_line(VANCOUVER, north=0.01)
    upload_line(walker, kept_line)
    deleted = upload_line(walker, create_line(VANCOUVER, east=0.01))

    walker.delete(f"/recordings/{deleted['id']}")

    assert load_cells(walker, VANCOUVER) == compute_cells([kept_line]).tolist()


def test_upload_after_a_deletion_keeps_the_earlier_recordings(walker):
    lines = [create_line(VANCOUVER, north=0.01), create_line(VANCOUVER, north=-0.01)]
    upload_line(walker, lines[0])
    walker.delete(f"/recordings/{upload_line(walker, create_line(SYDNEY))['id']}")

    upload_line(walker, lines[1])

    assert load_cells(walker, VANCOUVER) == compute_cells(lines).tolist()


def test_cell_expires_thirty_days_after_its_latest_walk(walker, clock):
    repeated_line = create_line(VANCOUVER, north=0.01)
    upload_line(walker, repeated_line)
    for line in (repeated_line, create_line(VANCOUVER, east=0.01)):
        upload_line(walker, line, startedAt=create_timestamp(days=-20))

    clock.advance(days=15)
    walker.sign_in_again()

    assert load_cells(walker, VANCOUVER) == compute_cells([repeated_line]).tolist()
