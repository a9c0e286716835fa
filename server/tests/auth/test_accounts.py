import unicodedata
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, func, select

from pelmet.auth.models import UserRow
from pelmet.jobs.queue import DELETE_ACCOUNT_MEDIA_TASK, SEND_MAIL_TASK
from pelmet.media.models import MediaRow
from pelmet.sync.models import RecordRow, ReplacedChangeRow
from tests.support.api_client import ApiClient, get_error, post_refresh, post_sign_in, post_sign_up
from tests.support.factories import build_customer, build_image, build_scheme, build_update


def test_sign_in_ignores_email_case_and_surrounding_spaces(http_client):
    post_sign_up(http_client, " Mara@Example.com")

    response = post_sign_in(http_client, "mARA@example.COM ")

    assert response.json()["user"]["email"] == "mara@example.com"


def test_concurrent_sign_ups_with_one_email_create_one_account(http_client):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: post_sign_up(http_client, "mara@example.com"), range(4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("password", ["1234567", "x" * 129])
def test_sign_up_refuses_password_outside_length_limits(http_client, password):
    response = post_sign_up(http_client, "mara@example.com", password)

    assert get_error(response) == (422, "validationFailed")
    assert password not in response.text


def test_password_bytes_beyond_the_bcrypt_limit_are_significant(http_client):
    prefix = "窗" * 30
    post_sign_up(http_client, "mara@example.com", f"{prefix}a")

    assert post_sign_in(http_client, "mara@example.com", f"{prefix}a").status_code == 200
    assert post_sign_in(http_client, "mara@example.com", f"{prefix}b").status_code == 401


def test_sign_in_accepts_password_with_decomposed_accents(http_client):
    post_sign_up(http_client, "mara@example.com", "bouclé 2024")

    password = unicodedata.normalize("NFD", "bouclé 2024")

    assert post_sign_in(http_client, "mara@example.com", password).status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_response(http_client, api_client):
    wrong_password_response = post_sign_in(http_client, api_client.email, "wrong password")
    unknown_email_response = post_sign_in(http_client, "unknown@example.com")

    assert get_error(wrong_password_response) == (401, "invalidCredentials")
    assert unknown_email_response.json() == wrong_password_response.json()


@pytest.mark.usefixtures("api_client", "other_api_client")
def test_equal_passwords_have_different_hashes(session_factory):
    with session_factory() as session:
        password_hashes = set(session.scalars(select(UserRow.password_hash)))

    assert len(password_hashes) == 2


def test_delete_account_refuses_wrong_password(api_client):
    response = api_client.delete_account("wrong password")

    assert get_error(response) == (403, "invalidCredentials")
    assert api_client.get_pull().status_code == 200


@pytest.mark.parametrize("model", [UserRow, RecordRow, ReplacedChangeRow, MediaRow])
def test_delete_account_deletes_its_rows(api_client, session_factory, model):
    api_client.push_record(build_update(api_client.push_record(build_scheme())))

    api_client.delete_account()

    with session_factory() as session:
        assert session.scalar(select(func.count()).select_from(model)) == 0


def test_requests_after_account_deletion_return_account_deleted(http_client, api_client):
    api_client.delete_account()

    responses = [
        api_client.post_push([build_customer()]),
        api_client.get_pull(),
        api_client.put_media(build_image()),
        post_refresh(http_client, api_client.refresh_token),
    ]

    assert {get_error(response) for response in responses} == {(401, "accountDeleted")}


def test_account_absent_from_restored_backup_is_not_reported_as_deleted(
    api_client, execute_statement
):
    execute_statement(delete(UserRow))

    assert get_error(api_client.get_pull()) == (401, "tokenInvalid")


def test_delete_account_enqueues_media_deletion_and_confirmation_mail(api_client, enqueued_tasks):
    api_client.delete_account()

    assert [task[0] for task in enqueued_tasks] == [DELETE_ACCOUNT_MEDIA_TASK, SEND_MAIL_TASK]


def test_email_of_deleted_account_can_start_an_empty_account(http_client, api_client):
    api_client.push_record(build_customer())
    api_client.delete_account()

    session = post_sign_up(http_client, api_client.email).json()

    assert ApiClient(http_client, session).pull_records() == []
