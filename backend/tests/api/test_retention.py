from sqlalchemy import select

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_recording,
)
from tests.api.support.helpers import count_rows, run_task
from wend.core.database import db
from wend.retention.tasks import delete_expired_credentials, delete_unused_routes
from wend.routes.models import RouteRow


def generate_routes(client, route_count):
    body = create_generation_request(requestedKm=2)
    return [client.post("/routes/generate", body).json for _ in range(route_count)]


def list_route_ids(app):
    with app.app_context():
        return {str(route_id) for route_id in db.session.scalars(select(RouteRow.id))}


def test_expired_credentials_are_deleted(app, anonymous_client, walker, subscriber, clock):
    subscriber.delete("/me")
    anonymous_client.request_code("ada@example.com")
    clock.advance(days=90)

    run_task(app, delete_expired_credentials)

    assert count_rows(app) == {"users": 1, "deleted_accounts": 1}


def test_credentials_in_use_are_kept(app, anonymous_client, walker, clock):
    clock.advance(days=89)
    walker.sign_in_again()
    clock.advance(days=89)
    code = anonymous_client.request_code("ada@example.com")

    run_task(app, delete_expired_credentials)

    assert walker.refresh_tokens().status_code == 200
    assert anonymous_client.verify_code("ada@example.com", code).status_code == 200


def test_only_unreferenced_routes_outside_the_last_fifty_are_deleted(app, walker, subscriber):
    other_users_routes = generate_routes(subscriber, 1)
    unused, favourite, recorded, *last_fifty = generate_routes(walker, 53)
    walker.put_favourite(create_favourite(route=favourite))
    walker.put_recording(create_recording(routeId=recorded["id"]))
    subscriber.put_recording(create_recording(routeId=unused["id"]))

    run_task(app, delete_unused_routes)

    expected_routes = [favourite, recorded, *last_fifty, *other_users_routes]
    assert list_route_ids(app) == {route["id"] for route in expected_routes}


def test_uploaded_route_is_deleted_after_its_favourite(app, walker):
    kept, deleted = create_favourite(), create_favourite()
    walker.put_favourite(kept)
    walker.put_favourite(deleted)
    walker.delete_item("favourites", deleted)

    run_task(app, delete_unused_routes)

    assert list_route_ids(app) == {kept["route"]["id"]}


def list_route_contents(app):
    with app.app_context():
        query = select(RouteRow.signature, RouteRow.name, RouteRow.geometry, RouteRow.document)
        return [tuple(row) for row in db.session.execute(query)]


def test_unsaved_route_is_kept_whole_for_thirty_days(app, walker, clock):
    (route,) = generate_routes(walker, 1)
    clock.advance(days=29)

    run_task(app, delete_unused_routes)

    assert list_route_ids(app) == {route["id"]}


def test_unsaved_route_keeps_only_its_signature_after_thirty_days(app, walker, clock):
    (route,) = generate_routes(walker, 1)
    clock.advance(days=30)

    run_task(app, delete_unused_routes)

    assert list_route_contents(app) == [(route["signature"], None, b"", "")]


def test_route_of_a_deleted_favourite_keeps_only_its_signature(app, walker, clock):
    (route,) = generate_routes(walker, 1)
    walker.delete_item("favourites", walker.put_favourite(create_favourite(route=route)).json)
    clock.advance(days=30)

    run_task(app, delete_unused_routes)

    assert list_route_contents(app) == [(route["signature"], None, b"", "")]


def test_route_of_a_favourite_has_no_age_limit(app, walker, clock):
    (route,) = generate_routes(walker, 1)
    walker.put_favourite(create_favourite(route=route))
    clock.advance(days=60)
    walker.sign_in_again()

    run_task(app, delete_unused_routes)

    assert walker.list_items("favourites")[0]["route"] == route


def test_erased_route_can_still_be_saved_as_a_favourite(app, walker, clock):
    (route,) = generate_routes(walker, 1)
    clock.advance(days=30)
    walker.sign_in_again()
    run_task(app, delete_unused_routes)

    assert walker.put_favourite(create_favourite(route=route)).json["route"] == route


def test_generation_avoids_the_signature_of_an_erased_route(app, walker, clock):
    (erased_route,) = generate_routes(walker, 1)
    clock.advance(days=30)
    walker.sign_in_again()
    run_task(app, delete_unused_routes)

    assert generate_routes(walker, 1)[0]["signature"] != erased_route["signature"]


def test_every_task_has_a_periodic_run(app):
    celery = app.extensions["celery"]

    task_names = {name for name in celery.tasks if name.startswith("wend.")}

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} == task_names
