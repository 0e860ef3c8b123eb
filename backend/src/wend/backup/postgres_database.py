import os
import re
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Connection, NullPool, create_engine, inspect, make_url, text
from sqlalchemy.exc import DBAPIError

from wend.backup.database import SELECT_FILE_KEYS
from wend.backup.errors import BackupError

_COUNT_OTHER_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""
_REVISION_PATTERN = re.compile(r"^COPY \S*alembic_version .*\n(\w+)$", re.MULTILINE)


class PostgresDatabase:
    """A `Database` on a PostgreSQL server. It runs `pg_dump`, `pg_restore` and `psql`."""

    snapshot_name = "wend.dump"

    def __init__(self, url: str) -> None:
        self.url = url

    def read_column(self, query: str) -> set[str]:
        with self._connect() as connection:
            return set(connection.scalars(text(query)))

    def write_snapshot(self, snapshot_path: Path) -> set[str]:
        with self._connect() as connection:
            snapshot_id = connection.scalar(text("SELECT pg_export_snapshot()"))
            self._dump(snapshot_path, f"--snapshot={snapshot_id}")
            return set(connection.scalars(text(SELECT_FILE_KEYS)))

    def verify_snapshot(self, snapshot_path: Path) -> str:
        _run_program("pg_restore", f"--file={os.devnull}", str(snapshot_path))
        script = _run_program(
            "pg_restore", "--file=-", "--data-only", "--table=alembic_version", str(snapshot_path)
        )
        return " ".join(_REVISION_PATTERN.findall(script))

    def is_in_use(self) -> bool:
        with self._connect() as connection:
            return bool(connection.scalar(text(_COUNT_OTHER_CONNECTIONS)))

    @contextmanager
    def replace_with(self, snapshot_path: Path, kept_path: Path) -> Iterator[str]:
        self._dump(kept_path)
        os.sync()
        self._load(snapshot_path, kept_path.parent)
        try:
            yield self.url
        except BaseException:
            self._load(kept_path, kept_path.parent)
            raise

    def _dump(self, snapshot_path: Path, *options: str) -> None:
        self._run_client("pg_dump", "--format=custom", f"--file={snapshot_path}", *options)

    def _load(self, snapshot_path: Path, work_directory: Path) -> None:
        """Replace the tables in one transaction.

        `pg_restore --clean` would keep the tables that migrations have added since the snapshot.
        """
        with self._connect() as connection:
            table_names = inspect(connection).get_table_names()
            quote = connection.dialect.identifier_preparer.quote
        with TemporaryDirectory(dir=work_directory) as directory:
            script_path = Path(directory) / "restore.sql"
            _run_program("pg_restore", "--no-owner", f"--file={script_path}", str(snapshot_path))
            self._run_client(
                "psql",
                "--no-psqlrc",
                "--single-transaction",
                "--set=ON_ERROR_STOP=1",
                *(f"--command=DROP TABLE {quote(name)} CASCADE" for name in table_names),
                f"--file={script_path}",
            )

    def _run_client(self, program: str, *options: str) -> None:
        # Other users of the host can read a process's arguments, but not its environment.
        url = make_url(self.url)
        environment = {"PGPASSWORD": url.password} if url.password else {}
        url = url._replace(drivername="postgresql", password=None)
        _run_program(program, f"--dbname={url}", "--no-password", *options, **environment)

    @contextmanager
    def _connect(self) -> Iterator[Connection]:
        engine = create_engine(self.url, poolclass=NullPool, isolation_level="REPEATABLE READ")
        try:
            with engine.connect() as connection:
                yield connection
        except DBAPIError as error:
            raise BackupError(f"PostgreSQL failed: {error.orig}") from error


def _run_program(*command: str, **environment: str) -> str:
    """Return the standard output of `command`."""
    result = subprocess.run(command, env=os.environ | environment, capture_output=True, text=True)
    if result.returncode != 0:
        raise BackupError(f"{command[0]} failed: {result.stderr.strip()}")
    return result.stdout
