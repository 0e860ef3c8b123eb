import os
import shutil
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from wend.backup.database import SELECT_FILE_KEYS, SELECT_REVISION
from wend.backup.errors import BackupError


class SqliteDatabase:
    """A `Database` in one SQLite file."""

    snapshot_name = "wend.sqlite3"

    def __init__(self, url: str) -> None:
        self.url = url
        self._path = Path(make_url(url).database or "")

    def read_column(self, query: str) -> set[str]:
        with _connect(self._path, "mode=rw") as connection:
            return {value for (value,) in connection.execute(query)}

    def write_snapshot(self, snapshot_path: Path) -> set[str]:
        # This reads in one transaction. SQLite's backup API restarts after every write.
        with _connect(self._path, "mode=rw") as connection:
            connection.execute("VACUUM INTO ?", [str(snapshot_path)])
        with _connect(snapshot_path, "mode=ro") as connection:
            return {key for (key,) in connection.execute(SELECT_FILE_KEYS)}

    def verify_snapshot(self, snapshot_path: Path) -> str:
        with _connect(snapshot_path, "mode=ro") as connection:
            (result,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
            if result != "ok":
                raise BackupError(f"{snapshot_path} is damaged: {result}")
            return " ".join(revision for (revision,) in connection.execute(SELECT_REVISION))

    def is_in_use(self) -> bool:
        if not self._path.exists():
            return False
        # In WAL mode, even an idle connection holds a shared lock on the file.
        with closing(sqlite3.connect(self._path, timeout=0)) as connection:
            try:
                connection.executescript("PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE;")
            except sqlite3.DatabaseError as error:
                return error.sqlite_errorcode == sqlite3.SQLITE_BUSY
        return False

    @contextmanager
    def replace_with(self, snapshot_path: Path, kept_path: Path) -> Iterator[str]:
        with TemporaryDirectory(prefix="restore-", dir=self._path.parent) as directory:
            staged_path = Path(directory) / self._path.name
            with _connect(snapshot_path, "mode=ro") as connection:
                connection.execute("VACUUM INTO ?", [str(staged_path)])
            yield f"sqlite:///{staged_path}"
            # The live files are not opened, so that a damaged database is kept as it is.
            live_paths = {suffix: Path(f"{self._path}{suffix}") for suffix in ("", "-wal", "-shm")}
            for suffix, live_path in live_paths.items():
                if live_path.exists():
                    shutil.copy(live_path, f"{kept_path}{suffix}")
            os.sync()
            live_paths["-wal"].unlink(missing_ok=True)
            live_paths["-shm"].unlink(missing_ok=True)
            staged_path.replace(self._path)
            os.sync()


@contextmanager
def _connect(path: Path, options: str) -> Iterator[sqlite3.Connection]:
    """Open an existing file. By default, SQLite would create an empty database in its place."""
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?{options}", uri=True)) as result:
            yield result
    except sqlite3.Error as error:
        raise BackupError(f"SQLite failed on {path}: {error}.") from error
