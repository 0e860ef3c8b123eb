"""The rules that favourites and recordings share."""

from dataclasses import dataclass
from unittest.mock import ANY

import pytest

from tests.api.support.client import ApiClient
from tests.api.support.factories import (
    create_favourite,
    create_recording,
    create_timestamp,
    edit_item,
)
from tests.api.support.helpers import get_error, run_concurrently


@dataclass
class Collection:
    client: ApiClient
    name: str

    def create_item(self, **overrides):
        factory = create_favourite if self.name == "favourites" else create_recording
        return factory(**overrides)

    def put_item(self, item):
        return self.client.put(f"/{self.name}/{item['id']}", item)

    def store_item(self):
        item = self.create_item()
        assert self.put_item(item).status_code == 200
        return item

    def delete_item(self, item, updated_at=None):
        return self.client.delete_item(self.name, item, updated_at)

    def list_items(self, cursor=""):
        return self.client.list_items(self.name, cursor)

    def get_page(self, cursor=""):
        return self.client.get(f"/{self.name}?cursor={cursor}").json


@pytest.fixture(params=["favourites", "recordings"])
def collection(request, subscriber):
    return Collection(subscriber, request.param)


def test_put_returns_the_item_that_the_list_has(collection):
    response = collection.put_item(collection.create_item())

    assert collection.list_items() == [response.json]


def test_repeated_put_is_not_a_change(collection):
    item = collection.store_item()
    page = collection.get_page()

    assert [collection.put_item(item).json] == page["items"]
    assert collection.list_items(page["nextCursor"]) == []


def test_older_put_returns_the_newer_stored_version(collection):
    item = collection.store_item()
    newer = collection.put_item(edit_item(item)).json

    assert collection.put_item(item).json == newer


def test_newest_of_concurrent_puts_wins(collection):
    item = collection.create_item()
    versions = [edit_item(item, minutes) for minutes in range(6)]

    responses = run_concurrently(collection.put_item, versions)

    assert [response.status_code for response in responses] == [200] * 6
    assert [item["updatedAt"] for item in collection.list_items()] == [versions[-1]["updatedAt"]]


def test_newer_deletion_leaves_a_tombstone(collection):
    item = collection.store_item()
    deleted_at = create_timestamp(minutes=1)

    response = collection.delete_item(item, deleted_at)

    tombstone = {"id": item["id"], "updatedAt": deleted_at, "deleted": True}
    assert [response.json] == collection.list_items() == [tombstone]


@pytest.mark.parametrize("offset_ms", [-1, 0])
def test_deletion_that_is_not_newer_keeps_the_item(collection, offset_ms):
    item = collection.store_item()

    response = collection.delete_item(item, create_timestamp(milliseconds=offset_ms))

    assert response.json["deleted"] is False
    assert collection.list_items() == [response.json]


@pytest.mark.parametrize(("offset_ms", "is_deleted"), [(-1, False), (1, True)])
def test_deletion_time_may_come_in_the_body(collection, offset_ms, is_deleted):
    path = f"/{collection.name}/{collection.store_item()['id']}"
    body = {"updatedAt": create_timestamp(milliseconds=offset_ms)}

    assert collection.client.delete(path, body).json["deleted"] is is_deleted


def test_deletion_with_an_invalid_body_is_rejected(collection):
    path = f"/{collection.name}/{collection.store_item()['id']}"

    response = collection.client.delete(path, {"updatedAt": "yesterday"})

    assert get_error(response) == (422, "validation_failed")


def test_deletion_without_a_time_beats_a_version_from_a_fast_clock(collection):
    item = collection.create_item(updatedAt=create_timestamp(hours=5))
    collection.put_item(item)

    assert collection.delete_item(item).json["deleted"] is True


def test_later_deletion_moves_the_tombstone_forward(collection):
    item = collection.store_item()
    collection.delete_item(item, create_timestamp(minutes=1))
    collection.delete_item(item, create_timestamp(minutes=3))

    assert collection.put_item(edit_item(item, minutes=2)).json["deleted"] is True


def test_delayed_first_put_does_not_undo_a_deletion(collection):
    item = collection.create_item()
    collection.delete_item(item, create_timestamp(minutes=1))

    assert collection.put_item(item).json["deleted"] is True


def test_newer_put_replaces_a_tombstone(collection):
    item = collection.store_item()
    collection.delete_item(item, create_timestamp(minutes=1))

    collection.put_item(edit_item(item, minutes=2))

    assert [item["deleted"] for item in collection.list_items()] == [False]


def test_version_over_a_day_ahead_is_rejected(collection):
    item = collection.create_item(updatedAt=create_timestamp(hours=25, milliseconds=1))

    assert get_error(collection.put_item(item)) == (422, "clock_ahead")
    assert get_error(collection.delete_item(item, item["updatedAt"])) == (422, "clock_ahead")


def test_cursor_follows_the_order_of_writes_not_the_clients_time(collection):
    collection.store_item()
    cursor = collection.get_page()["nextCursor"]
    old_item = collection.create_item(updatedAt=create_timestamp(days=-400))

    collection.put_item(old_item)

    assert [item["id"] for item in collection.list_items(cursor)] == [old_item["id"]]


def test_page_without_changes_keeps_the_cursor(collection):
    collection.store_item()
    cursor = collection.get_page()["nextCursor"]

    assert collection.get_page(cursor) == {
        "items": [],
        "nextCursor": cursor,
        "hasMore": False,
        "epoch": ANY,
    }


def test_pages_hold_every_item_and_tombstone_once_in_order(collection):
    items = [collection.create_item() for _ in range(105)]
    for index, item in enumerate(items):
        if index % 3:
            collection.delete_item(item)
        else:
            collection.put_item(item)

    assert collection.get_page()["hasMore"] is True
    assert [item["id"] for item in collection.list_items()] == [item["id"] for item in items]


def test_pulls_during_concurrent_writes_miss_nothing(collection):
    items = [collection.create_item() for _ in range(8)]

    def put_and_pull(item):
        collection.put_item(item)
        return collection.get_page()

    for page in run_concurrently(put_and_pull, items):
        pulled_items = page["items"] + collection.list_items(page["nextCursor"])
        assert {item["id"] for item in pulled_items} == {item["id"] for item in items}


def test_tombstone_belongs_to_one_collection(walker):
    recording = create_recording()

    walker.delete_item("favourites", recording)

    assert walker.put_recording(recording).json["deleted"] is False
    assert len(walker.list_items("recordings")) == 1


def test_response_has_the_servers_time(walker):
    assert walker.get("/favourites").headers["Server-Time"] == create_timestamp(hours=1)
