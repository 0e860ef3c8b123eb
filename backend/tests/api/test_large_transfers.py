from contextlib import ExitStack

import pytest

from tests.api.support.factories import create_points, create_recording
from tests.api.support.helpers import get_error
from wend.core import large_transfers
from wend.core.large_transfers import (
    MAX_TRANSFER_COUNT,
    MAX_USER_TRANSFER_COUNT,
    PROXY_BUFFER_BYTES,
)
from wend.settings import BACKEND_DIRECTORY


@pytest.fixture(autouse=True)
def small_proxy_buffer(monkeypatch):
    monkeypatch.setattr(large_transfers, "PROXY_BUFFER_BYTES", 2_000)


def store_large_recording(client):
    recording = create_recording(points=create_points(100))
    client.put_recording(recording)
    return f"/recordings/{recording['id']}"


@pytest.fixture
def large_path(walker):
    return store_large_recording(walker)


@pytest.fixture
def unread_responses(walker, large_path):
    with ExitStack() as responses:
        for _ in range(MAX_USER_TRANSFER_COUNT):
            responses.enter_context(walker.get(large_path))
        yield responses


def test_large_download_is_rejected_while_the_slots_are_taken(walker, large_path, unread_responses):
    assert get_error(walker.get(large_path)) == (429, "rate_limited")


def test_large_upload_is_rejected_while_the_slots_are_taken(walker, unread_responses):
    response = walker.put_recording(create_recording(points=create_points(100)))

    assert get_error(response) == (429, "rate_limited")


def test_one_user_cannot_take_every_slot(subscriber, unread_responses):
    response = subscriber.put_recording(create_recording(points=create_points(100)))

    assert response.status_code == 200


def test_large_upload_is_rejected_while_other_users_hold_every_slot(
    anonymous_client, subscriber, unread_responses
):
    unread_responses.enter_context(subscriber.get(store_large_recording(subscriber)))
    client = anonymous_client.sign_in("third@example.com")

    response = client.put_recording(create_recording(points=create_points(100)))

    assert get_error(response) == (429, "rate_limited")


def test_rejected_download_does_not_read_the_file(walker, storage, unread_responses, large_path):
    storage.failure_count = 1

    assert get_error(walker.get(large_path)) == (429, "rate_limited")


def test_small_upload_needs_no_slot(walker, unread_responses):
    assert walker.put_recording(create_recording()).status_code == 200


def test_abandoned_response_frees_its_slot(walker, large_path, unread_responses):
    unread_responses.close()

    assert walker.get(large_path).status_code == 200


def test_completed_response_frees_its_slot(walker, large_path):
    bodies = [walker.get(large_path).json for _ in range(MAX_TRANSFER_COUNT + 1)]

    assert all("points" in body for body in bodies)


def test_proxy_buffers_the_size_that_the_server_assumes():
    caddyfile = (BACKEND_DIRECTORY / "deploy" / "Caddyfile").read_text()

    assert f"request_buffers {PROXY_BUFFER_BYTES // 2**20}MiB" in caddyfile
