"""Re-encodes an uploaded image as a small PNG with no metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from naklen.core.errors import InvalidInputError, TooLargeError

IMAGE_MEDIA_TYPE = "image/png"
INPUT_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")
MAX_INPUT_BYTES = 5 * 1024 * 1024
MAX_INPUT_SIDE = 4096
MAX_OUTPUT_SIDE = 256
DIMENSIONS_MESSAGE = f"The image exceeds the limit of {MAX_INPUT_SIDE}x{MAX_INPUT_SIDE} pixels"


def convert_image(file: IO[bytes]) -> bytes:
    content = file.read(MAX_INPUT_BYTES + 1)
    if len(content) > MAX_INPUT_BYTES:
        raise TooLargeError.from_limit("The image", MAX_INPUT_BYTES)
    image = decode_image(content)
    image.thumbnail((MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE), Image.Resampling.LANCZOS)
    image.info.clear()
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    """Return upright RGBA pixels. The dimensions are checked before any pixel is decoded."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
        if max(image.size) > MAX_INPUT_SIDE:
            raise TooLargeError(f"{DIMENSIONS_MESSAGE} (got {image.width}x{image.height})")
        ImageOps.exif_transpose(image, in_place=True)
        if image.mode == "I;16":
            # `convert` clips 16-bit grayscale instead of scaling it.
            image = image.point(lambda value: value / 256)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooLargeError(DIMENSIONS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "must be a complete PNG, JPEG, WebP or GIF image"
        raise InvalidInputError.from_field("file", None, message) from error
