from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import update

from pelmet.auth.models import TokenFamilyRow
from pelmet.auth.tokens import load_jwt_key
from tests.support.api_client import get_error, post_refresh, post_sign_in
from tests.support.factories import build_image

BACKDATE_ROTATION = update(TokenFamilyRow).values(
    rotated_at=TokenFamilyRow.rotated_at - timedelta(days=5)
)


def rotate_token(http_client, refresh_token, rotation_count=1):
    for _ in range(rotation_count):
        refresh_token = post_refresh(http_client, refresh_token).json()["refreshToken"]
    return refresh_token


def read_claims(access_token):
    return jwt.decode(access_token, options={"verify_signature": False})


def test_refresh_rotates_the_refresh_token(http_client, api_client):
    assert rotate_token(http_client, api_client.refresh_token) != api_client.refresh_token


def test_refresh_retried_days_after_a_lost_response_returns_the_current_token(
    http_client, api_client, execute_statement
):
    current_token = rotate_token(http_client, api_client.refresh_token)
    execute_statement(BACKDATE_ROTATION)

    assert rotate_token(http_client, api_client.refresh_token) == current_token


def test_concurrent_refreshes_return_one_token(http_client, api_client):
    with ThreadPoolExecutor() as executor:
        tokens = executor.map(
            lambda _: rotate_token(http_client, api_client.refresh_token), range(6)
        )

    assert len(set(tokens)) == 1


def test_reuse_of_an_old_token_revokes_the_family(http_client, api_client, execute_statement):
    current_token = rotate_token(http_client, api_client.refresh_token, rotation_count=2)
    execute_statement(BACKDATE_ROTATION)

    post_refresh(http_client, api_client.refresh_token)

    assert get_error(post_refresh(http_client, current_token)) == (401, "tokenInvalid")


def test_old_token_within_the_grace_period_is_refused_without_revocation(http_client, api_client):
    current_token = rotate_token(http_client, api_client.refresh_token, rotation_count=2)

    assert post_refresh(http_client, api_client.refresh_token).status_code == 401
    assert post_refresh(http_client, current_token).status_code == 200


def test_token_ahead_of_a_restored_backup_is_accepted(http_client, api_client, execute_statement):
    current_token = rotate_token(http_client, api_client.refresh_token, rotation_count=3)
    execute_statement(update(TokenFamilyRow).values(generation=0))

    assert post_refresh(http_client, current_token).status_code == 200


def test_refresh_token_with_an_altered_generation_is_refused(http_client, api_client):
    altered_token = api_client.refresh_token.replace(".0.", ".1.")

    assert get_error(post_refresh(http_client, altered_token)) == (401, "tokenInvalid")


def test_sign_out_revokes_the_refresh_token(http_client, api_client):
    http_client.post("/auth/signout", json={"refreshToken": api_client.refresh_token})

    assert post_refresh(http_client, api_client.refresh_token).status_code == 401


def test_sign_out_revokes_the_access_token_on_every_private_route(http_client, api_client):
    http_client.post("/auth/signout", json={"refreshToken": api_client.refresh_token})

    responses = [
        api_client.get_pull(),
        api_client.post_push([]),
        api_client.get_media(build_image().key),
        api_client.put_media(build_image()),
        api_client.delete_account(),
    ]

    assert {get_error(response) for response in responses} == {(401, "tokenInvalid")}


def test_sign_out_keeps_other_devices_signed_in(http_client, api_client):
    second_session = post_sign_in(http_client, api_client.email).json()

    http_client.post("/auth/signout", json={"refreshToken": second_session["refreshToken"]})

    assert api_client.get_pull().status_code == 200


def test_expired_access_token_is_refused(api_client, build_settings):
    claims = read_claims(api_client.access_token) | {
        "exp": datetime.now(UTC) - timedelta(minutes=1)
    }
    api_client.access_token = jwt.encode(claims, load_jwt_key(build_settings()))

    assert get_error(api_client.get_pull()) == (401, "tokenInvalid")


@pytest.mark.parametrize("claim_name", ["exp", "sub", "sid"])
def test_access_token_without_a_required_claim_is_refused(api_client, build_settings, claim_name):
    claims = read_claims(api_client.access_token)
    del claims[claim_name]
    api_client.access_token = jwt.encode(claims, load_jwt_key(build_settings()))

    assert get_error(api_client.get_pull()) == (401, "tokenInvalid")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_access_token_not_signed_by_the_server_is_refused(api_client, key, algorithm):
    api_client.access_token = jwt.encode(read_claims(api_client.access_token), key, algorithm)

    assert get_error(api_client.get_pull()) == (401, "tokenInvalid")
