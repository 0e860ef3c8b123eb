"""The work of `wend backup` and `wend restore`, with their messages."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from sqlalchemy import make_url

from wend.backup.creation import create_backup
from wend.backup.database import Database
from wend.backup.errors import BackupError
from wend.backup.postgres_database import PostgresDatabase
from wend.backup.restoration import Restorer
from wend.backup.sqlite_database import SqliteDatabase
from wend.production import create_production_services
from wend.services.storage import S3FileStorage, StorageError
from wend.settings import load_settings


def run_backup(directory: Path) -> None:
    settings = load_settings()
    database = open_database(settings.get_database_url())
    with _report_errors("The backup failed"):
        result = create_backup(database, S3FileStorage(settings.s3), directory)
    click.echo(f"Backed up the database and {result.file_count:,} files to {directory}.")
    if result.missing_file_count:
        click.echo(f"The bucket lacks the files of {result.missing_file_count:,} recordings.")


def run_restore(directory: Path, *, has_manifest: bool) -> None:
    settings = load_settings()
    services = create_production_services(settings)
    restorer = Restorer(
        database=open_database(settings.get_database_url()),
        services=services,
        secret_key=settings.secret_key.get_secret_value(),
        kept_directory=settings.data_directory / f"replaced-{services.clock():%Y%m%dT%H%M%S.%fZ}",
    )
    with _report_errors("The restore failed"):
        result = restorer.restore_backup(directory, has_manifest=has_manifest)

    click.echo(f"Restored {directory}. Every session has ended.")
    if result.deleted_account_count is None:
        click.echo("There was no readable database, so accounts deleted since the backup are back.")
    else:
        click.echo(f"Accounts deleted since the backup: {result.deleted_account_count:,}.")
    click.echo(f"Recordings whose points a phone must upload again: {result.missing_file_count:,}.")
    click.echo(f"Orphaned files purged from the bucket: {result.orphan_count:,}.")
    click.echo(f"The replaced data is in {restorer.kept_directory}. Delete it when you are sure.")


def open_database(database_url: str) -> Database:
    is_sqlite = make_url(database_url).get_backend_name() == "sqlite"
    return SqliteDatabase(database_url) if is_sqlite else PostgresDatabase(database_url)


@contextmanager
def _report_errors(summary: str) -> Iterator[None]:
    try:
        yield
    except StorageError as error:
        raise click.ClickException(f"{summary}. {error}: {error.__cause__}") from error
    except (BackupError, OSError) as error:
        raise click.ClickException(f"{summary}. {error}") from error
