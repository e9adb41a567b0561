from io import BytesIO

from PIL import Image

from limni.media.storage import store_image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_png(colour="blue", size=(30, 20)):
    return encode_image(Image.new("RGB", size, colour), "PNG")


def store_png(**options):
    return store_image(BytesIO(build_png(**options)))
