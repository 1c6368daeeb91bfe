"""The picture that the development webcams show.

`python -m dev.harbour_scene` encodes it as the HLS clip in `webcam_clip/`. Only that needs ffmpeg.
"""

import math
import subprocess
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont, ImageOps

CLIP_DIRECTORY = Path(__file__).parent / "webcam_clip"
CLIP_SECONDS = 4
FRAMES_PER_SECOND = 15
WIDTH, HEIGHT = 1280, 720
HORIZON_Y = 450


def draw_scene(phase: float, caption: str) -> Image.Image:
    """Draw a ship at anchor. The motion repeats as `phase` goes from 0 to 1."""
    sky = Image.linear_gradient("L").resize((WIDTH, HORIZON_Y + 20))
    image = Image.new("RGB", (WIDTH, HEIGHT))
    image.paste(ImageOps.colorize(sky, "#4AA3E8", "#DDF0FC"))
    draw = ImageDraw.Draw(image)
    draw.ellipse((1020, 90, 1130, 200), fill="#FFF4D6")
    draw.ellipse((-260, 360, 330, 620), fill="#5E9C8A")
    _draw_wave(draw, HORIZON_Y, phase, "#1E7BC8")
    _draw_ship(draw, 360, 490 + 3 * math.sin(phase * math.tau))
    _draw_wave(draw, 490, -phase, "#1464AE")
    _draw_wave(draw, 590, phase + 0.4, "#0C4A85")
    draw.text((32, HEIGHT - 60), caption, fill="white", font=ImageFont.load_default(30))
    # Drawn at twice the size, because Pillow does not anti-alias shapes.
    return image.reduce(2)


def _draw_wave(draw: ImageDraw.ImageDraw, y: float, phase: float, color: str) -> None:
    crest = [(x, y + 9 * math.sin(x / 70 + phase * math.tau)) for x in range(0, WIDTH + 8, 8)]
    draw.polygon([*crest, (WIDTH, HEIGHT), (0, HEIGHT)], fill=color)


def _draw_ship(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    draw.rectangle((x + 170, y - 215, x + 230, y - 160), fill="#FF7A4D")
    for deck in range(4):
        left, right, top = x + 25 + deck * 28, x + 560 - deck * 42, y - 85 - deck * 28
        draw.rounded_rectangle((left, top, right, top + 34), 6, fill="white")
        for window_x in range(int(left) + 14, int(right) - 20, 22):
            draw.rectangle((window_x, top + 10, window_x + 12, top + 18), fill="#4C8FCB")
    draw.polygon([(x, y - 56), (x + 640, y - 56), (x + 575, y + 20), (x + 20, y + 20)], "#0B2540")


def encode_clip() -> None:
    """Write one MPEG-TS segment in H.264 baseline, which iOS, Android and Chromium all decode."""
    frame_count = CLIP_SECONDS * FRAMES_PER_SECOND
    frames = (draw_scene(index / frame_count, "Simulated camera") for index in range(frame_count))
    arguments = (
        f"-y -v error -f rawvideo -pix_fmt rgb24 -s {WIDTH // 2}x{HEIGHT // 2} "
        f"-r {FRAMES_PER_SECOND} -i - -c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 30 "
        "-f mpegts"
    )
    subprocess.run(
        ["ffmpeg", *arguments.split(), CLIP_DIRECTORY / "segment.mpegts"],
        input=b"".join(frame.tobytes() for frame in frames),
        check=True,
    )


if __name__ == "__main__":
    encode_clip()
