import pytest

from tests.api.support.factories import create_preferences, create_timestamp
from tests.api.support.helpers import get_error


def test_new_account_has_the_defaults_dated_at_the_epoch(walker):
    assert walker.get("/me/preferences").json == {
        "userId": walker.get("/me").json["id"],
        "categories": [],
        "units": "km",
        "theme": "system",
        "autoRecord": False,
        "autoStartSpeedKmh": 2.5,
        "widgetWallpaperId": "meadow",
        "voiceCuesEnabled": True,
        "updatedAt": "1970-01-01T00:00:00.000Z",
    }


def test_saved_preferences_are_returned(walker):
    walker.put("/me/preferences", create_preferences())

    expected = create_preferences(userId=walker.get("/me").json["id"])
    assert walker.get("/me/preferences").json == expected


@pytest.mark.parametrize(("offset_ms", "expected_theme"), [(-1, "dark"), (0, "dark"), (1, "light")])
def test_only_a_newer_version_replaces_the_stored_one(walker, offset_ms, expected_theme):
    walker.put("/me/preferences", create_preferences(theme="dark"))
    updated_at = create_timestamp(milliseconds=offset_ms)

    response = walker.put(
        "/me/preferences", create_preferences(theme="light", updatedAt=updated_at)
    )

    assert response.json["theme"] == walker.get("/me/preferences").json["theme"] == expected_theme


def test_version_over_a_day_ahead_is_refused(walker):
    preferences = create_preferences(updatedAt=create_timestamp(hours=26))

    assert get_error(walker.put("/me/preferences", preferences)) == (422, "clock_ahead")


def test_repeated_categories_are_stored_once(walker):
    response = walker.put("/me/preferences", create_preferences(categories=["park", "park"]))

    assert response.json["categories"] == ["park"]


def test_timestamp_with_an_offset_is_returned_in_utc(walker):
    preferences = create_preferences(updatedAt="2026-06-01T14:00:00.123+03:00")

    assert (
        walker.put("/me/preferences", preferences).json["updatedAt"] == "2026-06-01T11:00:00.123Z"
    )
