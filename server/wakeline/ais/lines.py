"""Regrouping of a byte stream into blocks of complete lines."""

from wakeline.ais.counts import StreamCounts

MAX_LINE_BYTES = 1024


class LineBuffer:
    """Holds the incomplete last line of a stream, up to `MAX_LINE_BYTES`."""

    def __init__(self, counts: StreamCounts) -> None:
        self._counts = counts
        self._partial_line = b""
        self._is_discarding = False

    def extract_block(self, chunk: bytes) -> bytes:
        """Return the lines that `chunk` completes, each with its line feed."""
        if self._is_discarding:
            _, line_feed, chunk = chunk.partition(b"\n")
            self._is_discarding = not line_feed
        lines, line_feed, self._partial_line = (self._partial_line + chunk).rpartition(b"\n")
        if len(self._partial_line) > MAX_LINE_BYTES:
            self._partial_line = b""
            self._is_discarding = True
            self._counts.lines += 1
            self._counts.oversized_lines += 1
        return lines + line_feed
