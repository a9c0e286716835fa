"""Tracks which media keys an account's records name."""

import re
from collections import Counter
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from pelmet.media.models import IS_MISSING, MediaRow
from pelmet.records.fields import MEDIA_KEY_PATTERN

MAX_MISSING_KEYS = 1000
QUOTED_KEY_REGEX = re.compile(f'"({MEDIA_KEY_PATTERN.strip("^$")})"')
# Captures a field's value. The lookahead leaves the next field's name available to the next match.
# Users' text cannot match, because its quotes are escaped.
MEDIA_FIELD_REGEX = re.compile(r'Keys?":(?=([^:{}]*))')

UPSERT_REFERENCES = text("""
    INSERT INTO media (owner_id, key, reference_count, retained)
    SELECT :owner_id, * FROM unnest(
        CAST(:keys AS text[]), CAST(:count_deltas AS bigint[]), CAST(:retained_flags AS boolean[])
    )
    ON CONFLICT (owner_id, key) DO UPDATE SET
        reference_count = media.reference_count + excluded.reference_count,
        retained = media.retained OR excluded.retained,
        last_used_at = now()
""")


def find_media_keys(data_json: str) -> set[str]:
    """Returns the media keys in fields that end in `Key` or `Keys`, at any depth."""
    media_fields_json = "".join(MEDIA_FIELD_REGEX.findall(data_json))
    return {match[1] for match in QUOTED_KEY_REGEX.finditer(media_fields_json)}


def update_references(
    session: Session, owner_id: UUID, count_deltas: Counter[str], retained_keys: set[str]
) -> None:
    keys = list({key for key, delta in count_deltas.items() if delta != 0} | retained_keys)
    if not keys:
        return
    session.execute(
        UPSERT_REFERENCES,
        {
            "owner_id": owner_id,
            "keys": keys,
            "count_deltas": [count_deltas[key] for key in keys],
            "retained_flags": [key in retained_keys for key in keys],
        },
    )


def list_missing_keys(session: Session, owner_id: UUID) -> list[str]:
    # The sample is random, so that keys which no device holds cannot starve the others.
    return list(
        session.scalars(
            select(MediaRow.key)
            .where(MediaRow.owner_id == owner_id, IS_MISSING)
            .order_by(func.random())
            .limit(MAX_MISSING_KEYS)
        )
    )
