from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from pelmet.auth.models import RateLimitCounterRow
from pelmet.auth.rate_limit import delete_expired_counters
from tests.support.api_client import (
    get_error,
    post_reset_confirmation,
    post_reset_request,
    post_sign_in,
    post_sign_up,
)

EMAIL_LIMIT = 2
ADDRESS_LIMIT = 4
RATE_LIMITED = (429, "rateLimited")
EXPIRE_COUNTERS = update(RateLimitCounterRow).values(expires_at=func.now())


@pytest.fixture
def http_client(start_api):
    return start_api(rate_limit_per_email=EMAIL_LIMIT, rate_limit_per_address=ADDRESS_LIMIT)


def exhaust_sign_in_attempts(http_client, email):
    for _ in range(EMAIL_LIMIT):
        post_sign_in(http_client, email, "wrong password")


def test_sign_in_is_refused_after_too_many_failures(http_client, api_client):
    exhaust_sign_in_attempts(http_client, api_client.email)

    response = post_sign_in(http_client, api_client.email)

    assert get_error(response) == RATE_LIMITED
    assert int(response.headers["Retry-After"]) > 0


def test_sign_in_resumes_after_the_window(http_client, api_client, execute_statement):
    exhaust_sign_in_attempts(http_client, api_client.email)

    execute_statement(EXPIRE_COUNTERS)

    assert post_sign_in(http_client, api_client.email).status_code == 200


def test_failures_for_one_email_do_not_block_another(http_client, api_client, other_api_client):
    exhaust_sign_in_attempts(http_client, api_client.email)

    assert post_sign_in(http_client, other_api_client.email).status_code == 200


def test_successful_sign_ins_are_not_limited(http_client, api_client):
    responses = [post_sign_in(http_client, api_client.email) for _ in range(ADDRESS_LIMIT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_concurrent_attempts_cannot_exceed_the_limit(http_client):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: post_sign_in(http_client, "mara@example.com"), range(8))

    assert [response.status_code for response in responses].count(401) == EMAIL_LIMIT


@pytest.mark.parametrize("post_attempt", [post_sign_in, post_sign_up, post_reset_request])
def test_one_address_is_limited_across_emails(http_client, post_attempt):
    for index in range(ADDRESS_LIMIT):
        post_attempt(http_client, f"user{index}@example.com")

    assert get_error(post_attempt(http_client, "mara@example.com")) == RATE_LIMITED


def test_reset_confirmations_are_limited(http_client):
    responses = [
        post_reset_confirmation(http_client, "mara@example.com", "000000")
        for _ in range(EMAIL_LIMIT + 1)
    ]

    assert get_error(responses[-1]) == RATE_LIMITED


def test_reset_confirmations_stay_limited_for_a_day(http_client):
    for _ in range(EMAIL_LIMIT):
        post_reset_confirmation(http_client, "mara@example.com", "000000")

    response = post_reset_confirmation(http_client, "mara@example.com", "000000")

    assert timedelta(seconds=int(response.headers["Retry-After"])) > timedelta(hours=23)


def test_password_attempts_on_account_deletion_are_limited(api_client):
    responses = [api_client.delete_account("wrong password") for _ in range(EMAIL_LIMIT + 1)]

    assert get_error(responses[-1]) == RATE_LIMITED


def test_cleanup_deletes_only_expired_counters(http_client, session_factory, execute_statement):
    post_reset_request(http_client, "expired@example.com")
    execute_statement(EXPIRE_COUNTERS)
    post_sign_in(http_client, "current@example.com")

    with session_factory.begin() as session:
        delete_expired_counters(session)

        assert session.scalar(select(func.count(RateLimitCounterRow.key))) == 2
