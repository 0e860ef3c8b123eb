"""Runs a build in a child process, so that its parent can report that memory ran out."""

import multiprocessing
import re
import signal
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.connection import Connection

from wend.regions.builder import ProgressReporter
from wend.regions.errors import RegionError
from wend.regions.storage import Manifest

Build = Callable[[ProgressReporter], Manifest]

MEMORY_ADVICE = (
    "An import needs about 400 MB, and 2 to 6 MB more for each MB of .osm.pbf. "
    "Free some memory, or import smaller extracts."
)
# How native libraries word a failed allocation of memory or of a thread's stack.
ALLOCATION_FAILURE = re.compile(
    r"bad_alloc|allocate memory|out of memory|temporarily unavailable|failed to map", re.IGNORECASE
)


def run_isolated(build: Build, report_progress: ProgressReporter) -> Manifest:
    """Return the result of `build`, which must be picklable, or raise its RegionError."""
    receiver, sender = multiprocessing.Pipe(duplex=False)
    process = multiprocessing.Process(target=_run_child, args=(build, sender))
    process.start()
    sender.close()
    try:
        with receiver, suppress(EOFError):
            while isinstance(message := receiver.recv(), str):
                report_progress(message)
            if isinstance(message, Manifest):
                return message
            raise message
        process.join()
    finally:
        process.kill()
        process.join()
    if process.exitcode is not None and process.exitcode < 0:
        raise RegionError(
            f"The import ended with {signal.Signals(-process.exitcode).name}, most likely because "
            f"it ran out of memory. {MEMORY_ADVICE}"
        )
    raise RegionError(f"The import failed with exit code {process.exitcode}.")


def _run_child(build: Build, sender: Connection) -> None:
    # On Ctrl-C the parent ends this process and removes its files.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    try:
        sender.send(build(sender.send))
    except Exception as error:
        if isinstance(error, MemoryError) or ALLOCATION_FAILURE.search(str(error)):
            sender.send(RegionError(f"The import ran out of memory. {MEMORY_ADVICE}"))
        elif isinstance(error, RegionError | OSError):
            sender.send(error)
        else:
            raise
