"""Applies a batch in one transaction."""

from datetime import UTC, datetime

from pelmet.auth.authentication import lock_user
from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.errors import ApiError
from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.core.timestamps import format_timestamp
from pelmet.sync.account_state import load_account_state
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.push_rules import AccountState, WriteRecord
from pelmet.sync.record_writer import open_record_writer
from pelmet.sync.schemas import PushRequest, PushResponse, PushResult, RejectedResult, SyncRecord
from pelmet.sync.validation import parse_batch, validate_data


def push_record(
    state: AccountState, write_record: WriteRecord, outcome: SyncRecord | RejectedResult
) -> PushResult:
    if isinstance(outcome, RejectedResult):
        return outcome
    return validate_data(outcome) or state.apply_record(outcome, write_record)


def push_batch(
    resources: Resources, claims: AccessTokenClaims, request: PushRequest
) -> PushResponse:
    record_count = len(request.records)
    if record_count > MAX_RECORDS_PER_BATCH:
        message = f"records must hold at most {MAX_RECORDS_PER_BATCH}, received {record_count}"
        raise ApiError(413, "bodyTooLarge", message)

    outcomes = parse_batch(request.records)
    records = [outcome for outcome in outcomes if isinstance(outcome, SyncRecord)]
    with resources.session_factory.begin() as session:
        # The lock makes version order equal commit order, so a pull never skips a record.
        lock_user(session, claims.user_id)
        check_preconditions(session, claims, request)
        state = load_account_state(session, claims.user_id, records)
        with open_record_writer(session, claims.user_id) as write_record:
            results = [push_record(state, write_record, outcome) for outcome in outcomes]
    return PushResponse(results=results, server_time=format_timestamp(datetime.now(UTC)))
