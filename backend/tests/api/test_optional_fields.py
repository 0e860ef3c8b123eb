"""Writes that omit the fields which have a default."""

from tests.api.support.factories import (
    complete_route,
    create_favourite,
    create_note,
    create_point,
    create_preferences,
    create_recording,
    create_route,
    create_timestamp,
    edit_item,
)


def omit_fields(body, *names):
    return {name: value for name, value in body.items() if name not in names}


def test_preferences_without_a_time_replace_a_version_from_a_fast_clock(walker):
    walker.put("/me/preferences", create_preferences(updatedAt=create_timestamp(hours=5)))

    walker.put("/me/preferences", omit_fields(create_preferences(theme="light"), "updatedAt"))

    assert walker.get("/me/preferences").json["theme"] == "light"


def test_preferences_without_voice_cues_keep_the_stored_value(walker):
    preferences = create_preferences(voiceCuesEnabled=False)
    walker.put("/me/preferences", preferences)
    edited = edit_item(preferences, theme="light")

    stored = walker.put("/me/preferences", omit_fields(edited, "voiceCuesEnabled")).json

    assert (stored["theme"], stored["voiceCuesEnabled"]) == ("light", False)


def test_route_of_a_favourite_is_completed(walker):
    defaults = {
        "userId": walker.get("/me").json["id"],
        "name": "Sunday walk",
        "categories": [],
        "instructions": [],
        "hasPreferenceMatch": True,
        "greenRatio": None,
        "noveltyRatio": None,
    }
    route = omit_fields(create_route(), *defaults)

    walker.put_favourite(create_favourite(name="Sunday walk", route=route))

    assert walker.list_items("favourites")[0]["route"] == complete_route(route | defaults)


def test_recording_is_completed(walker):
    defaults = {"routeId": None, "endedAt": None, "notes": []}

    stored = walker.put_recording(omit_fields(create_recording(), *defaults)).json

    assert {name: stored[name] for name in defaults} == defaults


def test_point_is_completed(walker):
    defaults = {"accuracyM": None, "segmentIndex": 0}
    point = omit_fields(create_point(), *defaults)
    recording = create_recording(points=[point])

    walker.put_recording(recording)

    assert walker.get(f"/recordings/{recording['id']}").json["points"] == [point | defaults]


def test_note_without_a_time_takes_that_of_its_recording(walker):
    recording = create_recording()
    note = omit_fields(create_note(recording), "updatedAt", "deletedAt")
    walker.put_recording({**recording, "notes": [note]})
    edited_note = {**note, "text": "Bench by the lake"}
    edited = edit_item(recording, notes=[edited_note])

    stored = walker.put_recording(edited).json

    assert stored["notes"] == [{**edited_note, "updatedAt": edited["updatedAt"], "deletedAt": None}]
