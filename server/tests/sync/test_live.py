import pytest
from fastapi import WebSocketDisconnect

from pelmet.sync.live import UNAUTHORIZED_CLOSE_CODE
from tests.support.api_client import ApiClient
from tests.support.factories import build_customer


def receive_close_code(websocket):
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def test_push_notifies_a_device_connected_to_another_process(api_client, start_api):
    second_device = ApiClient(start_api(), api_client.session)

    with second_device.connect_live() as websocket:
        api_client.push_record(build_customer())

        assert websocket.receive_json() == {"type": "changed"}


def test_account_deletion_notifies_connected_devices(api_client):
    with api_client.connect_live() as websocket:
        api_client.delete_account()

        assert websocket.receive_json() == {"type": "changed"}


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not JSON"])
def test_invalid_first_message_closes_the_socket(http_client, message):
    with http_client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_socket_closes_when_authentication_times_out(http_client, monkeypatch):
    monkeypatch.setattr("pelmet.sync.live.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with http_client.websocket_connect("/sync/live") as websocket:
        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_socket_closes_when_its_token_expires(start_api):
    api_client = ApiClient.sign_up(start_api(access_token_lifetime_seconds=1))

    with api_client.http_client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"accessToken": api_client.access_token})

        assert receive_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE
