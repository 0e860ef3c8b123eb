"""A recording's points, kept as gzipped JSON in the file storage."""

import gzip
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from pydantic import TypeAdapter

from wend.core.errors import ErrorCode, RequestError
from wend.files.service import write_provisional_file
from wend.recordings.schemas import RecordingPointInput
from wend.services.container import get_services
from wend.services.storage import MissingFileError, StorageError

COMPRESSION_LEVEL = 3
# Of a typical walk.
COMPRESSION_RATIO = 4

_points_adapter = TypeAdapter(list[RecordingPointInput])

logger = logging.getLogger(__name__)


def write_points(user_id: UUID, points: list[RecordingPointInput]) -> tuple[str, int]:
    """Store `points` as a provisional file, and return its key and its size in bytes."""
    content = gzip.compress(_points_adapter.dump_json(points, by_alias=True), COMPRESSION_LEVEL)
    with _translate_storage_errors():
        return write_provisional_file(user_id, ".points.json.gz", content), len(content)


def is_file_stored(key: str) -> bool:
    with _translate_storage_errors():
        try:
            get_services().file_storage.read_file(key)
        except MissingFileError:
            return False
    return True


def read_points(key: str) -> bytes:
    """Return the points as a JSON array. They were validated when they were written.

    Raises:
        MissingFileError: The file storage has no file under `key`.
    """
    with _translate_storage_errors():
        content = get_services().file_storage.read_file(key)
    return gzip.decompress(content)


@contextmanager
def _translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except MissingFileError:
        raise
    except StorageError as error:
        logger.exception("The file storage failed")
        raise RequestError(
            ErrorCode.STORAGE_UNAVAILABLE, "The file storage is unavailable."
        ) from error
