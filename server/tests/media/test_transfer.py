from concurrent.futures import ThreadPoolExecutor

import pytest

from pelmet.core.limits import MAX_IMAGE_BYTES
from tests.support.api_client import get_error
from tests.support.factories import Image, build_image


@pytest.mark.parametrize(
    ("extension", "content_type"),
    [("jpg", "image/jpeg"), ("png", "image/png"), ("webp", "image/webp")],
)
def test_download_returns_the_uploaded_image(api_client, extension, content_type):
    image = build_image(extension)
    api_client.put_media(image)

    response = api_client.get_media(image.key)

    assert (response.content, response.headers["Content-Type"]) == (image.content, content_type)


def test_download_is_cached_privately_and_immutably(api_client):
    image = build_image()
    api_client.put_media(image)

    headers = api_client.get_media(image.key).headers

    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_concurrent_uploads_of_one_image_all_succeed(api_client):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(api_client.put_media, [build_image()] * 4)

    assert {response.status_code for response in responses} == {204}


def test_truncated_upload_does_not_replace_the_stored_image(api_client):
    image = build_image()
    api_client.put_media(image)

    response = api_client.put_media(Image(image.key, image.content[:-1]))

    assert get_error(response) == (422, "digestMismatch")
    assert api_client.get_media(image.key).content == image.content


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\xff\xd8\xff\xe0"])
def test_content_that_differs_from_the_extension_returns_415(api_client, content):
    response = api_client.put_media(build_image("png", content))

    assert get_error(response) == (415, "unsupportedImageType")


@pytest.mark.parametrize("key", ["photo.png", f"{'a' * 64}.svg", f"{'a' * 64}.png%0A", "%2E%2E"])
def test_malformed_key_returns_422(api_client, key):
    assert api_client.put_media(Image(key, build_image().content)).status_code == 422
    assert api_client.get_media(key).status_code == 422


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_IMAGE_BYTES, 204), (MAX_IMAGE_BYTES + 1, 413)]
)
def test_image_size_is_limited(api_client, byte_count, expected_status):
    image = build_image(content=build_image().content.ljust(byte_count))

    assert api_client.put_media(image).status_code == expected_status


def test_refused_upload_leaves_no_file(api_client, media_directory):
    api_client.put_media(build_image(content=b"text"))

    assert [path for path in media_directory.rglob("*") if path.is_file()] == []
