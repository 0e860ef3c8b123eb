"""Which OpenStreetMap ways and barriers a walker may use, and how pleasant each way is."""

import re
from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]

PATH_COST_FACTORS = {
    "footway": 1.0,
    "pedestrian": 1.0,
    "path": 1.0,
    "track": 1.05,
    "bridleway": 1.1,
    "cycleway": 1.2,
    "steps": 1.5,
}
ROAD_COST_FACTORS = {
    "living_street": 1.05,
    "residential": 1.15,
    "unclassified": 1.3,
    "road": 1.5,
    "service": 1.6,
    "tertiary": 1.5,
    "secondary": 1.9,
    "primary": 2.3,
    "trunk": 3.0,
}
SERVICE_COST_FACTORS = {"alley": 1.5, "driveway": 3.0, "parking_aisle": 6.0, "drive-through": 8.0}
MAIN_ROADS = {"tertiary", "secondary", "primary", "trunk"}
FAST_ROAD_KMH = 80

ALLOWED_ACCESS = {"yes", "designated", "permissive", "official", "public", "destination"}
CLOSED_ENTRANCES = {"no", "emergency"}
PAVEMENT_VALUES = {"yes", "both", "left", "right"}
PAVEMENT_KEYS = ("sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right")
EASY_SAC_SCALES = {"strolling", "hiking"}
HAZARD_KEYS = ("motorroad", "impassable", "tidal", "ice_road", "ladder", "abandoned")
SEVERE_HAZARDS = {"minefield", "unexploded_ordnance", "shooting_range", "quicksand"}
SOLID_BARRIERS = {
    "wall", "fence", "hedge", "retaining_wall", "city_wall", "ditch", "guard_rail", "handrail",
    "wire_fence", "debris", "full-height_turnstile",
}  # fmt: skip


class WayProfile(NamedTuple):
    cost_factor: float
    is_road: bool
    is_pavement: bool
    allows_forward: bool
    allows_backward: bool


def classify_way(tags: Tags) -> WayProfile | None:
    """Return how a way with `tags` is walked, or None if it is private, unsafe or indoors."""
    highway = tags.get("highway", "").removesuffix("_link")
    is_road = highway in ROAD_COST_FACTORS
    if (
        not (is_road or highway in PATH_COST_FACTORS)
        or _get_access(tags) is False
        or _is_indoors(tags)
    ):
        return None
    cost_factor = (
        _get_road_cost_factor(highway, tags) if is_road else _get_path_cost_factor(highway, tags)
    )
    if cost_factor is None or _is_hazardous(tags):
        return None
    if _is_tunnel(tags):
        # A tunnel that its owner merely permits is a shopping or station corridor.
        is_corridor = "permissive" in (tags.get("foot"), tags.get("access"))
        cost_factor *= 8 if is_corridor else 2
    if tags.get("area") == "yes":
        cost_factor *= 1.3

    direction = tags.get("oneway:foot")
    allows_forward = direction != "-1" and tags.get("foot:forward") != "no"
    allows_backward = direction not in {"yes", "true", "1"} and tags.get("foot:backward") != "no"
    if not (allows_forward or allows_backward):
        return None
    return WayProfile(
        cost_factor=cost_factor,
        is_road=is_road,
        is_pavement="sidewalk" in (tags.get("footway"), tags.get("cycleway"), tags.get("path")),
        allows_forward=allows_forward,
        allows_backward=allows_backward,
    )


def is_blocking_node(tags: Tags) -> bool:
    """Return whether a node with `tags` stops a walker on the ways through it."""
    if "barrier" not in tags and "entrance" not in tags:
        return False
    if tags.get("locked") == "yes":
        return True
    if (is_allowed := _get_access(tags)) is not None:
        return not is_allowed
    if "entrance" in tags:
        return tags["entrance"] in CLOSED_ENTRANCES
    return tags["barrier"] in SOLID_BARRIERS


def _get_access(tags: Tags) -> bool | None:
    """Apply the most specific known access tag; a list such as `forestry;yes` needs one match."""
    for key in ("foot", "access"):
        value = tags.get(key, "").lower().replace(" ", "")
        if value not in {"", "unknown"}:
            return not ALLOWED_ACCESS.isdisjoint(value.split(";"))
    return None


def _is_indoors(tags: Tags) -> bool:
    return (
        tags.get("indoor", "no") != "no"
        or tags.get("conveying", "no") != "no"
        or tags.get("location") == "indoor"
    )


def _is_tunnel(tags: Tags) -> bool:
    return tags.get("location") == "underground" or tags.get("tunnel", "no") not in {
        "no",
        "building_passage",
        "avalanche_protector",
    }


def _is_hazardous(tags: Tags) -> bool:
    return (
        tags.get("sac_scale", "hiking") not in EASY_SAC_SCALES
        or "via_ferrata_scale" in tags
        or tags.get("trail_visibility") in {"no", "horrible"}
        or tags.get("route") == "ferry"
        or tags.get("hazard") in SEVERE_HAZARDS
        or any(tags.get(key) == "yes" for key in HAZARD_KEYS)
    )


def _get_path_cost_factor(highway: str, tags: Tags) -> float | None:
    is_for_walkers = tags.get("foot") in ALLOWED_ACCESS
    if highway == "bridleway" and not is_for_walkers:
        return None
    if "crossing" in (tags.get("footway"), tags.get("cycleway"), tags.get("path")):
        return 2.2
    if tags.get("level", "0").startswith("-") or tags.get("ford") == "yes":
        return 3.0
    if tags.get("footway") == "sidewalk":
        return 1.15
    return 1.05 if highway == "cycleway" and is_for_walkers else PATH_COST_FACTORS[highway]


def _get_road_cost_factor(highway: str, tags: Tags) -> float | None:
    pavements = {tags[key] for key in PAVEMENT_KEYS if key in tags}
    has_pavement = not pavements.isdisjoint(PAVEMENT_VALUES)
    # Road tunnels lead into garages or have no room for a walker.
    needs_pavement = highway == "trunk" or (
        _is_tunnel(tags) and highway in MAIN_ROADS | {"service"}
    )
    if (
        needs_pavement
        and not has_pavement
        and (highway == "trunk" or tags.get("foot") not in ALLOWED_ACCESS)
    ):
        return None
    if highway == "service":
        return SERVICE_COST_FACTORS.get(tags.get("service", ""), ROAD_COST_FACTORS[highway])

    cost_factor = ROAD_COST_FACTORS[highway]
    if has_pavement:
        return 1 + (cost_factor - 1) * 0.6
    if highway in MAIN_ROADS and (pavements or _parse_speed_kmh(tags) >= FAST_ROAD_KMH):
        return cost_factor * 1.6
    return cost_factor


def _parse_speed_kmh(tags: Tags) -> float:
    match = re.match(r"(\d{1,3})\s*(mph)?", tags.get("maxspeed", ""))
    return int(match[1]) * (1.609 if match[2] else 1) if match else 0
