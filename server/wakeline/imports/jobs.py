"""The description of one import, from the command line or from PERIODIC_IMPORTS."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict


class ImportKind(StrEnum):
    PORTS = "ports"
    SHIPS = "ships"
    WEBCAMS = "webcams"
    SCHEDULE = "schedule"


class ImportJob(BaseModel):
    """The fields are the arguments and options of `python -m wakeline import`."""

    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)

    kind: ImportKind
    source: str
    encoding: str = "utf-8"
    columns: dict[str, str] = {}
    port: str | None = None
    port_aliases: dict[str, str] = {}
    date_format: str | None = None
    time_zone: str | None = None
    allow_shrink: bool = False
