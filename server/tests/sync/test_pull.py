from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete

from pelmet.core.limits import MAX_JSON_BODY_BYTES, MAX_RECORDS_PER_BATCH
from pelmet.sync.models import RecordRow, ReplacedChangeRow
from tests.support.api_client import get_error
from tests.support.factories import build_customer, build_scheme, build_update


def push_full_batch(api_client):
    api_client.post_push([build_customer() for _ in range(MAX_RECORDS_PER_BATCH)])


def test_pull_returns_only_records_changed_after_the_cursor(api_client):
    api_client.push_record(build_customer())
    cursor = api_client.pull_page()["cursor"]
    new_customer = api_client.push_record(build_customer())

    assert api_client.pull_page(since=cursor)["records"] == [new_customer]


def test_empty_page_keeps_the_cursor(api_client):
    api_client.push_record(build_customer())
    cursor = api_client.pull_page()["cursor"]

    page = api_client.pull_page(since=cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_exactly_full_page_is_the_last(api_client):
    push_full_batch(api_client)

    assert api_client.pull_page()["hasMore"] is False


def test_page_is_limited_by_record_count(api_client):
    push_full_batch(api_client)
    api_client.push_record(build_customer())

    page = api_client.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (MAX_RECORDS_PER_BATCH, True)


def test_page_is_limited_by_size(api_client):
    for _ in range(5):
        api_client.push_record(build_customer(unknownField="x" * 250_000))

    response = api_client.get_pull()

    assert len(response.content) <= MAX_JSON_BODY_BYTES
    assert response.json()["hasMore"] is True


def test_record_edited_between_pages_appears_on_a_later_page(api_client):
    push_full_batch(api_client)
    last_customer = api_client.push_record(build_customer())
    first_page = api_client.pull_page()

    edited_customer = api_client.push_record(build_update(first_page["records"][0], name="Ines"))

    second_page = api_client.pull_page(since=first_page["cursor"])
    assert second_page["records"] == [last_customer, edited_customer]


def test_pulls_during_concurrent_pushes_skip_no_record(api_client):
    # Small batches overtake large ones unless the server serialises them.
    batches = [[build_customer() for _ in range(size)] for size in [150, 1, 1, 1] * 8]
    pulled_ids = set()
    cursor = "0"

    with ThreadPoolExecutor(max_workers=6) as executor:
        pushes = [executor.submit(api_client.post_push, batch) for batch in batches]
        while True:
            are_pushes_done = all(push.done() for push in pushes)
            page = api_client.pull_page(since=cursor)
            pulled_ids.update(record["id"] for record in page["records"])
            cursor = page["cursor"]
            if are_pushes_done and not page["hasMore"]:
                break

    assert pulled_ids == {record["id"] for batch in batches for record in batch}


def test_known_version_stays_valid_after_its_record_is_edited(api_client):
    customer = api_client.push_record(build_customer())
    api_client.push_record(build_update(customer, name="Ines"))

    assert api_client.get_pull(knownVersion=customer["version"]).status_code == 200


def test_device_ahead_of_a_restored_backup_gets_410_even_after_new_writes(
    api_client, execute_statement
):
    lost_version = api_client.push_record(build_customer())["version"]
    execute_statement(delete(RecordRow))
    execute_statement(delete(ReplacedChangeRow))
    api_client.push_record(build_customer())

    pull_response = api_client.get_pull(knownVersion=lost_version)
    push_response = api_client.post_push([], knownVersion=lost_version)

    assert get_error(pull_response) == get_error(push_response) == (410, "versionUnknown")


def test_scheme_pushed_again_after_a_restore_replaces_the_older_version(api_client):
    restored_scheme = api_client.push_record(build_scheme())
    newer_scheme = build_update(restored_scheme, name="Linen")
    newer_scheme["version"] += 1

    stored_scheme = api_client.push_record(newer_scheme)

    assert api_client.pull_records() == [stored_scheme]
