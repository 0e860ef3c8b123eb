"""One user cannot read, overwrite or delete another's data, by reusing an id either."""

import json
import re
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_note,
    create_points,
    create_preferences,
    create_receipt,
    create_recording,
    create_route,
    create_timestamp,
    edit_item,
)
from tests.api.support.helpers import get_error, list_event_names
from wend.settings import BACKEND_DIRECTORY

OPERATIONS = [
    (method.upper(), path)
    for path, methods in json.loads((BACKEND_DIRECTORY / "openapi.json").read_text())[
        "paths"
    ].items()
    for method in methods
]
PRIVATE_OPERATIONS = [
    (method, path) for method, path in OPERATIONS if not re.match("/health|/auth/", path)
]


@pytest.fixture
def owner(subscriber):
    favourite, recording = create_favourite(), create_recording()
    recording["notes"] = [create_note(recording)]
    subscriber.put_favourite(favourite)
    subscriber.put_recording(recording)
    subscriber.put("/me/preferences", create_preferences())
    return SimpleNamespace(client=subscriber, favourite=favourite, recording=recording)


def read_all_data(owner):
    paths = ["/me", "/me/preferences", "/favourites", "/recordings"]
    paths.append(f"/recordings/{owner.recording['id']}")
    return [owner.client.get(path).json for path in paths]


def create_requests(owner):
    """Return (id, body) for each operation that takes either, reusing the owner's ids."""
    user_id = owner.client.get("/me").json["id"]
    favourite, recording = owner.favourite, owner.recording
    route = create_route(id=favourite["route"]["id"], userId=user_id, name="Other")
    notes = [edit_item(recording["notes"][0], text="Other")]
    return {
        "PUT /me/preferences": (
            None,
            edit_item(create_preferences(), userId=user_id, theme="light"),
        ),
        "POST /me/subscription": (
            None,
            {"receipt": create_receipt(currentPeriodEnd=create_timestamp())},
        ),
        "POST /me/subscription/prepare": (None, {"receipt": create_receipt()}),
        "POST /routes/generate": (None, create_generation_request(userId=user_id)),
        "PUT /favourites/{id}": (
            favourite["id"],
            edit_item(favourite, userId=user_id, name="Other", route=route),
        ),
        "PUT /recordings/{id}": (
            recording["id"],
            edit_item(recording, userId=user_id, notes=notes, points=create_points(1)),
        ),
        "DELETE /favourites/{id}": (favourite["id"], None),
        "DELETE /recordings/{id}": (recording["id"], None),
        "GET /recordings/{id}": (recording["id"], None),
    }


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_needs_an_access_token(anonymous_client, method, path):
    response = anonymous_client.send_request(method, path.format(id=uuid4()))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_neither_changes_nor_reveals_another_users_data(owner, walker, method, path):
    item_id, body = create_requests(owner).get(f"{method} {path}", (None, None))
    data = read_all_data(owner)
    socket_client = owner.client.connect_socket()

    response = walker.send_request(method, path.format(id=item_id), body)

    assert response.status_code < 500
    assert read_all_data(owner) == data
    assert list_event_names(socket_client) == []
    for private_text in (data[0]["id"], data[0]["email"], "Sunday walk", "Bench by pond"):
        assert private_text not in response.text


def test_reused_route_id_does_not_reveal_the_route(owner, walker):
    route = create_route(id=owner.favourite["route"]["id"], geometry=[[1, 2], [3, 4]])

    response = walker.put_favourite(create_favourite(route=route))

    assert response.json["route"]["geometry"] == [[1, 2], [3, 4]]


def test_reused_recording_id_does_not_adopt_the_points(owner, walker):
    response = walker.put_recording(edit_item(owner.recording, points=None))

    assert get_error(response) == (409, "points_required")


def test_deleting_a_copy_with_a_reused_id_keeps_the_owners_points(owner, walker):
    data = read_all_data(owner)

    walker.put_recording(owner.recording)
    walker.delete_item("recordings", owner.recording)

    assert read_all_data(owner) == data


def test_note_cannot_be_attached_to_another_users_recording(owner, walker):
    data = read_all_data(owner)

    walker.put_recording(create_recording(notes=[create_note(owner.recording)]))

    assert read_all_data(owner) == data


def test_another_users_tombstone_does_not_block_an_id(owner, walker):
    owner.client.delete_item("favourites", owner.favourite)

    assert walker.put_favourite(owner.favourite).json["deleted"] is False


def test_receipt_of_another_account_is_rejected(owner, walker):
    assert get_error(walker.submit_receipt(create_receipt())) == (409, "receipt_in_use")
    assert walker.get("/me").json["tier"] == "free"
