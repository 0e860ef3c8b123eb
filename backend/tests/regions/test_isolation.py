import signal

import numpy as np
import pytest

from wend.regions.errors import RegionError
from wend.regions.isolation import run_isolated


def allocate_too_much(_report_progress):
    np.empty(2**60, np.uint8)


def fail_in_native_code(_report_progress):
    raise RuntimeError("std::bad_alloc")


def receive_kill_signal(_report_progress):
    signal.raise_signal(signal.SIGKILL)


@pytest.mark.parametrize("build", [allocate_too_much, fail_in_native_code, receive_kill_signal])
def test_build_that_runs_out_of_memory_fails_with_the_cause(build):
    with pytest.raises(RegionError, match="ran out of memory"):
        run_isolated(build, print)
