"""The response header by which a phone corrects the times of its edits."""

from flask import Response

from wend.core.schemas import format_timestamp
from wend.services.container import get_current_time

SERVER_TIME_HEADER = "Server-Time"


def add_server_time_header(response: Response) -> Response:
    response.headers[SERVER_TIME_HEADER] = format_timestamp(get_current_time())
    return response
