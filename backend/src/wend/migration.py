"""A Flask application that holds only the database, for Alembic."""

from importlib import import_module

from alembic.script import ScriptDirectory
from flask import Flask
from flask_migrate import Migrate, upgrade

from wend.core.database import db, init_database
from wend.settings import BACKEND_DIRECTORY

MIGRATIONS_DIRECTORY = BACKEND_DIRECTORY / "migrations"


def create_migration_app(database_url: str) -> Flask:
    # Importing the views registers every model in the metadata.
    import_module("wend.api")
    app = Flask(__name__)
    init_database(app, database_url)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    return app


def upgrade_database(database_url: str) -> None:
    with create_migration_app(database_url).app_context():
        upgrade()
        db.engine.dispose()


def list_revisions() -> list[str]:
    return [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]
