import json
from pathlib import Path

import pytest

from wend.engine.planning.signature import compute_signature

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "route-signatures.json"


@pytest.mark.parametrize(
    "vector", json.loads(VECTORS_PATH.read_text())["vectors"], ids=lambda vector: vector["name"]
)
def test_signature_matches_the_vector_that_the_app_also_checks(vector):
    coordinates = [(waypoint["lat"], waypoint["lon"]) for waypoint in vector["waypoints"]]

    assert compute_signature(coordinates) == vector["signature"]
