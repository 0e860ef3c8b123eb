from datetime import datetime

from flask import request
from pydantic import ValidationError

from wend.core.errors import ErrorCode, RequestError
from wend.sync.schemas import DeletionQuery


def read_deletion_time(query: DeletionQuery) -> datetime | None:
    """Return a DELETE's `updatedAt`, from its query or else from its JSON body.

    A deletion without one always wins, so ignoring the body would erase a newer version.
    """
    if query.updated_at is not None or not request.get_data():
        return query.updated_at
    try:
        return DeletionQuery.model_validate(request.get_json(force=True)).updated_at
    except ValidationError as error:
        message = "The body must be an object whose updatedAt is an ISO 8601 time with an offset."
        raise RequestError(ErrorCode.VALIDATION_FAILED, message) from error
