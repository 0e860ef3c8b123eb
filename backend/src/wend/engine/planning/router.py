"""The searches of one generation request, sharing its start, costs and raster."""

from collections.abc import Sequence

import numpy as np

from wend.engine.arrays import Floats, Integers
from wend.engine.models import Category, GenerationRequest
from wend.engine.network.graph import Graph
from wend.engine.network.raster import USED_LAYER, create_raster, paint_raster
from wend.engine.network.snapping import Snap
from wend.engine.planning.path import Path, Stop, measure_path
from wend.engine.search.history import paint_history
from wend.engine.search.shortest_path import CostModel, SearchScope
from wend.engine.search.tree import SearchTree, TreePair

CHOSEN_SCENERY_WEIGHT = 6.0
DEFAULT_SCENERY_WEIGHT = 0.6
FAMILIAR_WEIGHT = 2.0
# The remaining costs are in metres of a typical street.
RETRACE_COST = 7.0
TURN_COST = 12.0
REVERSAL_COST = 200.0
# Reaches the other pavement of a wide street, which the objective counts as running alongside.
USED_MARGIN_M = 36.0


class Router:
    """`typical_cost` converts metres of an ordinary street to this request's cost units."""

    def __init__(
        self, graph: Graph, trees: TreePair, start: Snap, request: GenerationRequest
    ) -> None:
        self.graph = graph
        self.start = start
        self.loop = request.itinerary.is_loop
        self.requested_m = float(request.requested_km) * 1000
        self.has_several_categories = len(set(request.categories)) != 1
        self.forward_tree, self.backward_tree = trees
        self.model = _build_cost_model(request.categories)
        self.typical_cost = _get_typical_cost(self.model.scenery_weight)
        self.raster = create_raster(self.requested_m * (0.6 if request.itinerary.is_loop else 1.5))
        self._used_mark = 1
        paint_history(self.raster, graph.projection, start.position, request)

    def grow_tree(self, origins: Floats, scope: SearchScope) -> SearchTree:
        tree = self.backward_tree if scope.is_backward else self.forward_tree
        tree.grow_from(
            origins,
            self.start.position,
            self.raster,
            self.model,
            scope,
            self.forward_tree,
            self._used_mark,
        )
        return tree

    def get_start_origins(
        self, used_arc: int | None = None, *, is_backward: bool = False
    ) -> Floats:
        """Return the ways out of the start; the other end of the route takes `used_arc`."""
        is_open = self.graph.arcs["is_twin_open" if is_backward else "is_open"]
        return np.array(
            [
                (
                    arc,
                    length_m,
                    length_m * (self.typical_cost + self.model.retrace_cost * (arc == used_arc)),
                )
                for arc, length_m in zip(self.start.arcs, self.start.remaining_m, strict=True)
                if is_open[arc] or length_m == 0
            ]
        )

    @staticmethod
    def get_node_origins(arrival_arc: int) -> Floats:
        """Return the origin of a search that continues from the head of `arrival_arc`."""
        return np.array([(arrival_arc, 0.0, 0.0)])

    def measure_path(self, arcs: Integers, stops: list[Stop]) -> Path:
        return measure_path(self.graph, self.raster, self.start, arcs, stops, loop=self.loop)

    def avoid_samples(self, samples: Floats) -> None:
        """Charge the retrace cost near `samples` until the next `clear_avoided_samples`."""
        paint_raster(self.raster, USED_LAYER, samples, USED_MARGIN_M, self._used_mark)

    def clear_avoided_samples(self) -> None:
        # A request clears about 40 times at most, so a mark fits in the raster's byte.
        self._used_mark += 1


def _build_cost_model(categories: Sequence[Category]) -> CostModel:
    prefers_green = not categories or Category.PARK in categories
    prefers_water = not categories or Category.WATER in categories
    scenery_weight = CHOSEN_SCENERY_WEIGHT if categories else DEFAULT_SCENERY_WEIGHT
    scenery_weight *= prefers_green or prefers_water
    typical_cost = _get_typical_cost(scenery_weight)
    return CostModel(
        way_weight=1 + scenery_weight,
        scenery_weight=scenery_weight,
        green_share=float(prefers_green),
        waterside_share=float(prefers_water),
        familiar_weight=FAMILIAR_WEIGHT,
        retrace_cost=RETRACE_COST * typical_cost,
        turn_cost=TURN_COST * typical_cost,
        reversal_cost=REVERSAL_COST * typical_cost,
    )


def _get_typical_cost(scenery_weight: float) -> float:
    """Return the cost per metre of an ordinary mix of streets and scenery."""
    return 1.2 * (1 + 0.7 * scenery_weight)
