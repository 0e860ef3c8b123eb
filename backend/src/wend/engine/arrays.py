"""Array type aliases and helpers shared by the engine and the importer."""

from collections.abc import Callable
from typing import Any, ParamSpec, TypeVar, cast

import numba
import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.floating[Any]]
Integers = NDArray[np.integer[Any]]
Booleans = NDArray[np.bool_]
Records = NDArray[Any]
"""A structured array; the constant that defines its dtype documents the fields."""

P = ParamSpec("P")
R = TypeVar("R")


def compile_kernel(function: Callable[P, R]) -> Callable[P, R]:
    """Compile `function` with Numba on its first call, keeping its signature for mypy.

    Numba invalidates its disk cache per source file, so a kernel must not use functions
    or constants of another module.
    """
    kernel = numba.njit(cache=True, nogil=True, error_model="numpy", fastmath={"arcp"})(function)
    return cast("Callable[P, R]", kernel)


def inline_kernel(function: Callable[P, R]) -> Callable[P, R]:
    """Like `compile_kernel`, for a helper of an inner loop, where a call would copy its tuples."""
    kernel = numba.njit(forceinline=True, error_model="numpy", fastmath={"arcp"})(function)
    return cast("Callable[P, R]", kernel)


def expand_ranges(starts: Integers, stops: Integers) -> Integers:
    """Return the concatenation of `range(start, stop)` for each pair."""
    counts = stops - starts
    ends = np.cumsum(counts)
    indices: Integers = np.arange(counts.sum()) + np.repeat(stops - ends, counts)
    return indices


def compute_norms(vectors: Floats) -> Floats:
    """Return the length of each 2D vector along the last axis."""
    norms: Floats = np.sqrt(vectors[..., 0] ** 2 + vectors[..., 1] ** 2)
    return norms
