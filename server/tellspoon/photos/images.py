"""Validation and re-encoding of uploaded JPEGs."""

from io import BytesIO
from threading import Lock
from typing import IO

from PIL import Image, ImageOps

from tellspoon import limits
from tellspoon.errors import ApiError, Reason
from tellspoon.photos.storage import Variant
from tellspoon.threads import run_in_thread

MAX_UPLOAD_PIXEL_COUNT = 4096 * 4096
PHOTO_SIZE = (limits.PHOTO_SIDE_PIXELS, limits.PHOTO_SIDE_PIXELS)
THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 85

# A decoded upload takes up to 64 MB, so a process re-encodes one at a time.
_encoding_lock = Lock()


def encode_variants(upload: IO[bytes]) -> dict[Variant, bytes]:
    """Re-encode `upload` upright and within PHOTO_SIZE, with no metadata but its color profile."""
    with _encoding_lock:
        content = upload.read(limits.PHOTO_BYTES + 1)
        if len(content) > limits.PHOTO_BYTES:
            raise ApiError(413, Reason.TOO_LARGE, f"photo exceeds {limits.PHOTO_BYTES} bytes.")
        variants = run_in_thread(_reencode_jpeg, content)
    if variants is None:
        message = f"photo must be a complete JPEG of at most {MAX_UPLOAD_PIXEL_COUNT} pixels."
        raise ApiError(422, Reason.INVALID_PHOTO, message)
    return variants


def _reencode_jpeg(content: bytes) -> dict[Variant, bytes] | None:
    """Return None for invalid `content`, because gevent prints any exception of a thread."""
    try:
        image = _decode_jpeg(content)
    except (OSError, ValueError, Image.DecompressionBombError):
        return None
    full_size_content = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return {Variant.FULL: full_size_content, Variant.THUMBNAIL: _encode_jpeg(image)}


def _decode_jpeg(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=["JPEG"]) as source:
        # Only the header has been read so far, so an oversized image allocates nothing.
        if source.width * source.height > MAX_UPLOAD_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"Image size is {source.size}.")
        # This gap lets the JPEG decoder itself downscale, which saves most of the memory.
        source.thumbnail(PHOTO_SIZE, reducing_gap=1)
        return ImageOps.exif_transpose(source)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Pillow writes EXIF and XMP only on request, but carries a comment over by default.
    image.save(
        output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"), comment=b""
    )
    return output.getvalue()
