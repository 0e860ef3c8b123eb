"""Writes a backup while the server runs."""

from dataclasses import dataclass
from pathlib import Path

from wend.backup.database import SELECT_FILE_KEYS, Database
from wend.backup.errors import BackupError
from wend.backup.files import download_files, get_file_path
from wend.backup.manifest import Manifest, compute_checksums, write_manifest
from wend.services.container import read_system_clock
from wend.services.storage import FileStorage


@dataclass(frozen=True)
class BackupResult:
    """`missing_file_count` counts the recordings whose file the storage has lost."""

    file_count: int
    missing_file_count: int


def create_backup(database: Database, storage: FileStorage, directory: Path) -> BackupResult:
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    if any(directory.iterdir()):
        raise BackupError(f"{directory} is not empty. Each backup needs a new directory.")
    created_at = read_system_clock()
    snapshot_path = directory / database.snapshot_name
    # A file is stored before its row and never changes, so the snapshot decides what to copy.
    keys = database.write_snapshot(snapshot_path)
    database.verify_snapshot(snapshot_path)
    copied_keys = download_files(storage, keys, directory)
    deleted_keys = keys - copied_keys - database.read_column(SELECT_FILE_KEYS)

    paths = [snapshot_path, *(get_file_path(directory, key) for key in sorted(copied_keys))]
    manifest = Manifest(
        created_at=created_at,
        checksums=compute_checksums(directory, paths),
        deleted_file_keys=sorted(deleted_keys),
    )
    write_manifest(directory, manifest)
    return BackupResult(len(copied_keys), len(keys - copied_keys - deleted_keys))
