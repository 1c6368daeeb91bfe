from contextlib import suppress
from threading import Event, Thread

import pytest

from dev.feed_server import run_feed_server
from dev.processes import LOOPBACK_HOST, find_free_port, wait_until
from wakeline.ais.feed import MAX_BACKOFF_S, read_feed_chunks


@pytest.fixture
def feed():
    with run_feed_server() as server:
        yield server


@pytest.fixture
def received(feed):
    """The bytes that a client of `feed`, with a short silence timeout, has read."""
    data, shutdown = bytearray(), Event()

    def read_feed():
        for chunk in read_feed_chunks(feed.address, 0.3, shutdown):
            data.extend(chunk)

    thread = Thread(target=read_feed)
    thread.start()
    yield data
    shutdown.set()
    thread.join()


def expect_reconnection(feed, received):
    feed.accept_connection().sendall(b"second\n")
    wait_until(lambda: received.endswith(b"second\n"))
    return received.splitlines()


def test_closed_feed_is_reconnected_without_joining_lines(feed, received):
    with feed.accept_connection() as connection:
        connection.sendall(b"first\npartial")
    assert expect_reconnection(feed, received) == [b"first", b"partial", b"second"]


def test_silent_feed_is_reconnected(feed, received):
    feed.accept_connection().sendall(b"first\n")
    assert expect_reconnection(feed, received) == [b"first", b"second"]


def test_feed_that_sends_an_endless_line_is_reconnected(feed, received):
    connection = feed.accept_connection()
    with suppress(ConnectionError):
        while True:
            connection.send(b"x")
    assert expect_reconnection(feed, received)[1:] == [b"second"]


def test_backoff_doubles_up_to_its_limit():
    class RecordingEvent(Event):
        def wait(self, timeout=None):
            delays.append(timeout)
            if len(delays) == 8:
                self.set()

    delays = []
    list(read_feed_chunks((LOOPBACK_HOST, find_free_port()), 1, RecordingEvent()))
    assert delays == [0.5, 1, 2, 4, 8, 16, MAX_BACKOFF_S, MAX_BACKOFF_S]
