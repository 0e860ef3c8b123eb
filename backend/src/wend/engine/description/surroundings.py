"""The POIs beside a line, as highlights and as landmarks for turns."""

import math
from collections.abc import Set

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel
from wend.engine.description.models import Highlight, HighlightType, Landmark
from wend.engine.description.traversal import Traversal
from wend.engine.network.facts import POI_KINDS, PoiKind
from wend.engine.network.graph import GRID_CELL_SIZE_M, NO_NAME

NEARBY_POI_DTYPE = np.dtype(
    [
        ("poi", "i8"),
        ("point_index", "i8"),  # the point of the line that is nearest to offset_m
        ("offset_m", "f8"),  # along the line to its closest approach
        ("x", "f8"),  # the POI's own fields
        ("y", "f8"),
        ("radius_m", "f8"),  # at most MAX_RADIUS_M
        ("notability", "f8"),
        ("kind", "i8"),
    ]
)
MAX_HIGHLIGHT_GAP_M = 45.0
# A larger feature is rarely round, so its radius says little about where its edge is.
MAX_RADIUS_M = 40.0
MAX_LANDMARK_GAP_M = 25.0
# A sight is preferred as a landmark to an ordinary POI that is up to this much nearer.
NOTABILITY_BONUS_M = 20.0
MIN_NOTABILITY = 0.5
MAX_NOTABLE_PLACE_COUNT = 12
MAX_HIGHLIGHT_COUNT = 60
# A second facility of one kind within this distance along the line adds nothing.
MIN_FACILITY_SPACING_M = 300.0

_FACILITY_TYPES = {
    PoiKind.TOILETS: HighlightType.TOILETS,
    PoiKind.DRINKING_WATER: HighlightType.DRINKING_WATER,
    PoiKind.PLAYGROUND: HighlightType.PLAYGROUND,
}
_IS_FACILITY = np.array([kind in _FACILITY_TYPES for kind in POI_KINDS])
# Too small to notice, or too extended to mark one junction.
_NON_LANDMARK_KINDS = {
    PoiKind.UNKNOWN,
    PoiKind.PLAQUE,
    PoiKind.PARK,
    PoiKind.NATURE_RESERVE,
    PoiKind.COMMON,
    PoiKind.WOOD,
    PoiKind.MEADOW,
    PoiKind.COAST,
    PoiKind.RIVER,
    PoiKind.CANAL,
    PoiKind.STREAM,
}
_IS_LANDMARK = np.array([kind not in _NON_LANDMARK_KINDS for kind in POI_KINDS])


def find_nearby_pois(traversal: Traversal) -> Records:
    """Return a NEARBY_POI_DTYPE record for each POI within MAX_HIGHLIGHT_GAP_M of the line."""
    graph, line = traversal.graph, traversal.line
    return _find_nearby_pois(
        graph.pois, graph.poi_keys, GRID_CELL_SIZE_M, line.positions, line.offsets_m
    )


def list_highlights(
    traversal: Traversal, nearby_pois: Records, excluded_names: Set[int]
) -> list[Highlight]:
    """Return the facilities and the most notable places, in walking order."""
    is_facility = _IS_FACILITY[nearby_pois["kind"]]
    rows = nearby_pois.compress(is_facility | (nearby_pois["notability"] >= MIN_NOTABILITY))
    pois = traversal.graph.pois.take(rows["poi"])
    names, kinds = pois["name"].tolist(), [POI_KINDS[kind] for kind in pois["kind"].tolist()]
    offsets_m = rows["offset_m"].tolist()
    selected = [
        *_select_notable_places(names, kinds, pois["notability"].tolist(), excluded_names),
        *_select_facilities(kinds, offsets_m),
    ]
    lats, lons, points = pois["lat"].round(6), pois["lon"].round(6), rows["point_index"]
    return [
        Highlight(
            _FACILITY_TYPES.get(kinds[index], HighlightType.NOTABLE_PLACE),
            traversal.get_name(names[index]),
            kinds[index],
            lats.item(index),
            lons.item(index),
            points.item(index),
            round(offsets_m[index]),
        )
        for index in sorted(selected[:MAX_HIGHLIGHT_COUNT], key=offsets_m.__getitem__)
    ]


def find_landmarks(
    traversal: Traversal, nearby_pois: Records, points: Integers, street_names: list[str | None]
) -> list[Landmark | None]:
    """Return the landmark, if any, at each of the line's `points` that has no street name."""
    landmarks: list[Landmark | None] = [None] * len(points)
    unnamed = [index for index, name in enumerate(street_names) if name is None]
    positions = traversal.line.positions.take(points.take(unnamed), axis=0)
    pois = _find_landmark_pois(nearby_pois, _IS_LANDMARK, positions).tolist()
    names, kinds = traversal.graph.pois["name"], traversal.graph.pois["kind"]
    for index, poi in zip(unnamed, pois, strict=True):
        if poi >= 0:
            name = traversal.get_name(names.item(poi))
            landmarks[index] = Landmark(name, POI_KINDS[kinds.item(poi)])
    return landmarks


def _select_notable_places(
    names: list[int], kinds: list[PoiKind], notabilities: list[float], excluded_names: Set[int]
) -> list[int]:
    """Return the indices of the most notable places, one for each name."""
    indices_by_name: dict[int, int] = {}
    for index in sorted(range(len(names)), key=notabilities.__getitem__, reverse=True):
        is_excluded = names[index] == NO_NAME or names[index] in excluded_names
        if kinds[index] not in _FACILITY_TYPES and not is_excluded:
            indices_by_name.setdefault(names[index], index)
    return list(indices_by_name.values())[:MAX_NOTABLE_PLACE_COUNT]


def _select_facilities(kinds: list[PoiKind], offsets_m: list[float]) -> list[int]:
    indices = []
    previous_offsets_m = dict.fromkeys(_FACILITY_TYPES, -math.inf)
    for index in sorted(range(len(kinds)), key=offsets_m.__getitem__):
        previous_m = previous_offsets_m.get(kinds[index], math.inf)
        if offsets_m[index] - previous_m >= MIN_FACILITY_SPACING_M:
            previous_offsets_m[kinds[index]] = offsets_m[index]
            indices.append(index)
    return indices


@compile_kernel
def _find_nearby_pois(
    pois: Records, keys: Integers, cell_size_m: float, positions: Floats, offsets_m: Floats
) -> Records:
    # (squared distance, offset along the line) of each POI's closest approach.
    approaches = {-1: (0.0, 0.0)}
    reach_m = MAX_HIGHLIGHT_GAP_M + MAX_RADIUS_M
    for point in range(len(positions) - 1):
        x, y = positions[point, 0], positions[point, 1]
        dx, dy = positions[point + 1, 0] - x, positions[point + 1, 1] - y
        west = math.floor((x + min(dx, 0.0) - reach_m) / cell_size_m)
        east = math.floor((x + max(dx, 0.0) + reach_m) / cell_size_m)
        south = math.floor((y + min(dy, 0.0) - reach_m) / cell_size_m)
        north = math.floor((y + max(dy, 0.0) + reach_m) / cell_size_m)
        inverse_m2 = 1 / max(dx * dx + dy * dy, 1e-9)
        for row in range(south, north + 1):
            poi = int(np.searchsorted(keys, (row << 32) + west))
            while poi < len(keys) and keys[poi] <= (row << 32) + east:
                east_m, north_m = pois[poi]["x"] - x, pois[poi]["y"] - y
                fraction = min(max((east_m * dx + north_m * dy) * inverse_m2, 0.0), 1.0)
                squared_m2 = (east_m - fraction * dx) ** 2 + (north_m - fraction * dy) ** 2
                limit_m = MAX_HIGHLIGHT_GAP_M + min(pois[poi]["radius_m"], MAX_RADIUS_M)
                if squared_m2 <= limit_m**2 and (
                    poi not in approaches or squared_m2 < approaches[poi][0]
                ):
                    step_m = fraction * (offsets_m[point + 1] - offsets_m[point])
                    approaches[poi] = (squared_m2, offsets_m[point] + step_m)
                poi += 1
    del approaches[-1]

    nearby = np.zeros(len(approaches), NEARBY_POI_DTYPE)
    for index, (poi, (_, offset_m)) in enumerate(approaches.items()):
        record, source = nearby[index], pois[poi]
        after = min(max(int(np.searchsorted(offsets_m, offset_m)), 1), len(offsets_m) - 1)
        record["point_index"] = after - (2 * offset_m < offsets_m[after - 1] + offsets_m[after])
        record["poi"], record["offset_m"] = poi, offset_m
        record["x"], record["y"] = source["x"], source["y"]
        record["radius_m"] = min(source["radius_m"], MAX_RADIUS_M)
        record["notability"], record["kind"] = source["notability"], source["kind"]
    return nearby


@compile_kernel
def _find_landmark_pois(nearby_pois: Records, is_landmark: Booleans, positions: Floats) -> Integers:
    """Return the best POI within MAX_LANDMARK_GAP_M of each position, or -1."""
    pois = np.full(len(positions), -1)
    for index in range(len(positions)):
        best_rank_m = math.inf
        for row in nearby_pois:
            east_m, north_m = row["x"] - positions[index, 0], row["y"] - positions[index, 1]
            if abs(east_m) > MAX_LANDMARK_GAP_M + MAX_RADIUS_M:
                continue
            gap_m = math.sqrt(east_m**2 + north_m**2) - row["radius_m"]
            rank_m = gap_m - NOTABILITY_BONUS_M * row["notability"]
            if gap_m <= MAX_LANDMARK_GAP_M and rank_m < best_rank_m and is_landmark[row["kind"]]:
                pois[index], best_rank_m = row["poi"], rank_m
    return pois
