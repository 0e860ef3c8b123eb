import io
import logging

import pytest

from tests.api.support.factories import create_recording
from wend.core.logs import RedactingFormatter


@pytest.fixture
def log_stream(caplog):
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter())
    caplog.set_level(logging.INFO, "wend")
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


def test_log_line_has_the_request_id_of_the_response(anonymous_client, log_stream):
    request_id = anonymous_client.get("/health").headers["X-Request-Id"]

    assert f"[{request_id}] wend.core.logs: GET /health 200" in log_stream.getvalue()


def test_requests_log_no_personal_data(anonymous_client, inbox, log_stream):
    client = anonymous_client.sign_in("ada@example.com")
    client.get("/geocode?q=Kaivokatu&lat=60.1699&lon=24.9445")
    client.put_recording(create_recording())
    client.get("/ada@example.com")

    log = log_stream.getvalue()
    code = inbox.codes_by_email["ada@example.com"]
    assert "GET /geocode 200" in log
    for secret in ("ada@", f" {code}", "Kaivokatu", "60.1699", *client.tokens.values()):
        assert secret not in log


def test_unhandled_error_is_logged_by_type_and_location_only(walker, storage, log_stream):
    secret = "60.1699"

    def raise_nested_error():
        raise ValueError(secret) from KeyError(secret)

    storage.after_write = raise_nested_error

    response = walker.put_recording(create_recording())

    log = log_stream.getvalue()
    assert response.json == {"code": "internal_error", "message": "Internal Server Error"}
    assert all(text in log for text in ("ValueError", "KeyError", "in raise_nested_error"))
    assert secret not in log


def test_query_string_in_a_librarys_message_is_redacted(log_stream):
    logging.getLogger("library").error("Error handling request %s", "/geocode?q=a b&lat=60.1")

    assert log_stream.getvalue().endswith("/geocode?[redacted]\n")
