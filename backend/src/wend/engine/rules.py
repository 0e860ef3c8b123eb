"""The limits that the specification sets for a generated route."""

import math

MAX_ATTEMPTS = 4
MIN_WAYPOINTS = 2
MAX_WAYPOINTS = 5
# Just under 10%, so that rounding the distance cannot move it outside.
MAX_ERROR_RATIO = 0.098

# The candidate radius as a fraction of the length: in the first attempt, and at most.
LOOP_RADIUS_RATIO = 1 / math.tau
MAX_LOOP_RADIUS_RATIO = 0.4
ONE_WAY_RADIUS_RATIO = 0.6
MAX_ONE_WAY_RADIUS_RATIO = 0.85
