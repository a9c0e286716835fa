import os
from datetime import timedelta

import pytest
from sqlalchemy import update

from pelmet.media.cleanup import clean_up_media
from pelmet.media.files import create_temporary_path, get_account_directory
from pelmet.media.models import MediaRow
from tests.support.factories import (
    build_image,
    build_product,
    build_scheme,
    build_tombstone,
    build_update,
)


@pytest.fixture
def run_cleanup(session_factory, media_directory, execute_statement):
    def run_after_days(elapsed_days=0):
        last_used_at = MediaRow.last_used_at - timedelta(days=elapsed_days)
        execute_statement(update(MediaRow).values(last_used_at=last_used_at))
        clean_up_media(session_factory, media_directory)

    return run_after_days


@pytest.fixture
def media_key(api_client):
    image = build_image()
    api_client.put_media(image)
    return image.key


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(59, 200), (61, 404)])
def test_image_is_deleted_60_days_after_its_last_reference(
    api_client, media_key, run_cleanup, elapsed_days, expected_status
):
    scheme = api_client.push_record(build_scheme(photoKey=media_key))
    run_cleanup(elapsed_days=365)
    api_client.push_record(build_tombstone(scheme))

    run_cleanup(elapsed_days)

    assert api_client.get_media(media_key).status_code == expected_status


def test_image_shared_with_a_live_record_is_kept(api_client, media_key, run_cleanup):
    scheme = api_client.push_record(build_scheme(photoKey=media_key))
    api_client.push_record(build_scheme(photoKey=media_key))
    api_client.push_record(build_tombstone(scheme))

    run_cleanup(elapsed_days=365)

    assert api_client.get_media(media_key).status_code == 200


def test_image_removed_from_a_product_is_retained(api_client, media_key, run_cleanup):
    product = api_client.push_record(build_product(imageKeys=[media_key]))
    api_client.push_record(build_update(product, imageKeys=[]))

    run_cleanup(elapsed_days=365)

    assert api_client.get_media(media_key).status_code == 200


def test_image_that_no_record_ever_named_is_deleted(api_client, media_key, run_cleanup):
    run_cleanup(elapsed_days=61)

    assert api_client.get_media(media_key).status_code == 404


def test_file_absent_after_a_restore_is_reported_as_missing(
    api_client, media_key, media_directory, run_cleanup
):
    api_client.push_record(build_scheme(photoKey=media_key))
    (get_account_directory(media_directory, api_client.user_id) / media_key).unlink()

    run_cleanup()

    assert api_client.pull_page()["missingMedia"] == [media_key]


def test_only_the_files_of_a_deleted_account_are_deleted(
    api_client, other_api_client, media_directory, run_cleanup
):
    image = build_image()
    api_client.put_media(image)
    other_api_client.put_media(image)
    api_client.delete_account()

    run_cleanup()

    expected_path = get_account_directory(media_directory, other_api_client.user_id) / image.key
    assert list(media_directory.rglob(image.key)) == [expected_path]


def test_only_stale_temporary_files_are_deleted(media_directory, run_cleanup):
    stale_path = create_temporary_path(media_directory)
    recent_path = create_temporary_path(media_directory)
    stale_path.touch()
    recent_path.touch()
    os.utime(stale_path, (0, 0))

    run_cleanup()

    assert (stale_path.exists(), recent_path.exists()) == (False, True)
