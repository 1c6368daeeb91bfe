"""The NMEA reader: chunks of bytes in, reports of tracked ships out."""

from collections.abc import Iterable

from wakeline.ais.counts import StreamCounts
from wakeline.ais.fragments import FragmentAssembler
from wakeline.ais.line_filter import LineFilter
from wakeline.ais.lines import LineBuffer
from wakeline.ais.messages import Report, TruncatedPayloadError, decode_report
from wakeline.ais.sentences import ChecksumError, MalformedLineError, parse_sentence

MAX_CLOCK_SKEW_S = 5 * 60


class NmeaReader:
    """Never raises on its input: a bad line is skipped and counted in `counts`."""

    def __init__(self, counts: StreamCounts) -> None:
        self._counts = counts
        self._buffer = LineBuffer(counts)
        self._filter = LineFilter(counts)
        self._assembler = FragmentAssembler(counts)

    def set_ships(self, mmsis: Iterable[int], imos: Iterable[int]) -> None:
        """Track the senders `mmsis`, and any sender that announces one of `imos`."""
        self._filter.set_ships(mmsis, imos)

    def read_reports(self, chunk: bytes, now: int) -> list[Report]:
        """Return the reports that `chunk` completes. Those without a tag time are dated `now`."""
        reports = []
        for line in self._filter.select_lines(self._buffer.extract_block(chunk)):
            try:
                report = self._read_report(line, now)
                if report and report.mmsi in self._filter.mmsis:
                    reports.append(report)
            except MalformedLineError:
                self._counts.malformed_lines += 1
            except ChecksumError:
                self._counts.bad_checksums += 1
            except TruncatedPayloadError:
                self._counts.truncated_payloads += 1
        self._counts.reports += len(reports)
        return reports

    def _read_report(self, line: bytes, now: int) -> Report | None:
        sentence = parse_sentence(line)
        is_whole = sentence.fragment_count == 1
        message = sentence if is_whole else self._assembler.add_fragment(sentence, now)
        if message is None:
            return None
        time = message.timestamp or now
        if time > now + MAX_CLOCK_SKEW_S:
            self._counts.future_reports += 1
            return None
        return decode_report(message.payload, message.fill_bit_count, time)
