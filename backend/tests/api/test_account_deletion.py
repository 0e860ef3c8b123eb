from dataclasses import replace

import pytest
from sqlalchemy import delete

from benchmarks.api.processes import find_free_port
from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_note,
    create_preferences,
    create_receipt,
    create_recording,
)
from tests.api.support.helpers import (
    count_rows,
    get_error,
    run_concurrently,
    run_task,
)
from wend.auth.tasks import revoke_apple_tokens
from wend.core.database import db
from wend.files.tasks import purge_files
from wend.services.identity import NativeProvider, ProviderUnavailableError
from wend.users.models import UserRow

EMAIL = "ada@example.com"


@pytest.fixture
def apple_user(anonymous_client, identity_provider):
    body = {
        "provider": "apple",
        "idToken": identity_provider.issue_token(NativeProvider.APPLE, EMAIL, "nonce"),
        "nonce": "nonce",
        "authorizationCode": "code",
    }
    return anonymous_client.use_tokens(anonymous_client.post("/auth/native", body))


def test_deletion_removes_every_row_and_file(app, apple_user, storage):
    recording = create_recording()
    apple_user.request_code(EMAIL)
    apple_user.submit_receipt(create_receipt())
    apple_user.put("/me/preferences", create_preferences())
    apple_user.post("/routes/generate", create_generation_request())
    apple_user.put_favourite(create_favourite())
    apple_user.put_recording({**recording, "notes": [create_note(recording)]})
    apple_user.delete_item("favourites", create_favourite())
    unused_tables = set(db.metadata.tables) - set(count_rows(app))
    assert unused_tables == {"apple_revocations", "deleted_accounts", "file_deletions"}

    assert apple_user.delete("/me").status_code == 204

    assert count_rows(app) == {"deleted_accounts": 1}
    assert storage.files == {}


def test_deletion_ends_the_tokens_of_every_device(anonymous_client, walker):
    other_device = anonymous_client.sign_in("walker@example.com")

    walker.delete("/me")

    for device in (walker, other_device):
        assert get_error(device.get("/me")) == (401, "unauthorized")
        assert get_error(device.refresh_tokens()) == (401, "account_deleted")


def test_account_missing_after_a_restore_is_not_reported_as_deleted(app, walker):
    with app.app_context():
        db.session.execute(delete(UserRow))
        db.session.commit()

    assert get_error(walker.refresh_tokens()) == (401, "unauthorized")


def test_same_address_gets_a_new_empty_account(anonymous_client, walker):
    walker.put_favourite(create_favourite())
    walker.delete("/me")

    assert anonymous_client.sign_in("walker@example.com").list_items("favourites") == []


def test_deletion_revokes_the_apple_token_once(app, apple_user, apple_client):
    apple_user.delete("/me")
    run_task(app, revoke_apple_tokens)

    assert apple_client.revoked_tokens == ["refresh:code"]


def test_apple_outage_delays_the_revocation(app, apple_user, apple_client, monkeypatch):
    def fail_revocation(_token):
        raise ProviderUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(apple_client, "revoke_token", fail_revocation)
        assert apple_user.delete("/me").status_code == 204

    run_task(app, revoke_apple_tokens)

    assert apple_client.revoked_tokens == ["refresh:code"]


def test_purge_retries_after_a_storage_failure(walker, storage):
    walker.put_recording(create_recording())
    storage.failure_count = 2

    walker.delete("/me")

    assert storage.files == {}


def test_upload_that_overlaps_the_deletion_leaves_no_file(app, walker, storage, clock):
    def delete_account_before_the_file_arrives():
        files = dict(storage.files)
        run_concurrently(walker.delete, ["/me"])
        storage.files.update(files)

    storage.after_write = delete_account_before_the_file_arrives
    assert walker.put_recording(create_recording()).status_code == 401
    clock.advance(hours=1)

    run_task(app, purge_files)

    assert storage.files == {}


class TestWithoutBroker:
    @pytest.fixture
    def config(self, config):
        return replace(config, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    def test_purge_waits_for_the_periodic_run(self, app, walker, storage):
        walker.put_recording(create_recording())

        assert walker.delete("/me").status_code == 204
        assert len(storage.files) == 1

        run_task(app, purge_files)
        assert storage.files == {}
