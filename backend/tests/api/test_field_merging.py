"""Changes to different fields of one item, from two phones."""

from itertools import permutations

import pytest

from tests.api.support.factories import (
    create_favourite,
    create_note,
    create_recording,
    create_timestamp,
    edit_item,
)

WALKED_AT = create_timestamp(minutes=5)
MATCHED_GEOMETRY = [[60.17, 24.94], [60.168, 24.947], [60.17, 24.94]]


@pytest.fixture
def favourite(walker):
    favourite = create_favourite()
    walker.put_favourite(favourite)
    return favourite


@pytest.fixture
def recording(walker):
    recording = create_recording()
    walker.put_recording(recording)
    return recording


def walk_favourite(favourite, walked_at=WALKED_AT):
    return {**favourite, "lastWalkedAt": walked_at}


def replace_route(favourite, minutes=6, geometry=MATCHED_GEOMETRY):
    route = {**favourite["route"], "geometry": geometry}
    return {**favourite, "route": route, "routeUpdatedAt": create_timestamp(minutes=minutes)}


def rename_favourite(favourite):
    return edit_item(favourite, name="Renamed")


def rename_recording(recording, name, minutes=1):
    return edit_item(recording, minutes, name=name, nameUpdatedAt=create_timestamp(minutes=minutes))


@pytest.mark.parametrize(
    "changes", list(permutations([rename_favourite, walk_favourite, replace_route]))
)
def test_rename_walk_and_route_replacement_all_hold(walker, favourite, changes):
    for change in changes:
        walker.put_favourite(change(favourite))

    [stored] = walker.list_items("favourites")
    assert (stored["name"], stored["lastWalkedAt"]) == ("Renamed", WALKED_AT)
    assert stored["route"]["geometry"] == MATCHED_GEOMETRY


@pytest.mark.parametrize("change", [walk_favourite, replace_route])
def test_change_that_is_no_edit_does_not_revive_a_favourite(walker, favourite, change):
    walker.delete_item("favourites", favourite, create_timestamp(minutes=1))

    assert walker.put_favourite(change(favourite)).json["deleted"] is True


@pytest.mark.parametrize("change", [walk_favourite, replace_route])
def test_change_that_is_no_edit_does_not_block_an_earlier_deletion(walker, favourite, change):
    walker.put_favourite(change(favourite))

    response = walker.delete_item("favourites", favourite, create_timestamp(minutes=1))

    assert response.json["deleted"] is True


@pytest.mark.parametrize("change", [walk_favourite, replace_route])
def test_change_that_is_no_edit_reaches_other_phones(walker, favourite, change):
    cursor = walker.get("/favourites").json["nextCursor"]

    stored = walker.put_favourite(change(favourite)).json

    assert walker.list_items("favourites", cursor) == [stored]


def test_newer_version_with_an_earlier_walk_keeps_the_later_walk(walker, favourite):
    walker.put_favourite(walk_favourite(favourite))

    response = walker.put_favourite(edit_item(favourite, 9, lastWalkedAt=create_timestamp()))

    assert response.json["lastWalkedAt"] == WALKED_AT


def test_walk_over_a_day_ahead_is_dated_now(walker, favourite):
    response = walker.put_favourite(walk_favourite(favourite, create_timestamp(days=3)))

    assert response.json["lastWalkedAt"] == create_timestamp(hours=1)


def test_older_route_replacement_is_ignored(walker, favourite):
    walker.put_favourite(replace_route(favourite))

    response = walker.put_favourite(replace_route(favourite, 2, MATCHED_GEOMETRY[:2]))

    assert response.json["route"]["geometry"] == MATCHED_GEOMETRY


def test_recording_name_survives_a_newer_version_without_one(walker, recording):
    walker.put_recording(rename_recording(recording, "Harbour"))

    assert walker.put_recording(edit_item(recording, minutes=2)).json["name"] == "Harbour"


def test_older_rename_holds_beside_a_newer_note(walker, recording):
    walker.put_recording(edit_item(recording, minutes=2, notes=[create_note(recording)]))

    stored = walker.put_recording(rename_recording(recording, "Harbour")).json

    assert (stored["name"], len(stored["notes"])) == ("Harbour", 1)


@pytest.mark.parametrize(("minutes", "expected_name"), [(1, "Harbour"), (3, None)])
def test_only_a_newer_null_clears_a_recording_name(walker, recording, minutes, expected_name):
    walker.put_recording(rename_recording(recording, "Harbour", minutes=2))

    response = walker.put_recording(rename_recording(recording, None, minutes))

    assert response.json["name"] == expected_name


def test_recording_name_without_a_time_takes_the_recordings(walker, recording):
    stored = walker.put_recording(edit_item(recording, name=" Harbour ")).json

    assert (stored["name"], stored["nameUpdatedAt"]) == ("Harbour", stored["updatedAt"])


@pytest.mark.parametrize("name", ["", "  ", "x" * 61])
def test_recording_name_must_have_one_to_sixty_characters(walker, name):
    assert list(walker.put_recording(create_recording(name=name)).json["details"]) == ["name"]
