"""Limits the threads that large bodies occupy.

The proxy buffers bodies up to `PROXY_BUFFER_BYTES`. A larger one holds a thread for as long as its
client takes to send or read it, and parsing it takes many times its size in memory.
"""

from collections.abc import Callable, Iterable, Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager, nullcontext
from threading import Lock
from uuid import UUID

from flask import Flask, Response, current_app

from wend.core.errors import ErrorCode, RequestError

# Equal to the buffer size in deploy/Caddyfile.
PROXY_BUFFER_BYTES = 4 * 1024 * 1024
# Of the 8 threads of a gunicorn worker.
MAX_TRANSFER_COUNT = 3
MAX_USER_TRANSFER_COUNT = 2

_EXTENSION_KEY = "wend.large_transfers"


class _TransferSlots:
    """The large transfers in progress in one process."""

    def __init__(self, find_user_id: Callable[[], UUID | None]) -> None:
        self._find_user_id = find_user_id
        self._user_ids: list[UUID | None] = []
        self._lock = Lock()

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        user_id = self._find_user_id()
        with self._lock:
            is_user_at_limit = self._user_ids.count(user_id) >= MAX_USER_TRANSFER_COUNT
            if is_user_at_limit or len(self._user_ids) >= MAX_TRANSFER_COUNT:
                raise RequestError(
                    ErrorCode.RATE_LIMITED,
                    f"{len(self._user_ids)} large transfers are in progress.",
                )
            self._user_ids.append(user_id)
        try:
            yield
        finally:
            with self._lock:
                self._user_ids.remove(user_id)


def init_large_transfers(app: Flask, find_user_id: Callable[[], UUID | None]) -> None:
    app.extensions[_EXTENSION_KEY] = _TransferSlots(find_user_id)
    app.after_request(_limit_response)


def reserve_transfer(size_bytes: int | None) -> AbstractContextManager[None]:
    """Hold one of the process's slots, if `size_bytes` is unknown or beyond the proxy's buffer."""
    if size_bytes is not None and size_bytes < PROXY_BUFFER_BYTES:
        return nullcontext()
    slots: _TransferSlots = current_app.extensions[_EXTENSION_KEY]
    return slots.reserve_slot()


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
