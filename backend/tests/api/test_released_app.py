"""Writes of app version 1.0, which sends whole versions and does not correct its clock."""

import pytest

from tests.api.support.factories import create_favourite, create_timestamp, edit_item

WALKED_AT = create_timestamp(minutes=5)
TWO_DAYS_AHEAD = create_timestamp(days=2)


@pytest.fixture
def favourite(walker):
    favourite = create_favourite()
    walker.put_favourite(favourite)
    return favourite


def walk_favourite(favourite):
    return {**favourite, "lastWalkedAt": WALKED_AT, "updatedAt": WALKED_AT}


def test_offline_walk_keeps_the_renames_of_another_phone(walker, favourite):
    walker.put_favourite(edit_item(favourite, 1, name="Renamed"))
    walker.put_favourite(edit_item(favourite, 2, name="Renamed again"))

    stored = walker.put_favourite(walk_favourite(favourite)).json

    assert (stored["name"], stored["lastWalkedAt"]) == ("Renamed again", WALKED_AT)


def test_offline_rename_before_a_walk_holds(walker, favourite):
    stored = walker.put_favourite(walk_favourite({**favourite, "name": "Renamed"})).json

    assert stored["name"] == "Renamed"


def test_rename_to_a_former_name_holds(walker, favourite):
    walker.put_favourite(edit_item(favourite, 1, name="Renamed"))

    assert walker.put_favourite(edit_item(favourite, 2)).json["name"] == favourite["name"]


def test_offline_walk_does_not_revive_a_favourite(walker, favourite):
    walker.delete_item("favourites", favourite, create_timestamp(minutes=1))

    walker.put_favourite(walk_favourite(favourite))

    assert [item["deleted"] for item in walker.list_items("favourites")] == [True]


def test_walk_of_a_renamed_favourite_gets_a_response_that_the_app_accepts(walker, favourite):
    walker.put_favourite(edit_item(favourite, name="Renamed"))

    assert walker.put_favourite(walk_favourite(favourite)).json["updatedAt"] == WALKED_AT


def test_walk_of_a_deleted_favourite_gets_a_tombstone_that_the_app_accepts(walker, favourite):
    walker.delete_item("favourites", favourite, create_timestamp(minutes=1))

    response = walker.put_favourite(walk_favourite(favourite))

    assert response.json == {"id": favourite["id"], "updatedAt": WALKED_AT, "deleted": True}


def test_route_without_a_description_keeps_the_stored_description(walker):
    favourite = create_favourite()
    walker.put_favourite({**favourite, "route": {**favourite["route"], "ascentM": 42}})

    stored = walker.put_favourite(edit_item(favourite, name="Renamed")).json

    assert stored["route"]["ascentM"] == 42


def test_settings_dated_two_days_ahead_apply_now(walker):
    body = walker.get("/me/preferences").json | {"units": "mi", "updatedAt": TWO_DAYS_AHEAD}

    stored = walker.put("/me/preferences", body).json

    assert (stored["units"], stored["updatedAt"]) == ("mi", create_timestamp(hours=1))


def test_repeated_settings_dated_two_days_ahead_keep_a_later_edit(walker, clock):
    body = walker.get("/me/preferences").json | {"units": "mi", "updatedAt": TWO_DAYS_AHEAD}
    stored = walker.put("/me/preferences", body).json
    walker.put("/me/preferences", stored | {"units": "km", "theme": "dark", "updatedAt": None})
    clock.advance(minutes=1)

    stored = walker.put("/me/preferences", body).json

    assert (stored["units"], stored["theme"]) == ("km", "dark")
