"""The API's one error format, and the handlers that produce it."""

from enum import StrEnum

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify

from wend.core.schemas import Schema


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    INVALID_EMAIL = "invalid_email"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXCEEDED = "quota_exceeded"
    EMAIL_UNAVAILABLE = "email_unavailable"
    NATIVE_TOKEN_INVALID = "native_token_invalid"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    DISTANCE_LIMIT_EXCEEDED = "distance_limit_exceeded"
    FAVOURITE_LIMIT_REACHED = "favourite_limit_reached"
    FAVOURITE_READ_ONLY = "favourite_read_only"
    NO_ROUTE_FOUND = "no_route_found"
    REGION_TOO_SMALL = "region_too_small"
    OUTSIDE_COVERAGE = "outside_coverage"
    NO_WALKABLE_WAY = "no_walkable_way"
    DISTANCE_TOO_SHORT = "distance_too_short"
    STOP_UNREACHABLE = "stop_unreachable"
    END_UNREACHABLE = "end_unreachable"
    NO_STEP_FREE_ROUTE = "no_step_free_route"
    RECEIPT_INVALID = "receipt_invalid"
    RECEIPT_IN_USE = "receipt_in_use"
    CLOCK_AHEAD = "clock_ahead"
    POINTS_REQUIRED = "points_required"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.QUOTA_EXCEEDED: 403,
    ErrorCode.EMAIL_UNAVAILABLE: 503,
    ErrorCode.NATIVE_TOKEN_INVALID: 400,
    ErrorCode.PROVIDER_UNAVAILABLE: 503,
    ErrorCode.DISTANCE_LIMIT_EXCEEDED: 403,
    ErrorCode.FAVOURITE_LIMIT_REACHED: 403,
    ErrorCode.FAVOURITE_READ_ONLY: 403,
    ErrorCode.NO_ROUTE_FOUND: 422,
    ErrorCode.REGION_TOO_SMALL: 422,
    ErrorCode.OUTSIDE_COVERAGE: 422,
    ErrorCode.NO_WALKABLE_WAY: 422,
    ErrorCode.DISTANCE_TOO_SHORT: 422,
    ErrorCode.STOP_UNREACHABLE: 422,
    ErrorCode.END_UNREACHABLE: 422,
    ErrorCode.NO_STEP_FREE_ROUTE: 422,
    ErrorCode.RECEIPT_INVALID: 400,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.CLOCK_AHEAD: 422,
    ErrorCode.POINTS_REQUIRED: 409,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INTERNAL_ERROR: 500,
}

_ERROR_CODE_BY_FRAMEWORK_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


ErrorDetails = dict[str, list[str] | int | float]


class ApiError(Schema):
    """`details` maps each invalid field's path to its messages, or a name to a number."""

    code: ErrorCode
    message: str
    details: ErrorDetails | None = None


class RequestError(Exception):
    """Ends the request with `code`, its status, `message` and `details`."""

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(RequestError, _handle_request_error)
    app.error_processor(_handle_framework_error)


def _handle_request_error(error: RequestError) -> tuple[Response, int]:
    body = ApiError(code=error.code, message=error.message, details=error.details)
    return jsonify(body.model_dump(exclude_none=True)), STATUS_BY_ERROR_CODE[error.code]


def _handle_framework_error(error: HTTPError) -> Response:
    # APIFlask groups field errors by location, and a request fails at its first location.
    field_errors = next(iter(error.detail.values()), None)
    body = ApiError(
        code=_ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED),
        message=error.message or "The request failed.",
        details=field_errors,
    )
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response
