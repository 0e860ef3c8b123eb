"""Reads a coordinate as people paste it from map apps and web pages."""

import re
import unicodedata
from urllib.parse import unquote

from wend.engine.models import Coordinate

_NUMBER = r"\d{1,3}(?:[.,]\d+)?"
_ANGLE = re.compile(
    rf"""(?P<prefix>[NSEW])?\s*(?P<sign>[-+])?(?P<degrees>{_NUMBER})
    (?:\s*°(?:\s*(?P<minutes>{_NUMBER})\s*'(?:\s*(?P<seconds>{_NUMBER})\s*(?:"|''))?)?)?
    (?(prefix)|(?:\s*(?P<suffix>[NSEW]))?)[\s,;]*""",
    re.VERBOSE,
)
_LINK = re.compile(r"(?:GEO:|HTTPS?://.*?[@=/])(-?\d{1,2}\.\d+)(?:[,/]|&M?LON=)(-?\d{1,3}\.\d+)")
_SYMBOLS = str.maketrans("\u2212\u2032\u2019\u2033\u201d\u00ba", "-''\"\"°", "()[]")


def parse_coordinate(text: str) -> Coordinate | None:
    """Return the point that all of `text` gives in degrees, or that a map link contains."""
    text = unicodedata.normalize("NFKC", unquote(text).translate(_SYMBOLS)).strip().upper()
    if link := _LINK.match(text):
        text = " ".join(link.groups())
    first = _ANGLE.match(text)
    second = first and _ANGLE.fullmatch(text, first.end())
    if not first or not second or not (_is_angle(first) and _is_angle(second)):
        return None
    if _get_hemisphere(first) in {"E", "W"}:
        first, second = second, first
    lat, lon = _compute_degrees(first), _compute_degrees(second)
    return Coordinate(lat, lon) if abs(lat) <= 90 and abs(lon) <= 180 else None


def _is_angle(match: re.Match[str]) -> bool:
    """Return False for a bare integer, which is more likely a house number."""
    return not match["degrees"].isdigit() or "°" in match[0]


def _get_hemisphere(match: re.Match[str]) -> str | None:
    return match["prefix"] or match["suffix"]


def _compute_degrees(match: re.Match[str]) -> float:
    degrees, minutes, seconds = (
        float((match[name] or "0").replace(",", ".")) for name in ("degrees", "minutes", "seconds")
    )
    is_negative = match["sign"] == "-" or _get_hemisphere(match) in {"S", "W"}
    return (degrees + minutes / 60 + seconds / 3600) * (-1 if is_negative else 1)
