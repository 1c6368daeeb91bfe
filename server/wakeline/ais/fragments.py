"""Reassembly of messages that span several sentences."""

from dataclasses import dataclass

from wakeline.ais.counts import StreamCounts
from wakeline.ais.sentences import Sentence

MAX_PENDING_MESSAGES = 256
# The fragments of a message are transmitted within a fraction of a second.
FRAGMENT_TIMEOUT_S = 2
# The same limit in messages, for a log without times.
MAX_RIVAL_DISTANCE = 4
# These payload characters hold the message type and the MMSI.
SENDER_PREFIX_LENGTH = 7

MessageKey = tuple[int, bytes, bytes | None]


@dataclass(slots=True)
class PendingMessage:
    fragments: list[Sentence]
    received_at: int
    message_index: int
    is_ambiguous: bool


class FragmentAssembler:
    """Joins fragments that share a sequence id, a channel and a tag group or station."""

    def __init__(self, counts: StreamCounts) -> None:
        self._counts = counts
        self._pending: dict[MessageKey, PendingMessage] = {}
        self._message_count = 0

    def add_fragment(self, fragment: Sentence, now: int) -> Sentence | None:
        """Return the whole message, with the first fragment's tags, once it is complete."""
        origin = fragment.group_id or fragment.station
        key = (fragment.fragment_count, fragment.sequence_and_channel, origin)
        if fragment.fragment_number == 1:
            self._start_message(key, fragment, fragment.timestamp or now)
            return None

        pending = self._pending.get(key)
        if pending is None or not _is_continuation(pending, fragment):
            self._counts.dropped_fragments += 1
            self._drop_message(key)
            return None
        pending.fragments.append(fragment)
        if fragment.fragment_number < fragment.fragment_count:
            return None

        message = self._pending.pop(key).fragments[0]
        message.payload = b"".join([part.payload for part in pending.fragments])
        message.fill_bit_count = fragment.fill_bit_count
        return message

    def _start_message(self, key: MessageKey, fragment: Sentence, received_at: int) -> None:
        # With two senders in progress under one key, a continuation could belong to either.
        rival = self._pending.get(key)
        self._message_count += 1
        is_ambiguous = (
            rival is not None
            and abs(received_at - rival.received_at) <= FRAGMENT_TIMEOUT_S
            and self._message_count - rival.message_index <= MAX_RIVAL_DISTANCE
            and not rival.fragments[0].payload.startswith(fragment.payload[:SENDER_PREFIX_LENGTH])
        )
        self._drop_message(key)
        if len(self._pending) >= MAX_PENDING_MESSAGES:
            self._drop_message(next(iter(self._pending)))
        self._pending[key] = PendingMessage(
            [fragment], received_at, self._message_count, is_ambiguous
        )

    def _drop_message(self, key: MessageKey) -> None:
        if pending := self._pending.pop(key, None):
            self._counts.dropped_fragments += len(pending.fragments)


def _is_continuation(pending: PendingMessage, fragment: Sentence) -> bool:
    station = pending.fragments[0].station
    return (
        not pending.is_ambiguous
        and fragment.fragment_number == len(pending.fragments) + 1
        and fragment.station in (None, station)
    )
