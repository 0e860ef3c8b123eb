"""The `wend` command. None of its subcommands needs a secret."""

import click
from flask import Flask
from flask.cli import ScriptInfo
from flask_migrate.cli import db as db_group

from wend.regions.commands import regions_group

# The application is imported inside each function, so that `wend regions` starts quickly.


def _load_database_app() -> Flask:
    from wend.migration import create_migration_app
    from wend.settings import DataSettings

    settings = DataSettings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    return create_migration_app(settings.get_database_url())


@click.group(context_settings={"obj": ScriptInfo(create_app=_load_database_app)})
def cli() -> None:
    """Manage Wend's regions, database and API description."""


@cli.command("openapi")
@click.option("--check", is_flag=True, help="Fail if the file is out of date; write nothing.")
def write_openapi(check: bool) -> None:
    """Write openapi.json from the views and schemas."""
    from wend.openapi import render_openapi_document
    from wend.settings import BACKEND_DIRECTORY

    path = BACKEND_DIRECTORY / "openapi.json"
    document = render_openapi_document()
    if not check:
        path.write_text(document, encoding="utf-8")
    elif path.read_text(encoding="utf-8") != document:
        raise click.ClickException(f"{path.name} is out of date; run `poetry run wend openapi`.")


@cli.command("advance-cursors")
def advance_cursors() -> None:
    """After a restore from backup, move sync cursors past those that phones hold."""
    from wend.core.database import db
    from wend.users.service import advance_change_counters

    with _load_database_app().app_context():
        advance_change_counters()
        db.session.commit()


cli.add_command(regions_group, "regions")
cli.add_command(db_group, "db")
