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

    def delete_files(self, key_prefix: str) -> None:
        for path in self._directory.glob(f"{key_prefix}*"):
            path.unlink(missing_ok=True)
