from io import BytesIO

import gevent
from gevent.util import wrap_errors
from PIL import Image, ImageOps

from layon.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PX = 1600
JPEG_QUALITY = 80


def encode_photo(content: bytes) -> bytes:
    """Re-encode content as an upright JPEG without metadata. Runs in a thread, since Pillow blocks the event loop."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidFieldError("image_too_large", "file", f"byte_count={len(content)} exceeds {MAX_UPLOAD_BYTES}")

    convert_in_thread = wrap_errors(InvalidFieldError, convert_to_jpeg)
    result: bytes | InvalidFieldError = gevent.get_hub().threadpool.apply(convert_in_thread, (content,))
    if isinstance(result, InvalidFieldError):
        raise result
    return result


def convert_to_jpeg(content: bytes) -> bytes:
    image = decode_image(content)
    image.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    # A new image has no EXIF, XMP or comment, and gives transparent pixels a white background.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidFieldError("image_too_large", "file", f"Pixel count exceeds {MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError("invalid_image", "file", "file is not a complete JPEG, PNG or WebP image") from error
