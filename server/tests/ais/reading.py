from dev.nmea import add_checksum
from tests.ships.scenario import IMO, MMSI, START
from wakeline.ais.counts import StreamCounts
from wakeline.ais.reader import NmeaReader

UNTRACKED_MMSI = 244123456


def read_chunks(*chunks, now=START):
    """Return the reports and the counts of a reader that tracks one ship."""
    counts = StreamCounts()
    reader = NmeaReader(counts)
    reader.set_ships([MMSI], [IMO])
    return [report for chunk in chunks for report in reader.read_reports(chunk, now)], counts


def read_report(lines, now=START):
    (report,), _ = read_chunks(lines, now=now)
    return report


def add_tag_block(tags, line):
    return f"\\{add_checksum(tags)}\\".encode() + line


def build_sentence(body):
    return f"!{add_checksum(body)}\r\n".encode()


def get_payload(line):
    return line.decode().split(",")[5]
