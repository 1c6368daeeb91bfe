"""Counters that describe the quality of an AIS stream."""

from dataclasses import asdict, dataclass


@dataclass(slots=True)
class StreamCounts:
    """Totals since start. Most lines of untracked vessels are never validated."""

    lines: int = 0
    reports: int = 0
    malformed_lines: int = 0
    oversized_lines: int = 0
    bad_checksums: int = 0
    dropped_fragments: int = 0
    truncated_payloads: int = 0
    future_reports: int = 0
    rejected_fixes: int = 0

    def format_summary(self) -> str:
        return " ".join(f"{name}={count}" for name, count in asdict(self).items())
