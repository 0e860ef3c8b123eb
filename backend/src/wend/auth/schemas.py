from typing import Annotated
from uuid import UUID

from pydantic import Field

from wend.core.schemas import Schema, Text, Token
from wend.services.identity import NativeProvider


class CodeRequest(Schema):
    email: Annotated[str, Field(max_length=320, json_schema_extra={"format": "email"})]


class CodeVerification(CodeRequest):
    code: Annotated[Text, Field(max_length=32)]


class NativeSignInRequest(Schema):
    provider: NativeProvider
    id_token: Token
    nonce: Token | None = Field(
        default=None,
        description="Required for Apple: the raw value whose SHA-256 hex digest is in the token.",
    )
    authorization_code: Token | None = Field(
        default=None, description="Apple only: lets account deletion revoke the sign-in."
    )


class RefreshRequest(Schema):
    refresh_token: Token


class SessionTokens(Schema):
    access_token: str
    refresh_token: str


class DeletedAccountsRequest(Schema):
    user_ids: Annotated[list[UUID], Field(max_length=50)]


class DeletedAccounts(Schema):
    """An account that a restore from backup has lost is not listed."""

    deleted_user_ids: list[UUID]
