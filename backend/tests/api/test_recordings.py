import pytest

from tests.api.support.factories import (
    create_note,
    create_point,
    create_points,
    create_recording,
    create_timestamp,
    edit_item,
)
from tests.api.support.helpers import count_rows, get_error, run_concurrently, run_task
from wend.files.tasks import purge_files
from wend.services.storage import StorageError


@pytest.fixture
def recording(walker):
    recording = create_recording()
    recording["notes"] = [create_note(recording)]
    assert walker.put_recording(recording).status_code == 200
    return recording


def get_detail(client, recording):
    return client.get(f"/recordings/{recording['id']}")


def list_note_texts(client, recording):
    return sorted(note["text"] for note in get_detail(client, recording).json["notes"])


def test_detail_has_everything_that_was_uploaded(walker, recording):
    expected = {
        **recording,
        "userId": walker.get("/me").json["id"],
        "name": None,
        "nameUpdatedAt": None,
        "needsPoints": False,
        "deleted": False,
    }

    assert get_detail(walker, recording).json == expected


def test_list_does_not_read_points(walker, recording, storage):
    storage.failure_count = 1

    (item,) = walker.list_items("recordings")

    assert "points" not in item
    assert item["notes"] == recording["notes"]


@pytest.mark.parametrize(
    "points",
    [
        [],
        [create_point(accuracyM=None, speed=-1)],
        [create_point(), create_point(lat=60.2, segmentIndex=1)],
        [create_point(lat=90, lon=180), create_point(lat=-90, lon=-180)],
    ],
    ids=["none", "unknown accuracy", "two segments", "poles"],
)
def test_points_are_returned_unchanged(walker, points):
    recording = create_recording(points=points)

    walker.put_recording(recording)

    assert get_detail(walker, recording).json["points"] == points


def test_twenty_four_hour_recording_is_accepted(walker):
    assert walker.put_recording(create_recording(points=create_points(86_400))).status_code == 200


def test_first_upload_needs_points(walker):
    response = walker.put_recording(create_recording(points=None))

    assert get_error(response) == (409, "points_required")


def test_put_over_a_tombstone_needs_points(walker, recording):
    walker.delete_item("recordings", recording, create_timestamp(minutes=1))

    response = walker.put_recording(edit_item(recording, minutes=2, points=None))

    assert get_error(response) == (409, "points_required")
    assert walker.list_items("recordings")[0]["deleted"] is True


@pytest.mark.parametrize("points", [None, create_points(1)])
def test_points_never_change_after_the_first_upload(walker, recording, points):
    walker.put_recording(edit_item(recording, points=points))

    assert get_detail(walker, recording).json["points"] == recording["points"]


def test_failed_upload_leaves_no_recording(walker, storage):
    storage.failure_count = 1

    assert get_error(walker.put_recording(create_recording())) == (503, "storage_unavailable")
    assert walker.list_items("recordings") == []


def test_failed_download_is_reported(walker, recording, storage):
    storage.failure_count = 1

    assert get_error(get_detail(walker, recording)) == (503, "storage_unavailable")


def test_file_of_an_upload_that_timed_out_is_purged(app, walker, storage, clock):
    def time_out():
        raise StorageError

    storage.after_write = time_out
    walker.put_recording(create_recording())
    clock.advance(hours=1)

    run_task(app, purge_files)

    assert storage.files == {}


def test_concurrent_first_uploads_keep_one_file(app, walker, storage, clock):
    recording = create_recording()
    run_concurrently(walker.put_recording, [recording] * 4)
    clock.advance(hours=1)
    walker.sign_in_again()

    run_task(app, purge_files)

    assert len(storage.files) == 1
    assert get_detail(walker, recording).json["points"] == recording["points"]


def test_deletion_erases_points_and_notes(app, walker, recording, storage):
    walker.delete_item("recordings", recording)

    assert get_error(get_detail(walker, recording)) == (404, "not_found")
    assert storage.files == {}
    assert "notes" not in count_rows(app)


def test_notes_added_on_two_devices_both_survive(walker, recording):
    for minutes, text in [(2, "Heron"), (1, "Kiosk")]:
        note = create_note(recording, text=text)
        walker.put_recording(edit_item(recording, minutes, notes=[note], points=None))

    assert list_note_texts(walker, recording) == ["Bench by pond", "Heron", "Kiosk"]


def test_note_from_an_older_version_reaches_other_devices(walker, recording):
    cursor = walker.get("/recordings").json["nextCursor"]

    walker.put_recording(edit_item(recording, -1, notes=[create_note(recording)], distanceKm=9))

    (item,) = walker.list_items("recordings", cursor)
    assert len(item["notes"]) == 2
    assert (item["updatedAt"], item["distanceKm"]) == (recording["updatedAt"], 2.4)


@pytest.mark.parametrize(
    ("minutes", "expected_text"), [(-1, "Bench by pond"), (0, "Bench by pond"), (1, "Edited")]
)
def test_only_a_newer_note_replaces_the_stored_one(walker, recording, minutes, expected_text):
    note = edit_item(recording["notes"][0], minutes, text="Edited")

    walker.put_recording(edit_item(recording, minutes=5, notes=[note]))

    assert list_note_texts(walker, recording) == [expected_text]


def test_deleted_note_keeps_no_text_or_position(walker, recording):
    note = edit_item(recording["notes"][0], deletedAt=create_timestamp(minutes=1))

    response = walker.put_recording(edit_item(recording, notes=[note]))

    assert response.json["notes"] == [{**note, "text": "", "lat": None, "lon": None}]


def test_note_repeated_in_one_request_is_stored_once(walker, recording):
    note = create_note(recording, text="Heron")

    walker.put_recording(edit_item(recording, notes=[note, note]))

    assert list_note_texts(walker, recording) == ["Bench by pond", "Heron"]


@pytest.mark.parametrize("text", ["", "  ", "x" * 501])
def test_note_must_have_one_to_five_hundred_characters(walker, recording, text):
    notes = [create_note(recording, text=text)]

    assert walker.put_recording(edit_item(recording, notes=notes)).status_code == 422


def test_note_over_a_day_ahead_is_rejected(walker, recording):
    notes = [create_note(recording, updatedAt=create_timestamp(days=2))]

    assert get_error(walker.put_recording({**recording, "notes": notes})) == (422, "clock_ahead")


def test_merge_beyond_the_note_limit_is_rejected(walker, recording):
    notes = [create_note(recording) for _ in range(1_000)]

    assert walker.put_recording(edit_item(recording, notes=notes)).status_code == 422
    assert list_note_texts(walker, recording) == ["Bench by pond"]


def test_read_of_a_missing_file_asks_the_phones_for_the_points(walker, storage):
    recording = create_recording()
    walker.put_recording(recording)
    cursor = walker.get("/recordings").json["nextCursor"]
    storage.files.clear()

    assert walker.get(f"/recordings/{recording['id']}").status_code == 404
    assert [item["needsPoints"] for item in walker.list_items("recordings", cursor)] == [True]


def test_upload_of_requested_points_repairs_the_recording(walker, storage):
    recording = create_recording()
    walker.put_recording(recording)
    storage.files.clear()
    walker.get(f"/recordings/{recording['id']}")

    assert walker.put_recording(recording).json["needsPoints"] is False
    assert walker.get(f"/recordings/{recording['id']}").json["points"] == recording["points"]
