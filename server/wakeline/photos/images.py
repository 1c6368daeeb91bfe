"""Turns an upload into an upright JPEG without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIDE = 2048


class InvalidImageError(ValueError):
    pass


def convert_to_jpeg(file: BinaryIO) -> bytes:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            color_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
            image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise InvalidImageError(f"file exceeds {MAX_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError("file is not a complete JPEG, PNG or WebP image") from None

    # A new image inherits no EXIF, XMP or comment.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=85, icc_profile=color_profile)
    return output.getvalue()
