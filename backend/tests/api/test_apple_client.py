from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, request

from tests.api.support.helpers import serve_app
from wend.services.apple import AppleSettings, HttpAppleTokenClient
from wend.services.identity import InvalidIdentityTokenError, ProviderUnavailableError

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
SETTINGS = AppleSettings(
    client_id="app.wend",
    team_id="TEAM",
    key_id="KEY",
    private_key=PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()),
)


@pytest.fixture
def apple():
    """A local server that records the last request and gives `response`."""
    apple = SimpleNamespace(response={"refresh_token": "refresh"})
    app = Flask(__name__)

    @app.post("/<path:path>")
    def record_request(path):
        apple.path, apple.form = path, request.form.to_dict()
        return apple.response

    with serve_app(app) as origin:
        apple.client = HttpAppleTokenClient(SETTINGS, origin)
        yield apple


def test_exchange_code_returns_the_refresh_token(apple):
    assert apple.client.exchange_code("code") == "refresh"
    assert (apple.path, apple.form["grant_type"], apple.form["code"]) == (
        "auth/token",
        "authorization_code",
        "code",
    )


def test_revoke_token_posts_the_token(apple):
    apple.response = ""

    apple.client.revoke_token("refresh")

    assert (apple.path, apple.form["token"]) == ("auth/revoke", "refresh")


def test_client_secret_is_signed_with_the_teams_key(apple):
    apple.client.exchange_code("code")

    secret = jwt.decode_complete(
        apple.form["client_secret"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        issuer="TEAM",
    )
    assert (secret["header"]["kid"], secret["payload"]["sub"]) == ("KEY", "app.wend")


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (({"error": "invalid_grant"}, 400), InvalidIdentityTokenError),
        (({"error": "invalid_client"}, 400), ProviderUnavailableError),
        (("Bad Request", 400), ProviderUnavailableError),
        (("", 503), ProviderUnavailableError),
    ],
)
def test_failure_is_classified(apple, response, expected_error):
    apple.response = response

    with pytest.raises(expected_error):
        apple.client.exchange_code("code")
