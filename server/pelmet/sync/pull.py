"""Reads one page of records from their stored JSON, which Python never parses."""

from datetime import UTC, datetime

from sqlalchemy import text

from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.limits import MAX_JSON_BODY_BYTES, MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.core.timestamps import format_timestamp
from pelmet.media.references import list_missing_keys
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.schemas import PullQuery, PullResponse

# A record is smaller than a page, so the first one always fits. The subquery hides the limit from
# the planner, which then reads the index in order instead of sorting all the account's changes.
SELECT_PAGE = text("""
    SELECT record_json, version, has_successor
    FROM (
        SELECT record_json, version,
            lead(version) OVER by_version IS NOT NULL AS has_successor,
            sum(octet_length(record_json) + 1) OVER by_version AS page_byte_count
        FROM records
        WHERE owner_id = :owner_id AND version > :since
        WINDOW by_version AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
        ORDER BY version
        LIMIT (SELECT :max_records)
    ) AS candidate
    WHERE page_byte_count <= :max_bytes
    ORDER BY version
""").bindparams(max_records=MAX_RECORDS_PER_BATCH, max_bytes=MAX_JSON_BODY_BYTES)


def pull_page_json(resources: Resources, claims: AccessTokenClaims, query: PullQuery) -> str:
    """Returns a serialised `PullResponse`."""
    since = int(query.since)
    with resources.autocommit_session_factory() as session:
        check_preconditions(session, claims, query)
        rows = session.execute(SELECT_PAGE, {"owner_id": claims.user_id, "since": since}).all()
        has_more = bool(rows) and rows[-1].has_successor
        missing_media = [] if has_more else list_missing_keys(session, claims.user_id)

    empty_page_json = PullResponse(
        records=[],
        cursor=str(rows[-1].version if rows else since),
        has_more=has_more,
        missing_media=missing_media,
        server_time=format_timestamp(datetime.now(UTC)),
    ).model_dump_json(by_alias=True)
    records_json = ",".join(record_json for record_json, _, _ in rows)
    return empty_page_json.replace('"records":[]', f'"records":[{records_json}]')
