import hashlib
from typing import NamedTuple
from uuid import uuid4

EARLIER_TIMESTAMP = "2024-03-01T09:00:00.000Z"
DEFAULT_TIMESTAMP = "2024-03-01T10:00:00.000Z"
LATER_TIMESTAMP = "2024-03-01T11:00:00.000Z"

IMAGE_HEADERS_BY_EXTENSION = {
    "jpg": b"\xff\xd8\xff\xe0",
    "png": b"\x89PNG\r\n\x1a\n",
    "webp": b"RIFF\n\x00\x00\x00WEBP",
}


class Image(NamedTuple):
    key: str
    content: bytes


def build_image(extension="png", content=None):
    if content is None:
        content = IMAGE_HEADERS_BY_EXTENSION[extension] + uuid4().bytes
    return Image(f"{hashlib.sha256(content).hexdigest()}.{extension}", content)


def build_record(record_type, data):
    return {
        "type": record_type,
        "id": str(uuid4()),
        "changeId": str(uuid4()),
        "version": 0,
        "updatedAt": DEFAULT_TIMESTAMP,
        "deleted": False,
        "data": data,
    }


def build_customer(**data):
    defaults = {"name": "Mara Ellis", "type": "prospective", "archived": False}
    return build_record("customer", defaults | data)


def build_product(**data):
    defaults = {
        "name": "Oatmeal linen",
        "category": "curtainFabric",
        "unit": "m",
        "price": "48.00",
        "fixedHeight": False,
        "imageKeys": [],
    }
    return build_record("product", defaults | data)


def build_scheme(**data):
    defaults = {
        "name": "Living room",
        "createdAt": DEFAULT_TIMESTAMP,
        "photoKey": build_image().key,
        "photoWidthPx": 2400,
        "photoHeightPx": 1600,
        "layers": [],
    }
    return build_record("scheme", defaults | data)


def build_order(**data):
    defaults = {
        "customerId": str(uuid4()),
        "createdOn": "2024-03-01",
        "spaces": [],
        "discount": "0",
        "currency": "GBP",
        "taxRate": "0",
        "allowances": {"sideHemM": "0.2", "topBottomAllowanceM": "0.3"},
    }
    return build_record("order", defaults | data)


def build_payment(**data):
    defaults = {"orderId": str(uuid4()), "amount": "2000.00", "at": "2024-03-01"}
    return build_record("payment", defaults | data)


def build_update(record, updated_at=DEFAULT_TIMESTAMP, **data):
    changes = {"changeId": str(uuid4()), "updatedAt": updated_at, "data": record["data"] | data}
    return record | changes


def build_tombstone(record, updated_at=DEFAULT_TIMESTAMP):
    return build_update(record, updated_at) | {"deleted": True}
