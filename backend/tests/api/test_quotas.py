from dataclasses import replace

import pytest
from sqlalchemy import select

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_note,
    create_points,
    create_preferences,
    create_recording,
    create_route,
    create_timestamp,
    edit_item,
)
from tests.api.support.helpers import count_rows, get_error, run_task
from wend.core.database import db
from wend.quotas import write_rates
from wend.quotas.storage import LIMITS_BY_QUOTA, Quota
from wend.retention.tasks import delete_unused_routes
from wend.routes.models import RouteRow

QUOTA_ERROR = (403, "quota_exceeded")


@pytest.fixture
def set_limit(monkeypatch):
    return lambda quota, limit: monkeypatch.setitem(LIMITS_BY_QUOTA, quota, limit)


def create_large_route(point_count=5_000):
    """Return a route of 16 stored bytes a point."""
    return create_route(geometry=[[60.17, 24.94]] * point_count)


def create_annotated_recording(note_count):
    recording = create_recording()
    notes = [create_note(recording, text="🌳" * 500) for _ in range(note_count)]
    return {**recording, "notes": notes}


def test_recording_over_the_count_quota_is_rejected(walker, set_limit):
    set_limit(Quota.RECORDINGS, 2)

    responses = [walker.put_recording(create_recording()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 403]


def test_favourite_over_the_count_quota_is_rejected(subscriber, set_limit):
    set_limit(Quota.FAVOURITES, 1)
    subscriber.put_favourite(create_favourite())

    assert get_error(subscriber.put_favourite(create_favourite())) == QUOTA_ERROR


def test_quota_of_one_account_does_not_affect_another(walker, subscriber, set_limit):
    set_limit(Quota.RECORDINGS, 1)
    walker.put_recording(create_recording())

    assert subscriber.put_recording(create_recording()).status_code == 200


def test_points_over_the_quota_are_not_stored(walker, storage, set_limit):
    set_limit(Quota.POINT_BYTES, 500)
    walker.put_recording(create_recording(points=create_points(200)))

    assert get_error(walker.put_recording(create_recording())) == QUOTA_ERROR
    assert len(storage.files) == 1


def test_deletion_frees_the_quota_of_points(walker, set_limit):
    set_limit(Quota.POINT_BYTES, 500)
    recording = walker.put_recording(create_recording(points=create_points(200))).json
    walker.delete_item("recordings", recording)

    assert walker.put_recording(create_recording()).status_code == 200


def test_notes_over_the_quota_are_not_stored(app, walker, set_limit):
    set_limit(Quota.NOTE_BYTES, 10_000)
    walker.put_recording(create_annotated_recording(3))

    assert get_error(walker.put_recording(create_annotated_recording(3))) == QUOTA_ERROR
    assert count_rows(app)["notes"] == 3


def test_note_can_be_deleted_over_the_quota(walker, set_limit):
    recording = create_annotated_recording(3)
    walker.put_recording(recording)
    set_limit(Quota.NOTE_BYTES, 0)
    deleted_note = edit_item(recording["notes"][0], deletedAt=create_timestamp(minutes=1))

    assert walker.put_recording(edit_item(recording, notes=[deleted_note])).status_code == 200


def test_replaced_routes_that_recordings_name_count_in_the_quota(app, walker, set_limit):
    set_limit(Quota.ROUTE_BYTES, 200_000)
    favourite = create_favourite()
    statuses = []
    for minutes in range(3):
        route = create_large_route()
        statuses.append(
            walker.put_favourite(edit_item(favourite, minutes, route=route)).status_code
        )
        walker.put_recording(create_recording(routeId=route["id"]))
        run_task(app, delete_unused_routes)

    assert statuses == [200, 200, 403]


def test_route_generated_over_the_quota_is_stored_as_a_signature(app, walker, set_limit):
    walker.put_favourite(create_favourite())
    set_limit(Quota.ROUTE_BYTES, 0)

    route = walker.post("/routes/generate", create_generation_request()).json

    with app.app_context():
        query = select(RouteRow.size_bytes).filter_by(signature=route["signature"])
        assert db.session.scalar(query) == 0


def test_route_that_grows_under_the_same_id_counts_in_the_quota(walker, set_limit):
    set_limit(Quota.ROUTE_BYTES, 50_000)
    favourite = create_favourite()
    walker.put_favourite(favourite)
    route = {**create_large_route(), "id": favourite["route"]["id"]}

    response = walker.put_favourite(
        {**favourite, "route": route, "routeUpdatedAt": create_timestamp()}
    )

    assert get_error(response) == QUOTA_ERROR


def test_favourite_can_be_renamed_over_the_quota(walker, set_limit):
    favourite = create_favourite()
    walker.put_favourite(favourite)
    set_limit(Quota.ROUTE_BYTES, 0)

    assert walker.put_favourite(edit_item(favourite, name="Renamed")).json["name"] == "Renamed"


def test_deletions_of_unknown_ids_succeed_but_are_not_stored_over_the_quota(app, walker, set_limit):
    set_limit(Quota.TOMBSTONES, 1)

    responses = [walker.delete_item("recordings", create_recording()) for _ in range(4)]

    assert [response.json["deleted"] for response in responses] == [True] * 4
    assert count_rows(app)["tombstones"] == 2


class TestPageSize:
    @pytest.fixture(autouse=True)
    def small_pages(self, monkeypatch):
        monkeypatch.setattr("wend.sync.collection.MAX_PAGE_BYTES", 10_000)

    def test_page_of_recordings_is_bounded_in_bytes(self, walker):
        for _ in range(3):
            walker.put_recording(create_annotated_recording(2))

        page = walker.get("/recordings").json

        assert (len(page["items"]), page["hasMore"]) == (2, True)

    def test_favourite_larger_than_a_page_gets_a_page_of_its_own(self, walker):
        for _ in range(2):
            walker.put_favourite(create_favourite(route=create_large_route()))

        page = walker.get("/favourites").json

        assert (len(page["items"]), page["hasMore"]) == (1, True)

    def test_bounded_pages_list_every_change_in_order(self, walker):
        expected_ids = []
        for note_count in (5, 0, 2, 2, 2):
            recording = walker.put_recording(create_annotated_recording(note_count)).json
            tombstone = walker.delete_item("recordings", create_recording()).json
            expected_ids += [recording["id"], tombstone["id"]]

        assert [item["id"] for item in walker.list_items("recordings")] == expected_ids


class TestWriteRates:
    @pytest.fixture
    def config(self, config):
        return replace(config, has_rate_limits=True)

    @pytest.fixture
    def limited_walker(self, walker, monkeypatch):
        monkeypatch.setattr(write_rates, "WRITES_PER_USER", "2 per day")
        walker.put_favourite(create_favourite())
        walker.put("/me/preferences", create_preferences())
        return walker

    def test_all_writes_share_one_limit(self, limited_walker):
        assert get_error(limited_walker.put_recording(create_recording())) == (429, "rate_limited")

    def test_oversized_body_does_not_reset_the_limit(self, limited_walker):
        limited_walker.put("/me/preferences", {"padding": "x" * 100_000})

        assert limited_walker.put_recording(create_recording()).status_code == 429

    def test_limited_account_can_read(self, limited_walker):
        assert limited_walker.get("/favourites").status_code == 200

    def test_limited_account_can_be_deleted(self, limited_walker):
        assert limited_walker.delete("/me").status_code == 204

    def test_limit_of_one_account_does_not_affect_another(self, limited_walker, subscriber):
        assert subscriber.put_recording(create_recording()).status_code == 200

    def test_uploaded_bytes_are_limited(self, walker, monkeypatch):
        monkeypatch.setattr(write_rates, "UPLOADED_KILOBYTES_PER_USER", "20 per day")
        recordings = [create_recording(points=create_points(100)) for _ in range(2)]

        assert [walker.put_recording(item).status_code for item in recordings] == [200, 429]
