from dataclasses import replace

import pytest
from flask import Flask
from jwt import PyJWKClient

from dev.identity import CLIENT_ID, DevIdentityProvider
from tests.api.support.helpers import count_rows, get_error, run_concurrently, serve_app
from wend.services.identity import IdentityVerifier, NativeProvider, ProviderConfig

EMAIL = "ada@example.com"
NONCE = "raw nonce"


@pytest.fixture
def key_set_server(identity_provider):
    app = Flask(__name__)
    app.add_url_rule("/keys", "keys", lambda: {"keys": [identity_provider.public_jwk]})
    with serve_app(app) as origin:
        yield origin


@pytest.fixture
def key_set_url(key_set_server):
    return f"{key_set_server}/keys"


@pytest.fixture
def services(services, key_set_url):
    config = ProviderConfig([CLIENT_ID], PyJWKClient(key_set_url))
    verifier = IdentityVerifier(dict.fromkeys(NativeProvider, config))
    return replace(services, identity_verifier=verifier)


@pytest.fixture
def sign_in(anonymous_client, identity_provider):
    def post_token(provider, sent_nonce=NONCE, issuer=identity_provider, **claims):
        id_token = issuer.issue_token(NativeProvider(provider), EMAIL, NONCE, **claims)
        body = {"provider": provider, "idToken": id_token, "nonce": sent_nonce}
        return anonymous_client.post("/auth/native", body)

    return post_token


def get_user_id(client):
    return client.get("/me").json["id"]


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_valid_token_signs_in(anonymous_client, sign_in, provider):
    assert anonymous_client.use_tokens(sign_in(provider)).get("/me").json["email"] == EMAIL


def test_google_has_two_issuer_spellings(sign_in):
    assert sign_in("google", iss="accounts.google.com").status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://accounts.google.com"},
        {"aud": "another.app"},
        {"exp": 1_000},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"email": None},
        {"sent_nonce": "another nonce"},
        {"sent_nonce": None, "nonce": None},
    ],
    ids=str,
)
def test_apple_token_with_a_bad_claim_is_rejected(sign_in, claims):
    assert get_error(sign_in("apple", **claims)) == (400, "native_token_invalid")


def test_token_signed_with_another_key_is_rejected(sign_in):
    response = sign_in("google", issuer=DevIdentityProvider())

    assert get_error(response) == (400, "native_token_invalid")


def test_malformed_token_is_rejected(anonymous_client):
    response = anonymous_client.post(
        "/auth/native", {"provider": "google", "idToken": "not.a.token"}
    )

    assert get_error(response) == (400, "native_token_invalid")


def test_account_is_keyed_by_subject_not_by_email(anonymous_client, sign_in):
    first = anonymous_client.use_tokens(sign_in("apple"))
    second = anonymous_client.use_tokens(sign_in("apple", email="changed@example.com"))

    assert get_user_id(second) == get_user_id(first)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "true", "email": "Ada@Example.com"}),
        ("google", {"email": EMAIL, "hd": "example.com"}),
        ("google", {"email": "ada@gmail.com", "hd": None}),
    ],
)
def test_verified_email_links_to_the_existing_account(anonymous_client, sign_in, provider, claims):
    existing = anonymous_client.sign_in(claims["email"])

    assert get_user_id(anonymous_client.use_tokens(sign_in(provider, **claims))) == get_user_id(
        existing
    )


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("google", {"email_verified": False}),
        ("google", {"hd": None}),
    ],
)
def test_unverified_email_does_not_link_to_the_existing_account(
    anonymous_client, sign_in, provider, claims
):
    existing = anonymous_client.sign_in(EMAIL)

    assert get_user_id(anonymous_client.use_tokens(sign_in(provider, **claims))) != get_user_id(
        existing
    )


def test_unverified_email_does_not_capture_the_owners_later_sign_in(anonymous_client, sign_in):
    unverified = anonymous_client.use_tokens(sign_in("google", hd=None))

    assert get_user_id(anonymous_client.sign_in(EMAIL)) != get_user_id(unverified)


def test_concurrent_first_sign_ins_create_one_account(app, sign_in):
    responses = run_concurrently(lambda provider: sign_in(provider, hd=None), ["google"] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert count_rows(app)["users"] == 1


class TestWithoutKeySet:
    @pytest.fixture
    def key_set_url(self, key_set_server):
        return f"{key_set_server}/missing"

    def test_outage_is_reported(self, sign_in):
        assert get_error(sign_in("google")) == (503, "provider_unavailable")
