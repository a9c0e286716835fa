from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pelmet.core.limits import MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI converts any other exception raised while it reads a body to 400.
        raise HTTPException(413, f"The request body must be at most {max_bytes} bytes")


class BodyLimitMiddleware:
    """Limits declared and chunked bodies.

    Starlette's `RequestBodyLimitMiddleware` answers in plain text, without the error `code`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_IMAGE_BYTES if scope["path"].startswith("/media/") else MAX_JSON_BODY_BYTES
        declared_byte_count = int(Headers(scope=scope).get("content-length", "0"))
        received_byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count, max_bytes)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, max_bytes)
            return message

        await self.app(scope, receive_with_limit, send)
