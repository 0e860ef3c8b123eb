"""Which OpenStreetMap ways a walker may use, and the facts that their tags give."""

import re
from typing import NamedTuple

from wend.engine.network.facts import (
    FIRST_ROAD_KIND,
    Lighting,
    Pavement,
    StepBarrier,
    Surface,
    WayKind,
)
from wend.regions.access_rules import (
    ALLOWED_ACCESS,
    PUBLIC_DESIGNATIONS,
    Tags,
    has_charge,
    has_public_access,
    is_access_allowed,
)

HIGHWAY_KINDS = {
    "footway": WayKind.FOOTWAY,
    "path": WayKind.PATH,
    "pedestrian": WayKind.PEDESTRIAN_STREET,
    "steps": WayKind.STEPS,
    "track": WayKind.TRACK,
    "bridleway": WayKind.BRIDLEWAY,
    "cycleway": WayKind.CYCLEWAY,
    "platform": WayKind.PLATFORM,
    "living_street": WayKind.LIVING_STREET,
    "residential": WayKind.RESIDENTIAL,
    "unclassified": WayKind.UNCLASSIFIED,
    "road": WayKind.UNCLASSIFIED,
    "service": WayKind.SERVICE,
    "tertiary": WayKind.TERTIARY,
    "secondary": WayKind.SECONDARY,
    "primary": WayKind.PRIMARY,
    "trunk": WayKind.TRUNK,
}
SERVICE_KINDS = {
    "alley": WayKind.ALLEY,
    "driveway": WayKind.DRIVEWAY,
    "parking_aisle": WayKind.PARKING_AISLE,
    "drive-through": WayKind.PARKING_AISLE,
}
SERVICE_ROADS = {WayKind.SERVICE, *SERVICE_KINDS.values()}
USUALLY_PAVED_PATHS = {
    WayKind.PEDESTRIAN_STREET, WayKind.SQUARE, WayKind.PAVEMENT, WayKind.CROSSING,
    WayKind.PLATFORM, WayKind.CORRIDOR,
}  # fmt: skip
SURFACE_VALUES = {
    Surface.PAVED: "paved asphalt concrete paving_stones chipseal metal metal_grid wood bricks "
    "brick tartan rubber tiles",
    Surface.COBBLES: "sett cobblestone unhewn_cobblestone stone",
    Surface.GRAVEL: "compacted fine_gravel gravel pebblestone grass_paver shells",
    Surface.SOFT: "unpaved ground dirt earth soil grass sand mud clay rock scree woodchips "
    "stepping_stones snow ice",
}
SURFACES = {value: kind for kind, values in SURFACE_VALUES.items() for value in values.split()}
SURFACE_SEPARATOR = re.compile(r"[:;,/ ]")
TRACK_SURFACES = {
    "grade1": Surface.PAVED,
    "grade2": Surface.GRAVEL,
    "grade3": Surface.GRAVEL,
    "grade4": Surface.SOFT,
    "grade5": Surface.SOFT,
}

PAVEMENT_KEYS = ("sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right")
PAVEMENT_VALUES = {"yes", "both", "left", "right"}
SIGNED_SPEED_KEYS = ("maxspeed", "maxspeed:forward", "maxspeed:backward")
IMPLICIT_SPEED_KEYS = ("maxspeed:type", "source:maxspeed", "zone:maxspeed", "zone:traffic")
# Implicit limits outside towns, such as `DE:rural`, are 80 km/h or more in nearly every country.
RURAL_LIMIT = re.compile(r"\b(rural|nsl_single|nsl_dual|national|trunk|motorway|none)\b")
RURAL_LIMIT_KMH = 80
KMH_PER_MPH = 1.609
FAST_ROAD_KMH = 70
FORBIDDEN_ROAD_KMH = 80
INCLINE_PERCENTAGE = re.compile(r"[-+]?(\d{1,3})[.\d]*\s*%")
STEEP_INCLINE_PERCENT = 15

EASY_SAC_SCALES = {"strolling", "hiking"}
DANGEROUS_MTB_SCALES = ("4", "5", "6")
HAZARD_KEYS = (
    "motorroad", "impassable", "tidal", "ice_road", "winter_road", "ladder", "abandoned",
)  # fmt: skip
SEVERE_HAZARDS = {"minefield", "unexploded_ordnance", "shooting_range", "quicksand"}


class WayProfile(NamedTuple):
    """The fields that share a name with one of ARC_DTYPE or SHAPE_DTYPE share its meaning.

    Attributes:
        is_public: It stays usable inside closed grounds.
    """

    kind: int
    surface: int = Surface.UNKNOWN
    lighting: int = Lighting.UNKNOWN
    pavement: int = Pavement.UNKNOWN
    step_barrier: int = StepBarrier.NONE
    is_tunnel: bool = False
    is_on_bridge: bool = False
    is_roundabout: bool = False
    is_signed_route: bool = False
    is_ford: bool = False
    is_fast_road: bool = False
    is_steep: bool = False
    is_restricted: bool = False
    is_public: bool = False
    allows_forward: bool = True
    allows_backward: bool = True


def classify_way(tags: Tags, *, is_signed_route: bool = False) -> WayProfile | None:
    """Return the facts of a way with `tags`, or None if it is private, unsafe or indoors."""
    kind = _get_kind(tags)
    if kind is None or is_access_allowed(tags) is False or _is_indoors(tags) or _is_hazardous(tags):
        return None
    is_road = kind >= FIRST_ROAD_KIND
    pavement = _get_pavement(tags) if is_road else Pavement.UNKNOWN
    needs_carriageway = is_road and pavement != Pavement.PRESENT
    if needs_carriageway and _is_carriageway_forbidden(kind, pavement, tags):
        return None

    direction = tags.get("oneway:foot")
    allows_forward = direction != "-1" and tags.get("foot:forward") != "no"
    allows_backward = direction not in {"yes", "true", "1"} and tags.get("foot:backward") != "no"
    if not (allows_forward or allows_backward):
        return None
    is_street = is_road and kind not in SERVICE_ROADS
    return WayProfile(
        kind=kind,
        surface=_get_surface(kind, tags),
        lighting=_get_lighting(tags),
        pavement=pavement,
        step_barrier=_get_step_barrier(kind, tags),
        is_tunnel=is_underground(tags),
        is_on_bridge=is_bridge(tags),
        is_roundabout=tags.get("junction") in {"roundabout", "circular"},
        is_signed_route=is_signed_route,
        is_ford=tags.get("ford", "no") != "no",
        is_fast_road=needs_carriageway and _parse_speed_kmh(tags) >= FAST_ROAD_KMH,
        is_steep=kind != WayKind.STEPS and _has_steep_incline(tags),
        is_restricted=_charges_walkers(tags, is_road=is_road or kind == WayKind.TRACK),
        is_public=is_street
        or kind in {WayKind.PAVEMENT, WayKind.CROSSING}
        or has_public_access(tags),
        allows_forward=allows_forward,
        allows_backward=allows_backward,
    )


def is_underground(tags: Tags) -> bool:
    return (
        tags.get("location") == "underground"
        or tags.get("level", "").startswith("-")
        or tags.get("tunnel", "no") not in {"no", "building_passage", "avalanche_protector"}
    )


def is_bridge(tags: Tags) -> bool:
    return tags.get("bridge", "no") != "no"


def _get_kind(tags: Tags) -> WayKind | None:
    if tags.get("highway", "bus_stop") == "bus_stop":
        is_platform = "platform" in (tags.get("public_transport"), tags.get("railway"))
        return WayKind.PLATFORM if is_platform else WayKind.FOOTWAY if _is_foot_pier(tags) else None
    if tags["highway"] == "busway" and tags.get("foot") in ALLOWED_ACCESS:
        return WayKind.SERVICE

    kind = HIGHWAY_KINDS.get(tags["highway"].removesuffix("_link"))
    if kind == WayKind.SERVICE:
        return SERVICE_KINDS.get(tags.get("service", ""), kind)
    if kind is None or kind >= FIRST_ROAD_KIND or kind == WayKind.STEPS:
        return kind
    return _get_path_kind(kind, tags)


def _is_foot_pier(tags: Tags) -> bool:
    """Without a `foot` tag, the outline of a quay and a jetty for boats are not ways to walk."""
    is_plain = all(tags.get(key, "no") == "no" for key in ("area", "floating", "mooring"))
    return tags.get("man_made") == "pier" and (is_plain or tags.get("foot") in ALLOWED_ACCESS)


def _get_path_kind(kind: WayKind, tags: Tags) -> WayKind | None:
    is_for_walkers = (
        tags.get("foot") in ALLOWED_ACCESS or tags.get("designation") in PUBLIC_DESIGNATIONS
    )
    roles = (tags.get("footway"), tags.get("cycleway"), tags.get("path"))
    if kind == WayKind.BRIDLEWAY:
        return kind if is_for_walkers else None
    # A tunnel that its owner merely permits is a shopping or station corridor.
    if is_underground(tags) and "permissive" in (tags.get("foot"), tags.get("access")):
        return WayKind.CORRIDOR
    if "crossing" in roles or "traffic_island" in roles:
        return WayKind.CROSSING
    if kind == WayKind.CYCLEWAY and not is_for_walkers:
        return kind
    if "sidewalk" in roles:
        return WayKind.PAVEMENT
    if kind == WayKind.CYCLEWAY:
        return WayKind.SHARED_CYCLEWAY
    return WayKind.SQUARE if tags.get("area") == "yes" and kind != WayKind.PLATFORM else kind


def _is_indoors(tags: Tags) -> bool:
    return (
        tags.get("indoor", "no") != "no"
        or tags.get("conveying", "no") != "no"
        or tags.get("location") == "indoor"
        or (tags.get("railway") == "platform" and is_underground(tags))
    )


def _is_hazardous(tags: Tags) -> bool:
    return (
        tags.get("sac_scale", "hiking") not in EASY_SAC_SCALES
        or ("sac_scale" not in tags and tags.get("mtb:scale", "").startswith(DANGEROUS_MTB_SCALES))
        or "via_ferrata_scale" in tags
        or tags.get("trail_visibility") in {"no", "horrible"}
        or tags.get("route") == "ferry"
        or tags.get("hazard") in SEVERE_HAZARDS
        or any(tags.get(key) == "yes" for key in HAZARD_KEYS)
    )


def _is_carriageway_forbidden(kind: WayKind, pavement: Pavement, tags: Tags) -> bool:
    # Road tunnels lead into garages or have no room for a walker.
    is_road_tunnel = is_underground(tags) and (kind >= WayKind.TERTIARY or kind in SERVICE_ROADS)
    return (
        kind == WayKind.TRUNK
        or (is_road_tunnel and tags.get("foot") not in ALLOWED_ACCESS)
        or (pavement == Pavement.ABSENT and _parse_speed_kmh(tags) >= FORBIDDEN_ROAD_KMH)
    )


def _get_pavement(tags: Tags) -> Pavement:
    values = {tags[key] for key in PAVEMENT_KEYS if key in tags}
    if not values.isdisjoint(PAVEMENT_VALUES):
        return Pavement.PRESENT
    if "separate" in values:
        return Pavement.SEPARATE
    return Pavement.UNKNOWN if values.isdisjoint({"no", "none"}) else Pavement.ABSENT


def _parse_speed_kmh(tags: Tags) -> float:
    """Return the highest signed limit, or else the highest implicit one, or else 0."""
    for keys in (SIGNED_SPEED_KEYS, IMPLICIT_SPEED_KEYS):
        values = [value for key in keys if key in tags for value in tags[key].split(";")]
        if speed_kmh := max(map(_parse_limit_kmh, values), default=0):
            return speed_kmh
    return 0


def _parse_limit_kmh(value: str) -> float:
    if match := re.match(r"\s*(\d{1,3})\s*(mph)?", value):
        return int(match[1]) * (KMH_PER_MPH if match[2] else 1)
    return RURAL_LIMIT_KMH if RURAL_LIMIT.search(value) else 0


def _get_surface(kind: WayKind, tags: Tags) -> Surface:
    # Of a list or a subtype, such as `concrete:plates`, the first word decides.
    value = SURFACE_SEPARATOR.split(tags.get("footway:surface", tags.get("surface", "")))[0]
    if value == "unpaved" and "tracktype" in tags:
        value = ""
    is_usually_paved = kind >= FIRST_ROAD_KIND or kind in USUALLY_PAVED_PATHS
    return (
        SURFACES.get(value.lower())
        or TRACK_SURFACES.get(tags.get("tracktype", ""))
        or (Surface.PAVED if is_usually_paved else Surface.UNKNOWN)
    )


def _get_lighting(tags: Tags) -> Lighting:
    if "lit" not in tags:
        return Lighting.UNKNOWN
    return Lighting.UNLIT if tags["lit"] in {"no", "disused"} else Lighting.LIT


def _get_step_barrier(kind: WayKind, tags: Tags) -> StepBarrier:
    if kind == WayKind.STEPS or tags.get("step_count", "0") != "0":
        return StepBarrier.STEPS
    is_raised = kind == WayKind.CROSSING and tags.get("kerb") == "raised"
    return StepBarrier.RAISED_KERB if is_raised else StepBarrier.NONE


def _has_steep_incline(tags: Tags) -> bool:
    match = INCLINE_PERCENTAGE.match(tags.get("incline", ""))
    return match is not None and int(match[1]) >= STEEP_INCLINE_PERCENT


def _charges_walkers(tags: Tags, *, is_road: bool) -> bool:
    """On a way for vehicles, `toll` and `fee` are for the vehicles."""
    specific = tags.get("toll:foot", tags.get("fee:foot"))
    if specific is not None or is_road:
        return specific == "yes"
    return has_charge(tags)
