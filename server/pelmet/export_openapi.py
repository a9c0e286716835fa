"""Writes `openapi.json`, from which the app's types are generated."""

import json
from pathlib import Path

from pydantic.json_schema import models_json_schema

from pelmet.records.customer import CustomerData, FollowUpData
from pelmet.records.order import OrderData, OrderStatusData, PaymentData
from pelmet.records.product import ProductData
from pelmet.records.scheme import SchemeData
from pelmet.records.settings import SettingsData

MODELS = [
    ProductData,
    SchemeData,
    CustomerData,
    FollowUpData,
    OrderData,
    OrderStatusData,
    PaymentData,
    SettingsData,
]

_, schema = models_json_schema(
    [(model, "validation") for model in MODELS], ref_template="#/components/schemas/{model}"
)
document = {
    "openapi": "3.1.0",
    "info": {"title": "Pelmet", "version": "1.0.0"},
    "paths": {},
    "components": {"schemas": schema["$defs"]},
}
Path("openapi.json").write_text(json.dumps(document, indent=2) + "\n")
