import os
from contextlib import contextmanager, nullcontext

from benchmarks.api.postgres import create_postgres_database
from wend.migration import upgrade_database


@contextmanager
def create_database(directory):
    """Yield a migrated database: SQLite, or a new one on the server at TEST_DATABASE_URL."""
    server_url = os.environ.get("TEST_DATABASE_URL")
    sqlite_database = nullcontext(f"sqlite:///{directory / 'wend.sqlite3'}")
    with create_postgres_database(server_url) if server_url else sqlite_database as url:
        upgrade_database(url)
        yield url
