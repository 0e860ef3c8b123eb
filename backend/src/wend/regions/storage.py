"""Region files on disk.

A region is a manifest, `<id>.json`, and the data directory that it names. Replacing the
manifest is the single atomic step that publishes an import.
"""

import fcntl
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, Field, ValidationError

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import Projection
from wend.regions.errors import RegionError
from wend.regions.models import Bounds, RegionSummary

FORMAT_VERSION = 7
DATABASE_FILE_NAME = "places.sqlite"
GRAPH_FILE_NAME = "graph.bin"
SOURCE_FILE_NAME = "source.osm.pbf"

Model = TypeVar("Model", bound=BaseModel)


class ManifestHeader(BaseModel):
    """The fields that every format version has."""

    format_version: int
    data_directory_name: str = Field(pattern=r"^\w[\w.-]*$")


class RegionIdentity(BaseModel):
    """The fields of a summary that every format since version 6 has."""

    id: str
    name: str
    centre: Coordinate
    bounds: Bounds


class CommonManifest(ManifestHeader):
    summary: RegionIdentity
    projection: Projection
    network_km: float


class Manifest(ManifestHeader):
    summary: RegionSummary
    projection: Projection
    network_km: float


def list_manifest_paths(directory: Path) -> list[Path]:
    return sorted(directory.glob("*.json"))


def read_header(path: Path) -> ManifestHeader:
    """Raises RegionError if the manifest is damaged."""
    return _parse_manifest(path, ManifestHeader)


def read_common_manifest(path: Path) -> CommonManifest:
    """Read the fields that do not depend on the format. Raises RegionError if it is damaged."""
    return _parse_manifest(path, CommonManifest)


def read_manifest(path: Path) -> Manifest:
    """Raises RegionError if the manifest is damaged or has another format version."""
    version = read_header(path).format_version
    if version != FORMAT_VERSION:
        raise RegionError(
            f"Region {path.stem} has format version {version}, not {FORMAT_VERSION}; "
            "import it again."
        )
    return _parse_manifest(path, Manifest)


def _parse_manifest(path: Path, model: type[Model]) -> Model:
    try:
        return model.model_validate_json(path.read_bytes())
    except (OSError, ValidationError) as error:
        raise RegionError(f"Region {path.stem} has a damaged manifest; import it again.") from error


@contextmanager
def lock_regions(directory: Path) -> Iterator[None]:
    """Wait until no other process or thread changes a manifest in `directory`."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX)
        yield
    finally:
        os.close(descriptor)


def publish_region(directory: Path, manifest: Manifest) -> None:
    """Make `manifest` current, and delete the data that it replaces. Hold `lock_regions`."""
    path = directory / f"{manifest.summary.id}.json"
    previous_directory = find_data_directory(path)
    staged_path = directory / manifest.data_directory_name / "manifest.tmp"
    staged_path.write_text(manifest.model_dump_json(indent=2), encoding="utf-8")
    # A power cut must not leave a manifest without its data, once the previous data is gone.
    for file_path in staged_path.parent.iterdir():
        with file_path.open("rb") as file:
            os.fsync(file.fileno())
    staged_path.replace(path)
    if previous_directory is not None:
        shutil.rmtree(previous_directory, ignore_errors=True)


def remove_region(directory: Path, region_id: str) -> None:
    """Raises RegionError if there is no region `region_id`."""
    paths = {path.stem: path for path in list_manifest_paths(directory)}
    if region_id not in paths:
        raise RegionError(f"No region has the id {region_id!r}. Ids: {', '.join(paths) or 'none'}.")
    with lock_regions(directory):
        data_directory = find_data_directory(paths[region_id])
        paths[region_id].unlink()
    if data_directory is not None:
        shutil.rmtree(data_directory, ignore_errors=True)


def find_data_directory(manifest_path: Path) -> Path | None:
    try:
        return manifest_path.parent / read_header(manifest_path).data_directory_name
    except RegionError:
        return None
