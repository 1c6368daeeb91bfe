"""Resolution of crew-typed AIS destinations to ports."""

from collections.abc import Iterable

from wakeline.catalog.ports import PortRecord
from wakeline.text import normalize_text


class DestinationResolver:
    """Resolves destination text by UN/LOCODE or name."""

    def __init__(self, ports: Iterable[PortRecord]) -> None:
        self._ports_by_key = {
            normalize_text(key).replace(" ", ""): port
            for port in ports
            for key in (port.id, port.name)
        }

    def resolve_destination(
        self, text: str, lat: float | None, lon: float | None
    ) -> PortRecord | None:
        """Return the port that `text` names, or None when unsure."""
        return self._ports_by_key.get(normalize_text(text.split(">")[-1]).replace(" ", ""))
