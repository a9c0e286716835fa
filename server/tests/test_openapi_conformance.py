"""Schemathesis sends generated valid and invalid requests to every operation."""

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.python.asgi import shutdown_lifespans
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from pelmet.main import create_app, create_unconfigured_app


def build_document_with_short_arrays():
    """Generating unbounded nested arrays of layers and order lines would take minutes."""
    document = create_unconfigured_app().openapi()
    for component in document["components"]["schemas"].values():
        for field in component.get("properties", {}).values():
            if field.get("type") == "array":
                field["maxItems"] = field.get("minItems", 1)
    return document


# The coverage phase would send thousands of pushes, one per boundary of each record field.
config = schemathesis.Config.from_dict(
    {"operations": [{"include-path": "/sync/push", "phases": {"coverage": {"enabled": False}}}]}
)
schema = schemathesis.openapi.from_dict(build_document_with_short_arrays(), config=config)


@pytest.fixture
def app(build_settings):
    """A separate app, because Schemathesis runs the lifespan itself."""
    yield create_app(build_settings(rate_limit_per_email=10_000, rate_limit_per_address=10_000))
    shutdown_lifespans()


def satisfy_preconditions(fields, api_client):
    """Lets generated sync requests pass the 403 and 410 checks and reach the record logic."""
    if isinstance(fields, dict) and {"ownerId", "knownVersion"} <= fields.keys():
        fields.update(ownerId=api_client.user_id, knownVersion=0)


@schema.parametrize()
@settings(max_examples=20)
def test_generated_request_gets_a_documented_response(case, app, api_client):
    satisfy_preconditions(case.body, api_client)
    satisfy_preconditions(case.query, api_client)

    response = case.call(
        app=app,
        headers={"Authorization": f"Bearer {api_client.access_token}"},
    )

    case.validate_response(
        response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
    )
