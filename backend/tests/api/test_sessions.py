from dataclasses import replace

import jwt
import pytest

from tests.api.support.helpers import get_error, run_concurrently, sign_out


def test_access_token_expires_after_fifteen_minutes(walker, clock):
    clock.advance(minutes=15)

    assert get_error(walker.get("/me")) == (401, "unauthorized")


def test_refresh_replaces_an_expired_access_token(walker, clock):
    clock.advance(days=89)

    assert walker.use_tokens(walker.refresh_tokens()).get("/me").status_code == 200


def test_refresh_token_expires_after_ninety_days(walker, clock):
    clock.advance(days=90)

    assert get_error(walker.refresh_tokens()) == (401, "unauthorized")


def test_refresh_can_be_retried_after_lost_responses(walker):
    walker.refresh_tokens()
    walker.refresh_tokens()

    refreshed = walker.use_tokens(walker.refresh_tokens())

    assert refreshed.refresh_tokens().status_code == 200


def test_concurrent_refreshes_all_succeed(walker):
    responses = run_concurrently(lambda client: client.refresh_tokens(), [walker] * 6)

    assert [response.status_code for response in responses] == [200] * 6


def test_reuse_of_a_superseded_refresh_token_ends_the_session(walker):
    second = walker.use_tokens(walker.refresh_tokens())
    third = walker.use_tokens(second.refresh_tokens())

    assert get_error(walker.refresh_tokens()) == (401, "unauthorized")
    assert third.get("/me").status_code == 401


def test_tokens_are_not_interchangeable(walker):
    tokens = walker.tokens
    swapped = replace(
        walker,
        tokens={"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]},
    )

    assert swapped.get("/me").status_code == 401
    assert swapped.refresh_tokens().status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_rejected(walker, key, algorithm):
    claims = jwt.decode(walker.tokens["accessToken"], options={"verify_signature": False})
    forged = replace(walker, tokens={"accessToken": jwt.encode(claims, key, algorithm)})

    assert get_error(forged.get("/me")) == (401, "unauthorized")


def test_sign_out_ends_both_tokens(walker):
    assert sign_out(walker).status_code == 204

    assert walker.get("/me").status_code == 401
    assert get_error(walker.refresh_tokens()) == (401, "unauthorized")


def test_sign_out_can_be_repeated(walker):
    sign_out(walker)

    assert sign_out(walker).status_code == 204


def test_sign_out_keeps_other_devices_signed_in(anonymous_client, walker):
    other_device = anonymous_client.sign_in("walker@example.com")

    sign_out(walker)

    assert other_device.get("/me").status_code == 200


def test_sign_in_beyond_the_session_limit_ends_the_oldest_session(
    anonymous_client, clock, monkeypatch
):
    monkeypatch.setattr("wend.auth.sessions.MAX_SESSION_COUNT", 2)
    devices = []
    for _ in range(3):
        devices.append(anonymous_client.sign_in("walker@example.com"))
        clock.advance(seconds=1)

    assert [device.get("/me").status_code for device in devices] == [401, 200, 200]
