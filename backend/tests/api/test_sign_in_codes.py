import pytest
from sqlalchemy import select

from tests.api.support.helpers import count_rows, get_error, run_concurrently
from wend.auth.models import SignInCodeRow
from wend.core.database import db
from wend.services.email import EmailDeliveryError

EMAIL = "ada@example.com"


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_a_free_account(anonymous_client):
    user = anonymous_client.sign_in(EMAIL).get("/me").json

    assert user == {
        "id": user["id"],
        "email": EMAIL,
        "createdAt": "2026-06-01T12:00:00.000Z",
        "tier": "free",
        "subscriptionStatus": "none",
        "subscriptionPeriod": None,
        "currentPeriodEnd": None,
    }


def test_address_matches_whatever_its_case_or_surrounding_spaces(anonymous_client):
    user = anonymous_client.sign_in(EMAIL).get("/me").json

    assert anonymous_client.sign_in("  Ada@Example.COM\n").get("/me").json == user


def test_international_domain_is_delivered_in_ascii(anonymous_client, inbox):
    anonymous_client.post("/auth/code", {"email": "ada@Bücher.example.com"})

    assert list(inbox.codes_by_email) == ["ada@xn--bcher-kva.example.com"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@",
        "a b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
    ],
)
def test_invalid_address_is_rejected(anonymous_client, email):
    assert get_error(anonymous_client.post("/auth/code", {"email": email})) == (
        422,
        "invalid_email",
    )


def test_code_request_does_not_reveal_whether_an_account_exists(anonymous_client):
    anonymous_client.sign_in(EMAIL)

    known = anonymous_client.post("/auth/code", {"email": EMAIL})
    unknown = anonymous_client.post("/auth/code", {"email": "nobody@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_code_request_creates_no_account(app, anonymous_client):
    anonymous_client.request_code(EMAIL)

    assert count_rows(app) == {"sign_in_codes": 1}


def test_code_is_stored_as_a_hash_that_depends_on_the_server_key(app, anonymous_client):
    code = anonymous_client.request_code(EMAIL)
    with app.app_context():
        assert db.session.scalar(select(SignInCodeRow.code_hash)) != code

    app.secret_key = "another key, as whoever copies the database would have"

    assert get_error(anonymous_client.verify_code(EMAIL, code)) == (400, "code_incorrect")


def test_wrong_code_is_rejected(anonymous_client):
    wrong_code = create_wrong_code(anonymous_client.request_code(EMAIL))

    assert get_error(anonymous_client.verify_code(EMAIL, wrong_code)) == (400, "code_incorrect")


def test_code_of_another_address_is_rejected(anonymous_client):
    code = anonymous_client.request_code(EMAIL)

    assert get_error(anonymous_client.verify_code("eve@example.com", code)) == (
        400,
        "code_incorrect",
    )


def test_code_may_be_typed_with_spaces(anonymous_client):
    code = anonymous_client.request_code(EMAIL)

    assert anonymous_client.verify_code(EMAIL, f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_may_be_typed_in_arabic_digits(anonymous_client):
    code = anonymous_client.request_code(EMAIL).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert anonymous_client.verify_code(EMAIL, code).status_code == 200


def test_code_works_until_ten_minutes_have_passed(anonymous_client, clock):
    code = anonymous_client.request_code(EMAIL)
    clock.advance(minutes=9, seconds=59)

    assert anonymous_client.verify_code(EMAIL, code).status_code == 200


def test_code_expires_after_ten_minutes(anonymous_client, clock):
    code = anonymous_client.request_code(EMAIL)
    clock.advance(minutes=10)

    assert get_error(anonymous_client.verify_code(EMAIL, code)) == (400, "code_expired")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(anonymous_client, wrong_attempt_count, expected_status):
    code = anonymous_client.request_code(EMAIL)
    for _ in range(wrong_attempt_count):
        anonymous_client.verify_code(EMAIL, create_wrong_code(code))

    assert anonymous_client.verify_code(EMAIL, code).status_code == expected_status


def test_concurrent_attempts_are_limited_to_five(anonymous_client):
    wrong_code = create_wrong_code(anonymous_client.request_code(EMAIL))

    responses = run_concurrently(
        lambda code: anonymous_client.verify_code(EMAIL, code), [wrong_code] * 12
    )

    codes = sorted(response.json["code"] for response in responses)
    assert codes == ["code_incorrect"] * 5 + ["too_many_attempts"] * 7


def test_code_works_once_under_concurrent_requests(anonymous_client):
    code = anonymous_client.request_code(EMAIL)

    responses = run_concurrently(lambda code: anonymous_client.verify_code(EMAIL, code), [code] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_retry_after_a_lost_response_is_told_to_request_a_new_code(anonymous_client):
    code = anonymous_client.request_code(EMAIL)
    anonymous_client.verify_code(EMAIL, code)

    assert get_error(anonymous_client.verify_code(EMAIL, code)) == (400, "code_expired")


def test_new_code_works_after_the_attempts_are_used_up(anonymous_client):
    wrong_code = create_wrong_code(anonymous_client.request_code(EMAIL))
    for _ in range(5):
        anonymous_client.verify_code(EMAIL, wrong_code)

    assert (
        anonymous_client.verify_code(EMAIL, anonymous_client.request_code(EMAIL)).status_code == 200
    )


def test_failed_delivery_is_reported_and_keeps_the_previous_code(
    anonymous_client, inbox, monkeypatch
):
    def fail_delivery(*_arguments):
        raise EmailDeliveryError

    code = anonymous_client.request_code(EMAIL)
    monkeypatch.setattr(inbox, "send_email", fail_delivery)

    assert get_error(anonymous_client.post("/auth/code", {"email": EMAIL})) == (
        503,
        "email_unavailable",
    )
    assert anonymous_client.verify_code(EMAIL, code).status_code == 200


@pytest.mark.parametrize(
    "text",
    ["\u202aada@example.com\u202c", "ada@example.com \u200b", "ａｄａ＠example.com"],
    ids=["direction marks", "zero-width space", "full-width"],
)
def test_pasted_or_full_width_address_reaches_its_account(anonymous_client, inbox, text):
    expected_user = anonymous_client.sign_in("ada@example.com").get("/me").json
    anonymous_client.post("/auth/code", {"email": text})

    response = anonymous_client.verify_code(text, inbox.codes_by_email["ada@example.com"])

    assert anonymous_client.use_tokens(response).get("/me").json == expected_user


def test_address_with_an_encoded_word_is_rejected(anonymous_client):
    response = anonymous_client.post(
        "/auth/code", {"email": "=?utf-8?q?bob=40example.org=0A?=@example.com"}
    )

    assert get_error(response) == (422, "invalid_email")
