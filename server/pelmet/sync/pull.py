"""Reads one page of records by concatenating their stored JSON."""

import json
from datetime import UTC, datetime

from sqlalchemy import text

from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.limits import MAX_JSON_BODY_BYTES, MAX_RECORDS_PER_BATCH
from pelmet.core.resources import Resources
from pelmet.core.timestamps import format_timestamp
from pelmet.media.references import list_missing_keys
from pelmet.sync.preconditions import check_preconditions
from pelmet.sync.schemas import PullQuery, PullResponse

# Rows past the byte limit are NULL; a record is smaller than a page, so the first one always fits.
# The subquery hides the row limit from the planner, which then reads the index in order instead of
# sorting all the account's changes.
SELECT_PAGE = text("""
    SELECT CASE WHEN sum(octet_length(record_json) + 1) OVER by_version <= :max_bytes
        THEN record_json END
    FROM records
    WHERE owner_id = :owner_id AND version > :since
    WINDOW by_version AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
    ORDER BY version
    LIMIT (SELECT :max_records + 1)
""").bindparams(max_records=MAX_RECORDS_PER_BATCH, max_bytes=MAX_JSON_BODY_BYTES)


def pull_page_json(resources: Resources, claims: AccessTokenClaims, query: PullQuery) -> str:
    """Returns a serialised `PullResponse`."""
    since = int(query.since)
    with resources.autocommit_session_factory() as session:
        check_preconditions(session, claims, query)
        rows = session.scalars(SELECT_PAGE, {"owner_id": claims.user_id, "since": since}).all()
        page_rows = [row for row in rows[:MAX_RECORDS_PER_BATCH] if row is not None]
        has_more = len(page_rows) < len(rows)
        missing_media = [] if has_more else list_missing_keys(session, claims.user_id)

    other_fields_json = PullResponse(
        records=[],
        cursor=str(json.loads(page_rows[-1])["version"] if page_rows else since),
        has_more=has_more,
        missing_media=missing_media,
        server_time=format_timestamp(datetime.now(UTC)),
    ).model_dump_json(by_alias=True, exclude={"records"})
    return f'{{"records":[{",".join(page_rows)}],{other_fields_json.removeprefix("{")}'
