from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from tellspoon import limits
from tests.images import create_image, post_photo
from tests.responses import get_error


@pytest.fixture
def uploader(factory, sign_in):
    return sign_in(factory.create_user())


def upload_and_download(client, content, path_suffix=""):
    photo_key = post_photo(client, content).json["photoKey"]
    return client.get(f"/photos/{photo_key}{path_suffix}", buffered=True)


def open_image(response):
    return Image.open(BytesIO(response.data))


@pytest.mark.parametrize("mode", ["RGB", "L", "CMYK"])
def test_small_photo_is_served_as_a_jpeg_of_its_own_size(uploader, mode):
    response = upload_and_download(uploader, create_image((800, 600), mode=mode))

    assert response.content_type == "image/jpeg"
    assert open_image(response).size == (800, 600)


def test_large_rotated_photo_is_served_upright_at_1600_pixels(uploader):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_and_download(uploader, create_image((3200, 2400), exif=exif))

    assert open_image(response).size == (1200, 1600)


def test_thumbnail_is_640_pixels_on_its_longer_side(uploader):
    response = upload_and_download(uploader, create_image((1600, 1200)), "/thumbnail")

    assert open_image(response).size == (640, 480)


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
def test_location_data_is_removed(uploader, path_suffix):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 0.0)}
    content = create_image(exif=exif, comment=b"Paris", xmp=b"<city>Paris</city>")

    response = upload_and_download(uploader, content, path_suffix)

    assert dict(open_image(response).getexif()) == {}
    assert b"Paris" not in response.data


def test_color_profile_is_kept(uploader):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    response = upload_and_download(uploader, create_image(icc_profile=profile))

    assert open_image(response).info["icc_profile"] == profile


def test_photo_of_exactly_5_mb_is_accepted(uploader):
    assert post_photo(uploader, create_image().ljust(limits.PHOTO_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [limits.PHOTO_BYTES + 1, 2 * limits.PHOTO_BYTES])
def test_photo_over_5_mb_is_refused(uploader, byte_count):
    assert get_error(post_photo(uploader, create_image().ljust(byte_count))) == (413, "too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(create_image(image_format="PNG"), id="PNG"),
        pytest.param(create_image((800, 600))[:2000], id="truncated"),
        pytest.param(create_image((4097, 4096), mode="L"), id="too many pixels"),
    ],
)
def test_unusable_file_is_refused(uploader, content):
    assert get_error(post_photo(uploader, content)) == (422, "invalid_photo")


def test_missing_file_is_refused_by_field(uploader):
    response = uploader.post("/photos", data={})

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == ["photo"]


def test_no_database_connection_is_held_while_the_body_arrives(app, uploader):
    connection_counts = set()

    class ObservedStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(app.extensions["database"].pool.checkedout())
            return super().readinto(buffer)

    boundary, body = encode_multipart({"photo": FileStorage(BytesIO(create_image()), "photo.jpg")})

    response = uploader.post(
        "/photos",
        input_stream=ObservedStream(body),
        content_type=f"multipart/form-data; boundary={boundary}",
    )

    assert response.status_code == 201
    assert connection_counts == {0}
