from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import Column, Integer, MetaData, Table, create_engine, event, func, select
from sqlalchemy.exc import IntegrityError

from wend.core.sqlite_write_queue import queue_sqlite_writes

ITEMS = Table("items", MetaData(), Column("id", Integer, primary_key=True))


@pytest.fixture
def engine(tmp_path):
    """An engine on which SQLite itself does not wait for a lock."""
    engine = create_engine(f"sqlite:///{tmp_path / 'queue.sqlite3'}")
    event.listen(
        engine, "checkout", lambda connection, *_: connection.execute("PRAGMA busy_timeout = 0")
    )
    ITEMS.create(engine)
    queue_sqlite_writes(engine)
    yield engine
    engine.dispose()


def insert_item(engine, item_id):
    with engine.begin() as connection:
        connection.execute(ITEMS.insert().values(id=item_id))


def count_items(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(ITEMS))


def test_concurrent_writers_all_commit(engine):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda item_id: insert_item(engine, item_id), range(200)))

    assert count_items(engine) == 200


def test_failed_write_releases_the_lock(engine):
    insert_item(engine, 1)
    with pytest.raises(IntegrityError):
        insert_item(engine, 1)

    insert_item(engine, 2)

    assert count_items(engine) == 2


def test_reader_does_not_wait_for_a_writer(engine):
    with engine.begin() as connection:
        connection.execute(ITEMS.insert().values(id=1))

        assert count_items(engine) == 0
