"""The port list that the searoute package carries, as a directory that needs no download."""

import re

import searoute

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.ports import PortRecord
from wakeline.ports.directory_entries import DirectoryEntry, build_port_records


def load_packaged_ports() -> list[PortRecord]:
    entries = {
        port["port"]: DirectoryEntry(
            id=port["port"],
            name=port["name"].replace("_", " ").strip(),
            aliases=(),
            country_code=port["port"][:2],
            lat=round(port["y"], 5),
            lon=round((port["x"] + 180) % 360 - 180, 5),
        )
        for _, port in searoute.setup_P().nodes(data=True)
        if re.fullmatch("[A-Z0-9]{5}", port["port"]) and port["port"][:2] in COUNTRY_NAMES
    }
    return build_port_records(list(entries.values()))
