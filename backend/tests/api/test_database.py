from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from click.testing import CliRunner
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect, text, update

from tests.api.support.factories import create_favourite
from wend.cli import cli
from wend.core.database import db
from wend.migration import create_migration_app
from wend.users.models import UserRow


def test_migrations_match_the_models(database_url):
    with create_migration_app(database_url).app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_migrations_can_be_reversed(tmp_path):
    with create_migration_app(f"sqlite:///{tmp_path / 'wend.sqlite3'}").app_context():
        upgrade()
        downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def advance_cursors(database_url, data_directory):
    environment = {"DATABASE_URL": database_url, "WEND_DATA_DIRECTORY": str(data_directory)}
    CliRunner().invoke(cli, ["advance-cursors"], env=environment, catch_exceptions=False)


def test_advance_cursors_starts_a_new_epoch(anonymous_client, walker, database_url, tmp_path):
    epoch = walker.get("/recordings").json["epoch"]

    advance_cursors(database_url, tmp_path)

    assert anonymous_client.sign_in("walker@example.com").get("/recordings").json["epoch"] != epoch


def test_cursor_from_before_a_restore_sees_later_writes(
    app, anonymous_client, walker, database_url, tmp_path
):
    walker.put_favourite(create_favourite())
    cursor = walker.get("/favourites").json["nextCursor"]
    with app.app_context():
        db.session.execute(update(UserRow).values(change_counter=0))
        db.session.commit()

    advance_cursors(database_url, tmp_path)

    walker = anonymous_client.sign_in("walker@example.com")
    favourite = walker.put_favourite(create_favourite()).json
    assert walker.list_items("favourites", cursor) == [favourite]


def test_sqlite_uses_a_write_ahead_log_and_foreign_keys(tmp_path):
    with create_migration_app(f"sqlite:///{tmp_path / 'wend.sqlite3'}").app_context():
        assert db.session.scalar(text("PRAGMA journal_mode")) == "wal"
        assert db.session.scalar(text("PRAGMA foreign_keys")) == 1
