"""Validation and re-encoding of untrusted image files."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

MAX_IMAGE_BYTES = 25_000_000
MAX_PIXEL_COUNT = 64_000_000
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
JPEG_QUALITY = 84


class ImageError(ValueError):
    """The file is refused. The message gives the reason, for the editor who sent it."""


def decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return an upright, opaque sRGB image with no metadata, or raise `ImageError`."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageError(f"The file is larger than {MAX_IMAGE_BYTES // 1_000_000} MB.")
    try:
        image = _load_image(content, max_edge_pixels)
    except UnidentifiedImageError as error:
        raise ImageError("The file is not a JPEG, PNG, WebP, AVIF or GIF image.") from error
    except Image.DecompressionBombError as error:
        raise ImageError(
            f"The image is larger than {MAX_PIXEL_COUNT // 1_000_000} megapixels."
        ) from error
    # Each of Pillow's decoders reports corrupt data with a different built-in exception.
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        raise ImageError("The image file is damaged or incomplete.") from error
    return _convert_to_opaque_srgb(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Chroma subsampling would blur the thin coloured lines and lettering of access plans.
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4", progressive=True)
    return output.getvalue()


def _load_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
    # Only the header has been read so far, so an oversized image costs no memory.
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"image size is {image.width} x {image.height}")
    if image.mode == "I;16":
        # convert() clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes by nearest neighbour, which drops thin lines.
        image = image.convert("RGBA")
    image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1.0)
    return ImageOps.exif_transpose(image)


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
