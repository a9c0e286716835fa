"""Types that a push creates once per record are dataclasses, which are faster than models."""

import json
from dataclasses import dataclass
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    Field,
    PlainSerializer,
    PlainValidator,
    StringConstraints,
    TypeAdapter,
    with_config,
)

from pelmet.core.limits import MAX_RECORDS_PER_BATCH
from pelmet.core.schemas import ResponseModel
from pelmet.core.timestamps import Timestamp
from pelmet.records.customer import CustomerData, FollowUpData
from pelmet.records.fields import CamelCaseModel, MediaKey
from pelmet.records.order import OrderData, OrderStatusData, PaymentData
from pelmet.records.product import ProductData
from pelmet.records.scheme import SchemeData
from pelmet.records.settings import SettingsData
from pelmet.sync.storable_json import encode_storable_json, require_json_object

MAX_SAFE_INTEGER = 2**53 - 1

RecordType = Literal[
    "product", "scheme", "customer", "followUp", "order", "orderStatus", "payment", "settings"
]
RecordKey = tuple[RecordType, str]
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
UuidString = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$", to_lower=True
    ),
    Field(json_schema_extra={"format": "uuid"}),
]


@with_config(CamelCaseModel.model_config)
@dataclass(slots=True)
class SyncRecord:
    type: RecordType
    id: UuidString
    change_id: Annotated[
        UuidString, Field(description="New for every local save; the idempotency key.")
    ]
    version: Annotated[
        Version, Field(description="In a push, the version that the edit is based on, or 0.")
    ]
    updated_at: Timestamp
    deleted: bool
    # JSON text at run time, because a model would drop the fields of a newer app.
    data_json: Annotated[
        str,
        PlainValidator(encode_storable_json, json_schema_input_type=RecordData),
        PlainSerializer(json.loads),
        Field(alias="data"),
    ]

    @property
    def key(self) -> RecordKey:
        return (self.type, self.id)

    def format_json(self) -> str:
        """Serialises the record without parsing `data_json`. No other field can need escaping."""
        return (
            f'{{"type":"{self.type}","id":"{self.id}","changeId":"{self.change_id}",'
            f'"version":{self.version},"updatedAt":"{self.updated_at}",'
            f'"deleted":{"true" if self.deleted else "false"},"data":{self.data_json}}}'
        )


SYNC_RECORD_ADAPTER = TypeAdapter(SyncRecord)

# Validated one at a time by the push, so that an invalid record does not fail its batch.
RawRecord = Annotated[
    dict[str, Any], PlainValidator(require_json_object, json_schema_input_type=SyncRecord)
]


class PushRequest(CamelCaseModel):
    owner_id: UUID
    known_version: Version = Field(description="The highest version that the device has received.")
    records: list[RawRecord] = Field(description=f"At most {MAX_RECORDS_PER_BATCH}.")


@with_config(CamelCaseModel.model_config)
@dataclass(slots=True)
class AcceptedResult:
    status: Literal["accepted"]
    version: Version
    updated_at: Timestamp
    server_record: Annotated[
        SyncRecord | None,
        Field(description="Present when a repeated change is no longer the latest."),
    ] = None
    overwritten_record: Annotated[
        SyncRecord | None, Field(description="The concurrent edit that this change replaced.")
    ] = None


@with_config(CamelCaseModel.model_config)
@dataclass(slots=True)
class StaleResult:
    status: Literal["superseded", "conflict"]
    server_record: SyncRecord


@dataclass(slots=True)
class RejectedResult:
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
