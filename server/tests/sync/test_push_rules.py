from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from pelmet.core.timestamps import format_timestamp
from pelmet.sync.push_rules import (
    calculate_next_version,
    calculate_updated_at,
    resolve_concurrent_edit,
)
from pelmet.sync.schemas import MAX_SAFE_INTEGER, SYNC_RECORD_ADAPTER
from tests.support.factories import build_customer

NOW = "2030-01-01T00:00:00.000Z"
past_times = st.integers(1, 10**12).map(
    lambda age_ms: datetime.fromisoformat(NOW) - timedelta(milliseconds=age_ms)
)
past_timestamps = past_times.map(format_timestamp)
any_timestamps = st.datetimes(timezones=st.just(UTC)).map(format_timestamp)


def build_sync_record(updated_at):
    return SYNC_RECORD_ADAPTER.validate_python(build_customer() | {"updatedAt": updated_at})


@given(pushed_at=any_timestamps, stored_at=past_timestamps)
def test_updated_at_advances_without_passing_server_time(pushed_at, stored_at):
    updated_at = calculate_updated_at(
        build_sync_record(pushed_at), build_sync_record(stored_at), NOW
    )

    assert stored_at < updated_at <= NOW


@given(timestamps=st.lists(past_timestamps, min_size=2, max_size=2, unique=True))
def test_later_edit_wins_in_either_push_order(timestamps):
    earlier, later = (build_sync_record(timestamp) for timestamp in sorted(timestamps))

    assert resolve_concurrent_edit(later, earlier, NOW) == "accepted"
    assert resolve_concurrent_edit(earlier, later, NOW) == "superseded"


@given(last_version=st.integers(0, MAX_SAFE_INTEGER - 1), now=past_times)
def test_version_increases_whatever_the_server_clock_reads(last_version, now):
    assert last_version < calculate_next_version(last_version, now) <= MAX_SAFE_INTEGER
