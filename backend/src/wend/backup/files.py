"""Copies between the file storage and the `files` directory of a backup."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from wend.backup.manifest import FILES_DIRECTORY_NAME
from wend.services.storage import FileStorage, MissingFileError

# Below the 10 connections that boto3 keeps open.
THREAD_COUNT = 8


def get_file_path(directory: Path, key: str) -> Path:
    return directory / FILES_DIRECTORY_NAME / key


def download_files(storage: FileStorage, keys: Iterable[str], directory: Path) -> set[str]:
    """Return the keys that were copied. The storage has no file for the others."""

    def download_file(key: str) -> str | None:
        try:
            content = storage.read_file(key)
        except MissingFileError:
            return None
        path = get_file_path(directory, key)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        return key

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return set(filter(None, executor.map(download_file, keys)))


def upload_files(storage: FileStorage, keys: Iterable[str], directory: Path) -> None:
    def upload_file(key: str) -> None:
        storage.write_file(key, get_file_path(directory, key).read_bytes())

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        list(executor.map(upload_file, keys))
