import pytest

from tests.api.support.factories import (
    create_favourite,
    create_preferences,
    create_receipt,
    create_recording,
)
from tests.api.support.helpers import list_event_names, run_task, sign_out
from wend.subscriptions.tasks import announce_lapses


@pytest.mark.parametrize("auth", [None, {}, {"token": "forged"}, {"token": 1}, {"token": "\ud800"}])
def test_connection_without_a_valid_token_is_rejected(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_connection_with_an_expired_token_is_rejected(walker, clock):
    clock.advance(minutes=15)

    assert not walker.connect_socket().is_connected()


@pytest.mark.parametrize(
    ("write", "expected_event"),
    [
        (lambda client: client.put_favourite(create_favourite()), "sync"),
        (lambda client: client.put_recording(create_recording()), "sync"),
        (lambda client: client.delete_item("favourites", create_favourite()), "sync"),
        (lambda client: client.delete_item("recordings", create_recording()), "sync"),
        (lambda client: client.put("/me/preferences", create_preferences()), "sync"),
        (lambda client: client.submit_receipt(create_receipt()), "user"),
        (lambda client: client.delete("/me"), "user"),
    ],
)
def test_write_reaches_the_users_other_device(anonymous_client, walker, write, expected_event):
    socket_client = anonymous_client.sign_in("walker@example.com").connect_socket()

    write(walker)

    assert list_event_names(socket_client) == [expected_event]


def test_connection_receives_no_event_after_its_sign_out(anonymous_client, walker):
    other_device = anonymous_client.sign_in("walker@example.com")
    socket_client = other_device.connect_socket()
    sign_out(other_device)

    walker.put_favourite(create_favourite())

    assert list_event_names(socket_client) == []


def test_event_of_a_user_without_sessions_reaches_no_other_user(app, walker, subscriber, clock):
    socket_client = walker.connect_socket()
    sign_out(subscriber)
    clock.advance(days=30, hours=-1, minutes=1)

    run_task(app, announce_lapses)

    assert list_event_names(socket_client) == []


def test_repeated_write_sends_no_event(walker):
    favourite = create_favourite()
    walker.put_favourite(favourite)
    socket_client = walker.connect_socket()

    walker.put_favourite(favourite)

    assert list_event_names(socket_client) == []


def test_repeated_receipt_sends_no_event(subscriber):
    socket_client = subscriber.connect_socket()

    subscriber.submit_receipt(create_receipt())

    assert list_event_names(socket_client) == []


@pytest.mark.parametrize(
    ("minutes_after_end", "expected_events"), [(-1, []), (1, ["user"]), (60, [])]
)
def test_lapse_is_announced_just_after_the_period_ends(
    app, subscriber, clock, minutes_after_end, expected_events
):
    socket_client = subscriber.connect_socket()
    clock.advance(days=30, hours=-1, minutes=minutes_after_end)

    run_task(app, announce_lapses)

    assert list_event_names(socket_client) == expected_events


def test_user_has_at_most_ten_connections(walker):
    socket_clients = [walker.connect_socket() for _ in range(11)]

    assert [client.is_connected() for client in socket_clients] == [True] * 10 + [False]


def test_connections_of_one_user_do_not_limit_another(walker, subscriber):
    for _ in range(11):
        walker.connect_socket()

    assert subscriber.connect_socket().is_connected()


def test_closed_connection_no_longer_counts(walker):
    socket_clients = [walker.connect_socket() for _ in range(10)]

    socket_clients[0].disconnect()

    assert walker.connect_socket().is_connected()


def test_connections_of_one_client_are_limited_across_users(walker, subscriber, monkeypatch):
    monkeypatch.setattr("wend.auth.sockets.MAX_CLIENT_SOCKET_COUNT", 1)
    walker.connect_socket()

    assert not subscriber.connect_socket().is_connected()


def test_polling_transport_is_rejected(anonymous_client):
    assert anonymous_client.get("/socket.io/?EIO=4&transport=polling").status_code == 400
