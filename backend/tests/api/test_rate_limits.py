from dataclasses import replace
from unittest.mock import patch

import pytest

from benchmarks.api.processes import find_free_port
from tests.api.support.helpers import get_error
from wend.services.email import EmailDeliveryError

POSITION = {"lat": 0, "lon": 0.001}
LINE = [[0, 0.001], [0, 0.002]]


@pytest.fixture
def config(config):
    return replace(config, has_rate_limits=True, proxy_count=1)


def request_code(anonymous_client, email, forwarded_for):
    return anonymous_client.post(
        "/auth/code", {"email": email}, headers={"X-Forwarded-For": forwarded_for}
    )


def test_one_client_gets_five_codes_for_an_address_whatever_its_spelling(anonymous_client):
    for _ in range(5):
        assert request_code(anonymous_client, "ada@example.com", "192.0.2.1").status_code == 204

    assert get_error(request_code(anonymous_client, " ADA@example.com", "192.0.2.1")) == (
        429,
        "rate_limited",
    )


@pytest.mark.parametrize(
    "forwarded_for",
    ["192.0.2.1", "2001:db8::{index}", "198.51.100.{index}, 192.0.2.1"],
    ids=["one address", "one IPv6 network", "a forged first hop"],
)
def test_codes_are_limited_per_client(anonymous_client, forwarded_for):
    statuses = [
        request_code(
            anonymous_client, f"{index}@example.com", forwarded_for.format(index=index)
        ).status_code
        for index in range(21)
    ]

    assert statuses == [204] * 20 + [429]


def test_limit_of_one_client_does_not_affect_another(anonymous_client):
    for index in range(21):
        request_code(anonymous_client, f"{index}@example.com", "192.0.2.1")

    assert request_code(anonymous_client, "ada@example.com", "192.0.2.2").status_code == 204


def test_limited_client_cannot_use_up_the_codes_of_an_address(anonymous_client):
    for index in range(20):
        request_code(anonymous_client, f"{index}@example.com", "192.0.2.1")
    for _ in range(5):
        request_code(anonymous_client, "ada@example.com", "192.0.2.1")

    assert request_code(anonymous_client, "ada@example.com", "192.0.2.2").status_code == 204


def test_codes_that_could_not_be_sent_are_not_counted(anonymous_client, inbox):
    with patch.object(inbox, "send_email", side_effect=EmailDeliveryError):
        for _ in range(5):
            request_code(anonymous_client, "ada@example.com", "192.0.2.1")

    assert request_code(anonymous_client, "ada@example.com", "192.0.2.1").status_code == 204


def test_requests_are_limited_per_address_before_their_codes_are_sent(anonymous_client, inbox):
    with patch.object(inbox, "send_email", side_effect=EmailDeliveryError):
        responses = [
            request_code(anonymous_client, "ada@example.com", "192.0.2.1") for _ in range(11)
        ]

    assert [response.status_code for response in responses] == [503] * 10 + [429]


def test_verifications_are_limited_per_client(anonymous_client):
    statuses = [
        anonymous_client.verify_code(f"{index}@example.com", "0").status_code for index in range(31)
    ]

    assert statuses == [400] * 30 + [429]


def test_invalid_body_is_rejected_before_its_address_is_counted(anonymous_client):
    assert get_error(anonymous_client.post("/auth/code", {"email": 1})) == (
        422,
        "validation_failed",
    )


def test_invalid_address_does_not_reset_the_limits(anonymous_client):
    for _ in range(5):
        request_code(anonymous_client, "ada@example.com", "192.0.2.1")
    request_code(anonymous_client, "invalid", "192.0.2.1")

    assert request_code(anonymous_client, "ada@example.com", "192.0.2.1").status_code == 429


class TestPathCalls:
    """The inputs lie outside every region, so each call ends at once."""

    @pytest.mark.parametrize(
        ("path", "body", "allowed_count"),
        [
            ("/routes/match", {"geometry": LINE}, 60),
            ("/routes/offline-map", {"geometry": LINE}, 60),
            ("/routes/direct", {"start": POSITION, "end": POSITION}, 300),
            ("/routes/return-path", {"position": POSITION, "geometry": LINE}, 300),
            ("/routes/backdrop", {"south": 0, "west": 0, "north": 0.01, "east": 0.01}, 300),
        ],
    )
    def test_calls_are_limited_per_minute(self, walker, path, body, allowed_count):
        statuses = [walker.post(path, body).status_code for _ in range(allowed_count + 1)]

        assert statuses.index(429) == allowed_count

    def test_limit_of_one_user_does_not_affect_another(self, walker, subscriber):
        for _ in range(61):
            walker.post("/routes/match", {"geometry": LINE})

        assert subscriber.post("/routes/match", {"geometry": LINE}).status_code != 429


class TestWithoutRedis:
    @pytest.fixture
    def config(self, config):
        return replace(config, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    def test_limits_still_apply(self, anonymous_client):
        responses = [
            request_code(anonymous_client, "ada@example.com", "192.0.2.1") for _ in range(6)
        ]

        assert [response.status_code for response in responses] == [204] * 5 + [429]
