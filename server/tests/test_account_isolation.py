"""One account cannot read or change another's data. Reset codes: auth/test_password_reset.py."""

from uuid import UUID

import pytest

from tests.support.api_client import (
    get_error,
    post_refresh,
    post_reset_request,
    post_sign_in,
    post_sign_up,
)
from tests.support.factories import build_customer, build_image, build_scheme, build_tombstone

MEDIA_PATH = f"/media/{'a' * 64}.png"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("POST", "/sync/push"),
        ("GET", MEDIA_PATH),
        ("PUT", MEDIA_PATH),
        ("DELETE", "/account"),
    ],
)
def test_private_route_requires_a_token(http_client, method, path):
    assert get_error(http_client.request(method, path)) == (401, "tokenInvalid")


def test_sign_up_does_not_replace_the_password_of_an_existing_account(http_client, api_client):
    post_sign_up(http_client, api_client.email, "other password")

    assert post_sign_in(http_client, api_client.email, "other password").status_code == 401


def test_sign_in_refuses_the_password_of_another_account(http_client, api_client):
    post_sign_up(http_client, "other@example.com", "other password")

    assert post_sign_in(http_client, api_client.email, "other password").status_code == 401


@pytest.fixture
def forged_refresh_token(api_client, other_api_client):
    """The first account's family with the other account's signature."""
    payload = api_client.refresh_token.rpartition(".")[0]
    signature = other_api_client.refresh_token.rpartition(".")[2]
    return f"{payload}.{signature}"


def test_refresh_refuses_the_family_of_another_account(http_client, forged_refresh_token):
    assert post_refresh(http_client, forged_refresh_token).status_code == 401


def test_sign_out_keeps_the_session_of_another_account(
    http_client, api_client, forged_refresh_token
):
    http_client.post("/auth/signout", json={"refreshToken": forged_refresh_token})

    assert api_client.get_pull().status_code == 200


def test_reset_request_mails_only_the_account_holder(http_client, api_client, enqueued_tasks):
    response = post_reset_request(http_client, api_client.email)

    assert response.content == b""
    assert [message["recipient"] for _, message in enqueued_tasks] == [api_client.email]


def test_pull_omits_the_records_and_missing_media_of_another_account(api_client, other_api_client):
    api_client.push_record(build_scheme())

    page = other_api_client.pull_page()

    assert (page["records"], page["missingMedia"]) == ([], [])


def test_pull_refuses_another_owner_id(api_client, other_api_client):
    response = other_api_client.get_pull(ownerId=api_client.user_id, knownVersion=1)

    assert get_error(response) == (403, "ownerMismatch")


def test_version_of_another_account_is_unknown(api_client, other_api_client):
    version = api_client.push_record(build_customer())["version"]

    assert other_api_client.get_pull(knownVersion=version).status_code == 410


def test_push_refuses_another_owner_id(api_client, other_api_client):
    response = other_api_client.post_push([build_customer()], ownerId=api_client.user_id)

    assert get_error(response) == (403, "ownerMismatch")
    assert api_client.pull_records() == other_api_client.pull_records() == []


def test_push_of_the_same_record_id_leaves_another_account_unchanged(api_client, other_api_client):
    scheme = api_client.push_record(build_scheme())

    other_api_client.push_record(build_tombstone(scheme))

    assert api_client.pull_records() == [scheme]


def test_push_of_the_same_change_id_is_stored_for_each_account(api_client, other_api_client):
    scheme = build_scheme()
    api_client.push_record(scheme)

    other_scheme = other_api_client.push_record(scheme)

    assert other_api_client.pull_records() == [other_scheme]


def test_download_hides_the_image_of_another_account(api_client, other_api_client):
    image = build_image()
    api_client.put_media(image)
    other_api_client.push_record(build_scheme(photoKey=image.key))

    assert other_api_client.get_media(image.key).status_code == 404


def test_upload_leaves_the_key_missing_for_another_account(api_client, other_api_client):
    image = build_image()
    api_client.push_record(build_scheme(photoKey=image.key))

    other_api_client.put_media(image)

    assert api_client.pull_page()["missingMedia"] == [image.key]


def test_library_does_not_serve_account_images(http_client, api_client):
    image = build_image()
    api_client.put_media(image)

    assert http_client.get(f"/library/media/{image.key}").status_code == 404


def test_account_deletion_keeps_the_records_of_another_account(api_client, other_api_client):
    customer = api_client.push_record(build_customer())
    other_api_client.push_record(customer)

    other_api_client.delete_account()

    assert api_client.pull_records() == [customer]


def test_live_update_does_not_reach_another_account(http_client, api_client, other_api_client):
    subscriber = http_client.app.state.change_subscriber
    with api_client.connect_live() as websocket:
        # The first round trip waits for the Redis subscription, which notifies every watcher.
        api_client.push_record(build_customer())
        websocket.receive_json()

        with subscriber.watch_account(UUID(other_api_client.user_id)) as other_account_event:
            api_client.push_record(build_customer())
            websocket.receive_json()

    assert not other_account_event.is_set()
