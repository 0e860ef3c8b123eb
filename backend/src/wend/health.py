"""The liveness endpoint for proxies and monitors."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from wend.core.database import db
from wend.core.schemas import Schema
from wend.users.models import UserRow

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Report that the server and its database respond."""
    db.session.execute(select(UserRow.id).limit(1))
    return Health(status="ok")
