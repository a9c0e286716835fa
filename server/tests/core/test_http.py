import json
import logging
from unittest.mock import Mock

import pytest

from pelmet.core.limits import MAX_JSON_BODY_BYTES
from tests.support.api_client import PASSWORD, get_error, post_refresh, post_sign_in
from tests.support.factories import build_customer

JSON_HEADERS = {"Content-Type": "application/json"}


def test_declared_body_above_the_limit_is_refused_unread(http_client):
    headers = {"Content-Length": str(MAX_JSON_BODY_BYTES + 1)}

    response = http_client.post("/auth/signin", headers=headers, content=b"")

    assert get_error(response) == (413, "bodyTooLarge")


def test_chunked_body_above_the_limit_is_refused(http_client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b"{}"])

    response = http_client.post("/auth/signin", headers=JSON_HEADERS, content=chunks)

    assert get_error(response) == (413, "bodyTooLarge")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "binary", "nested"]
)
def test_malformed_json_is_a_client_error(http_client, content):
    response = http_client.post("/auth/signin", headers=JSON_HEADERS, content=content)

    assert response.is_client_error


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/signin", "/auth/refresh"])
def test_lone_surrogate_in_a_credential_returns_422(http_client, path):
    text = "password\ud83d"
    content = json.dumps({"email": "mara@example.com", "password": text, "refreshToken": text})

    assert http_client.post(path, headers=JSON_HEADERS, content=content).status_code == 422


def test_unknown_route_returns_an_error_code(http_client):
    assert get_error(http_client.get("/unknown")) == (404, "notFound")


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://example.com", False)]
)
def test_cors_allows_only_configured_origins(start_api, origin, is_allowed):
    http_client = start_api(cors_origin_regex=r"http://localhost:\d+")

    response = http_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_logs_hold_no_credentials_or_customer_data(http_client, api_client, caplog):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")

    post_sign_in(http_client, api_client.email)
    post_refresh(http_client, api_client.refresh_token)
    api_client.push_record(build_customer(name="Mara Ellis"))

    secrets = [PASSWORD, api_client.email, api_client.access_token, api_client.refresh_token]
    assert "FROM records" in caplog.text
    assert [text for text in [*secrets, "Mara Ellis"] if text in caplog.text] == []


def test_unhandled_error_is_logged_without_its_message(api_client, caplog, monkeypatch):
    monkeypatch.setattr(
        "pelmet.sync.record_writer.update_references", Mock(side_effect=KeyError("Mara"))
    )

    response = api_client.post_push([build_customer()])

    assert get_error(response) == (500, "internalError")
    assert "Unhandled KeyError" in caplog.text
    assert "Mara" not in caplog.text


def test_failed_push_writes_nothing(api_client, monkeypatch):
    monkeypatch.setattr("pelmet.sync.record_writer.update_references", Mock(side_effect=KeyError))

    api_client.post_push([build_customer()])

    assert api_client.pull_records() == []
