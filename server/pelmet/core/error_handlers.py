"""Converts every exception to an `ErrorResponse`."""

import logging
import traceback

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pelmet.core.errors import ApiError, ErrorCode, ErrorResponse, format_validation_error

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {404: "notFound", 413: "bodyTooLarge"}
DATABASE_OUTAGE_ERRORS = (
    database_errors.OperationalError,
    database_errors.TimeoutError,
    # `open_copy` calls the driver directly, so SQLAlchemy does not wrap its errors.
    psycopg.OperationalError,
)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        detail = error.errors()[0]
        message = format_validation_error(detail["loc"], detail["msg"])
        return ApiError(422, "validationFailed", message)
    if isinstance(error, HTTPException):
        code = ERROR_CODES_BY_STATUS.get(error.status_code, "invalidRequest")
        return ApiError(error.status_code, code, error.detail, dict(error.headers or {}))
    if isinstance(error, ClientDisconnect):
        return ApiError(400, "invalidRequest", "The client disconnected before sending the body")
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("PostgreSQL is unavailable: %s", type(error.__cause__ or error).__name__)
        return ApiError(503, "serviceUnavailable", "The database is unavailable")

    # An exception's message can quote request data, so only its type and stack are logged.
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("Unhandled %s\n%s", type(error).__name__, stack)
    return ApiError(500, "internalError", "Internal server error")


async def build_error_response(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    body = ErrorResponse(code=api_error.code, message=str(api_error))
    return JSONResponse(body.model_dump(), api_error.status_code, api_error.headers)


class ErrorResponseMiddleware:
    """Handles exceptions here, because Starlette's 500 handler re-raises them into the log."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:  # noqa: BLE001
            response = await build_error_response(Request(scope), error)
            if not has_response_started:
                await response(scope, receive, send)


def register_error_handlers(app: FastAPI) -> None:
    app.add_exception_handler(RequestValidationError, build_error_response)
    app.add_exception_handler(HTTPException, build_error_response)
    app.add_middleware(ErrorResponseMiddleware)
