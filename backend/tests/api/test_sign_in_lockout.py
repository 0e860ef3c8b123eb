"""Other clients can neither lock the owner of an address out nor guess without bound."""

import re
import time
from dataclasses import replace
from types import SimpleNamespace

import pytest

from tests.api.support.helpers import get_error

EMAIL = "ada@example.com"
OWNER = "192.0.2.1"
STRANGER = "198.51.100.1"


class RecordingEmailSender:
    def __init__(self):
        self.bodies = []

    def send_email(self, recipient, subject, body):
        self.bodies.append(body)


@pytest.fixture
def config(config):
    return replace(config, has_rate_limits=True, proxy_count=1)


@pytest.fixture
def inbox():
    return RecordingEmailSender()


def post_from(anonymous_client, client_address, path, body=None):
    return anonymous_client.post(path, body, headers={"X-Forwarded-For": client_address})


def request_email(anonymous_client, client_address):
    """Return the newest e-mail of the mailbox."""
    post_from(anonymous_client, client_address, "/auth/code", {"email": EMAIL})
    return anonymous_client.inbox.bodies[-1]


def extract_code(text):
    return re.search(r"\b\d{6}\b", text)[0]


def extract_link(text):
    return re.search(r"http://\S+", text)[0]


def verify_code(anonymous_client, client_address, code):
    return post_from(
        anonymous_client, client_address, "/auth/verify", {"email": EMAIL, "code": code}
    )


def guess_wrongly(anonymous_client, client_address, guess_count=6):
    for _ in range(guess_count):
        verify_code(anonymous_client, client_address, "0")


def use_up_daily_codes(anonymous_client):
    for index in range(30):
        request_email(anonymous_client, f"198.51.100.{index}")


def test_owner_signs_in_after_a_stranger_used_up_their_own_limits(anonymous_client):
    for _ in range(12):
        request_email(anonymous_client, STRANGER)
        guess_wrongly(anonymous_client, STRANGER)

    code = extract_code(request_email(anonymous_client, OWNER))

    assert verify_code(anonymous_client, OWNER, code).status_code == 200


def test_one_stranger_cannot_use_up_the_daily_codes(anonymous_client, monkeypatch):
    for hour in range(8):
        limiter_clock = SimpleNamespace(time=lambda hour=hour: time.time() + hour * 3_600)
        monkeypatch.setattr("limits.storage.memory.time", limiter_clock)
        for _ in range(5):
            request_email(anonymous_client, STRANGER)

    assert "Your Wend sign-in code is" in request_email(anonymous_client, OWNER)


def test_stranger_cannot_use_up_the_attempts_of_the_owners_code(anonymous_client):
    code = extract_code(request_email(anonymous_client, OWNER))
    guess_wrongly(anonymous_client, STRANGER)

    assert verify_code(anonymous_client, OWNER, code).status_code == 200


def test_stranger_cannot_replace_the_owners_code(anonymous_client):
    code = extract_code(request_email(anonymous_client, OWNER))
    request_email(anonymous_client, STRANGER)

    assert verify_code(anonymous_client, OWNER, code).status_code == 200


def test_code_works_after_the_phone_changes_networks(anonymous_client):
    code = extract_code(request_email(anonymous_client, OWNER))

    assert verify_code(anonymous_client, "192.0.2.2", code).status_code == 200


def test_other_clients_share_five_attempts_at_a_code(anonymous_client):
    code = extract_code(request_email(anonymous_client, OWNER))
    for index in range(5):
        guess_wrongly(anonymous_client, f"198.51.100.{index}", 1)

    assert get_error(verify_code(anonymous_client, "198.51.100.9", code)) == (
        429,
        "too_many_attempts",
    )


def test_address_gets_thirty_codes_and_then_one_link_however_many_clients_ask(
    anonymous_client, inbox
):
    for index in range(40):
        request_email(anonymous_client, f"198.51.100.{index}")

    assert ["http" in body for body in inbox.bodies] == [False] * 30 + [True]


def test_owner_signs_in_by_link_after_strangers_used_up_the_daily_codes(anonymous_client):
    use_up_daily_codes(anonymous_client)
    link = extract_link(request_email(anonymous_client, OWNER))
    code = extract_code(post_from(anonymous_client, "192.0.2.2", link).text)
    guess_wrongly(anonymous_client, STRANGER)

    assert verify_code(anonymous_client, OWNER, code).status_code == 200


def test_owner_signs_in_by_the_link_that_a_stranger_requested(anonymous_client):
    use_up_daily_codes(anonymous_client)
    request_email(anonymous_client, STRANGER)
    link = extract_link(request_email(anonymous_client, OWNER))
    code = extract_code(post_from(anonymous_client, OWNER, link).text)
    guess_wrongly(anonymous_client, STRANGER)

    assert verify_code(anonymous_client, OWNER, code).status_code == 200


def test_link_that_a_mail_scanner_follows_creates_no_code(anonymous_client, clock):
    use_up_daily_codes(anonymous_client)
    clock.advance(minutes=10)

    response = anonymous_client.get(extract_link(request_email(anonymous_client, STRANGER)))

    assert "Show my code" in response.text
    assert get_error(verify_code(anonymous_client, STRANGER, "0")) == (400, "code_expired")


def test_link_expires_after_thirty_minutes(anonymous_client, clock):
    use_up_daily_codes(anonymous_client)
    link = extract_link(request_email(anonymous_client, OWNER))
    clock.advance(minutes=31)

    assert post_from(anonymous_client, OWNER, link).status_code == 410


@pytest.mark.parametrize("token", ["", "forged", "ä"])
def test_link_with_an_invalid_token_is_rejected(anonymous_client, token):
    assert (
        anonymous_client.post("/auth/code-link", query_string={"token": token}).status_code == 410
    )
