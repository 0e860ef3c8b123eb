import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from click.testing import CliRunner
from flask_migrate import downgrade
from sqlalchemy import make_url, text

from tests.api.support.databases import create_database
from tests.api.support.factories import create_favourite, create_recording
from tests.api.support.helpers import count_rows, get_error, sign_out
from wend.backup.commands import open_database
from wend.backup.creation import create_backup
from wend.backup.database import SELECT_FILE_KEYS
from wend.backup.errors import BackupError
from wend.backup.restoration import Restorer
from wend.cli import cli
from wend.core.database import db
from wend.migration import create_migration_app
from wend.services.storage import StorageError

EMAIL = "walker@example.com"


@pytest.fixture
def database_url(tmp_path):
    with create_database(tmp_path) as url:
        yield url


@pytest.fixture
def sqlite_path(database_url):
    if not database_url.startswith("sqlite"):
        pytest.skip("needs SQLite")
    return Path(make_url(database_url).database)


@pytest.fixture
def database(database_url):
    return open_database(database_url)


@pytest.fixture
def recording(walker):
    recording = create_recording()
    walker.put_recording(recording)
    return recording


@pytest.fixture
def backup_directory(database, storage, recording, tmp_path):
    create_backup(database, storage, tmp_path / "backup")
    return tmp_path / "backup"


@pytest.fixture
def restorer(database, services, config, tmp_path):
    return Restorer(
        database=database,
        services=services,
        secret_key=config.secret_key,
        kept_directory=tmp_path / "replaced",
    )


@pytest.fixture
def restore_backup(app, restorer):
    def restore_backup(directory, **options):
        close_connections(app)
        return restorer.restore_backup(directory, **options)

    return restore_backup


def close_connections(app):
    with app.app_context():
        db.engine.dispose()


def list_recording_ids(client):
    return [item["id"] for item in client.list_items("recordings")]


def test_restore_returns_a_deleted_recording_with_its_points(
    anonymous_client, walker, recording, backup_directory, restore_backup
):
    walker.delete_item("recordings", recording)

    restore_backup(backup_directory)

    response = anonymous_client.sign_in(EMAIL).get(f"/recordings/{recording['id']}")
    assert response.json["points"] == recording["points"]


def test_cursor_from_after_the_backup_sees_writes_after_the_restore(
    anonymous_client, walker, backup_directory, restore_backup
):
    for _ in range(3):
        walker.put_favourite(create_favourite())
    page = walker.get("/favourites").json

    restore_backup(backup_directory)

    walker = anonymous_client.sign_in(EMAIL)
    favourite = walker.put_favourite(create_favourite()).json
    assert walker.list_items("favourites", page["nextCursor"]) == [favourite]
    assert walker.get("/favourites").json["epoch"] != page["epoch"]


def test_session_that_ended_after_the_backup_stays_ended(walker, backup_directory, restore_backup):
    sign_out(walker)

    restore_backup(backup_directory)

    assert get_error(walker.refresh_tokens()) == (401, "unauthorized")


def test_account_deleted_after_the_backup_stays_deleted(
    walker, storage, backup_directory, restore_backup
):
    walker.delete("/me")

    restore_backup(backup_directory)

    assert get_error(walker.refresh_tokens()) == (401, "account_deleted")
    assert storage.files == {}


def test_account_created_after_the_backup_gets_its_user_id_again(
    anonymous_client, backup_directory, restore_backup
):
    user_id = anonymous_client.sign_in("ada@example.com").get("/me").json["id"]

    restore_backup(backup_directory)

    assert anonymous_client.sign_in("ada@example.com").get("/me").json["id"] == user_id


def test_orphaned_files_move_from_the_storage_to_the_kept_directory(
    anonymous_client, storage, restorer, backup_directory, restore_backup
):
    expected_files = dict(storage.files)
    anonymous_client.sign_in("ada@example.com").put_recording(create_recording())
    (orphan_key,) = storage.files.keys() - expected_files.keys()

    restore_backup(backup_directory)

    assert storage.files == expected_files
    assert (restorer.kept_directory / "files" / orphan_key).is_file()


def test_kept_directory_undoes_the_restore(
    app, anonymous_client, walker, restorer, backup_directory, restore_backup, tmp_path
):
    later_recording = create_recording()
    walker.put_recording(later_recording)
    restore_backup(backup_directory)
    undo_directory = restorer.kept_directory.rename(tmp_path / "undo")

    restore_backup(undo_directory, has_manifest=False)

    response = anonymous_client.sign_in(EMAIL).get(f"/recordings/{later_recording['id']}")
    assert response.json["points"] == later_recording["points"]


def truncate_file(path):
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])


def find_snapshot(directory):
    return next(directory.glob("wend.*"))


def find_points_file(directory):
    return next(directory.rglob("*.gz"))


@pytest.mark.parametrize(
    ("damage_backup", "expected_message"),
    [
        (shutil.rmtree, "absent or was interrupted"),
        (lambda path: (path / "manifest.json").unlink(), "absent or was interrupted"),
        (lambda path: truncate_file(path / "manifest.json"), "is damaged"),
        (lambda path: find_snapshot(path).unlink(), "is missing"),
        (lambda path: truncate_file(find_snapshot(path)), "is damaged"),
        (lambda path: find_points_file(path).unlink(), "is missing"),
        (lambda path: truncate_file(find_points_file(path)), "is damaged"),
    ],
)
def test_restore_from_a_damaged_backup_changes_nothing(
    app, walker, storage, backup_directory, restore_backup, damage_backup, expected_message
):
    walker.put_recording(create_recording())
    expected_state = count_rows(app), dict(storage.files)
    damage_backup(backup_directory)

    with pytest.raises(BackupError, match=expected_message):
        restore_backup(backup_directory)

    assert (count_rows(app), storage.files) == expected_state


@pytest.mark.parametrize("damage_snapshot", [truncate_file, lambda path: path.write_bytes(b"")])
def test_damaged_snapshot_is_rejected_without_a_manifest(
    walker, recording, backup_directory, restore_backup, damage_snapshot
):
    damage_snapshot(find_snapshot(backup_directory))

    with pytest.raises(BackupError):
        restore_backup(backup_directory, has_manifest=False)

    assert list_recording_ids(walker) == [recording["id"]]


def test_backup_of_a_newer_schema_is_rejected(app, database, storage, restore_backup, tmp_path):
    with app.app_context():
        db.session.execute(text("UPDATE alembic_version SET version_num = '9999'"))
        db.session.commit()
    create_backup(database, storage, tmp_path / "backup")

    with pytest.raises(BackupError, match="unknown schema revision '9999'"):
        restore_backup(tmp_path / "backup")


def test_backup_of_an_older_schema_is_migrated(
    anonymous_client, database, storage, recording, restore_backup, tmp_path
):
    with create_migration_app(database.url).app_context():
        downgrade(revision="0001")
        db.engine.dispose()
    create_backup(database, storage, tmp_path / "backup")

    restore_backup(tmp_path / "backup")

    assert list_recording_ids(anonymous_client.sign_in(EMAIL)) == [recording["id"]]


def test_restore_is_rejected_while_the_server_is_connected(restorer, backup_directory):
    with pytest.raises(BackupError, match="in use"):
        restorer.restore_backup(backup_directory)


def test_storage_failure_during_a_restore_keeps_the_live_database(
    walker, storage, backup_directory, restore_backup, monkeypatch
):
    def fail_write(_key, _content):
        raise StorageError

    walker.put_recording(create_recording())
    expected_ids = list_recording_ids(walker)
    monkeypatch.setattr(storage, "write_file", fail_write)

    with pytest.raises(StorageError):
        restore_backup(backup_directory)

    assert list_recording_ids(walker) == expected_ids


@pytest.mark.parametrize("destroy_database", [Path.unlink, lambda path: path.write_text("x" * 999)])
def test_restore_replaces_a_destroyed_database(
    app,
    anonymous_client,
    sqlite_path,
    recording,
    backup_directory,
    restore_backup,
    destroy_database,
):
    close_connections(app)
    destroy_database(sqlite_path)

    restore_backup(backup_directory)

    assert list_recording_ids(anonymous_client.sign_in(EMAIL)) == [recording["id"]]


def test_failed_backup_is_not_marked_complete(database, storage, recording, tmp_path):
    storage.failure_count = 1

    with pytest.raises(StorageError):
        create_backup(database, storage, tmp_path / "backup")

    assert not (tmp_path / "backup" / "manifest.json").exists()


def test_backup_into_a_used_directory_is_rejected(database, storage, backup_directory):
    with pytest.raises(BackupError, match="not empty"):
        create_backup(database, storage, backup_directory)


def test_backup_of_a_missing_database_is_rejected(storage, tmp_path):
    database = open_database(f"sqlite:///{tmp_path / 'missing.sqlite3'}")

    with pytest.raises(BackupError, match="unable to open"):
        create_backup(database, storage, tmp_path / "backup")


def test_backup_does_not_wait_for_a_writer(database, storage, sqlite_path, recording, tmp_path):
    with closing(sqlite3.connect(sqlite_path)) as writer:
        writer.execute("DELETE FROM recordings")

        create_backup(database, storage, tmp_path / "backup")

    snapshot = open_database(f"sqlite:///{tmp_path / 'backup' / 'wend.sqlite3'}")
    assert snapshot.read_column(SELECT_FILE_KEYS) == storage.files.keys()


def test_recording_deleted_during_the_backup_is_not_restored(
    anonymous_client, walker, database, storage, recording, restore_backup, tmp_path, monkeypatch
):
    def read_after_deletion(key):
        monkeypatch.undo()
        walker.delete_item("recordings", recording)
        return storage.read_file(key)

    monkeypatch.setattr(storage, "read_file", read_after_deletion)
    create_backup(database, storage, tmp_path / "backup")

    restore_backup(tmp_path / "backup")

    assert list_recording_ids(anonymous_client.sign_in(EMAIL)) == []


def test_restore_requests_the_points_of_a_lost_file(
    anonymous_client, database, storage, recording, restore_backup, tmp_path
):
    storage.files.clear()
    create_backup(database, storage, tmp_path / "backup")

    restore_backup(tmp_path / "backup")

    assert anonymous_client.sign_in(EMAIL).list_items("recordings")[0]["needsPoints"]


def test_restore_command_fails_for_a_missing_directory(tmp_path):
    result = CliRunner().invoke(cli, ["restore", str(tmp_path / "missing")])

    assert (result.exit_code, "does not exist" in result.output) == (2, True)
