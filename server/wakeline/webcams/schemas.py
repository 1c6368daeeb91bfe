"""Response models of webcams."""

from enum import StrEnum

from pydantic import Field

from wakeline.schemas import ApiModel


class WebcamKind(StrEnum):
    HLS = "hls"
    IMAGE = "image"
    PAGE = "page"


class Webcam(ApiModel):
    id: str
    port_id: str
    title: str
    stream_url: str
    kind: WebcamKind
    refresh_sec: int = Field(description="Seconds between reloads of an `image` webcam.")
