from io import BytesIO
from threading import Event

import gevent
import pytest
from PIL import ExifTags, Image, ImageCms

from tellspoon import limits
from tellspoon.photos import images
from tests.images import create_image, post_photo
from tests.responses import get_error


def upload_and_download(client, content, path_suffix=""):
    photo_key = post_photo(client, content).json["photoKey"]
    return client.get(f"/photos/{photo_key}{path_suffix}", buffered=True)


def open_image(response):
    return Image.open(BytesIO(response.data))


@pytest.mark.parametrize("mode", ["RGB", "L", "CMYK"])
def test_small_photo_is_served_as_a_jpeg_of_its_own_size(device, mode):
    response = upload_and_download(device.client, create_image((800, 600), mode=mode))

    assert response.content_type == "image/jpeg"
    assert open_image(response).size == (800, 600)


def test_large_rotated_photo_is_served_upright_at_1600_pixels(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_and_download(device.client, create_image((3200, 2400), exif=exif))

    assert open_image(response).size == (1200, 1600)


def test_thumbnail_is_640_pixels_on_its_longer_side(device):
    response = upload_and_download(device.client, create_image((1600, 1200)), "/thumbnail")

    assert open_image(response).size == (640, 480)


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
def test_location_data_is_removed(device, path_suffix):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 0.0)}
    content = create_image(exif=exif, comment=b"Paris", xmp=b"<city>Paris</city>")

    response = upload_and_download(device.client, content, path_suffix)

    assert dict(open_image(response).getexif()) == {}
    assert b"Paris" not in response.data


def test_color_profile_is_kept(device):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    response = upload_and_download(device.client, create_image(icc_profile=profile))

    assert open_image(response).info["icc_profile"] == profile


def test_photo_of_exactly_5_mb_is_accepted(device):
    assert post_photo(device.client, create_image().ljust(limits.PHOTO_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [limits.PHOTO_BYTES + 1, 2 * limits.PHOTO_BYTES])
def test_photo_over_5_mb_is_rejected(device, byte_count):
    assert get_error(post_photo(device.client, create_image().ljust(byte_count))) == (
        413,
        "too_large",
    )


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(create_image(image_format="PNG"), id="PNG"),
        pytest.param(create_image((800, 600))[:2000], id="truncated"),
        pytest.param(create_image((4097, 4096), mode="L"), id="too many pixels"),
    ],
)
def test_invalid_file_is_rejected(device, content):
    assert get_error(post_photo(device.client, content)) == (422, "invalid_photo")


def test_missing_file_is_rejected_by_field(device):
    response = device.client.post("/photos", data={})

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == ["photo"]


def test_other_greenlets_run_while_a_photo_is_decoded(device, monkeypatch):
    has_greenlet_run = Event()

    def decode_after_the_greenlet(content):
        assert has_greenlet_run.wait(timeout=10)
        return Image.open(BytesIO(content))

    monkeypatch.setattr(images, "_decode_jpeg", decode_after_the_greenlet)
    gevent.spawn(has_greenlet_run.set)

    assert post_photo(device.client, create_image()).status_code == 201
