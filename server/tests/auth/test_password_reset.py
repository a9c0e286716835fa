import re

import pytest
from sqlalchemy import func, update

from pelmet.auth.models import PasswordResetRow
from pelmet.auth.password_reset import MAX_FAILED_ATTEMPTS
from tests.support.api_client import (
    ApiClient,
    get_error,
    post_refresh,
    post_reset_confirmation,
    post_reset_request,
    post_sign_in,
)

CODE_INVALID = (400, "resetCodeInvalid")


@pytest.fixture
def reset_code(http_client, api_client, enqueued_tasks):
    post_reset_request(http_client, api_client.email)
    _, message = enqueued_tasks[-1]
    return re.search(r"\d{6}", message["body"]).group()


def test_reset_replaces_the_password(http_client, api_client, reset_code):
    post_reset_confirmation(http_client, api_client.email, reset_code, "new password")

    assert post_sign_in(http_client, api_client.email, "new password").status_code == 200
    assert post_sign_in(http_client, api_client.email).status_code == 401


def test_reset_signs_the_device_in(http_client, api_client, reset_code):
    session = post_reset_confirmation(http_client, api_client.email, reset_code).json()

    assert ApiClient(http_client, session).get_pull().status_code == 200


def test_reset_ends_other_sessions(http_client, api_client, reset_code):
    post_reset_confirmation(http_client, api_client.email, reset_code)

    assert get_error(api_client.get_pull()) == (401, "tokenInvalid")
    assert get_error(post_refresh(http_client, api_client.refresh_token)) == (401, "tokenInvalid")


def test_reset_code_is_single_use(http_client, api_client, reset_code):
    post_reset_confirmation(http_client, api_client.email, reset_code)

    response = post_reset_confirmation(http_client, api_client.email, reset_code)

    assert get_error(response) == CODE_INVALID


def test_expired_reset_code_is_refused(http_client, api_client, reset_code, execute_statement):
    execute_statement(update(PasswordResetRow).values(expires_at=func.now()))

    response = post_reset_confirmation(http_client, api_client.email, reset_code)

    assert get_error(response) == CODE_INVALID


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_FAILED_ATTEMPTS - 1, 200), (MAX_FAILED_ATTEMPTS, 400)],
)
def test_reset_code_allows_limited_failed_attempts(
    http_client, api_client, reset_code, failure_count, expected_status
):
    wrong_code = f"{(int(reset_code) + 1) % 1_000_000:06d}"
    for _ in range(failure_count):
        post_reset_confirmation(http_client, api_client.email, wrong_code)

    response = post_reset_confirmation(http_client, api_client.email, reset_code)

    assert response.status_code == expected_status


def test_reset_code_is_refused_for_another_account(http_client, other_api_client, reset_code):
    response = post_reset_confirmation(http_client, other_api_client.email, reset_code)

    assert get_error(response) == CODE_INVALID


def test_reset_keeps_the_sessions_of_another_account(
    http_client, api_client, other_api_client, reset_code
):
    post_reset_confirmation(http_client, api_client.email, reset_code)

    assert other_api_client.get_pull().status_code == 200


def test_request_for_an_unknown_email_succeeds_without_mail(http_client, enqueued_tasks):
    response = post_reset_request(http_client, "unknown@example.com")

    assert response.status_code == 204
    assert enqueued_tasks == []
