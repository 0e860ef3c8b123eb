"""The file that marks a backup as complete and lists its checksums."""

import hashlib
import os
from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ValidationError

from wend.backup.errors import BackupError

MANIFEST_NAME = "manifest.json"
FILES_DIRECTORY_NAME = "files"


class Manifest(BaseModel):
    """The contents of `manifest.json`.

    Attributes:
        checksums: The SHA-256 digest of each file, by its path in the backup directory.
        deleted_file_keys: Files of the recordings that users deleted between the snapshot of the
            database and the copy of the files.
    """

    format_version: Literal[1] = 1
    created_at: datetime
    checksums: dict[str, str]
    deleted_file_keys: list[str]


def compute_checksums(directory: Path, paths: Iterable[Path]) -> dict[str, str]:
    return {path.relative_to(directory).as_posix(): _compute_checksum(path) for path in paths}


def write_manifest(directory: Path, manifest: Manifest) -> None:
    """Write the manifest atomically, after everything that it lists has reached the disk."""
    temporary_path = directory / f"{MANIFEST_NAME}.partial"
    temporary_path.write_text(manifest.model_dump_json(indent=2))
    os.sync()
    temporary_path.replace(directory / MANIFEST_NAME)
    os.sync()


def read_verified_manifest(directory: Path) -> Manifest:
    """Return the manifest, or raise `BackupError` unless every listed file has its checksum."""
    manifest_path = directory / MANIFEST_NAME
    if not manifest_path.is_file():
        raise BackupError(f"{manifest_path} is missing: the backup is absent or was interrupted.")
    try:
        manifest = Manifest.model_validate_json(manifest_path.read_bytes())
    except ValidationError as error:
        raise BackupError(f"{manifest_path} is damaged or from a newer version.") from error
    for name, checksum in manifest.checksums.items():
        path = directory / name
        if not path.is_file():
            raise BackupError(f"{path} is missing.")
        if _compute_checksum(path) != checksum:
            raise BackupError(f"{path} is damaged: its checksum differs from the manifest's.")
    return manifest


def _compute_checksum(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()
