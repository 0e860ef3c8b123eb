"""The `wend` command. Only `backup` and `restore` need the secret settings."""

from pathlib import Path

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
    """Manage Wend's regions, database, backups and API description."""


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


@cli.command("backup")
@click.argument("directory", type=click.Path(file_okay=False, path_type=Path))
def create_backup(directory: Path) -> None:
    """Copy the database and the stored files into a new DIRECTORY, while the server runs."""
    from wend.backup.commands import run_backup

    run_backup(directory.resolve())


@cli.command("restore")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option(
    "--without-manifest",
    is_flag=True,
    help="Accept a directory that `wend backup` did not write. Its files are not verified.",
)
def restore_backup(directory: Path, without_manifest: bool) -> None:
    """Verify the backup in DIRECTORY, and replace the database and the stored files with it."""
    from wend.backup.commands import run_restore

    run_restore(directory.resolve(), has_manifest=not without_manifest)


@cli.command("advance-cursors")
def advance_cursors() -> None:
    """After a restore by other means, advance the sync cursors and end every session."""
    from wend.backup.reconciliation import start_new_epoch
    from wend.core.database import db

    with _load_database_app().app_context():
        start_new_epoch()
        db.session.commit()


cli.add_command(regions_group, "regions")
cli.add_command(db_group, "db")
