from unittest.mock import Mock

import psycopg
import pytest
from sqlalchemy import make_url

from tests.support.api_client import get_error, post_refresh, post_sign_in
from tests.support.factories import build_customer, build_image
from tests.support.outage_proxy import reserve_closed_port, run_outage_proxy

DEFAULT_REDIS_PORT = 6379


def replace_port(url, port):
    loopback_url = make_url(url).set(host="127.0.0.1", port=port)
    return loopback_url.difference_update_query(["host", "port"]).render_as_string(
        hide_password=False
    )


@pytest.fixture
def database_proxy(session_factory):
    with session_factory() as session:
        info = session.connection().connection.driver_connection.info
        is_unix_socket = info.host.startswith("/")
        address = f"{info.host}/.s.PGSQL.{info.port}" if is_unix_socket else (info.host, info.port)
    with run_outage_proxy(address) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(redis_url):
    url = make_url(redis_url)
    with run_outage_proxy((url.host, url.port or DEFAULT_REDIS_PORT)) as proxy:
        yield proxy


@pytest.fixture
def http_client(database_proxy, redis_proxy, start_api, database_url, redis_url):
    return start_api(
        database_url=replace_port(database_url, database_proxy.port),
        redis_url=replace_port(redis_url, redis_proxy.port),
    )


def test_database_outage_returns_503(http_client, api_client, database_proxy):
    with database_proxy.simulate_outage():
        responses = [
            http_client.get("/health"),
            http_client.get("/library"),
            post_sign_in(http_client, api_client.email),
            post_refresh(http_client, api_client.refresh_token),
            api_client.get_pull(),
            api_client.post_push([build_customer()]),
            api_client.put_media(build_image()),
        ]

    assert {get_error(response) for response in responses} == {(503, "serviceUnavailable")}


def test_connection_lost_during_a_copy_returns_503(api_client, monkeypatch):
    copy_mock = Mock(side_effect=psycopg.OperationalError)
    monkeypatch.setattr("pelmet.sync.record_writer.open_copy", copy_mock)

    assert get_error(api_client.post_push([build_customer()])) == (503, "serviceUnavailable")


def test_first_request_after_a_database_restart_succeeds(api_client, database_proxy):
    with database_proxy.simulate_outage():
        pass

    assert api_client.get_pull().status_code == 200


def test_service_resumes_after_a_database_outage(api_client, database_proxy):
    with database_proxy.simulate_outage():
        api_client.get_pull()

    assert api_client.get_pull().status_code == 200


def test_sign_in_sync_and_media_work_during_a_redis_outage(http_client, api_client, redis_proxy):
    image = build_image()

    with redis_proxy.simulate_outage():
        responses = [
            post_sign_in(http_client, api_client.email),
            api_client.post_push([build_customer()]),
            api_client.get_pull(),
            api_client.put_media(image),
            api_client.get_media(image.key),
        ]

    assert [response.status_code for response in responses] == [200, 200, 200, 204, 200]


def test_api_starts_degraded_without_redis(start_api, redis_url):
    with reserve_closed_port() as port:
        http_client = start_api(redis_url=replace_port(redis_url, port))

        assert http_client.get("/health").json() == {"status": "degraded"}


def test_change_during_a_redis_outage_is_announced_afterwards(api_client, redis_proxy):
    with api_client.connect_live() as websocket:
        with redis_proxy.simulate_outage():
            api_client.push_record(build_customer())

        assert websocket.receive_json() == {"type": "changed"}
