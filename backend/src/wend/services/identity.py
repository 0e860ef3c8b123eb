"""Verification of Apple and Google identity tokens."""

import hashlib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol

import jwt

CLOCK_SKEW_SECONDS = 60


class NativeProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


ISSUERS = {
    NativeProvider.APPLE: ["https://appleid.apple.com"],
    NativeProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_URLS = {
    NativeProvider.APPLE: "https://appleid.apple.com/auth/keys",
    NativeProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}


class InvalidIdentityTokenError(Exception):
    """The token is malformed, forged, expired or meant for another app."""


class ProviderUnavailableError(Exception):
    """Apple or Google did not answer."""


class KeySource(Protocol):
    """The part of `jwt.PyJWKClient` that verification needs."""

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...


@dataclass(frozen=True)
class ProviderConfig:
    client_ids: Sequence[str]
    key_source: KeySource


@dataclass(frozen=True)
class VerifiedIdentity:
    """`is_email_verified` means that the provider is authoritative for `email`."""

    subject: str
    email: str | None
    is_email_verified: bool


@dataclass(frozen=True)
class IdentityVerifier:
    """Accepts tokens of the configured `providers` only."""

    providers: Mapping[NativeProvider, ProviderConfig]

    def verify_token(
        self, provider: NativeProvider, id_token: str, nonce: str | None
    ) -> VerifiedIdentity:
        claims = self._decode_token(provider, id_token)
        if provider is NativeProvider.APPLE and (
            nonce is None or claims.get("nonce") != hash_nonce(nonce)
        ):
            raise InvalidIdentityTokenError("nonce does not match the token's nonce claim")
        return VerifiedIdentity(
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_verified=_is_email_verified(provider, claims),
        )

    def _decode_token(self, provider: NativeProvider, id_token: str) -> dict[str, Any]:
        config = self.providers.get(provider)
        if config is None:
            raise InvalidIdentityTokenError(f"provider {provider} is not configured")
        try:
            return jwt.decode(
                id_token,
                config.key_source.get_signing_key_from_jwt(id_token),
                algorithms=["RS256"],
                audience=config.client_ids,
                issuer=ISSUERS[provider],
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ProviderUnavailableError(f"the key set of {provider} is unreachable") from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(str(error)) from error


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


def _is_email_verified(provider: NativeProvider, claims: Mapping[str, Any]) -> bool:
    # Apple sends this claim as a boolean or as a string.
    if claims.get("email_verified") not in (True, "true"):
        return False
    if provider is NativeProvider.GOOGLE:
        # Any other address may have changed owner since Google checked it.
        return "hd" in claims or claims.get("email", "").lower().endswith("@gmail.com")
    return True
