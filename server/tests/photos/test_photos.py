from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from dev.sync_changes import build_creation, build_cruise, build_deletion, build_photo
from wakeline.photos.router import MAX_UPLOAD_BYTES
from wakeline.photos.tasks import delete_orphaned_photos


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def push_changes(client, *changes):
    client.put("/sync", json={"cursor": 0, "changes": changes}).raise_for_status()


def upload_image(client, photo, content, **options):
    return client.put(f"/photos/{photo['values']['id']}", files={"file": content}, **options)


def download_image(client, photo, **options):
    return client.get(f"/photos/{photo['values']['id']}", **options)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.fixture
def cruise():
    return build_cruise()


@pytest.fixture
def photo(client, cruise):
    record = build_photo(cruise)
    push_changes(client, build_creation(cruise), build_creation(record))
    return record


@pytest.fixture
def uploaded_photo(client, photo):
    upload_image(client, photo, encode_image()).raise_for_status()
    return photo


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_served_as_jpeg(client, photo, image_format):
    upload_image(client, photo, encode_image(image_format=image_format))

    assert Image.open(BytesIO(download_image(client, photo).content)).format == "JPEG"


def test_orientation_is_applied(client, photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload_image(client, photo, encode_image((40, 20), exif=exif))

    assert Image.open(BytesIO(download_image(client, photo).content)).size == (20, 40)


def test_location_metadata_is_removed(client, photo):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: "Skagway"}
    upload_image(client, photo, encode_image(exif=exif, xmp=b"Skagway", comment="Skagway"))

    assert b"Skagway" not in download_image(client, photo).raise_for_status().content


def test_large_image_is_downscaled(client, photo):
    upload_image(client, photo, encode_image((4096, 1024)))

    assert Image.open(BytesIO(download_image(client, photo).content)).size == (2048, 512)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image(image_format="GIF"), encode_image((400, 400))[:-900]],
    ids=["text", "other format", "truncated"],
)
def test_file_that_is_no_accepted_image_is_refused(client, photo, content):
    assert upload_image(client, photo, content).status_code == 422


def test_image_past_the_pixel_limit_is_refused(client, photo):
    response = upload_image(client, photo, encode_image((6000, 5000), "PNG", mode="1"))

    assert response.json() == {"detail": "file exceeds 25000000 pixels"}


def test_file_past_the_byte_limit_is_refused(client, photo):
    assert upload_image(client, photo, bytes(MAX_UPLOAD_BYTES + 1)).status_code == 413


def test_upload_past_the_quota_stores_nothing(client, photo, override_settings, photo_directory):
    override_settings(PHOTO_QUOTA_BYTES=100)

    assert upload_image(client, photo, encode_image()).status_code == 409
    assert list_files(photo_directory) == []


def test_repeated_upload_keeps_one_file(client, uploaded_photo, photo_directory):
    upload_image(client, uploaded_photo, encode_image()).raise_for_status()

    assert len(list_files(photo_directory)) == 1


def test_photo_without_a_file_is_not_found(client, photo):
    assert download_image(client, photo).status_code == 404


def test_other_account_cannot_download(client, uploaded_photo, other_account_headers):
    assert download_image(client, uploaded_photo, headers=other_account_headers).status_code == 404


def test_other_account_cannot_upload(client, photo, other_account_headers):
    response = upload_image(client, photo, encode_image(), headers=other_account_headers)

    assert response.status_code == 404


def test_deleting_the_photo_deletes_its_file(client, uploaded_photo, photo_directory):
    push_changes(client, build_deletion(uploaded_photo, 2))

    assert list_files(photo_directory) == []


def test_deleting_the_cruise_deletes_its_files(client, cruise, uploaded_photo, photo_directory):
    push_changes(client, build_deletion(cruise, 2))

    assert list_files(photo_directory) == []


def test_deleting_the_account_deletes_its_files(client, uploaded_photo, photo_directory):
    client.delete("/me")

    assert list_files(photo_directory) == []


def test_sweep_deletes_the_file_of_a_deleted_photo(client, uploaded_photo, photo_directory):
    [path] = list_files(photo_directory)
    push_changes(client, build_deletion(uploaded_photo, 2))
    path.touch()

    delete_orphaned_photos()

    assert list_files(photo_directory) == []


def test_sweep_deletes_the_directory_of_a_deleted_account(photo_directory):
    directory = photo_directory / "accounts" / str(uuid4())
    directory.mkdir(parents=True)

    delete_orphaned_photos()

    assert not directory.exists()


def test_sweep_keeps_live_photos(uploaded_photo, photo_directory):
    delete_orphaned_photos()

    assert len(list_files(photo_directory)) == 1
