import numpy as np
import pytest

from tests.regions.osm import to_coordinate
from wend.engine.network.cells import (
    compute_cells,
    decode_cells,
    encode_cells,
    get_cell_centres,
    get_cell_ids,
    project_cell_centres,
    select_cells,
)
from wend.engine.network.geodesy import Projection


def is_covered(cells, position):
    return get_cell_ids(*np.array([to_coordinate(*position)]).T)[0] in cells


def test_cells_cover_the_ground_between_two_fixes():
    assert is_covered(compute_cells([[to_coordinate(0, 0), to_coordinate(300, 0)]]), (150, 7))


def test_cells_leave_out_the_next_street():
    assert not is_covered(compute_cells([[to_coordinate(0, 0), to_coordinate(300, 0)]]), (150, 40))


def test_cells_leave_out_a_gap_in_the_trace():
    assert not is_covered(
        compute_cells([[to_coordinate(0, 0), to_coordinate(5_000, 0)]]), (2_500, 0)
    )


@pytest.mark.parametrize(
    "coordinate", [(60.17, 24.94), (-33.87, -70.65), (0.0, 0.0), (-16.8, 179.99)]
)
def test_cell_centres_lie_near_the_trace_in_every_hemisphere(coordinate):
    assert np.abs(get_cell_centres(compute_cells([[coordinate]])) - coordinate).max() < 0.0005


@pytest.mark.parametrize(
    "polylines", [[], [[]], [[(-33.87, -70.65), (-33.871, -70.651)], [(60.17, 24.94)]]]
)
def test_decoding_restores_encoded_cells(polylines):
    cells = compute_cells(polylines)

    assert decode_cells(encode_cells(cells)).tolist() == cells.tolist()


def test_interpolated_cell_centres_are_within_a_decimetre_of_their_projections():
    cell_ids = compute_cells([[(69.65, 18.9 + step / 100) for step in range(10)]])
    projection = Projection(69.0, 17.0)

    expected = projection.project_points(get_cell_centres(cell_ids))
    assert project_cell_centres(cell_ids, projection) == pytest.approx(expected, abs=0.1)


def test_selection_keeps_only_the_cells_of_a_box_far_from_the_prime_meridian():
    lat, lon = np.meshgrid(np.linspace(49.25, 49.31, 500), np.linspace(-123.16, -123.08, 500))
    cell_ids = np.unique(get_cell_ids(lat, lon))
    is_inside = (abs(lat - 49.28) <= 0.01) & (abs(lon + 123.12) <= 0.01)

    selected = select_cells(cell_ids, np.array([(49.27, -123.13), (49.29, -123.11)]))

    assert np.isin(get_cell_ids(lat[is_inside], lon[is_inside]), selected).all()
    assert abs(get_cell_centres(selected) - (49.28, -123.12)).max() < 0.0105
