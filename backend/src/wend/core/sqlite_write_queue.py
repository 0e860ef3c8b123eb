"""Makes SQLite's writers wait in the kernel, across threads and processes."""

import fcntl
from pathlib import Path

from sqlalchemy import Connection, Engine, event
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.pool import ConnectionPoolEntry

_LOCK_FILE_KEY = "write_lock_file"


def queue_sqlite_writes(engine: Engine) -> None:
    """Hold a file lock from a connection's first write until it returns to the pool.

    SQLite's own busy handler polls ever more slowly, so under load new writers overtake a waiting
    one until its `busy_timeout` expires.
    """
    lock_path = Path(f"{engine.url.database}-lock")

    @event.listens_for(engine, "before_cursor_execute", named=True)
    def acquire_lock(conn: Connection, context: DefaultExecutionContext, **_: object) -> None:
        if context.is_crud and _LOCK_FILE_KEY not in conn.info:
            conn.info[_LOCK_FILE_KEY] = lock_path.open("a")
            fcntl.flock(conn.info[_LOCK_FILE_KEY], fcntl.LOCK_EX)

    @event.listens_for(engine, "checkin")
    def release_lock(_connection: object, entry: ConnectionPoolEntry) -> None:
        if _LOCK_FILE_KEY in entry.info:
            entry.info.pop(_LOCK_FILE_KEY).close()
