"""Decides the result of each valid pushed record. No database access."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal, NamedTuple

from pelmet.core.timestamps import UNIX_EPOCH, Timestamp, format_timestamp
from pelmet.sync.schemas import AcceptedResult, RecordKey, StaleResult, SyncRecord

MIN_TIMESTAMP = format_timestamp(UNIX_EPOCH)

ChangeKey = tuple[RecordKey, str]
# Takes an accepted record, and the stored record that it replaces.
WriteRecord = Callable[[SyncRecord, SyncRecord | None], None]


class AcceptedChange(NamedTuple):
    version: int
    updated_at: Timestamp


def clamp_timestamp(updated_at: Timestamp, now: Timestamp) -> Timestamp:
    return max(MIN_TIMESTAMP, min(updated_at, now))


def resolve_concurrent_edit(
    pushed: SyncRecord, stored: SyncRecord, now: Timestamp
) -> Literal["accepted", "superseded", "conflict"]:
    if pushed.type == "scheme":
        return "conflict"
    if pushed.type == "payment":
        return "accepted" if pushed.deleted else "superseded"
    is_later = clamp_timestamp(pushed.updated_at, now) > stored.updated_at
    return "accepted" if is_later else "superseded"


def calculate_updated_at(
    pushed: SyncRecord, stored: SyncRecord | None, now: Timestamp
) -> Timestamp:
    updated_at = clamp_timestamp(pushed.updated_at, now)
    if stored is None or updated_at > stored.updated_at:
        return updated_at
    return format_timestamp(datetime.fromisoformat(stored.updated_at) + timedelta(milliseconds=1))


def calculate_next_version(last_version: int, now: datetime) -> int:
    """The time floor stops a restored database from reusing a version."""
    return max(last_version + 1, (now - UNIX_EPOCH) // timedelta(microseconds=1))


@dataclass
class AccountState:
    """The part of an account that one batch concerns, read under the account's lock."""

    stored_records: dict[RecordKey, SyncRecord]
    replaced_changes: dict[ChangeKey, AcceptedChange]
    next_version: int
    now: Timestamp

    def apply_record(
        self, pushed: SyncRecord, write_record: WriteRecord
    ) -> AcceptedResult | StaleResult:
        stored = self.stored_records.get(pushed.key)
        if stored is None:
            return self._accept_record(pushed, stored, write_record)

        repeated_change = self._find_repeated_change(pushed, stored)
        if repeated_change is not None:
            return AcceptedResult(
                status="accepted",
                version=repeated_change.version,
                updated_at=repeated_change.updated_at,
                server_record=None if stored.version == repeated_change.version else stored,
            )
        if pushed.version >= stored.version:
            return self._accept_record(pushed, stored, write_record)

        status = resolve_concurrent_edit(pushed, stored, self.now)
        if status != "accepted":
            return StaleResult(status=status, server_record=stored)
        result = self._accept_record(pushed, stored, write_record)
        # A deleted payment is final, so the app must not offer to restore it.
        if pushed.type != "payment":
            result.overwritten_record = stored
        return result

    def _find_repeated_change(
        self, pushed: SyncRecord, stored: SyncRecord
    ) -> AcceptedChange | None:
        if pushed.change_id == stored.change_id:
            return AcceptedChange(stored.version, stored.updated_at)
        return self.replaced_changes.get((pushed.key, pushed.change_id))

    def _accept_record(
        self, pushed: SyncRecord, stored: SyncRecord | None, write_record: WriteRecord
    ) -> AcceptedResult:
        """Gives `pushed` its server version and timestamp in place."""
        pushed.version = self.next_version
        pushed.updated_at = calculate_updated_at(pushed, stored, self.now)
        self.next_version += 1
        write_record(pushed, stored)
        return AcceptedResult(
            status="accepted", version=pushed.version, updated_at=pushed.updated_at
        )
