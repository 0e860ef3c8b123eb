import pytest

from tests.api.support.factories import (
    complete_route,
    create_favourite,
    create_receipt,
    create_route,
    create_timestamp,
    edit_item,
)
from tests.api.support.helpers import get_error, run_concurrently


def store_favourites(client, favourite_count):
    """Store favourites and return them oldest first, having uploaded them in the other order."""
    favourites = [
        create_favourite(savedAt=create_timestamp(seconds=index))
        for index in range(favourite_count)
    ]
    for favourite in reversed(favourites):
        assert client.put_favourite(favourite).status_code == 200
    return favourites


@pytest.fixture
def lapsed_favourites(subscriber):
    favourites = store_favourites(subscriber, 5)
    subscriber.submit_receipt(create_receipt(currentPeriodEnd=create_timestamp()))
    return favourites


def test_favourite_is_listed_with_its_whole_route(walker):
    favourite = create_favourite()
    user_id = walker.get("/me").json["id"]

    walker.put_favourite(favourite)

    route = complete_route({**favourite["route"], "userId": user_id})
    server_fields = {"userId": user_id, "routeId": route["id"], "routeUpdatedAt": None}
    assert walker.list_items("favourites") == [
        {**favourite, **server_fields, "route": route, "deleted": False}
    ]


def test_route_made_from_a_long_recording_is_accepted(walker):
    route = create_route(requestedKm=42.2, actualKm=42.2, instructions=[], greenRatio=None)

    assert walker.put_favourite(create_favourite(route=route)).json["route"]["actualKm"] == 42.2


def test_two_favourites_may_share_a_route(walker):
    route = create_route()
    first, second = create_favourite(route=route), create_favourite(route=route)
    walker.put_favourite(first)
    walker.put_favourite(second)

    walker.delete_item("favourites", first)

    assert walker.list_items("favourites")[0]["routeId"] == route["id"]


@pytest.mark.parametrize("name", ["x" * 60, "🌳" * 60, "'); DROP TABLE users; --", "散歩 <b>"])
def test_name_is_stored_as_given_without_surrounding_spaces(walker, name):
    walker.put_favourite(create_favourite(name=f" {name} "))

    assert walker.list_items("favourites")[0]["name"] == name


@pytest.mark.parametrize("name", ["", "   ", "x" * 61])
def test_name_must_have_one_to_sixty_characters(walker, name):
    assert list(walker.put_favourite(create_favourite(name=name)).json["details"]) == ["name"]


def test_instruction_outside_the_geometry_is_rejected(walker):
    route = create_route()
    route["instructions"][0]["pointIndex"] = len(route["geometry"])

    assert walker.put_favourite(create_favourite(route=route)).status_code == 422


def test_free_user_cannot_save_a_fourth(walker):
    store_favourites(walker, 3)

    assert get_error(walker.put_favourite(create_favourite())) == (403, "favourite_limit_reached")
    assert len(walker.list_items("favourites")) == 3


def test_limit_holds_under_concurrent_requests(walker):
    responses = run_concurrently(walker.put_favourite, [create_favourite() for _ in range(10)])

    assert sorted(response.status_code for response in responses) == [200] * 3 + [403] * 7


def test_free_user_at_the_limit_can_rename(walker):
    favourite = store_favourites(walker, 3)[-1]

    assert walker.put_favourite(edit_item(favourite, name="Renamed")).json["name"] == "Renamed"


def test_deletion_frees_the_limit_for_another(walker):
    walker.delete_item("favourites", store_favourites(walker, 3)[0])

    assert walker.put_favourite(create_favourite()).status_code == 200


def test_restoring_a_deleted_favourite_counts_against_the_limit(walker):
    deleted = create_favourite()
    walker.delete_item("favourites", deleted, create_timestamp())
    store_favourites(walker, 3)

    assert get_error(walker.put_favourite(edit_item(deleted))) == (403, "favourite_limit_reached")


def test_lapsed_subscriber_keeps_all_and_cannot_add(subscriber, lapsed_favourites):
    assert subscriber.put_favourite(create_favourite()).status_code == 403
    assert len(subscriber.list_items("favourites")) == len(lapsed_favourites)


def test_lapsed_subscriber_can_rename_only_the_three_oldest(subscriber, lapsed_favourites):
    responses = [subscriber.put_favourite(edit_item(item, name="B")) for item in lapsed_favourites]

    codes = [response.json.get("code") for response in responses]
    assert codes == [None, None, None, "favourite_read_only", "favourite_read_only"]


def test_read_only_favourite_can_be_walked(subscriber, lapsed_favourites):
    walked_at = create_timestamp(minutes=1)

    response = subscriber.put_favourite(edit_item(lapsed_favourites[-1], lastWalkedAt=walked_at))

    assert response.json["lastWalkedAt"] == walked_at


def test_read_only_favourite_can_be_deleted(subscriber, lapsed_favourites):
    assert subscriber.delete_item("favourites", lapsed_favourites[-1]).json["deleted"] is True


def test_read_only_favourite_cannot_get_another_route(subscriber, lapsed_favourites):
    response = subscriber.put_favourite(edit_item(lapsed_favourites[-1], route=create_route()))

    assert get_error(response) == (403, "favourite_read_only")


def test_read_only_favourite_cannot_be_backdated(subscriber, lapsed_favourites):
    favourite = lapsed_favourites[-1]

    response = subscriber.put_favourite(edit_item(favourite, savedAt=create_timestamp(days=-1)))

    assert response.json["savedAt"] == favourite["savedAt"]


def test_postdating_an_editable_favourite_unlocks_no_other(subscriber, lapsed_favourites):
    subscriber.put_favourite(edit_item(lapsed_favourites[0], savedAt=create_timestamp(minutes=5)))

    response = subscriber.put_favourite(edit_item(lapsed_favourites[3], name="Renamed"))

    assert get_error(response) == (403, "favourite_read_only")


def test_route_of_a_read_only_favourite_cannot_be_replaced(subscriber, lapsed_favourites):
    replacement = {**lapsed_favourites[-1], "routeUpdatedAt": create_timestamp(minutes=1)}

    assert get_error(subscriber.put_favourite(replacement)) == (403, "favourite_read_only")
