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
from pelmet.sync.models import ChangeRow
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.push_rules import AcceptedChange, ChangeKey, PushPlan, calculate_next_version
from pelmet.sync.schemas import PushRequest, PushResponse, RecordKey, SyncRecord
from pelmet.sync.validation import validate_batch

# One primary key lookup for each id, even when the account has outgrown the table's statistics.
SELECT_RECORDS = text("""
    SELECT unnest(ARRAY(
        SELECT record_json FROM records WHERE owner_id = :owner_id AND id = CAST(pushed_id AS uuid)
    ))
    FROM json_array_elements_text(CAST(:ids_json AS json)) AS pushed_id
""")

# Each record is one line of JSON, which PostgreSQL stores without parsing.
WRITE_RECORDS = text(r"""
    WITH pushed (type, id, change_id, version, updated_at, record_json) AS (
        SELECT * FROM ROWS FROM (
            json_to_recordset(CAST(:changes_json AS json))
                AS (type text, id uuid, change_id uuid, version bigint, updated_at timestamptz),
            unnest(string_to_array(:record_lines, E'\n'))
        )
    ),
    written AS (
        INSERT INTO records (owner_id, type, id, version, record_json)
        SELECT :owner_id, type, id, version, record_json FROM pushed
        ON CONFLICT (owner_id, id, type) DO UPDATE SET
            version = excluded.version,
            record_json = excluded.record_json
    )
    INSERT INTO changes (owner_id, type, id, change_id, version, updated_at)
    SELECT :owner_id, type, id, change_id, version, updated_at FROM pushed
""")


def load_stored_records(
    session: Session, owner_id: UUID, records: list[SyncRecord]
) -> dict[RecordKey, SyncRecord]:
    ids_json = to_json([record.id for record in records]).decode()
    rows = session.scalars(SELECT_RECORDS, {"owner_id": owner_id, "ids_json": ids_json})
    return {record.key: record for record in map(SyncRecord.model_validate_json, rows)}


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
    changes = [{**vars(record), "data": None} for record in plan.records_to_write]
    record_lines = [to_json(record, by_alias=True) for record in plan.records_to_write]
    session.execute(
        WRITE_RECORDS,
        {
            "owner_id": owner_id,
            "changes_json": to_json(changes).decode(),
            "record_lines": b"\n".join(record_lines).decode(),
        },
    )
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
