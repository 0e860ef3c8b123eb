"""Other clients can neither lock the owner of an address out nor guess without bound."""

import re
from dataclasses import replace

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


def post_from(guest, client_address, path, body=None):
    return guest.post(path, body, headers={"X-Forwarded-For": client_address})


def request_email(guest, client_address):
    """Return the newest e-mail of the mailbox."""
    post_from(guest, client_address, "/auth/code", {"email": EMAIL})
    return guest.inbox.bodies[-1]


def extract_code(text):
    return re.search(r"\b\d{6}\b", text)[0]


def extract_link(text):
    return re.search(r"http://\S+", text)[0]


def verify_code(guest, client_address, code):
    return post_from(guest, client_address, "/auth/verify", {"email": EMAIL, "code": code})


def guess_wrongly(guest, client_address, guess_count=6):
    for _ in range(guess_count):
        verify_code(guest, client_address, "0")


def use_up_daily_codes(guest):
    for index in range(30):
        request_email(guest, f"198.51.100.{index}")


def test_owner_signs_in_after_a_stranger_used_up_their_own_limits(guest):
    for _ in range(12):
        request_email(guest, STRANGER)
        guess_wrongly(guest, STRANGER)

    code = extract_code(request_email(guest, OWNER))

    assert verify_code(guest, OWNER, code).status_code == 200


def test_stranger_cannot_use_up_the_attempts_of_the_owners_code(guest):
    code = extract_code(request_email(guest, OWNER))
    guess_wrongly(guest, STRANGER)

    assert verify_code(guest, OWNER, code).status_code == 200


def test_stranger_cannot_replace_the_owners_code(guest):
    code = extract_code(request_email(guest, OWNER))
    request_email(guest, STRANGER)

    assert verify_code(guest, OWNER, code).status_code == 200


def test_code_works_after_the_phone_changes_networks(guest):
    code = extract_code(request_email(guest, OWNER))

    assert verify_code(guest, "192.0.2.2", code).status_code == 200


def test_other_clients_share_five_attempts_at_a_code(guest):
    code = extract_code(request_email(guest, OWNER))
    for index in range(5):
        guess_wrongly(guest, f"198.51.100.{index}", 1)

    assert get_error(verify_code(guest, "198.51.100.9", code)) == (429, "too_many_attempts")


def test_address_gets_thirty_codes_and_then_one_link_however_many_clients_ask(guest, inbox):
    for index in range(40):
        request_email(guest, f"198.51.100.{index}")

    assert ["http" in body for body in inbox.bodies] == [False] * 30 + [True]


def test_owner_signs_in_by_link_after_strangers_used_up_the_daily_codes(guest):
    use_up_daily_codes(guest)
    link = extract_link(request_email(guest, OWNER))
    code = extract_code(post_from(guest, "192.0.2.2", link).text)
    guess_wrongly(guest, STRANGER)

    assert verify_code(guest, OWNER, code).status_code == 200


def test_owner_signs_in_by_the_link_that_a_stranger_requested(guest):
    use_up_daily_codes(guest)
    request_email(guest, STRANGER)
    link = extract_link(request_email(guest, OWNER))
    code = extract_code(post_from(guest, OWNER, link).text)
    guess_wrongly(guest, STRANGER)

    assert verify_code(guest, OWNER, code).status_code == 200


def test_link_that_a_mail_scanner_follows_creates_no_code(guest, clock):
    use_up_daily_codes(guest)
    clock.advance(minutes=10)

    response = guest.get(extract_link(request_email(guest, STRANGER)))

    assert "Show my code" in response.text
    assert get_error(verify_code(guest, STRANGER, "0")) == (400, "code_expired")


def test_link_expires_after_thirty_minutes(guest, clock):
    use_up_daily_codes(guest)
    link = extract_link(request_email(guest, OWNER))
    clock.advance(minutes=31)

    assert post_from(guest, OWNER, link).status_code == 410


@pytest.mark.parametrize("token", ["", "forged", "ä"])
def test_link_with_an_invalid_token_is_rejected(guest, token):
    assert guest.post("/auth/code-link", query_string={"token": token}).status_code == 410
