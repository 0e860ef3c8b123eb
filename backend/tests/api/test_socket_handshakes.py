"""Connections to a real server, since the limits act on TCP connections."""

from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from benchmarks.api.sockets import DISCONNECT_PACKET, RawSocket
from tests.api.support.factories import create_favourite
from tests.api.support.helpers import serve_app
from wend.core import socket_handshakes


@pytest.fixture
def open_socket(app):
    with serve_app(app) as origin, ExitStack() as connections:

        def open_socket():
            raw_socket = RawSocket(urlsplit(origin).port)
            connections.enter_context(raw_socket.connection)
            return raw_socket

        yield open_socket


def test_connection_that_does_not_authenticate_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(socket_handshakes, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    assert open_socket().receive_packet() is None


@pytest.mark.parametrize("limit_name", ["MAX_CLIENT_HANDSHAKE_COUNT", "MAX_HANDSHAKE_COUNT"])
def test_handshake_over_a_limit_closes_the_oldest(open_socket, walker, monkeypatch, limit_name):
    monkeypatch.setattr(socket_handshakes, "AUTHENTICATION_TIMEOUT_SECONDS", 600)
    monkeypatch.setattr(socket_handshakes, limit_name, 2)

    oldest, _, newest = open_socket(), open_socket(), open_socket()

    assert oldest.receive_packet() is None
    assert newest.authenticate(walker.tokens["accessToken"])


def test_authenticated_connection_is_exempt_from_the_limits(open_socket, walker, monkeypatch):
    monkeypatch.setattr(socket_handshakes, "MAX_HANDSHAKE_COUNT", 1)
    raw_socket = open_socket()
    raw_socket.authenticate(walker.tokens["accessToken"])
    open_socket()

    walker.put_favourite(create_favourite())

    assert raw_socket.receive_packet() == '42["sync"]'


def test_connection_that_leaves_the_namespace_is_closed(open_socket, walker):
    raw_socket = open_socket()
    raw_socket.authenticate(walker.tokens["accessToken"])

    raw_socket.send_packet(DISCONNECT_PACKET)

    assert raw_socket.receive_packet() is None
