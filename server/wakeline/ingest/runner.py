"""The ingest loops, for a live feed and for a recorded log."""

import logging
import time
from collections.abc import Callable, Iterable
from contextlib import suppress
from queue import Empty, Queue
from threading import Event, Thread

from sqlalchemy.exc import InterfaceError, OperationalError

from wakeline.ais.counts import StreamCounts
from wakeline.ingest.pipeline import Pipeline
from wakeline.ingest.storage import load_ships_and_ports, save_changes, save_ship_catalog
from wakeline.ships.rows import build_current_state, build_initial_state

logger = logging.getLogger(__name__)

FEED_WRITE_INTERVAL_S = 0.5
LOG_WRITE_INTERVAL_S = 5
RETRY_INTERVAL_S = 2
RELOAD_INTERVAL_S = 30
SUMMARY_INTERVAL_S = 300
MAX_QUEUED_CHUNKS = 1024


def ingest_log(chunks: Iterable[bytes]) -> StreamCounts:
    """Add a log's tracks and calls. It changes a ship's state only where it is newer."""
    save_ship_catalog()
    rows, ports = load_ships_and_ports()
    pipeline = Pipeline(map(build_initial_state, rows), ports)
    write_timer = IntervalTimer(LOG_WRITE_INTERVAL_S)
    try:
        for chunk in chunks:
            pipeline.process_chunk(chunk, int(time.time()))
            if write_timer.check_elapsed():
                _save_with_retries(pipeline)
    finally:
        pipeline.finish_tracks()
        _save_with_retries(pipeline)
    return pipeline.counts


def ingest_feed(chunks: Iterable[bytes], shutdown: Event) -> None:
    """Follow a feed until `shutdown` is set. While MySQL is down, changes wait in memory."""
    pipeline = Pipeline([], [])
    while not _call_database(lambda: _start_pipeline(pipeline)):
        if shutdown.wait(RETRY_INTERVAL_S):
            return

    # Read on its own thread, so that a slow write neither stalls the socket nor skews the times.
    queue: Queue[tuple[bytes, int]] = Queue(MAX_QUEUED_CHUNKS)
    Thread(target=_enqueue_chunks, args=(chunks, queue), daemon=True).start()
    reload_timer = IntervalTimer(RELOAD_INTERVAL_S)
    summary_timer = IntervalTimer(SUMMARY_INTERVAL_S)
    is_saved = True
    while not shutdown.is_set():
        _process_queue(pipeline, queue, FEED_WRITE_INTERVAL_S if is_saved else RETRY_INTERVAL_S)
        is_saved = _call_database(lambda: save_changes(pipeline))
        if reload_timer.check_elapsed():
            _call_database(lambda: _reload_pipeline(pipeline))
        if summary_timer.check_elapsed():
            logger.info("%s", pipeline.counts.format_summary())
    logger.info("%s", pipeline.counts.format_summary())


class IntervalTimer:
    def __init__(self, interval_s: float) -> None:
        self._interval_s = interval_s
        self._started_at = time.monotonic()

    def check_elapsed(self) -> bool:
        """Return true once per interval."""
        if time.monotonic() - self._started_at < self._interval_s:
            return False
        self._started_at = time.monotonic()
        return True


def _enqueue_chunks(chunks: Iterable[bytes], queue: Queue[tuple[bytes, int]]) -> None:
    for chunk in chunks:
        queue.put((chunk, int(time.time())))


def _process_queue(pipeline: Pipeline, queue: Queue[tuple[bytes, int]], duration_s: float) -> None:
    deadline = time.monotonic() + duration_s
    with suppress(Empty):
        while (remaining_s := deadline - time.monotonic()) > 0:
            pipeline.process_chunk(*queue.get(timeout=remaining_s))


def _start_pipeline(pipeline: Pipeline) -> None:
    save_ship_catalog()
    _reload_pipeline(pipeline)


def _reload_pipeline(pipeline: Pipeline) -> None:
    rows, ports = load_ships_and_ports()
    pipeline.add_ships(map(build_current_state, rows))
    pipeline.set_ports(ports)


def _save_with_retries(pipeline: Pipeline) -> None:
    while not _call_database(lambda: save_changes(pipeline)):
        time.sleep(RETRY_INTERVAL_S)


def _call_database(operation: Callable[[], None]) -> bool:
    """Return whether `operation` succeeded, and false if MySQL is unavailable."""
    try:
        operation()
    except (InterfaceError, OperationalError) as error:
        logger.warning("MySQL is unavailable, and the operation will be retried: %s", error.orig)
        return False
    return True
