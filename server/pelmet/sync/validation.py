"""Validates each pushed record on its own. Rules that span records belong to the app."""

from typing import Any

from pydantic import TypeAdapter, ValidationError

from pelmet.core.errors import format_validation_error
from pelmet.core.limits import MAX_RECORD_BYTES
from pelmet.records.customer import CustomerData, FollowUpData
from pelmet.records.fields import CamelCaseModel
from pelmet.records.order import OrderData, OrderStatusData, PaymentData
from pelmet.records.product import ProductData
from pelmet.records.scheme import SchemeData
from pelmet.records.settings import SettingsData
from pelmet.sync.schemas import (
    SYNC_RECORD_ADAPTER,
    RecordKey,
    RecordType,
    RejectedResult,
    RejectionCode,
    SyncRecord,
)

DATA_MODELS_BY_TYPE: dict[RecordType, type[CamelCaseModel]] = {
    "product": ProductData,
    "scheme": SchemeData,
    "customer": CustomerData,
    "followUp": FollowUpData,
    "order": OrderData,
    "orderStatus": OrderStatusData,
    "payment": PaymentData,
    "settings": SettingsData,
}

# Calling the core validators skips a Python wrapper for each record.
ENVELOPE_VALIDATOR = SYNC_RECORD_ADAPTER.validator
DATA_VALIDATORS_BY_TYPE = {
    record_type: TypeAdapter(model).validator for record_type, model in DATA_MODELS_BY_TYPE.items()
}


def build_rejection(code: RejectionCode, message: str) -> RejectedResult:
    return RejectedResult(status="rejected", code=code, message=message)


def build_validation_rejection(error: ValidationError, root_name: str) -> RejectedResult:
    detail = error.errors()[0]
    message = format_validation_error((root_name, *detail["loc"]), detail["msg"])
    return build_rejection("recordInvalid", message)


def parse_record(
    raw_record: dict[str, Any], seen_keys: set[RecordKey]
) -> SyncRecord | RejectedResult:
    try:
        record: SyncRecord = ENVELOPE_VALIDATOR.validate_python(raw_record)
    except ValidationError as error:
        return build_validation_rejection(error, "record")
    key = record.key
    if key in seen_keys:
        return build_rejection(
            "recordDuplicated", f"{record.type} {record.id} occurs earlier in the batch"
        )
    seen_keys.add(key)
    return record


def parse_batch(raw_records: list[dict[str, Any]]) -> list[SyncRecord | RejectedResult]:
    seen_keys: set[RecordKey] = set()
    return [parse_record(raw_record, seen_keys) for raw_record in raw_records]


def validate_data(record: SyncRecord) -> RejectedResult | None:
    """Checks the size of `data` and, except in a tombstone, its fields."""
    byte_count = len(record.data_json.encode())
    if byte_count > MAX_RECORD_BYTES:
        message = f"data: must be at most {MAX_RECORD_BYTES} bytes, received {byte_count}"
        return build_rejection("recordTooLarge", message)
    if record.deleted:
        return None
    try:
        # Strict, because `data` is stored as sent: "true" must not pass for a boolean.
        DATA_VALIDATORS_BY_TYPE[record.type].validate_json(record.data_json, strict=True)
    except ValidationError as error:
        return build_validation_rejection(error, "data")
    return None
