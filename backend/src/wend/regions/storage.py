"""Region files on disk.

A region is a manifest, `<id>.json`, and the data directory that it names. Replacing the
manifest is the single atomic step that publishes an import.
"""

import os
import shutil
from pathlib import Path

from pydantic import BaseModel, Field, ValidationError

from wend.engine.network.geodesy import Projection
from wend.regions.errors import RegionError
from wend.regions.models import RegionSummary

FORMAT_VERSION = 7
DATABASE_FILE_NAME = "places.sqlite"
GRAPH_FILE_NAME = "graph.bin"
SOURCE_FILE_NAME = "source.osm.pbf"


class ManifestHeader(BaseModel):
    """The fields that every format version has."""

    format_version: int
    data_directory_name: str = Field(pattern=r"^\w[\w.-]*$")


class Manifest(ManifestHeader):
    summary: RegionSummary
    projection: Projection
    network_km: float


def list_manifest_paths(directory: Path) -> list[Path]:
    try:
        file_names = os.listdir(directory)  # noqa: PTH208  Every request calls this; iterdir is slower.
    except (FileNotFoundError, NotADirectoryError):
        return []
    return [directory / name for name in sorted(file_names) if name.endswith(".json")]


def read_manifest(path: Path) -> Manifest:
    """Raises RegionError if the manifest is damaged or has another format version."""
    try:
        text = path.read_bytes()
        version = ManifestHeader.model_validate_json(text).format_version
        if version == FORMAT_VERSION:
            return Manifest.model_validate_json(text)
    except (OSError, ValidationError) as error:
        raise RegionError(f"Region {path.stem} has a damaged manifest; import it again.") from error
    raise RegionError(
        f"Region {path.stem} has format version {version}, not {FORMAT_VERSION}; import it again."
    )


def publish_region(directory: Path, manifest: Manifest) -> None:
    """Make `manifest` current, and delete the data of the region that it replaces."""
    path = directory / f"{manifest.summary.id}.json"
    previous_directory = _find_data_directory(path)
    staged_path = directory / manifest.data_directory_name / "manifest.tmp"
    staged_path.write_text(manifest.model_dump_json(indent=2), encoding="utf-8")
    staged_path.replace(path)
    if previous_directory is not None:
        shutil.rmtree(previous_directory, ignore_errors=True)


def remove_region(directory: Path, region_id: str) -> None:
    """Raises RegionError if there is no region `region_id`."""
    paths = {path.stem: path for path in list_manifest_paths(directory)}
    if region_id not in paths:
        raise RegionError(f"No region has the id {region_id!r}. Ids: {', '.join(paths) or 'none'}.")
    data_directory = _find_data_directory(paths[region_id])
    paths[region_id].unlink()
    if data_directory is not None:
        shutil.rmtree(data_directory, ignore_errors=True)


def _find_data_directory(manifest_path: Path) -> Path | None:
    try:
        header = ManifestHeader.model_validate_json(manifest_path.read_bytes())
    except (OSError, ValidationError):
        return None
    return manifest_path.parent / header.data_directory_name
