"""Every tuned number of the engine. The limits that the specification sets are in `rules.py`.

A metre walked costs 1, plus each `_SURCHARGE` and less each `_DISCOUNT` that applies to it. A
`_COST` is paid once. A `_RATIO` is a fraction of the requested length. Numba's cache does not
notice a changed constant of another module, so kernels receive theirs as a named tuple.
"""

from typing import NamedTuple

from wend.engine.models import HillPreference
from wend.engine.network.facts import Surface, WayKind

# --- The cost of an arc (search/costs.py) ---

# On every way, which leaves room for the discounts below to add up.
BASE_SURCHARGE = 2.05
KIND_SURCHARGES = {
    WayKind.FOOTWAY: 0.0,
    WayKind.PATH: 0.0,
    WayKind.PEDESTRIAN_STREET: 0.0,
    WayKind.SQUARE: 0.3,
    WayKind.PAVEMENT: 0.15,
    WayKind.CROSSING: 1.2,
    WayKind.STEPS: 0.5,
    WayKind.TRACK: 0.05,
    WayKind.BRIDLEWAY: 0.1,
    WayKind.SHARED_CYCLEWAY: 0.05,
    WayKind.CYCLEWAY: 1.4,
    WayKind.PLATFORM: 1.5,
    WayKind.CORRIDOR: 6.0,
    WayKind.LIVING_STREET: 0.05,
    WayKind.RESIDENTIAL: 0.15,
    WayKind.UNCLASSIFIED: 0.3,
    WayKind.ALLEY: 0.9,
    WayKind.SERVICE: 1.5,
    WayKind.DRIVEWAY: 4.0,
    WayKind.PARKING_AISLE: 8.0,
    WayKind.TERTIARY: 0.8,
    WayKind.SECONDARY: 0.9,
    WayKind.PRIMARY: 1.3,
    WayKind.TRUNK: 2.0,
}
# Scales the surcharge of a road that is tagged with a pavement.
PAVEMENT_FACTOR = 0.6
# On a tertiary or larger road whose pavement is absent, or mapped as a way of its own.
CARRIAGEWAY_SURCHARGE = 1.2
# On or beside a busy road, pavements included.
TRAFFIC_SURCHARGE = 8.8
# Per side on which an arc meets a busy road; a crossing pays it twice.
BUSY_CONTACT_COST = 170.0
TUNNEL_SURCHARGE = 3.0
# Replaces TUNNEL_SURCHARGE where the way carries motor traffic.
ROAD_TUNNEL_SURCHARGE = 20.0
STEEP_SURCHARGE = 1.5
# Replaces STEEP_SURCHARGE for a step-free or flatter walk.
AVOIDED_STEEP_SURCHARGE = 5.0
# After dark. It exceeds FAMILIAR_SURCHARGE, so that a familiar lit way costs less.
UNLIT_SURCHARGE = 24.0
# After dark, on a pavement or crossing in green space whose lighting is not mapped.
POSSIBLY_UNLIT_SURCHARGE = 6.0
# With `firm_ground`.
SURFACE_SURCHARGES = {
    Surface.UNKNOWN: 2.0,
    Surface.PAVED: 0.0,
    Surface.COBBLES: 0.5,
    Surface.GRAVEL: 0.5,
    Surface.SOFT: 20.0,
}
# With flatter hills, per metre of height.
ASCENT_COST = 100.0
DESCENT_COST = 50.0
# With hillier hills, on level ground. It falls to 0 at HILLY_GRADE, in metres per metre.
LEVEL_SURCHARGE = 22.0
HILLY_GRADE = 0.35
# A ford or a fast road. These exceed what any preference or retracing can cost.
FORD_COST = 20_000.0
HAZARD_SURCHARGE = 200.0
# A path or candidate is as safe as another if its hazards cost at most this much more.
HAZARD_TOLERANCE_COST = 1_000.0

# Scenery saves this much per metre: when parks or water are chosen,
CHOSEN_SCENERY_DISCOUNT = 2.55
# and when no category is, or only the other of those two.
DEFAULT_SCENERY_DISCOUNT = 1.3
# These ways save more, down to MIN_COST per metre.
PROMENADE_DISCOUNT = 0.5
SIGNED_ROUTE_DISCOUNT = 0.2
MIN_COST = 0.05

# On the most familiar ground.
FAMILIAR_SURCHARGE = 12.0
# Within USED_MARGIN_M of the rest of the route, which reaches a wide street's other pavement.
RETRACE_SURCHARGE = 17.0
USED_MARGIN_M = 36.0
# For a right angle; it grows with the square of the angle.
TURN_COST = 80.0
REVERSAL_COST = 600.0
# For an arc that bends by a right angle between its nodes.
BEND_COST = 50.0

# The surcharge of an ordinary mix of streets and turns, and the fraction of it that is scenery.
TYPICAL_SURCHARGE = 0.25
TYPICAL_SCENERY_SHARE = 0.3
# A*'s estimate, relative to the typical cost. Above the least cost, it trades exactness for speed.
HEURISTIC_FACTOR = 0.8
# A search grows with the square of its length, so the legs of a long route raise that factor to
# this much per metre requested, up to the maximum.
LEG_HEURISTIC_FACTOR_PER_M = 0.00008
MAX_LEG_HEURISTIC_FACTOR = 1.25
# A leg cannot avoid this power of the surroundings' familiarity, so its estimate includes that.
UNAVOIDABLE_FAMILIARITY_EXPONENT = 4
# The factor of the length fit's forward search.
SECTION_HEURISTIC_FACTOR = 0.6
# Its backward search estimates by this factor of the forward search's cost.
BACKWARD_HEURISTIC_FACTOR = 1.0

# --- History (search/history.py) ---

MAX_RECENT_ROUTES = 8
# 0 to 1. Each older route has FAMILIARITY_DECAY times the familiarity of the one after it.
WALKED_FAMILIARITY = 1.0
NEWEST_ROUTE_FAMILIARITY = 0.9
FAMILIARITY_DECAY = 0.92
# The half-width of the ground that a recent route, or the centre of a walked cell, makes familiar.
ROUTE_MARGIN_M = 12.0
CELL_MARGIN_M = 7.0

# --- Snapping (search/access.py): metres added to a way's distance ---

# With `step_free`, its step-free component is shorter than the walk.
CUT_OFF_PENALTY_M = 40.0
# It lies in closed grounds, or is a ford or a fast road.
AVOIDED_WAY_PENALTY_M = 40.0
# A required stop is unreachable if its nearest way is further than this,
MAX_STOP_DISTANCE_M = 400.0
# or if its nearest usable way is this much further than that one.
MAX_STOP_SHIFT_M = 60.0

# --- Attempts (generator.py) ---

RADIUS_SHRINK_FACTOR = 0.75
RADIUS_EXPANSION_FACTOR = 1.3
# Scales the comfort weight after an attempt that was too long for its required stops, and in
# the last attempt if no other found a route.
COMFORT_RELAXATION_FACTOR = 0.3
# Scales the hazards' prices in that last attempt.
LAST_RESORT_HAZARD_FACTOR = 0.02
# Scales RETRACE_SURCHARGE after an attempt whose path retraced too much.
RETRY_RETRACE_FACTOR = 1.6
# From this familiarity on, 0 to 1, the user has had a place lately.
FAMILIAR_PLACE_THRESHOLD = 0.5
# A new place keeps the first radius if it has this fraction of the best candidate's weight.
WORTHWHILE_WEIGHT_FRACTION = 0.3

# The width of the raster, for a loop and for any other walk.
LOOP_RASTER_RATIO = 0.6
ONE_WAY_RASTER_RATIO = 1.5

# --- Candidates (planning/candidates.py) ---

# The ratio of walking distance to straight distance, where no search has measured it.
DETOUR_FACTOR = 1.35
NEUTRAL_CANDIDATE_COUNT = 64
# A network that fills this many nodes is dense enough to estimate the walks beyond them.
MAX_SEARCHED_NODES = 2_200
# The cost of such an estimated walk, relative to the typical cost.
UNKNOWN_RELATIVE_COST = 1.3
# The walk to a candidate may leave the radius by this distance.
SEARCH_MARGIN_M = 200.0
# The hazards on the walk to candidates this far away, relative to the furthest, are unavoidable.
DISTANT_CANDIDATE_FRACTION = 0.6
# The least ratio of walking to straight distance in the detour that a candidate needs.
MIN_DETOUR_FACTOR = 1.15
# Scales the weight of a POI that has no name.
UNNAMED_POI_FACTOR = 0.6
# A POI of less weight, such as a plaque, is a waypoint only of a path that has no other.
MIN_POI_WEIGHT = 0.1
# A line passes a POI within this distance of one of its access points,
PASSING_DISTANCE_M = 30.0
# or a park or shore within this distance, on an arc with over this share of 255 in that scenery.
MIN_SCENIC_SHARE = 127
SCENIC_PASSING_DISTANCE_M = 110.0

# --- Selection (planning/selection.py) ---

SET_COUNT = 100
# A set holds up to this many candidates, or one per chosen category, and one more per
# LENGTH_PER_STOP_M of spare length.
BASE_SET_SIZE = 3
LENGTH_PER_STOP_M = 7_000
# Sets aim short by this fraction of the spare length, which leaves the length fit room to choose
# good ground. That search grows with the square of the gap, hence the maximum.
GAP_RATIO = 0.45
RETRY_GAP_RATIOS = (-0.1, 0.35)
MAX_GAP_M = 4_000.0
# Stops closer than this force sharp turns between them.
MIN_STOP_SPACING_RATIO = 0.04
# The least distance of a drawn end, as a fraction of the spare length,
MIN_DESTINATION_DISTANCE = 0.25
# or in a small network, of the distance to the furthest candidate.
MIN_DESTINATION_REACH = 0.8
# An end's probability grows with this power of its distance.
DESTINATION_DISTANCE_EXPONENT = 4
# An end whose walk exceeds this is drawn with OUT_OF_REACH_FACTOR times its probability.
MAX_DESTINATION_WALK_RATIO = 0.9
OUT_OF_REACH_FACTOR = 0.001
# Scales the probability of a candidate that lies behind a one-way walk's start.
BEHIND_START_FACTOR = 0.02

# The probability of drawing a neutral point, where that of all POIs is 1. Such points round out
NEUTRAL_SHARE = 0.25
# a set whose POIs cluster, or have at most MAX_SPARSE_COUNT access points.
SPARSE_NEUTRAL_SHARE = 0.8
MAX_SPARSE_COUNT = 10
# The fraction of its probability that the most familiar candidate loses.
FAMILIAR_DRAW_DISCOUNT = 0.8
# This length of dead end halves a candidate's probability, and so does this surcharge at its node.
HALVING_DEAD_END_M = 20.0
HALVING_SURCHARGE = 3.0
# Points in a set's score per metre of height between its stops, per metre requested.
CLIMB_REWARDS = {
    HillPreference.ANY: 0.0,
    HillPreference.FLATTER: -250.0,
    HillPreference.HILLIER: 120.0,
}


class SetWeights(NamedTuple):
    """Points in the score of a set of candidates; the highest score wins."""

    detour_factor: float = DETOUR_FACTOR
    min_spacing_ratio: float = MIN_STOP_SPACING_RATIO
    # Per pair of consecutive stops that are closer than `min_spacing_ratio`.
    stop_spacing_penalty: float = 8.0
    # For enclosing the area of a circle.
    roundness_reward: float = 2.0
    # Per requested length: of error, of dead end, and between two points of one park or shore.
    too_long_penalty: float = 5.0
    too_short_penalty: float = 2.5
    dead_end_penalty: float = 20.0
    same_place_reward: float = 10.0
    # Per unit of the members' mean: familiarity, relative cost, and surcharge at their nodes.
    familiarity_penalty: float = 10.0
    relative_cost_penalty: float = 7.0
    max_relative_cost: float = 4.5
    surcharge_penalty: float = 1.2
    max_surcharge: float = 10.0
    # Per POI or category that a set gains.
    first_poi_reward: float = 50.0
    second_poi_reward: float = 0.4
    category_reward: float = 8.0
    # Per unit of the POIs' mean and total weight.
    mean_weight_reward: float = 4.0
    total_weight_reward: float = 0.2


SET_SCORING = SetWeights()

# --- Detours that only touch a stop (planning/detours.py): the longest one to remove ---

MAX_NEUTRAL_DETOUR_RATIO = 0.25
# A POI's waypoint moves to where the detour began, which must still be in sight of the POI,
MAX_POI_DETOUR_M = 60.0
# or in the same park or on the same shore.
MAX_SCENIC_DETOUR_M = 300.0

# --- Length fit (planning/fitting.py, planning/rerouting.py) ---

MAX_REROUTE_STEPS = 6
MAX_FORCED_STEPS = 2
MAX_SECTION_LEGS = 3
# A section's priority for rerouting, in metres: its length, falling again beyond this one,
IDEAL_SECTION_M = 3_500.0
# plus these per metre between its ends, per repeated metre and per unit of cost,
SPAN_PRIORITY = 0.5
REPEAT_PRIORITY = 5.0
DISCOMFORT_PRIORITY = 0.7
# plus or minus these per spur, dropped POI, unit of its weight, only POI of its category, and leg.
SPUR_PRIORITY_RATIO = 1.0
DROPPED_POI_PRIORITY_RATIO = 0.2
DROPPED_WEIGHT_PRIORITY_RATIO = 0.4
DROPPED_CATEGORY_PRIORITY_RATIO = 1.5
LEG_PRIORITY_RATIO = 0.08

# The least ratio of walking to straight distance that a section's searches assume. It rises with
# the length, as a short path can be nearly straight and a long one never is.
MAX_SECTION_DETOUR_FACTOR = 1.55
SECTION_DETOUR_FACTOR_PER_M = 0.0001
# The searches of a section stop at this many paths of the required length, the cheapest ones.
FORWARD_PATH_COUNT = 400
BACKWARD_PATH_COUNT = 500
# A section may come out too long by the lesser of these.
MAX_OVERSHOOT_M = 1_200.0
MAX_OVERSHOOT_RATIO = 0.095
# Per metre of length error. A forced step pays this factor of the retrace surcharge instead.
LENGTH_ERROR_SURCHARGE = 2.4
FORCED_LENGTH_ERROR_FACTOR = 1.65
# Per metre requested: for an error above LENGTH_TOLERANCE_RATIO, and for enclosing a circle's area.
LENGTH_TOLERANCE_RATIO = 0.027
LENGTH_MISS_SURCHARGE = 1.6
ROUNDNESS_DISCOUNT = 0.45
# The two halves of a section overlap within the greater of these distances.
MIN_CLEARANCE_M = 40.0
CLEARANCE_RATIO = 0.006
# The cost per metre of a path much shorter than this says little, so it tends to the typical cost.
PRIOR_LENGTH_M = 100.0

# --- The objective (planning/objective.py) ---

ACCURATE_ERROR_RATIO = 0.028
# An out-and-back walk retraces half of its length; more means walking in circles.
MAX_RETRACED_RATIO = 0.6
# A walk with required stops may retrace this much more than their shortest connection.
RETRACED_ALLOWANCE_RATIO = 0.05
# Above this, the next attempt changes the radius.
RETRY_RETRACED_RATIO = 0.098
# A path that returns to a junction within this distance has only turned around.
MAX_SMALL_CYCLE_M = 350.0

# The search stops at a path within these targets. Every loop runs alongside itself for some
# ALONGSIDE_ALLOWANCE_M, near the start and at crossings.
TARGET_RETRACED_RATIO = 0.06
TARGET_ALONGSIDE_RATIO = 0.025
ALONGSIDE_ALLOWANCE_M = 100.0
# Or the mean familiarity of the candidates, if that is higher.
TARGET_FAMILIARITY = 0.3
# Each step that misses the targets relaxes them by these.
RETRACED_RELAXATION = 0.006
ALONGSIDE_RELAXATION = 0.003
FAMILIARITY_RELAXATION = 0.03

# Points in a path's penalty; the lowest penalty wins. Per requested length:
LENGTH_ERROR_PENALTY = 1.5
RETRACED_PENALTY = 1.2
REPEATED_PENALTY = 2.5
DISCOMFORT_PENALTY = 0.33
FAMILIARITY_PENALTY = 5.5
SCENERY_REWARD = 1.0
# Per unit of hazard cost.
HAZARD_PENALTY = 0.001
# Once: beyond ACCURATE_ERROR_RATIO, beyond RETRY_RETRACED_RATIO, and per spur.
INACCURATE_PENALTY = 0.9
HIGH_RETRACE_PENALTY = 2.0
SPUR_PENALTY = 0.7
# Without a POI, when a chosen one lies within the first radius, within a later one, or in none.
MISSED_POI_PENALTY = 3.6
MISSED_DISTANT_POI_PENALTY = 1.4
NO_POI_PENALTY = 0.05
SINGLE_POI_PENALTY = 0.15
# Per POI, per unit of the best one's weight, and per category after the first.
POI_REWARD = 0.04
BEST_POI_REWARD = 0.7
CATEGORY_REWARD = 1.3
