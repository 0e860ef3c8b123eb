from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect, text

from wend.core.database import db
from wend.migration import create_migration_app


def test_migrations_match_the_models(database_url):
    with create_migration_app(database_url).app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_migrations_can_be_reversed(tmp_path):
    with create_migration_app(f"sqlite:///{tmp_path / 'wend.sqlite3'}").app_context():
        upgrade()
        downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_sqlite_uses_a_write_ahead_log_and_foreign_keys(tmp_path):
    with create_migration_app(f"sqlite:///{tmp_path / 'wend.sqlite3'}").app_context():
        assert db.session.scalar(text("PRAGMA journal_mode")) == "wal"
        assert db.session.scalar(text("PRAGMA foreign_keys")) == 1
