"""Reads one page of records from their stored JSON, which Python never parses."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text

from pelmet.core.limits import MAX_JSON_BODY_BYTES, MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.media.references import list_missing_keys
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.schemas import PullQuery, PullResponse

# The first record is always returned, so that the cursor advances whatever its size.
SELECT_PAGE = text("""
    SELECT
        coalesce(string_agg(record_json, ',' ORDER BY version), '') AS records_json,
        coalesce(max(version), :since) AS cursor,
        coalesce(bool_and(has_successor), false) AS has_more
    FROM (
        SELECT version, record_json,
            row_number() OVER by_version AS position,
            sum(octet_length(record_json) + 1) OVER by_version AS page_byte_count,
            lead(version) OVER by_version IS NOT NULL AS has_successor
        FROM (
            SELECT version, record_json FROM records
            WHERE owner_id = :owner_id AND version > :since
            ORDER BY version
            LIMIT :max_records + 1
        ) AS changed
        WINDOW by_version AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
    ) AS candidate
    WHERE position = 1 OR (position <= :max_records AND page_byte_count <= :max_bytes)
""").bindparams(max_records=MAX_RECORDS_PER_BATCH, max_bytes=MAX_JSON_BODY_BYTES)


def pull_page_json(resources: Resources, user_id: UUID, query: PullQuery) -> str:
    """Returns a serialised `PullResponse`."""
    with resources.autocommit_session_factory() as session:
        check_preconditions(session, user_id, query)
        page = session.execute(SELECT_PAGE, {"owner_id": user_id, "since": int(query.since)}).one()
        missing_media = [] if page.has_more else list_missing_keys(session, user_id)

    empty_page_json = PullResponse(
        records=[],
        cursor=str(page.cursor),
        has_more=page.has_more,
        missing_media=missing_media,
        server_time=datetime.now(UTC),
    ).model_dump_json(by_alias=True)
    return empty_page_json.replace('"records":[]', f'"records":[{page.records_json}]')
