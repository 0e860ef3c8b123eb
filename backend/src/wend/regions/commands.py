"""`wend regions`: manages map data. Needs no secrets and no database."""

import os
import time
from functools import partial
from pathlib import Path

import click

from wend.regions.errors import RegionError
from wend.regions.importer import import_region
from wend.regions.storage import list_manifest_paths, read_manifest, remove_region
from wend.regions.upgrade import upgrade_region

BACKEND_DIRECTORY = Path(__file__).resolve().parents[3]
DEFAULT_DATA_DIRECTORY = BACKEND_DIRECTORY / "var"


class InputFile(click.Path):
    """An existing file, whose relative path starts where the operator typed the command."""

    def __init__(self) -> None:
        super().__init__(exists=True, dir_okay=False, path_type=Path)

    def convert(
        self,
        value: str | os.PathLike[str],
        param: click.Parameter | None,
        ctx: click.Context | None,
    ) -> str | bytes | os.PathLike[str]:
        # `poetry -C backend` changes the working directory, but leaves the shell's in PWD.
        typed_path = Path(os.environ.get("PWD", ""), value)
        if Path.cwd() == BACKEND_DIRECTORY and typed_path.exists():
            value = typed_path
        return super().convert(value, param, ctx)


@click.group("regions")
@click.option(
    "--data-directory",
    type=click.Path(file_okay=False, path_type=Path),
    envvar="WEND_DATA_DIRECTORY",
    default=DEFAULT_DATA_DIRECTORY,
    show_envvar=True,
    help="The server's data directory.",
)
@click.pass_context
def regions_group(context: click.Context, data_directory: Path) -> None:
    """Import, list and remove regions. A running server picks up each change."""
    context.obj = data_directory / "regions"


@regions_group.command("import")
@click.argument("file", type=InputFile())
@click.option("--name", help="The name that users see. By default it comes from the file name.")
@click.option(
    "--elevation",
    type=InputFile(),
    multiple=True,
    metavar="RASTER",
    help="An SRTM tile (.hgt or .hgt.zip) or a GeoTIFF of heights in metres. Repeatable.",
)
@click.option("--replace", is_flag=True, help="Replace a region of this name that is elsewhere.")
@click.pass_obj
def run_import(
    directory: Path, file: Path, name: str | None, elevation: tuple[Path, ...], replace: bool
) -> None:
    """Import an OpenStreetMap extract (.osm.pbf, .osm, .osm.gz or .osm.bz2)."""
    started_at = time.monotonic()

    def report_progress(message: str) -> None:
        click.echo(f"[{time.monotonic() - started_at:5.1f} s] {message}")

    try:
        summary = import_region(
            file,
            directory,
            name,
            report_progress,
            elevation,
            replaces_other_area=replace,
            is_isolated=True,
        )
    except (RegionError, OSError) as error:
        raise click.ClickException(str(error)) from error
    report_progress(f"Imported {summary.name} as {summary.id}")


@regions_group.command("list")
@click.pass_obj
def run_list(directory: Path) -> None:
    """List the imported regions, after upgrading any that an earlier version imported."""
    paths = list_manifest_paths(directory)
    if not paths:
        click.echo("No regions. Add one with `wend regions import FILE`.")
    for path in paths:
        try:
            upgrade_region(path, partial(click.echo, err=True))
            manifest = read_manifest(path)
        except RegionError as error:
            click.echo(str(error))
            continue
        summary = manifest.summary
        click.echo(
            f"{summary.id}\t{summary.name}\t{manifest.network_km:,.0f} km of ways"
            f"\tcentre {summary.centre.lat:.4f}, {summary.centre.lon:.4f}"
            f"\t{'with' if summary.has_elevation else 'no'} elevation"
            + ("" if summary.has_way_attributes else "\tno way attributes: import it again")
        )


@regions_group.command("remove")
@click.argument("region_id")
@click.pass_obj
def run_remove(directory: Path, region_id: str) -> None:
    """Remove the region with the id that `list` shows."""
    region_id = region_id.strip().casefold()
    try:
        remove_region(directory, region_id)
    except (RegionError, OSError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Removed {region_id}")
