"""Requests that overlap the deletion of their account."""

import pytest

from tests.api.support.helpers import run_concurrently
from wend.services.identity import NativeProvider

EMAIL = "ada@example.com"
ROUND_COUNT = 15


def overlap_with_deletion(client, send_request):
    """Return the response of `send_request`, sent while `client` deletes its account."""
    deletion, response = run_concurrently(
        lambda call: call(), [lambda: client.delete("/me"), send_request]
    )
    assert deletion.status_code == 204
    return response


def test_code_sign_in_succeeds_or_finds_its_code_deleted(anonymous_client):
    def run_round():
        client = anonymous_client.sign_in(EMAIL)
        code = anonymous_client.request_code(EMAIL)
        return overlap_with_deletion(client, lambda: anonymous_client.verify_code(EMAIL, code))

    assert {run_round().json.get("code") for _ in range(ROUND_COUNT)} <= {None, "code_incorrect"}


@pytest.mark.parametrize("is_linked", [True, False])
def test_native_sign_in_succeeds_or_is_rejected(anonymous_client, identity_provider, is_linked):
    def run_round(email):
        id_token = identity_provider.issue_token(NativeProvider.GOOGLE, email, None)
        body = {"provider": "google", "idToken": id_token}
        client = anonymous_client.sign_in(email)
        if is_linked:
            anonymous_client.post("/auth/native", body)
        return overlap_with_deletion(client, lambda: anonymous_client.post("/auth/native", body))

    responses = [run_round(f"{index}@example.com") for index in range(ROUND_COUNT)]

    assert {response.json.get("code") for response in responses} <= {None, "unauthorized"}


def test_refresh_succeeds_or_reports_the_deletion(anonymous_client):
    def run_round():
        client = anonymous_client.sign_in(EMAIL)
        return overlap_with_deletion(client, anonymous_client.sign_in(EMAIL).refresh_tokens)

    assert {run_round().json.get("code") for _ in range(ROUND_COUNT)} <= {None, "account_deleted"}
