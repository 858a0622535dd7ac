"""Validates and re-encodes uploaded photos."""

import io

from PIL import Image, ImageOps

from rozeta.core.errors import InvalidInputError
from rozeta.core.storage import MediaStorage

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 82


def convert_to_jpeg(content: bytes) -> bytes:
    with Image.open(io.BytesIO(content), formats=IMAGE_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail(MAX_STORED_SIZE)
        rotated = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image carries none of the source's metadata, such as its GPS position.
    flattened = Image.new("RGB", rotated.size, "white")
    flattened.paste(rotated, mask=rotated)
    output = io.BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return output.getvalue()


def save_image(storage: MediaStorage, *, content: bytes) -> str:
    """Store `content` as an upright, downscaled public JPEG, and return its `file_name`."""
    size_error = InvalidInputError(
        f"content exceeds {MAX_IMAGE_BYTES} bytes or {MAX_PIXEL_COUNT} pixels.",
        polish=f"Zdjęcie może mieć najwyżej {MAX_IMAGE_BYTES // 2**20} MB "
        f"i {MAX_PIXEL_COUNT // 10**6} mln pikseli.",
    )
    if len(content) > MAX_IMAGE_BYTES:
        raise size_error
    try:
        jpeg = convert_to_jpeg(content)
    except Image.DecompressionBombError:
        raise size_error from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            f"content is not a readable JPEG, PNG or WebP image: {error}.",
            polish="Nie można odczytać zdjęcia. Wybierz plik JPG, PNG albo WebP.",
        ) from error
    return storage.public.save_file(jpeg, suffix=".jpg")
