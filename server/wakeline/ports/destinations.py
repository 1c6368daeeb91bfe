"""Resolution of crew-typed AIS destinations to ports.

Spelling yields candidates, and the ship's position decides between them. Each candidate has a
range, the greatest distance at which it is plausible: short for weak evidence and minor ports.
"""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import lru_cache

from wakeline.catalog.ports import PortRecord
from wakeline.geo import compute_distance_km
from wakeline.ports.destination_text import (
    LOCATION_CODE_LENGTH,
    Reading,
    extract_last_leg,
    extract_second_code,
    list_readings,
)
from wakeline.ports.port_names import PortNameIndex
from wakeline.text import normalize_text

# AIS allows 20 characters; the margin is for feeds that decode and reformat the field.
MAX_TEXT_LENGTH = 40
# The number of readings grows quickly with the number of words.
MAX_WORD_COUNT = 10
CACHE_SIZE = 4096

NEARBY_RANGE_KM = 1_500
TYPO_RANGE_KM = 2_500
WORLDWIDE_RANGE_KM = 20_100
# Ocean crossings end at major hubs; minor ports are reached from their neighbours.
NAME_RANGE_KM_BY_TIER = {0: NEARBY_RANGE_KM, 1: 4_000, 2: 6_000, 3: 9_000}
# The best candidate must score this many times better than the next.
MIN_SCORE_RATIO = 2
# Added to each distance, so that being a few kilometres closer decides nothing.
DISTANCE_OFFSET_KM = 100

_NON_DESTINATIONS = frozenset({"at anchorage", "at sea", "sea"})
_COMMENT_SEPARATOR = re.compile(r"[,(]")

Position = tuple[float, float]


@dataclass(frozen=True, slots=True)
class _Candidate:
    port: PortRecord
    range_km: float


class DestinationResolver:
    """Resolves destination text against a fixed list of ports."""

    def __init__(self, ports: Iterable[PortRecord]) -> None:
        self._index = PortNameIndex(ports)
        self._resolve_cached = lru_cache(CACHE_SIZE)(self._resolve_text)

    def resolve_destination(
        self, text: str, lat: float | None, lon: float | None
    ) -> PortRecord | None:
        """Return the port that `text` names for a ship at `lat`, `lon`, or None when unsure."""
        if len(text) > MAX_TEXT_LENGTH:
            return None
        # Whole degrees are precise enough, and let a ship's repeated reports hit the cache.
        position = None if lat is None or lon is None else (round(lat), round(lon))
        return self._resolve_cached(text, position)

    def _resolve_text(self, text: str, position: Position | None) -> PortRecord | None:
        leg = extract_last_leg(text)
        if len(normalize_text(leg).split()) > MAX_WORD_COUNT:
            return None
        return self._resolve_name(leg, position) or self._resolve_compound(leg, position)

    def _resolve_compound(self, leg: str, position: Position | None) -> PortRecord | None:
        """Resolve "ORIGIN-DESTINATION", two names of one port, and "PORT, COMMENT"."""
        if second_code := extract_second_code(leg):
            return self._resolve_name(second_code, position)
        for separator in re.finditer(r"[-/ ]+", leg):
            first = self._resolve_name(leg[: separator.start()], position)
            second = first and self._resolve_name(leg[separator.end() :], position)
            if second and (second is first or "-" in separator[0]):
                return second
        name, *comments = _COMMENT_SEPARATOR.split(leg)
        # A known country or state has already ruled this name out.
        if comments and not any(reading.scope for reading in list_readings(leg)):
            return self._resolve_name(name, position, NEARBY_RANGE_KM)
        return None

    def _resolve_name(
        self, text: str, position: Position | None, max_range_km: float = WORLDWIDE_RANGE_KM
    ) -> PortRecord | None:
        if normalize_text(text) in _NON_DESTINATIONS:
            return None
        for candidates in self._find_candidates(list_readings(text)):
            if scores := _score_candidates(candidates, position, max_range_km):
                return _select_winner(scores)
        return None

    def _find_candidates(self, readings: list[Reading]) -> Iterator[list[_Candidate]]:
        """Yield groups of candidates, from the strongest kind of evidence to the weakest."""
        index = self._index
        for reading in readings:
            yield self._find_exact_candidates(reading)
        for reading in readings:
            ports = _filter_scope(index.find_by_similar_name(reading.words), reading)
            yield [_Candidate(port, TYPO_RANGE_KM) for port in ports if port.cruise_tier]
        for reading in readings:
            # Crews mistype the country: "VICTORIA, CN", "US YVR".
            yield _list_nearby(
                port for port in index.find_by_name(reading.words) if port.cruise_tier
            )

    def _find_exact_candidates(self, reading: Reading) -> list[_Candidate]:
        ports = _filter_scope(self._index.find_by_name(reading.words), reading)
        candidates = [_Candidate(port, NAME_RANGE_KM_BY_TIER[port.cruise_tier]) for port in ports]
        if len(reading.words) == 1 and len(reading.words[0]) == LOCATION_CODE_LENGTH:
            candidates = (
                self._find_code_candidates(reading, has_name_match=bool(ports)) + candidates
            )
        # "SAN JUAN ISLAND" is not San Juan, unless the ship is near San Juan.
        is_weak = reading.has_filler and reading.scope is None
        return _list_nearby(item.port for item in candidates) if is_weak else candidates

    def _find_code_candidates(self, reading: Reading, *, has_name_match: bool) -> list[_Candidate]:
        letters = reading.words[0]
        ports = _filter_scope(self._index.find_by_location_code(letters), reading)
        cruise_ports = [port for port in ports if port.cruise_tier]
        if reading.scope is None:
            return _list_nearby(cruise_ports)
        if cruise_ports or has_name_match:
            return [_Candidate(port, WORLDWIDE_RANGE_KM) for port in cruise_ports]
        # Crews invent codes ("US JUN" for Juneau), and some are the real codes of minor ports.
        return _list_nearby(
            ports + _filter_scope(self._index.find_by_abbreviation(letters), reading)
        )


def _filter_scope(ports: list[PortRecord], reading: Reading) -> list[PortRecord]:
    scope = reading.scope
    return [
        port
        for port in ports
        if scope is None or port.country_code in scope or port.region in scope
    ]


def _list_nearby(ports: Iterable[PortRecord]) -> list[_Candidate]:
    return [_Candidate(port, NEARBY_RANGE_KM) for port in ports]


def _score_candidates(
    candidates: list[_Candidate], position: Position | None, max_range_km: float
) -> list[tuple[float, PortRecord]]:
    """Return the candidates in range, each with its distance as a fraction of that range.

    Without a position, only candidates that do not depend on being nearby are in range, and tie.
    """
    scores = []
    for candidate in candidates:
        port, range_km = candidate.port, min(candidate.range_km, max_range_km)
        if position is None:
            if range_km > NEARBY_RANGE_KM:
                scores.append((1.0, port))
        elif (distance_km := compute_distance_km(*position, port.lat, port.lon)) <= range_km:
            scores.append(((distance_km + DISTANCE_OFFSET_KM) / range_km, port))
    return scores


def _select_winner(scores: list[tuple[float, PortRecord]]) -> PortRecord | None:
    """Return the port with the lowest score, or None if another port's score is close to it."""
    best_score, best_port = min(scores, key=lambda item: item[0])
    is_ambiguous = any(
        port is not best_port and score < best_score * MIN_SCORE_RATIO for score, port in scores
    )
    return None if is_ambiguous else best_port
