from io import BytesIO

from PIL import Image


def create_image(size=(80, 60), *, mode="RGB", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(client, content):
    return client.post("/photos", data={"photo": (BytesIO(content), "photo.jpg")})


def find_photo_files(settings, photo_key):
    return list(settings.photo_directory.rglob(f"{photo_key}*"))
