"""Applies a batch in one transaction."""

from datetime import UTC, datetime

from pelmet.auth.authentication import lock_user
from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.errors import ApiError
from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.core.timestamps import format_timestamp
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.push_storage import create_push_plan, execute_push_plan
from pelmet.sync.schemas import PushRequest, PushResponse, SyncRecord
from pelmet.sync.validation import validate_batch


def push_batch(
    resources: Resources, claims: AccessTokenClaims, request: PushRequest
) -> PushResponse:
    record_count = len(request.records)
    if record_count > MAX_RECORDS_PER_BATCH:
        message = f"records must hold at most {MAX_RECORDS_PER_BATCH}, received {record_count}"
        raise ApiError(413, "bodyTooLarge", message)

    outcomes = validate_batch(request.records)
    valid_records = [outcome for outcome in outcomes if isinstance(outcome, SyncRecord)]
    with resources.session_factory.begin() as session:
        # The lock makes version order equal commit order, so a pull never skips a record.
        lock_user(session, claims.user_id)
        check_preconditions(session, claims, request)
        plan = create_push_plan(session, claims.user_id, valid_records)
        results = [
            plan.add_record(outcome) if isinstance(outcome, SyncRecord) else outcome
            for outcome in outcomes
        ]
        execute_push_plan(session, claims.user_id, plan)
    return PushResponse(results=results, server_time=format_timestamp(datetime.now(UTC)))
