"""Writes elevation rasters from functions of the positions of `tests.regions.osm`."""

import zipfile

import numpy as np
import rasterio
from rasterio.transform import from_origin, xy
from rasterio.warp import transform

from tests.regions.osm import ORIGIN, to_position

VOID = -32768
SRTM_SIZE = 1_201


def write_geotiff(path, compute_height_m, *, origin=ORIGIN, crs="EPSG:4326", **profile):
    """Write 30 m pixels, about 4 km to each side of `origin`. `compute_height_m` takes arrays."""
    pixel_size = 0.0004 if crs == "EPSG:4326" else 30
    (x,), (y,) = transform("EPSG:4326", crs, [origin.lon], [origin.lat])
    affine = from_origin(x - 135 * pixel_size, y + 135 * pixel_size, pixel_size, pixel_size)
    rows, columns = np.indices((270, 270)).reshape(2, -1)
    lon, lat = np.array(transform(crs, "EPSG:4326", *xy(affine, rows, columns)))
    heights_m = np.broadcast_to(compute_height_m(*to_position(lat, lon)), lat.shape)
    profile = {"dtype": "float32", "count": 1, "nodata": VOID, **profile}
    with rasterio.open(
        path, "w", "GTiff", 270, 270, crs=crs, transform=affine, **profile
    ) as dataset:
        dataset.write(heights_m.reshape(270, 270).astype(profile["dtype"]), 1)
    return path


def write_srtm_tile(directory, south, west, compute_height_m, *, is_zipped=False):
    rows, columns = np.indices((SRTM_SIZE, SRTM_SIZE)) / (SRTM_SIZE - 1)
    heights_m = compute_height_m(*to_position(south + 1 - rows, west + columns))
    name, data = f"N{south:02}E{west:03}.hgt", np.round(heights_m).astype(">i2").tobytes()
    if not is_zipped:
        (directory / name).write_bytes(data)
        return directory / name
    with zipfile.ZipFile(directory / f"{name}.zip", "w") as archive:
        archive.writestr(name, data)
    return directory / f"{name}.zip"
