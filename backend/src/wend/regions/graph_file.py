"""A graph's arrays as one file of concatenated `.npy` images, so that it takes one descriptor."""

import math
import mmap
import shutil
from dataclasses import fields
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np
from numpy.lib import format as npy_format
from numpy.typing import DTypeLike, NDArray

from wend.engine.arrays import Integers
from wend.engine.network.geodesy import Projection
from wend.engine.network.graph import Graph
from wend.engine.network.schedules import ScheduleTable

NON_ARRAY_FIELDS = ("projection", "has_way_attributes", "schedules")
ARRAY_NAMES = (
    *(field.name for field in fields(Graph) if field.name not in NON_ARRAY_FIELDS),
    "schedule_bytes",
    "schedule_offsets",
)


class GraphWriter:
    """Collects the arrays of ARRAY_NAMES in a scratch directory, in any order and in parts."""

    def __init__(self, scratch_directory: Path) -> None:
        self._directory = scratch_directory

    def write_array(self, name: str, values: NDArray[Any]) -> None:
        np.save(self._get_path(name), values)

    def write_texts(self, prefix: str, texts: list[str]) -> None:
        """Write `<prefix>_bytes` and `<prefix>_offsets`."""
        self.write_array(f"{prefix}_bytes", np.frombuffer("".join(texts).encode(), np.uint8))
        self.write_array(f"{prefix}_offsets", np.cumsum([0, *(len(t.encode()) for t in texts)]))

    def allocate_array(self, name: str, shape: tuple[int, ...], dtype: DTypeLike) -> None:
        # Writing the zeros reports a full disk now, as an error instead of a signal.
        self.write_array(name, np.broadcast_to(np.zeros((), dtype), shape))

    def update_array(self, name: str, indices: Integers | slice, values: NDArray[Any]) -> None:
        """Assign to an allocated array. Only the changed pages occupy memory, and only briefly."""
        np.load(self._get_path(name), mmap_mode="r+")[indices] = values

    def write_file(self, path: Path) -> None:
        with path.open("wb") as file:
            for name in ARRAY_NAMES:
                with self._get_path(name).open("rb") as array_file:
                    shutil.copyfileobj(array_file, file)
                file.write(bytes(-file.tell() % npy_format.ARRAY_ALIGN))
                self._get_path(name).unlink()

    def _get_path(self, name: str) -> Path:
        return self._directory / f"{name}.npy"


def load_graph(path: Path, projection: Projection, *, has_way_attributes: bool) -> Graph:
    """Map the file read-only. Raises OSError or ValueError if it is missing or damaged."""
    arrays = {}
    with path.open("rb") as file:
        memory = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
        for name in ARRAY_NAMES:
            npy_format.read_magic(file)
            shape, _, dtype = npy_format.read_array_header_1_0(file)
            values = np.frombuffer(memory, _intern_dtype(dtype), math.prod(shape), file.tell())
            arrays[name] = values.reshape(shape)
            end = file.tell() + values.nbytes
            file.seek(end + -end % npy_format.ARRAY_ALIGN)
    schedules = ScheduleTable(arrays.pop("schedule_bytes"), arrays.pop("schedule_offsets"))
    return Graph(projection, has_way_attributes, schedules=schedules, **arrays)


@cache
def _intern_dtype(dtype: np.dtype[Any]) -> np.dtype[Any]:
    """Return one instance for equal dtypes; Numba compares others field by field on each call."""
    return dtype
