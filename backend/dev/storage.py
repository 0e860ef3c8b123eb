from collections.abc import Iterator
from pathlib import Path

from wend.services.storage import MissingFileError


class DirectoryFileStorage:
    """A `FileStorage` in a local directory."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes:
        try:
            return (self._directory / key).read_bytes()
        except FileNotFoundError as error:
            raise MissingFileError(f"there is no file {key}") from error

    def list_keys(self, key_prefix: str) -> Iterator[str]:
        paths = filter(Path.is_file, self._directory.rglob("*"))
        keys = (path.relative_to(self._directory).as_posix() for path in paths)
        return (key for key in keys if key.startswith(key_prefix))

    def delete_files(self, key_prefix: str) -> None:
        for path in self._directory.glob(f"{key_prefix}*"):
            path.unlink(missing_ok=True)
