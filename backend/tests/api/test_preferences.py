import pytest

from tests.api.support.factories import create_preferences, create_timestamp
from tests.api.support.helpers import get_error

DEFAULT_WALK_OPTIONS = {
    "stepFree": False,
    "firmGround": False,
    "lighting": "after_dark",
    "hills": "any",
}


def edit_settings(client, minutes, **settings):
    """Send `settings` as edits, in a body whose other settings are stale."""
    body = create_preferences(units="km", theme="system", categories=[]) | settings
    body["walkOptions"] = {
        name: settings.get(name, value) for name, value in DEFAULT_WALK_OPTIONS.items()
    }
    body["editedAt"] = dict.fromkeys(settings, create_timestamp(minutes=minutes))
    return client.put("/me/preferences", body)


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
        "walkOptions": DEFAULT_WALK_OPTIONS,
        "weeklyGoalKm": None,
        "settingUpdatedAt": {},
        "updatedAt": "1970-01-01T00:00:00.000Z",
    }


def test_saved_preferences_are_returned(walker):
    walker.put("/me/preferences", create_preferences())

    assert create_preferences().items() <= walker.get("/me/preferences").json.items()


@pytest.mark.parametrize(("offset_ms", "expected_theme"), [(-1, "dark"), (0, "dark"), (1, "light")])
def test_only_a_newer_version_replaces_the_stored_one(walker, offset_ms, expected_theme):
    walker.put("/me/preferences", create_preferences(theme="dark"))
    updated_at = create_timestamp(milliseconds=offset_ms)

    response = walker.put(
        "/me/preferences", create_preferences(theme="light", updatedAt=updated_at)
    )

    assert response.json["theme"] == walker.get("/me/preferences").json["theme"] == expected_theme


def test_version_over_a_day_ahead_is_rejected(walker):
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


@pytest.mark.parametrize("minutes", [0, 2])
def test_edits_to_different_settings_all_hold(walker, minutes):
    edit_settings(walker, 1, units="mi", theme="dark")

    stored = edit_settings(walker, minutes, categories=["park"]).json

    assert (stored["units"], stored["theme"], stored["categories"]) == ("mi", "dark", ["park"])


@pytest.mark.parametrize(("minutes", "expected_theme"), [(0, "dark"), (1, "dark"), (2, "light")])
def test_newest_edit_of_a_setting_wins(walker, minutes, expected_theme):
    edit_settings(walker, 1, theme="dark")

    assert edit_settings(walker, minutes, theme="light").json["theme"] == expected_theme


def test_each_walk_option_merges_separately(walker):
    edit_settings(walker, 2, stepFree=True)
    edit_settings(walker, 1, hills="flatter")

    expected = DEFAULT_WALK_OPTIONS | {"stepFree": True, "hills": "flatter"}
    assert walker.get("/me/preferences").json["walkOptions"] == expected


def test_null_clears_the_weekly_goal(walker):
    edit_settings(walker, 1, weeklyGoalKm=20)

    assert edit_settings(walker, 2, weeklyGoalKm=None).json["weeklyGoalKm"] is None


def test_edit_over_a_day_ahead_is_rejected(walker):
    assert get_error(edit_settings(walker, 26 * 60, theme="dark")) == (422, "clock_ahead")


def test_version_that_omits_the_goal_and_walk_options_keeps_them(walker):
    edit_settings(walker, 1, weeklyGoalKm=20, stepFree=True)

    body = create_preferences(updatedAt=create_timestamp(minutes=2))
    stored = walker.put("/me/preferences", body).json

    assert (stored["weeklyGoalKm"], stored["walkOptions"]["stepFree"]) == (20, True)


def test_version_copied_from_a_stale_response_keeps_the_goal_and_walk_options(walker):
    stale_response = walker.get("/me/preferences").json
    edit_settings(walker, 1, weeklyGoalKm=20, stepFree=True)

    body = stale_response | {"units": "mi", "updatedAt": create_timestamp(minutes=2)}
    stored = walker.put("/me/preferences", body).json

    assert stored["units"] == "mi"
    assert (stored["weeklyGoalKm"], stored["walkOptions"]["stepFree"]) == (20, True)
