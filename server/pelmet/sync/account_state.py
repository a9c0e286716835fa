"""Loads what the push rules need for one batch, with a fixed number of statements."""

import json
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from pelmet.core.timestamps import format_timestamp
from pelmet.sync.push_rules import AcceptedChange, AccountState, ChangeKey, calculate_next_version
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


def load_account_state(session: Session, owner_id: UUID, records: list[SyncRecord]) -> AccountState:
    stored_records = load_stored_records(session, owner_id, records)
    existing_records = [record for record in records if record.key in stored_records]
    last_version = session.scalar(SELECT_LAST_VERSION, {"owner_id": owner_id})
    now = datetime.now(UTC)
    return AccountState(
        stored_records=stored_records,
        replaced_changes=load_replaced_changes(session, owner_id, existing_records),
        next_version=calculate_next_version(last_version or 0, now),
        now=format_timestamp(now),
    )
