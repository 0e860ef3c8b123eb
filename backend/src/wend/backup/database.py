"""What a backup needs from a database system."""

from contextlib import AbstractContextManager
from pathlib import Path
from typing import Protocol

# These run on a database of any revision, so that a backup can precede an upgrade.
SELECT_FILE_KEYS = "SELECT points_key FROM recordings"
SELECT_REVISION = "SELECT version_num FROM alembic_version"
SELECT_DELETED_ACCOUNTS = "SELECT user_id_hash FROM deleted_accounts"


class Database(Protocol):
    """The live database. A snapshot of it is one file, named `snapshot_name`."""

    url: str
    snapshot_name: str

    def read_column(self, query: str) -> set[str]:
        """Return the values of a one-column `query`, or raise `BackupError`."""

    def write_snapshot(self, snapshot_path: Path) -> set[str]:
        """Copy the database without blocking writers. Return the file keys that the copy holds."""

    def verify_snapshot(self, snapshot_path: Path) -> str:
        """Return the snapshot's schema revision, or raise `BackupError` if it is damaged."""

    def is_in_use(self) -> bool:
        """Return whether another process is connected."""

    def replace_with(self, snapshot_path: Path, kept_path: Path) -> AbstractContextManager[str]:
        """Load a snapshot and yield its URL. The previous database is kept at `kept_path`.

        If the block raises, the previous database is live again.
        """
