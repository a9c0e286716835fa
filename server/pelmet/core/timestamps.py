from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def format_timestamp(value: datetime) -> str:
    """Formats `value` as JavaScript's `Date.toISOString` does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def require_calendar_date(value: str) -> str:
    """Raises `ValueError` for a date or time that does not exist, such as 30 February."""
    datetime.fromisoformat(value)
    return value


# UTC with milliseconds. The width is fixed, so string order equals time order.
Timestamp = Annotated[
    str,
    Field(
        pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$",
        json_schema_extra={"format": "date-time"},
    ),
    AfterValidator(require_calendar_date),
]
