"""Writes the accepted records of one push, with a fixed number of statements."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from pelmet.core.database import open_copy
from pelmet.media.references import find_media_keys, update_references
from pelmet.sync.push_rules import WriteRecord
from pelmet.sync.schemas import SyncRecord

DELETE_RECORDS = text("DELETE FROM records WHERE owner_id = :owner_id AND version = ANY(:versions)")
COPY_RECORDS = "COPY records (owner_id, type, id, version, record_json) FROM STDIN"
COPY_REPLACED_CHANGES = (
    "COPY replaced_changes (owner_id, type, id, version, change_id, updated_at) FROM STDIN"
)


@dataclass
class MediaReferenceChanges:
    count_deltas: Counter[str] = field(default_factory=Counter)
    retained_keys: set[str] = field(default_factory=set)

    def add_record(self, record: SyncRecord) -> None:
        for key in find_media_keys(record.data_json):
            if record.type == "product":
                self.retained_keys.add(key)
            if not record.deleted:
                self.count_deltas[key] += 1

    def remove_record(self, record: SyncRecord) -> None:
        if not record.deleted:
            self.count_deltas.subtract(find_media_keys(record.data_json))


def build_record_row(owner_id: str, record: SyncRecord) -> tuple[object, ...]:
    return (owner_id, record.type, record.id, record.version, record.format_json())


def build_change_row(owner_id: str, record: SyncRecord) -> tuple[object, ...]:
    return (owner_id, record.type, record.id, record.version, record.change_id, record.updated_at)


def replace_records(
    session: Session, owner_id: str, replacements: list[tuple[SyncRecord, SyncRecord]]
) -> None:
    versions = [stored.version for _, stored in replacements]
    session.execute(DELETE_RECORDS, {"owner_id": owner_id, "versions": versions})
    with open_copy(session, COPY_REPLACED_CHANGES) as copy:
        for _, stored in replacements:
            copy.write_row(build_change_row(owner_id, stored))
    with open_copy(session, COPY_RECORDS) as copy:
        for pushed, _ in replacements:
            copy.write_row(build_record_row(owner_id, pushed))


@contextmanager
def open_record_writer(session: Session, owner_id: UUID) -> Iterator[WriteRecord]:
    """Streams new records, so that PostgreSQL inserts them while Python validates the next ones.

    Replacements are written on exit, because a connection runs no other statement during a COPY.
    """
    owner_id_text = str(owner_id)
    replacements: list[tuple[SyncRecord, SyncRecord]] = []
    media_changes = MediaReferenceChanges()

    with open_copy(session, COPY_RECORDS) as copy:

        def write_record(pushed: SyncRecord, stored: SyncRecord | None) -> None:
            media_changes.add_record(pushed)
            if stored is None:
                copy.write_row(build_record_row(owner_id_text, pushed))
            else:
                media_changes.remove_record(stored)
                replacements.append((pushed, stored))

        yield write_record

    if replacements:
        replace_records(session, owner_id_text, replacements)
    update_references(session, owner_id, media_changes.count_deltas, media_changes.retained_keys)
