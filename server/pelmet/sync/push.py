"""Applies a batch in one transaction, with a fixed number of statements."""

from collections import Counter
from datetime import UTC, datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Uuid, any_, func, literal, select, text
from sqlalchemy.orm import Session

from pelmet.auth.authentication import lock_user
from pelmet.core.errors import ApiError
from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.media.references import iterate_media_keys, update_references
from pelmet.sync.models import ChangeRow, RecordRow
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.push_rules import AcceptedChange, ChangeKey, PushPlan, calculate_next_version
from pelmet.sync.schemas import PushRequest, PushResponse, RecordKey, SyncRecord
from pelmet.sync.validation import validate_batch

WRITE_RECORDS = text("""
    WITH written AS (
        INSERT INTO records (
            owner_id, type, id, change_id, version, updated_at, deleted, data, record_json
        )
        SELECT :owner_id, pushed.*, CAST(element AS text)
        FROM json_array_elements(CAST(:records_json AS json)) AS element,
            json_to_record(element) AS pushed (
                type text, id uuid, "changeId" uuid, version bigint, "updatedAt" timestamptz,
                deleted boolean, data jsonb
            )
        ON CONFLICT (owner_id, id, type) DO UPDATE SET
            change_id = excluded.change_id,
            version = excluded.version,
            updated_at = excluded.updated_at,
            deleted = excluded.deleted,
            data = excluded.data,
            record_json = excluded.record_json
        RETURNING owner_id, type, id, change_id, version, updated_at
    )
    INSERT INTO changes (owner_id, type, id, change_id, version, updated_at)
    SELECT * FROM written
""")


def load_stored_records(
    session: Session, owner_id: UUID, records: list[SyncRecord]
) -> dict[RecordKey, SyncRecord]:
    record_ids = literal([record.id for record in records], ARRAY(Uuid))
    rows = session.scalars(
        select(RecordRow).where(RecordRow.owner_id == owner_id, RecordRow.id == any_(record_ids))
    )
    return {
        (row.type, row.id): SyncRecord.model_validate(row, from_attributes=True) for row in rows
    }


def load_accepted_changes(
    session: Session, owner_id: UUID, records: list[SyncRecord]
) -> dict[ChangeKey, AcceptedChange]:
    if not records:
        return {}
    change_ids = literal([record.change_id for record in records], ARRAY(Uuid))
    rows = session.scalars(
        select(ChangeRow).where(
            ChangeRow.owner_id == owner_id, ChangeRow.change_id == any_(change_ids)
        )
    )
    return {
        ((row.type, row.id), row.change_id): AcceptedChange(row.version, row.updated_at)
        for row in rows
    }


def create_push_plan(session: Session, owner_id: UUID, records: list[SyncRecord]) -> PushPlan:
    stored_records = load_stored_records(session, owner_id, records)
    existing_records = [record for record in records if record.key in stored_records]
    last_version = session.scalar(
        select(func.max(ChangeRow.version)).where(ChangeRow.owner_id == owner_id)
    )
    now = datetime.now(UTC)
    return PushPlan(
        stored_records=stored_records,
        accepted_changes=load_accepted_changes(session, owner_id, existing_records),
        next_version=calculate_next_version(last_version or 0, now),
        now=now,
    )


def write_media_references(session: Session, owner_id: UUID, plan: PushPlan) -> None:
    count_deltas: Counter[str] = Counter()
    retained_keys: set[str] = set()
    for record in plan.records_to_write:
        keys = set(iterate_media_keys(record.data))
        if record.type == "product":
            retained_keys.update(keys)
        if not record.deleted:
            count_deltas.update(keys)
        replaced_record = plan.stored_records.get(record.key)
        if replaced_record is not None and not replaced_record.deleted:
            count_deltas.subtract(set(iterate_media_keys(replaced_record.data)))
    update_references(session, owner_id, count_deltas, retained_keys)


def execute_push_plan(session: Session, owner_id: UUID, plan: PushPlan) -> None:
    records_json = to_json(plan.records_to_write, by_alias=True).decode()
    session.execute(WRITE_RECORDS, {"owner_id": owner_id, "records_json": records_json})
    write_media_references(session, owner_id, plan)


def push_batch(resources: Resources, user_id: UUID, request: PushRequest) -> PushResponse:
    record_count = len(request.records)
    if record_count > MAX_RECORDS_PER_BATCH:
        message = f"records must hold at most {MAX_RECORDS_PER_BATCH}, received {record_count}"
        raise ApiError(413, "bodyTooLarge", message)

    outcomes = validate_batch(request.records)
    valid_records = [outcome for outcome in outcomes if isinstance(outcome, SyncRecord)]
    with resources.session_factory.begin() as session:
        # The lock makes version order equal commit order, so a pull never skips a record.
        lock_user(session, user_id)
        check_preconditions(session, user_id, request)
        plan = create_push_plan(session, user_id, valid_records)
        results = [
            plan.add_record(outcome) if isinstance(outcome, SyncRecord) else outcome
            for outcome in outcomes
        ]
        execute_push_plan(session, user_id, plan)
    return PushResponse(results=results, server_time=datetime.now(UTC))
