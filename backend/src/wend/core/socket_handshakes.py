"""Closes Socket.IO connections that do not authenticate. Each connection holds a thread."""

import socket
from collections.abc import Iterable
from contextlib import suppress
from threading import Lock, Timer
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from wend.core.rate_limits import convert_address_to_key

# The app may renew its token first, which it allows 10 s.
AUTHENTICATION_TIMEOUT_SECONDS = 10.0
MAX_HANDSHAKE_COUNT = 200
MAX_CLIENT_HANDSHAKE_COUNT = 50

_SOCKET_PATH_PREFIX = "/socket.io/"
_TIMER_KEY = "wend.authentication_timer"


class HandshakeLimiter:
    """WSGI middleware. Over a limit it closes the oldest handshake, so a new one always starts."""

    def __init__(self, application: WSGIApplication) -> None:
        self._application = application
        self._lock = Lock()
        self._environs_by_timer: dict[Timer, WSGIEnvironment] = {}

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(_SOCKET_PATH_PREFIX):
            return self._application(environ, start_response)
        timer = Timer(AUTHENTICATION_TIMEOUT_SECONDS, close_connection, [environ])
        timer.daemon = True
        environ[_TIMER_KEY] = timer
        timer.start()
        self._add_handshake(timer, environ)
        try:
            return self._application(environ, start_response)
        finally:
            timer.cancel()

    def _add_handshake(self, timer: Timer, environ: WSGIEnvironment) -> None:
        client_key = convert_address_to_key(environ["REMOTE_ADDR"])
        with self._lock:
            pending = {
                other_timer: other_environ
                for other_timer, other_environ in self._environs_by_timer.items()
                if not other_timer.finished.is_set()
            }
            client_timers = [
                other_timer
                for other_timer, other_environ in pending.items()
                if convert_address_to_key(other_environ["REMOTE_ADDR"]) == client_key
            ]
            if len(client_timers) >= MAX_CLIENT_HANDSHAKE_COUNT:
                close_connection(pending.pop(client_timers[0]))
            elif len(pending) >= MAX_HANDSHAKE_COUNT:
                close_connection(pending.pop(next(iter(pending))))
            self._environs_by_timer = {**pending, timer: environ}


def complete_handshake(environ: WSGIEnvironment) -> None:
    """Exempt the connection of `environ` from the timeout and the limits."""
    if timer := environ.get(_TIMER_KEY):
        timer.cancel()


def close_connection(environ: WSGIEnvironment) -> None:
    """Shut the TCP connection down. A client could ignore a WebSocket close frame."""
    if connection := environ.get("gunicorn.socket") or environ.get("werkzeug.socket"):
        with suppress(OSError):
            connection.shutdown(socket.SHUT_RDWR)
