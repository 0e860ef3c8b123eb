"""Endpoints that only the dev backend has."""

from typing import Any

from apiflask import APIBlueprint

from dev.basemap import build_basemap
from dev.identity import DevIdentityProvider
from dev.inbox import DevInbox
from wend.auth.email_addresses import normalize_typed_email
from wend.auth.schemas import CodeRequest
from wend.core.errors import ErrorCode, RequestError
from wend.core.schemas import Schema
from wend.geocoding.schemas import Bounds as BoundsSchema
from wend.regions.models import Bounds
from wend.services.container import get_services
from wend.services.identity import NativeProvider


class NativeTokenRequest(Schema):
    provider: NativeProvider
    email: str
    nonce: str | None = None


class BasemapQuery(BoundsSchema):
    kinds: str | None = None  # comma-separated; every kind by default


def create_dev_blueprint(inbox: DevInbox, identity_provider: DevIdentityProvider) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/inbox")
    @blueprint.input(CodeRequest, location="query", arg_name="query")
    def get_latest_code(query: CodeRequest) -> dict[str, str]:
        code = inbox.codes_by_email.get(normalize_typed_email(query.email))
        if code is None:
            raise RequestError(ErrorCode.NOT_FOUND, f"No code was sent to {query.email}.")
        return {"code": code}

    @blueprint.post("/native-token")
    @blueprint.input(NativeTokenRequest, arg_name="body")
    def issue_native_token(body: NativeTokenRequest) -> dict[str, str]:
        email = normalize_typed_email(body.email)
        return {"idToken": identity_provider.issue_token(body.provider, email, body.nonce)}

    @blueprint.get("/basemap")
    @blueprint.input(BasemapQuery, location="query", arg_name="query")
    def get_basemap(query: BasemapQuery) -> dict[str, Any]:
        bounds = Bounds(south=query.south, west=query.west, north=query.north, east=query.east)
        kinds = query.kinds.split(",") if query.kinds else None
        return build_basemap(get_services().region_catalog, bounds, kinds)

    return blueprint
