import subprocess
import sys

import pytest

from tests.api.support.factories import create_receipt
from wend.production import create_production_services
from wend.services.identity import InvalidIdentityTokenError, NativeProvider
from wend.settings import BACKEND_DIRECTORY, load_settings

ENVIRONMENT = {
    "WEND_SECRET_KEY": "k" * 32,
    "WEND_REDIS_URL": "redis://127.0.0.1:1/0",
    "WEND_SMTP__HOST": "127.0.0.1",
    "WEND_SMTP__SENDER": "hello@example.com",
    "WEND_S3__BUCKET": "wend",
    "WEND_S3__ACCESS_KEY_ID": "1234",
    "WEND_S3__SECRET_ACCESS_KEY": "test",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setenv("WEND_S3__ENDPOINT_URL", "http://127.0.0.1:1")
    monkeypatch.setenv("WEND_DATA_DIRECTORY", str(tmp_path))
    monkeypatch.delenv("DATABASE_URL", raising=False)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_start_is_rejected_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_gunicorn_exits_without_its_secret_key(monkeypatch):
    monkeypatch.delenv("WEND_SECRET_KEY")
    command = [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0", "--workers", "1"]

    result = subprocess.run(command, cwd=BACKEND_DIRECTORY, capture_output=True, timeout=60)

    assert result.returncode == 1
    assert b"WEND_SECRET_KEY" in result.stderr


def test_short_secret_key_is_rejected_without_printing_it(monkeypatch):
    monkeypatch.setenv("WEND_SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="WEND_SECRET_KEY") as error:
        load_settings()

    assert "hunter2" not in str(error.value)


def test_database_defaults_to_sqlite_in_the_data_directory(tmp_path):
    assert load_settings().get_database_url() == f"sqlite:///{tmp_path.resolve()}/wend.sqlite3"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_database_url_takes_a_postgresql_address(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://wend@127.0.0.1/wend")

    assert load_settings().get_database_url() == "postgresql://wend@127.0.0.1/wend"


def test_google_client_ids_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("WEND_GOOGLE_CLIENT_IDS", "first, second")

    assert load_settings().google_client_ids == ["first", "second"]


def test_receipt_of_the_dev_store_is_rejected():
    verifier = create_production_services(load_settings()).purchase_verifier

    assert verifier.verify_receipt(create_receipt()) is None


@pytest.mark.parametrize("provider", NativeProvider)
def test_provider_that_is_not_configured_is_rejected(provider):
    verifier = create_production_services(load_settings()).identity_verifier

    with pytest.raises(InvalidIdentityTokenError, match="not configured"):
        verifier.verify_token(provider, "token", "nonce")


def test_product_has_no_dev_endpoints(anonymous_client):
    assert anonymous_client.get("/dev/inbox?email=walker@example.com").status_code == 404


def test_product_allows_no_browser_origin(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_socket_libraries_log_no_exception_message():
    script = """
import logging
from wend.production import create_production_app

create_production_app()
for name in ("engineio.server", "socketio.server"):
    logging.getLogger(name).error("Handler failed", exc_info=ValueError("60.1699"))
"""

    result = subprocess.run([sys.executable, "-c", script], capture_output=True, timeout=60)

    assert result.stderr.count(b"Handler failed") == 2
    assert b"60.1699" not in result.stderr
