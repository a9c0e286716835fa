"""The WebSocket that tells a device when to pull."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from pelmet.auth.authentication import authenticate_user
from pelmet.auth.tokens import AccessTokenClaims, decode_access_token
from pelmet.core.error_handlers import DATABASE_OUTAGE_ERRORS
from pelmet.core.errors import ApiError
from pelmet.core.resources import AppResources, Resources
from pelmet.sync.notifications import ChangeSubscriber
from pelmet.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 5
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


async def authenticate_websocket(websocket: WebSocket, resources: Resources) -> AccessTokenClaims:
    """The token is the first message, because Uvicorn logs a query string."""
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    token = LiveAuthentication.model_validate_json(message.get("text") or "").access_token
    claims = decode_access_token(resources.settings, token)
    await run_in_threadpool(authenticate_user, resources, claims)
    return claims


async def send_notifications(websocket: WebSocket, change_event: asyncio.Event) -> None:
    # The first message covers changes made between the device's last pull and its subscription.
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"type": "changed"})
            await change_event.wait()
            change_event.clear()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while websocket.client_state == WebSocketState.CONNECTED:
        await websocket.receive()


async def close_websocket(websocket: WebSocket, close_code: int) -> None:
    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def forward_changes(websocket: WebSocket, claims: AccessTokenClaims) -> None:
    """Returns when the client disconnects. Raises `TimeoutError` when the token expires."""
    subscriber: ChangeSubscriber = websocket.app.state.change_subscriber
    seconds_until_expiry = (claims.expires_at - datetime.now(UTC)).total_seconds()
    with subscriber.watch_account(claims.user_id) as change_event:
        sender_task = asyncio.create_task(send_notifications(websocket, change_event))
        try:
            await asyncio.wait_for(wait_for_disconnect(websocket), seconds_until_expiry)
        finally:
            sender_task.cancel()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    try:
        claims = await authenticate_websocket(websocket, resources)
        await forward_changes(websocket, claims)
    except (ApiError, ValidationError, TimeoutError):
        await close_websocket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except DATABASE_OUTAGE_ERRORS:
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)
