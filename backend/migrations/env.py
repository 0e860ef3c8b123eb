"""Runs Alembic against the current Flask application's database."""

from typing import Literal

from alembic import context
from flask import current_app

from wend.core.database import UtcDateTime, db


def render_type(kind: str, value: object, _context: object) -> str | Literal[False]:
    """Write `UtcDateTime` as its storage type, so that migrations import no application code."""
    return "sa.DateTime()" if kind == "type" and isinstance(value, UtcDateTime) else False


with db.engine.connect() as connection:
    if connection.dialect.name == "sqlite":
        # Batch mode recreates a table, and dropping the old one must not cascade to other tables.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        connection.commit()
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_item=render_type,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
