"""Replaces the live data with a backup."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from wend.backup import reconciliation
from wend.backup.database import SELECT_DELETED_ACCOUNTS, Database
from wend.backup.errors import BackupError
from wend.backup.files import download_files, get_file_path, upload_files
from wend.backup.manifest import read_verified_manifest
from wend.core.database import db
from wend.files.service import USER_KEY_PREFIX
from wend.files.tasks import purge_files
from wend.migration import create_migration_app, list_revisions, upgrade_database
from wend.services.container import SERVICES_EXTENSION_KEY, Services
from wend.services.storage import StorageError


@dataclass(frozen=True)
class RestoreResult:
    """What a restore did.

    Attributes:
        deleted_account_count: Accounts in the backup that have been deleted since. It is None if
            the replaced database was unreadable, in which case they are back.
        missing_file_count: Recordings whose file is in neither the backup nor the storage.
        orphan_count: Stored files that no restored recording references.
    """

    deleted_account_count: int | None
    missing_file_count: int
    orphan_count: int


@dataclass(frozen=True, kw_only=True)
class Restorer:
    """`kept_directory` receives the replaced database, and the files that only it references."""

    database: Database
    services: Services
    secret_key: str
    kept_directory: Path

    def restore_backup(self, directory: Path, *, has_manifest: bool = True) -> RestoreResult:
        """Change nothing unless the backup verifies. A later failure keeps the live database."""
        deleted_file_keys = self._verify_backup(directory, has_manifest)
        if self.database.is_in_use():
            raise BackupError("The database is in use. Stop gunicorn and Celery first.")
        stored_keys = set(self.services.file_storage.list_keys(USER_KEY_PREFIX))
        deletion_hashes = self._read_deletion_hashes()

        self.kept_directory.mkdir(mode=0o700, parents=True)
        name = self.database.snapshot_name
        with self.database.replace_with(directory / name, self.kept_directory / name) as staged_url:
            upgrade_database(staged_url)
            with self._open_database(staged_url):
                reconciliation.start_new_epoch()
                deleted_account_count = reconciliation.repeat_deletions(deletion_hashes or set())
                reconciliation.delete_recordings(deleted_file_keys)
                missing_keys, orphan_keys = self._restore_files(directory, stored_keys)
                db.session.commit()

        # The deletions are in the database, so the worker completes any that fail here.
        with self._open_database(self.database.url), suppress(StorageError):
            purge_files.run()
        return RestoreResult(
            deleted_account_count=None if deletion_hashes is None else deleted_account_count,
            missing_file_count=len(missing_keys),
            orphan_count=len(orphan_keys),
        )

    def _verify_backup(self, directory: Path, has_manifest: bool) -> list[str]:
        """Return the keys of the files that users deleted during the backup."""
        manifest = read_verified_manifest(directory) if has_manifest else None
        snapshot_path = directory / self.database.snapshot_name
        if not snapshot_path.is_file():
            raise BackupError(f"{snapshot_path} is missing. Is DATABASE_URL as it was at backup?")
        revision = self.database.verify_snapshot(snapshot_path)
        if revision not in list_revisions():
            raise BackupError(f"{snapshot_path} has the unknown schema revision {revision!r}.")
        return manifest.deleted_file_keys if manifest else []

    def _read_deletion_hashes(self) -> set[str] | None:
        try:
            return self.database.read_column(SELECT_DELETED_ACCOUNTS)
        except BackupError:
            return None

    def _restore_files(self, directory: Path, stored_keys: set[str]) -> tuple[set[str], set[str]]:
        """Return the keys of the missing files and of the orphaned ones."""
        storage = self.services.file_storage
        referenced_keys = reconciliation.list_file_keys()
        backed_up_keys = {key for key in referenced_keys if get_file_path(directory, key).is_file()}
        missing_keys = referenced_keys - backed_up_keys - stored_keys
        orphan_keys = stored_keys - referenced_keys
        download_files(storage, orphan_keys, self.kept_directory)
        upload_files(storage, backed_up_keys, directory)
        reconciliation.mark_missing_files(missing_keys)
        reconciliation.replace_file_deletions(orphan_keys)
        return missing_keys, orphan_keys

    @contextmanager
    def _open_database(self, url: str) -> Iterator[None]:
        app = create_migration_app(url)
        app.secret_key = self.secret_key
        app.extensions[SERVICES_EXTENSION_KEY] = self.services
        with app.app_context():
            try:
                yield
            finally:
                # Closing the last connection moves SQLite's log into the database file.
                db.session.close()
                db.engine.dispose()
