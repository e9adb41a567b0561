"""Validation and re-encoding of untrusted image files."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

MAX_IMAGE_BYTES = 25_000_000
MAX_PIXEL_COUNT = 64_000_000
TOO_MANY_PIXELS_MESSAGE = f"The image is larger than {MAX_PIXEL_COUNT // 1_000_000} megapixels."
# The short side of a much narrower image would be scaled down to zero pixels.
MAX_ASPECT_RATIO = 100
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
IMAGE_EDGE_PIXELS = 2560
THUMBNAIL_EDGE_PIXELS = 600
JPEG_QUALITY = 80
# ImageOps.exif_transpose also rewrites the EXIF block, which fails on a tag of the wrong type.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageError(ValueError):
    """The file is refused. The message gives the reason, for the editor who sent it."""


def build_image_and_thumbnail(content: bytes) -> tuple[bytes, bytes]:
    """Return the JPEG files to store for `content`, or raise `ImageError`."""
    image = decode_image(content, IMAGE_EDGE_PIXELS)
    image_content = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return image_content, encode_jpeg(image)


def decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return an upright, opaque sRGB image with no metadata, or raise `ImageError`."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageError(f"The file is larger than {MAX_IMAGE_BYTES // 1_000_000} MB.")
    with _translate_decoder_errors():
        source = Image.open(BytesIO(content), formats=INPUT_FORMATS)
    # Only the header has been read so far, so an oversized image costs no memory.
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise ImageError(TOO_MANY_PIXELS_MESSAGE)
    if max(source.size) >= MAX_ASPECT_RATIO * min(source.size):
        raise ImageError(f"The image is too narrow: {source.width} × {source.height} pixels.")
    with _translate_decoder_errors():
        return _convert_to_opaque_srgb(_load_upright(source, max_edge_pixels))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Chroma subsampling would blur the thin coloured lines and lettering of access plans.
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return output.getvalue()


@contextmanager
def _translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except UnidentifiedImageError as error:
        raise ImageError("The file is not a JPEG, PNG, WebP, AVIF or GIF image.") from error
    except Image.DecompressionBombError as error:
        raise ImageError(TOO_MANY_PIXELS_MESSAGE) from error
    # On corrupt data, Pillow's decoders raise OSError, SyntaxError, IndexError and others.
    except Exception as error:
        raise ImageError("The image file is damaged or incomplete.") from error


def _load_upright(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes by nearest neighbour, which drops thin lines.
        image = image.convert("RGBA")
    image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1.0)
    image.load()
    transpose = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if transpose is None else image.transpose(transpose)


def _convert_to_opaque_srgb(image: Image.Image) -> Image.Image:
    # Pasting onto a new image copies the pixels and none of the metadata.
    foreground = image.convert("RGBA")
    result = Image.new("RGB", image.size, "white")
    result.paste(foreground, mask=foreground)
    if icc_profile := image.info.get("icc_profile"):
        # A corrupt or non-RGB profile leaves the colours as they were decoded.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                result, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
    return result
