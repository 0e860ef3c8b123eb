"""The route signature, which the app computes identically (see test-vectors/)."""

import hashlib
import math
from collections.abc import Iterable, Sequence

UNITS_PER_DEGREE = 10_000


def compute_signature(coordinates: Iterable[Sequence[float]]) -> str:
    """Return the hex SHA-256 of (lat, lon) pairs, rounded to 4 decimals and sorted.

    The hashed text is `lat,lon;lat,lon;...` in integer units of 0.0001 degrees,
    sorted numerically, so the order of `coordinates` does not affect the result.
    """
    pairs = sorted((_round_to_units(lat), _round_to_units(lon)) for lat, lon in coordinates)
    text = ";".join(f"{lat},{lon}" for lat, lon in pairs)
    return hashlib.sha256(text.encode("ascii")).hexdigest()


def _round_to_units(degrees: float) -> int:
    # Python and JavaScript round ties differently; this form is the same IEEE 754
    # computation in both, and never yields negative zero.
    return math.floor(degrees * UNITS_PER_DEGREE + 0.5)
