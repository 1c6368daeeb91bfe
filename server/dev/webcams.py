"""Stand-in webcams: one of each kind, and a broken stream."""

import io
import time
from datetime import UTC, datetime

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse, HTMLResponse

from dev.harbour_scene import CLIP_DIRECTORY, CLIP_SECONDS, draw_scene

LIVE_SEGMENT_COUNT = 5
PLAYER_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Simulated camera</title>
<body style="margin: 0; background: #000">
<img src="still.jpg" alt="A ship at anchor" style="width: 100vw; height: 99vh; object-fit: contain">
<script>setInterval(() => (document.images[0].src = `still.jpg?${Date.now()}`), 1000)</script>
"""

router = APIRouter(prefix="/webcams")


@router.get("/still.jpg")
def get_still() -> Response:
    now = datetime.now(UTC)
    output = io.BytesIO()
    draw_scene(now.timestamp() / 16, f"Simulated camera  {now:%H:%M:%S} UTC").save(output, "JPEG")
    return Response(output.getvalue(), media_type="image/jpeg")


@router.get("/player.html")
def get_player_page() -> HTMLResponse:
    return HTMLResponse(PLAYER_PAGE)


@router.get("/live.m3u8")
def get_live_playlist() -> Response:
    """A sliding window over one repeated segment, whose timestamps restart each time."""
    first_number = int(time.time()) // CLIP_SECONDS % 1_000_000
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        f"#EXT-X-TARGETDURATION:{CLIP_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{first_number}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{first_number}",
    ]
    for number in range(first_number, first_number + LIVE_SEGMENT_COUNT):
        lines += [f"#EXTINF:{CLIP_SECONDS}.0,", f"segments/{number}.ts", "#EXT-X-DISCONTINUITY"]
    return Response("\n".join(lines[:-1]) + "\n", media_type="application/vnd.apple.mpegurl")


@router.get("/segments/{number}.ts")
def get_segment(number: int) -> FileResponse:
    return FileResponse(CLIP_DIRECTORY / "segment.mpegts", media_type="video/mp2t")


@router.get("/broken.m3u8")
def get_broken_playlist() -> Response:
    return Response(status_code=404)
