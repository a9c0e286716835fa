"""Reads one page of records. PostgreSQL serialises them, so Python never parses their `data`."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text

from pelmet.core.limits import MAX_JSON_BODY_BYTES, MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.media.references import list_missing_keys
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.schemas import PullQuery, PullResponse

# An upper bound for the fields of a `SyncRecord` other than `data`.
ENVELOPE_BYTES = 220

# The first record is always returned, so that the cursor advances whatever its size.
SELECT_PAGE = text("""
    SELECT CAST(row_to_json(sync_record) AS text), candidate.version, has_successor
    FROM (
        SELECT *,
            row_number() OVER by_version AS position,
            sum(data_byte_count + :envelope_bytes) OVER by_version AS page_byte_count,
            lead(version) OVER by_version IS NOT NULL AS has_successor
        FROM (
            SELECT * FROM records
            WHERE owner_id = :owner_id AND version > :since
            ORDER BY version
            LIMIT :max_records + 1
        ) AS changed
        WINDOW by_version AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
    ) AS candidate,
    LATERAL (
        SELECT type, id, change_id AS "changeId", version,
            to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt",
            deleted, data
    ) AS sync_record
    WHERE position = 1 OR (position <= :max_records AND page_byte_count <= :max_bytes)
    ORDER BY candidate.version
""").bindparams(
    envelope_bytes=ENVELOPE_BYTES, max_records=MAX_RECORDS_PER_BATCH, max_bytes=MAX_JSON_BODY_BYTES
)


def pull_page_json(resources: Resources, user_id: UUID, query: PullQuery) -> str:
    """Returns a serialised `PullResponse`."""
    with resources.autocommit_session_factory() as session:
        check_preconditions(session, user_id, query)
        rows = session.execute(SELECT_PAGE, {"owner_id": user_id, "since": int(query.since)}).all()
        has_more = bool(rows) and rows[-1].has_successor
        missing_media = [] if has_more else list_missing_keys(session, user_id)

    empty_page_json = PullResponse(
        records=[],
        cursor=str(rows[-1].version) if rows else query.since,
        has_more=has_more,
        missing_media=missing_media,
        server_time=datetime.now(UTC),
    ).model_dump_json(by_alias=True)
    records_json = ",".join(record_json for record_json, _, _ in rows)
    return empty_page_json.replace('"records":[]', f'"records":[{records_json}]')
