"""Loads and executes a `PushPlan`, with a fixed number of statements for any batch size."""

import json
from collections import Counter
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from pelmet.core.database import copy_rows
from pelmet.core.timestamps import format_timestamp
from pelmet.media.references import find_media_keys, update_references
from pelmet.sync.push_rules import AcceptedChange, ChangeKey, PushPlan, calculate_next_version
from pelmet.sync.schemas import SYNC_RECORD_ADAPTER, RecordKey, SyncRecord

# Both subqueries force one index lookup for each id. With `= ANY`, PostgreSQL scans the whole
# account when the account has outgrown the table's statistics.
SELECT_RECORDS = text("""
    SELECT stored.* FROM unnest(CAST(string_to_array(:ids, ',') AS uuid[])) AS pushed_id, LATERAL (
        SELECT record_json FROM records WHERE owner_id = :owner_id AND id = pushed_id OFFSET 0
    ) AS stored
""")
SELECT_REPLACED_CHANGES = text("""
    SELECT stored.* FROM unnest(CAST(string_to_array(:ids, ',') AS uuid[])) AS pushed_id, LATERAL (
        SELECT type, id, change_id, version, updated_at FROM replaced_changes
        WHERE owner_id = :owner_id AND change_id = pushed_id OFFSET 0
    ) AS stored
""")
SELECT_LAST_VERSION = text("SELECT max(version) FROM records WHERE owner_id = :owner_id")

DELETE_RECORDS = text("DELETE FROM records WHERE owner_id = :owner_id AND version = ANY(:versions)")
COPY_RECORDS = "COPY records (owner_id, type, id, version, record_json) FROM STDIN"
COPY_REPLACED_CHANGES = (
    "COPY replaced_changes (owner_id, type, id, version, change_id, updated_at) FROM STDIN"
)


def load_stored_records(
    session: Session, owner_id: UUID, records: list[SyncRecord]
) -> dict[RecordKey, SyncRecord]:
    ids = ",".join(record.id for record in records)
    rows = session.scalars(SELECT_RECORDS, {"owner_id": owner_id, "ids": ids}).all()
    # `data` may be at the nesting limit of Pydantic's parser, and the envelope adds a level.
    stored_records = (SYNC_RECORD_ADAPTER.validate_python(json.loads(row)) for row in rows)
    return {record.key: record for record in stored_records}


def load_replaced_changes(
    session: Session, owner_id: UUID, records: list[SyncRecord]
) -> dict[ChangeKey, AcceptedChange]:
    if not records:
        return {}
    change_ids = ",".join(record.change_id for record in records)
    rows = session.execute(SELECT_REPLACED_CHANGES, {"owner_id": owner_id, "ids": change_ids}).all()
    return {
        ((row.type, str(row.id)), str(row.change_id)): AcceptedChange(
            row.version, format_timestamp(row.updated_at)
        )
        for row in rows
    }


def create_push_plan(session: Session, owner_id: UUID, records: list[SyncRecord]) -> PushPlan:
    stored_records = load_stored_records(session, owner_id, records)
    existing_records = [record for record in records if record.key in stored_records]
    last_version = session.scalar(SELECT_LAST_VERSION, {"owner_id": owner_id})
    now = datetime.now(UTC)
    return PushPlan(
        stored_records=stored_records,
        replaced_changes=load_replaced_changes(session, owner_id, existing_records),
        next_version=calculate_next_version(last_version or 0, now),
        now=format_timestamp(now),
    )


def write_media_references(session: Session, owner_id: UUID, plan: PushPlan) -> None:
    count_deltas: Counter[str] = Counter()
    retained_keys: set[str] = set()
    for record in plan.records_to_write:
        for key in find_media_keys(record.data_json):
            if record.type == "product":
                retained_keys.add(key)
            if not record.deleted:
                count_deltas[key] += 1
    for record in plan.replaced_records:
        if not record.deleted:
            count_deltas.subtract(find_media_keys(record.data_json))
    update_references(session, owner_id, count_deltas, retained_keys)


def archive_replaced_records(session: Session, owner_id: str, records: list[SyncRecord]) -> None:
    if not records:
        return
    versions = [record.version for record in records]
    session.execute(DELETE_RECORDS, {"owner_id": owner_id, "versions": versions})
    rows = (
        (owner_id, record.type, record.id, record.version, record.change_id, record.updated_at)
        for record in records
    )
    copy_rows(session, COPY_REPLACED_CHANGES, rows)


def insert_records(session: Session, owner_id: str, records: list[SyncRecord]) -> None:
    rows = (
        (owner_id, record.type, record.id, record.version, record.format_json())
        for record in records
    )
    copy_rows(session, COPY_RECORDS, rows)


def execute_push_plan(session: Session, owner_id: UUID, plan: PushPlan) -> None:
    archive_replaced_records(session, str(owner_id), plan.replaced_records)
    insert_records(session, str(owner_id), plan.records_to_write)
    write_media_references(session, owner_id, plan)
