from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, PlainValidator

from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.core.schemas import ResponseModel
from pelmet.core.timestamps import Timestamp
from pelmet.records.customer import CustomerData, FollowUpData
from pelmet.records.fields import CamelCaseModel, MediaKey
from pelmet.records.order import OrderData, OrderStatusData, PaymentData
from pelmet.records.product import ProductData
from pelmet.records.scheme import SchemeData
from pelmet.records.settings import SettingsData

MAX_SAFE_INTEGER = 2**53 - 1

RecordType = Literal[
    "product", "scheme", "customer", "followUp", "order", "orderStatus", "payment", "settings"
]
RecordKey = tuple[RecordType, UUID]
RecordData = (
    ProductData
    | SchemeData
    | CustomerData
    | FollowUpData
    | OrderData
    | OrderStatusData
    | PaymentData
    | SettingsData
)
RejectionCode = Literal["recordInvalid", "recordTooLarge", "recordDuplicated"]
Version = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


def require_json_object(value: object) -> dict[str, Any]:
    if isinstance(value, dict):
        return value
    raise ValueError(f"must be a JSON object, received {type(value).__name__}")


class SyncRecord(ResponseModel):
    type: RecordType
    id: UUID
    change_id: UUID = Field(description="New for every local save; the idempotency key.")
    version: Version = Field(description="In a push, the version that the edit is based on, or 0.")
    updated_at: Timestamp
    deleted: bool
    # A plain dict at run time, because a model would drop the fields of a newer app.
    data: Annotated[
        dict[str, Any], PlainValidator(require_json_object, json_schema_input_type=RecordData)
    ]

    @property
    def key(self) -> RecordKey:
        return (self.type, self.id)


# Validated one at a time by the push, so that an invalid record does not fail its batch.
RawRecord = Annotated[
    dict[str, Any], PlainValidator(require_json_object, json_schema_input_type=SyncRecord)
]


class PushRequest(CamelCaseModel):
    owner_id: UUID
    known_version: Version = Field(description="The highest version that the device has received.")
    records: list[RawRecord] = Field(description=f"At most {MAX_RECORDS_PER_BATCH}.")


class AcceptedResult(ResponseModel):
    status: Literal["accepted"]
    version: Version
    updated_at: Timestamp
    server_record: SyncRecord | None = Field(
        default=None, description="Present when a repeated change is no longer the latest."
    )
    overwritten_record: SyncRecord | None = Field(
        default=None, description="The concurrent edit that this change replaced."
    )


class StaleResult(ResponseModel):
    status: Literal["superseded", "conflict"]
    server_record: SyncRecord


class RejectedResult(ResponseModel):
    status: Literal["rejected"]
    code: RejectionCode
    message: str


PushResult = AcceptedResult | StaleResult | RejectedResult


class PushResponse(ResponseModel):
    results: list[PushResult] = Field(description="In request order.")
    server_time: Timestamp


class PullQuery(CamelCaseModel):
    owner_id: UUID
    known_version: Version
    since: str = Field(default="0", pattern=r"^[0-9]{1,16}$", description="The last `cursor`.")


class PullResponse(ResponseModel):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    missing_media: list[MediaKey] = Field(
        description="On the last page, keys that live records name and that have no file."
    )
    server_time: Timestamp


class LiveAuthentication(CamelCaseModel):
    access_token: str
