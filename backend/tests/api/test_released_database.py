"""A database of revision 0001 opens whole.

Version 1.0.0 of the server wrote `fixtures/released_server.sql`. The JSON file beside it holds that
server's stored files and its responses.
"""

import json
import sqlite3
from base64 import b64decode
from contextlib import closing
from dataclasses import replace
from pathlib import Path

import pytest
from sqlalchemy import select

from tests.api.support.helpers import run_task
from wend.core.database import db
from wend.migration import upgrade_database
from wend.recordings.models import RecordingRow
from wend.retention.tasks import delete_unused_routes
from wend.routes.models import RouteRow

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
RELEASED = json.loads((FIXTURES_DIRECTORY / "released_server.json").read_bytes())


@pytest.fixture
def database_url(tmp_path):
    path = tmp_path / "wend.sqlite3"
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript((FIXTURES_DIRECTORY / "released_server.sql").read_text("utf-8"))
    upgrade_database(f"sqlite:///{path}")
    return f"sqlite:///{path}"


@pytest.fixture
def walker(anonymous_client, storage):
    storage.files.update({key: b64decode(content) for key, content in RELEASED["files"].items()})
    return replace(anonymous_client, tokens=RELEASED["tokens"])


def remove_added_fields(value, released_value):
    if isinstance(released_value, dict):
        return {key: remove_added_fields(value[key], item) for key, item in released_value.items()}
    if isinstance(released_value, list):
        return [remove_added_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


@pytest.mark.parametrize("path", RELEASED["responses"])
def test_response_keeps_every_released_value(walker, path):
    expected_body = RELEASED["responses"][path]

    assert remove_added_fields(walker.get(path).json, expected_body) == expected_body


def test_each_setting_takes_the_time_of_the_preferences(walker):
    preferences = walker.get("/me/preferences").json

    assert set(preferences["settingUpdatedAt"].values()) == {preferences["updatedAt"]}


def test_session_can_be_refreshed(walker):
    assert walker.refresh_tokens().status_code == 200


def test_address_signs_in_to_its_account(anonymous_client):
    user = anonymous_client.sign_in("walker@example.com").get("/me").json

    assert user["id"] == RELEASED["responses"]["/me"]["id"]


def test_pending_code_works(anonymous_client):
    assert (
        anonymous_client.verify_code("pending@example.com", RELEASED["pendingCode"]).status_code
        == 200
    )


def test_deleted_account_is_still_reported(anonymous_client):
    user_ids = [RELEASED["deletedUserId"]]

    response = anonymous_client.post("/auth/deleted-accounts", {"userIds": user_ids})

    assert response.json["deletedUserIds"] == user_ids


def test_stored_notes_count_in_the_quota(app):
    with app.app_context():
        assert db.session.scalar(select(RecordingRow.notes_bytes)) == 514


def test_unsaved_route_is_erased_thirty_days_after_its_creation(app, clock):
    clock.advance(days=30)

    run_task(app, delete_unused_routes)

    with app.app_context():
        erased_signatures = db.session.scalars(select(RouteRow.signature).filter_by(document=""))
        assert erased_signatures.all() == [RELEASED["unsavedSignature"]]
