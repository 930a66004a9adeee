import io
import math
import struct

from PIL import ExifTags, Image

from tsuzuri.api.errors import ApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# An area limit keeps a long receipt legible, which a limit on the longer side would not.
DECODED_PIXELS = 4_000_000
EXIF_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "receipt_image_too_large"

    def __init__(self) -> None:
        super().__init__(f"The image exceeds {MAX_IMAGE_BYTES} bytes or {MAX_IMAGE_PIXELS} pixels")


class InvalidImageError(ApiError):
    code = "receipt_image_invalid"

    def __init__(self) -> None:
        super().__init__(f"The file is not a valid image in one of {', '.join(IMAGE_FORMATS)}")


# Pillow reports a corrupt file with any of these, depending on the format and the position.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, IndexError, struct.error)


def open_image(data: bytes) -> Image.Image:
    """Check the limits against the header of `data`. No pixel is decoded."""
    if len(data) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    try:
        image = Image.open(io.BytesIO(data), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except DECODING_ERRORS as error:
        raise InvalidImageError from error
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError
    return image


def get_bounded_size(image: Image.Image, *, max_pixels: int) -> tuple[int, int]:
    scale = min(1, math.sqrt(max_pixels / (image.width * image.height)))
    return math.ceil(image.width * scale), math.ceil(image.height * scale)


def apply_exif_orientation(image: Image.Image) -> Image.Image:
    # `ImageOps.exif_transpose` also rewrites the other tags, and fails on a malformed one.
    method = EXIF_TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if method is None else image.transpose(method)


def decode_image(image: Image.Image) -> Image.Image:
    """Return `image` as RGB on white, within DECODED_PIXELS and with its EXIF rotation applied."""
    try:
        image.thumbnail(get_bounded_size(image, max_pixels=DECODED_PIXELS))
        foreground = apply_exif_orientation(image).convert("RGBA")
    except DECODING_ERRORS as error:
        raise InvalidImageError from error
    background = Image.new("RGB", foreground.size, "white")
    background.paste(foreground, mask=foreground)
    return background
