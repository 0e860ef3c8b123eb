import numpy as np

from tests.api.support.factories import create_point
from wend.engine.network.cells import compute_cells, decode_cells
from wend.recordings.schemas import RecordingPointInput
from wend.recordings.walked_cells import encode_walked_cells


def compute_walked_cells(points):
    return decode_cells(encode_walked_cells([RecordingPointInput(**point) for point in points]))


def test_gap_between_segments_is_not_walked():
    segments = [[(60.0, 24.0), (60.001, 24.0)], [(60.005, 24.0), (60.006, 24.0)]]
    points = [
        create_point(lat=lat, lon=lon, segmentIndex=index)
        for index, segment in enumerate(segments)
        for lat, lon in segment
    ]

    assert np.array_equal(compute_walked_cells(points), compute_cells(segments))


def test_only_the_start_of_an_implausibly_long_trace_counts():
    points = [create_point(lat=index * 0.008) for index in range(10_000)]

    assert np.array_equal(compute_walked_cells(points), compute_walked_cells(points[:500]))
