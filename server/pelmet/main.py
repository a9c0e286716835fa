"""The API application: `uvicorn pelmet.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from pelmet.auth.router import router as auth_router
from pelmet.core.body_limit import BodyLimitMiddleware
from pelmet.core.error_handlers import register_error_handlers
from pelmet.core.errors import describe_error_responses
from pelmet.core.health import router as health_router
from pelmet.core.resources import create_resources
from pelmet.core.settings import Settings
from pelmet.library.router import router as library_router
from pelmet.media.router import router as media_router
from pelmet.sync.live import router as live_router
from pelmet.sync.notifications import ChangeSubscriber
from pelmet.sync.router import router as sync_router

# At Python's default threshold, cycle collection takes about 15% of a full push's CPU time.
GARBAGE_COLLECTION_THRESHOLD = 50_000

ROUTERS = (auth_router, sync_router, live_router, media_router, library_router, health_router)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with closing(app.state.resources):
        subscriber_task = asyncio.create_task(app.state.change_subscriber.run_forever())
        yield
        subscriber_task.cancel()
        with suppress(asyncio.CancelledError):
            await subscriber_task


def create_unconfigured_app() -> FastAPI:
    """Returns the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Pelmet",
        version="1.0.0",
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
        responses=describe_error_responses(503),
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    app = create_unconfigured_app()
    app.state.resources = create_resources(settings)
    app.state.change_subscriber = ChangeSubscriber(settings.redis_url.get_secret_value())
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    return app
