"""Limits the threads that large bodies occupy.

The proxy buffers bodies up to `PROXY_BUFFER_BYTES`. A larger one holds a thread for as long as its
client takes to send or read it, and parsing it takes many times its size in memory.
"""

from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager
from threading import BoundedSemaphore

from flask import Flask, Response, current_app

from wend.core.errors import ErrorCode, RequestError

# Equal to the buffer size in deploy/Caddyfile.
PROXY_BUFFER_BYTES = 4 * 1024 * 1024
# Of the 8 threads of a gunicorn worker.
MAX_TRANSFER_COUNT = 3

_EXTENSION_KEY = "wend.large_transfers"


def init_large_transfers(app: Flask) -> None:
    app.extensions[_EXTENSION_KEY] = BoundedSemaphore(MAX_TRANSFER_COUNT)
    app.after_request(_limit_response)


@contextmanager
def reserve_transfer(size_bytes: int | None) -> Iterator[None]:
    """Hold one of the process's slots, if `size_bytes` is unknown or beyond the proxy's buffer."""
    if size_bytes is not None and size_bytes < PROXY_BUFFER_BYTES:
        yield
        return
    semaphore: BoundedSemaphore = current_app.extensions[_EXTENSION_KEY]
    if not semaphore.acquire(blocking=False):
        raise RequestError(
            ErrorCode.RATE_LIMITED, f"{MAX_TRANSFER_COUNT} large transfers are in progress."
        )
    try:
        yield
    finally:
        semaphore.release()


def _limit_response(response: Response) -> Response:
    if (response.content_length or 0) < PROXY_BUFFER_BYTES:
        return response
    reservation = ExitStack()
    try:
        reservation.enter_context(reserve_transfer(response.content_length))
    except RequestError as error:
        return current_app.make_response(current_app.handle_user_exception(error))
    response.response = _release_after(response.iter_encoded(), reservation)
    # The body of a response to HEAD is never read.
    response.call_on_close(reservation.close)
    return response


def _release_after(chunks: Iterable[bytes], reservation: ExitStack) -> Iterator[bytes]:
    with reservation:
        yield from chunks
