import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text

from wend.migration import upgrade_database


@contextmanager
def create_database(directory):
    """Yield a migrated database: SQLite, or a new one on the server at TEST_DATABASE_URL."""
    server_url = os.environ.get("TEST_DATABASE_URL")
    if not server_url:
        url = f"sqlite:///{directory / 'wend.sqlite3'}"
        upgrade_database(url)
        yield url
        return

    name = f"wend_test_{uuid4().hex}"
    url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        upgrade_database(url)
        yield url
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
