from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, PlainSerializer

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def format_timestamp(value: datetime) -> str:
    """Formats `value` as JavaScript's `Date.toISOString` does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


Timestamp = Annotated[AwareDatetime, PlainSerializer(format_timestamp)]
