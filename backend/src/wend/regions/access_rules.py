"""Who may use a way, gate or area according to its tags, and at which times."""

import re
from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]

ALLOWED_ACCESS = {"yes", "designated", "permissive", "official", "public", "destination"}
PUBLIC_ACCESS = ALLOWED_ACCESS - {"destination"}
CLOSING_ACCESS = {"no", "private", "customers", "permit", "military"}
PUBLIC_DESIGNATIONS = {
    "public_footpath", "public_bridleway", "restricted_byway", "byway_open_to_all_traffic",
    "core_path",
}  # fmt: skip
# Any other value of `fee` or `toll`, such as a price or the hours it applies, means a charge.
FREE_OF_CHARGE = {"no", "none", "free", "donation", "voluntary", "unknown", "0"}
# One `value @ condition` of a conditional tag. Only a bracketed condition can hold a semicolon.
CONDITIONAL_VALUE = re.compile(r"(\w+)\s*@\s*(?:\(([^)]*)\)|([^;]*))")
VEHICLE_CONDITION = re.compile(r"weight|axleload|length|width|height|wheels|occupants|fuel")
SEASON_NAME = re.compile(r"\b(spring|summer|autumn|fall|winter)\b", re.IGNORECASE)
# Per season, its months north and south of the equator.
SEASON_MONTHS = {
    "spring": ("Mar-May", "Sep-Nov"),
    "summer": ("Jun-Aug", "Dec-Feb"),
    "autumn": ("Sep-Nov", "Mar-May"),
    "fall": ("Sep-Nov", "Mar-May"),
    "winter": ("Dec-Feb", "Jun-Aug"),
}


class Hours(NamedTuple):
    """The expressions of a Schedule, before they have a location."""

    open_during: tuple[str, ...] = ()
    closed_during: tuple[str, ...] = ()


ALWAYS_OPEN = Hours()


def is_access_allowed(tags: Tags) -> bool | None:
    """Return whether a walker has access at any time, or None if no tag says."""
    is_allowed = _get_base_access(tags)
    if is_allowed is False:
        return bool(_list_conditions(tags, ALLOWED_ACCESS))
    return is_allowed


def has_public_access(tags: Tags) -> bool:
    return (
        tags.get("foot", tags.get("access")) in PUBLIC_ACCESS
        or tags.get("designation") in PUBLIC_DESIGNATIONS
    )


def has_charge(tags: Tags) -> bool:
    """`charge` gives the price, and counts only if neither `fee` nor `toll` says otherwise."""
    values = [tags[key] for key in ("fee", "toll") if key in tags] or [tags.get("charge", "no")]
    return any(value.lower() not in FREE_OF_CHARGE for value in values)


def read_opening_hours(tags: Tags) -> Hours:
    expression = tags.get("opening_hours", "24/7").strip()
    return ALWAYS_OPEN if expression == "24/7" else Hours((expression,))


def read_access_hours(tags: Tags) -> Hours:
    """Combine `opening_hours`, `seasonal` and conditional access."""
    open_during = list(read_opening_hours(tags).open_during)
    if tags.get("seasonal", "no") != "no":
        open_during.append(tags["seasonal"].replace(";", ","))
    if _get_base_access(tags) is False and (conditions := _list_conditions(tags, ALLOWED_ACCESS)):
        open_during.append(" || ".join(conditions))
    return Hours(tuple(open_during), tuple(_list_conditions(tags, CLOSING_ACCESS)))


def replace_seasons(expression: str, lat: float) -> str:
    """Replace season names, which the `opening_hours` syntax lacks, with their months."""
    return SEASON_NAME.sub(lambda match: SEASON_MONTHS[match[1].lower()][lat < 0], expression)


def _get_base_access(tags: Tags) -> bool | None:
    """Apply the most specific known access tag; a list such as `forestry;yes` needs one match."""
    for key in ("foot", "access"):
        value = tags.get(key, "").lower().replace(" ", "")
        if value not in {"", "unknown"}:
            return not ALLOWED_ACCESS.isdisjoint(value.split(";"))
    return None


def _list_conditions(tags: Tags, access_values: set[str]) -> list[str]:
    """Return the conditions under which a walker's access is one of `access_values`."""
    # `foot` is more specific than `access:conditional`, and so overrides it.
    text = tags.get(
        "foot:conditional", "" if "foot" in tags else tags.get("access:conditional", "")
    )
    return [
        (bracketed or bare).strip()
        for value, bracketed, bare in CONDITIONAL_VALUE.findall(text)
        if value.lower() in access_values and not VEHICLE_CONDITION.search(bracketed or bare)
    ]
