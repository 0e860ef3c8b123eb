"""Stand-ins for Apple and Google."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from wend.services.identity import (
    ISSUERS,
    IdentityVerifier,
    NativeProvider,
    ProviderConfig,
    hash_nonce,
)

CLIENT_ID = "wend-dev"
KEY_ID = "dev"
TOKEN_LIFETIME_SECONDS = 600


class DevIdentityProvider:
    """Issues identity tokens for any address, signed with a key made for this process."""

    def __init__(self) -> None:
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwt.Key.load(private_key, "RS256")
        self.public_jwk = {
            **RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True),
            "kid": KEY_ID,
        }

    def create_verifier(self) -> IdentityVerifier:
        return IdentityVerifier(dict.fromkeys(NativeProvider, ProviderConfig([CLIENT_ID], self)))

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK:
        return jwt.PyJWK(self.public_jwk)

    def issue_token(
        self, provider: NativeProvider, email: str, nonce: str | None, /, **overrides: object
    ) -> str:
        """Return a token that vouches for `email`. An override of None removes that claim."""
        claims = {
            "iss": ISSUERS[provider][0],
            "aud": CLIENT_ID,
            "sub": f"{provider}:{email}",
            "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
            "email": email,
            "email_verified": True,
            "hd": email.partition("@")[2],
            "nonce": nonce and hash_nonce(nonce),
            **overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(present_claims, self._signing_key, headers={"kid": KEY_ID})


class DevAppleTokenClient:
    """An `AppleTokenClient` that accepts every code and records revocations."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def exchange_code(self, authorization_code: str) -> str:
        return f"refresh:{authorization_code}"

    def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
