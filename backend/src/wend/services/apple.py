"""The token endpoints of Sign in with Apple."""

import time
from typing import Protocol

import jwt
import requests
from pydantic import BaseModel, SecretStr, field_validator

from wend.services.identity import InvalidIdentityTokenError, ProviderUnavailableError

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300
REQUEST_TIMEOUT_SECONDS = 4


class AppleTokenClient(Protocol):
    """Both methods raise `ProviderUnavailableError` when Apple gives no usable answer."""

    def exchange_code(self, authorization_code: str) -> str:
        """Return the code's refresh token, or raise `InvalidIdentityTokenError`."""

    def revoke_token(self, refresh_token: str) -> None: ...


class AppleSettings(BaseModel):
    client_id: str
    team_id: str
    key_id: str
    private_key: SecretStr

    @field_validator("private_key")
    @classmethod
    def check_private_key(cls, private_key: SecretStr) -> SecretStr:
        try:
            jwt.Key.load(private_key.get_secret_value(), "ES256")
        except jwt.InvalidKeyError as error:
            raise ValueError("private_key must be the text of Apple's .p8 file") from error
        return private_key


class HttpAppleTokenClient:
    def __init__(self, settings: AppleSettings, origin: str = APPLE_ORIGIN) -> None:
        self._settings = settings
        self._origin = origin

    def exchange_code(self, authorization_code: str) -> str:
        response = self._post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        refresh_token: str = response.json()["refresh_token"]
        return refresh_token

    def revoke_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, path: str, **fields: str) -> requests.Response:
        fields.update(client_id=self._settings.client_id, client_secret=self._sign_client_secret())
        try:
            response = requests.post(self._origin + path, fields, timeout=REQUEST_TIMEOUT_SECONDS)
            if response.status_code == 400 and response.json().get("error") == "invalid_grant":
                raise InvalidIdentityTokenError("Apple rejected the grant as expired or used")
            response.raise_for_status()
        except requests.RequestException as error:
            raise ProviderUnavailableError(f"Apple's {path} failed") from error
        return response

    def _sign_client_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.team_id,
            "sub": self._settings.client_id,
            "aud": APPLE_ORIGIN,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        private_key = jwt.Key.load(self._settings.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, private_key, headers={"kid": self._settings.key_id})
