from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from limni.media.images import MAX_IMAGE_BYTES, ImageError, decode_image, encode_jpeg
from tests.images import encode_image

MAX_EDGE_PIXELS = 100


def reencode_image(content):
    return Image.open(BytesIO(encode_jpeg(decode_image(content, MAX_EDGE_PIXELS))))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("WEBP", "RGB"),
        ("AVIF", "RGB"),
        ("GIF", "P"),
    ],
)
def test_accepted_format_becomes_a_jpeg_of_the_same_colour(image_format, mode):
    content = encode_image(Image.new("RGB", (20, 10), (0, 102, 204)).convert(mode), image_format)

    result = reencode_image(content)

    assert result.format == "JPEG"
    assert result.getpixel((5, 5)) == pytest.approx((0, 102, 204), abs=4)


def test_large_image_is_scaled_down_with_its_aspect_ratio():
    content = encode_image(Image.new("RGB", (800, 400)), "JPEG")

    assert reencode_image(content).size == (100, 50)


def test_small_image_keeps_its_size():
    content = encode_image(Image.new("RGB", (20, 10)), "JPEG")

    assert reencode_image(content).size == (20, 10)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.effect_noise((40, 20), 50).convert("RGB"), "JPEG", exif=exif)

    result = decode_image(content, MAX_EDGE_PIXELS)

    assert result.tobytes() == ImageOps.exif_transpose(Image.open(BytesIO(content))).tobytes()


def test_photo_with_an_exif_tag_of_the_wrong_type_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers the text tag Make (0x010F) as XResolution (0x011A), which must be a number.
    exif_block = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")
    content = encode_image(Image.new("RGB", (400, 200)), "JPEG", exif=exif_block)

    assert reencode_image(content).size == (50, 100)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (45.0, 5.0, 32.0)
    image = Image.new("RGB", (20, 10))

    result = reencode_image(
        encode_image(image, "JPEG", exif=exif, comment="private", xmp=b"private")
    )

    assert [segment_name for segment_name, _ in result.applist] == ["APP0"]


def test_colour_profile_is_applied_before_it_is_removed():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")
    )
    image = Image.new("RGB", (20, 10), (255, 0, 0))

    result = reencode_image(encode_image(image, "PNG", icc_profile=red_blue_swapped_profile))

    assert result.getpixel((5, 5)) == pytest.approx((0, 0, 255), abs=4)
    assert "icc_profile" not in result.info


def test_corrupt_colour_profile_is_ignored():
    content = encode_image(Image.new("RGB", (20, 10), "white"), "JPEG", icc_profile=b"corrupt")

    assert reencode_image(content).getpixel((5, 5)) == (255, 255, 255)


def test_transparent_background_becomes_white():
    content = encode_image(Image.new("RGBA", (20, 10), (0, 0, 0, 0)), "PNG")

    assert reencode_image(content).getpixel((5, 5)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (20, 10), 0x8000), "PNG")

    assert reencode_image(content).getpixel((5, 5)) == (128, 128, 128)


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"<svg/>"])
def test_non_image_is_refused(content):
    with pytest.raises(ImageError, match="not a JPEG, PNG"):
        decode_image(content, MAX_EDGE_PIXELS)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
@pytest.mark.parametrize("edge_pixels", [80, 400])
def test_truncated_image_is_refused(image_format, edge_pixels):
    content = encode_image(Image.effect_noise((edge_pixels, edge_pixels), 50), image_format)

    with pytest.raises(ImageError, match="damaged or incomplete"):
        decode_image(content[: len(content) // 2], MAX_EDGE_PIXELS)


def test_image_too_narrow_to_scale_down_is_refused():
    content = encode_image(Image.new("RGB", (9_000, 1)), "PNG")

    with pytest.raises(ImageError, match="too narrow: 9000 × 1 pixels"):
        decode_image(content, MAX_EDGE_PIXELS)


def test_file_over_25_mb_is_refused():
    with pytest.raises(ImageError, match="larger than 25 MB"):
        decode_image(bytes(MAX_IMAGE_BYTES + 1), MAX_EDGE_PIXELS)


@pytest.mark.parametrize("size", [(8_001, 8_000), (14_000, 14_000)])
def test_image_over_64_megapixels_is_refused(size):
    content = encode_image(Image.new("1", size), "PNG")

    with pytest.raises(ImageError, match="larger than 64 megapixels"):
        decode_image(content, MAX_EDGE_PIXELS)
