"""The settings and connection pools of one API process."""

from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from pelmet.core.database import create_database_engine
from pelmet.core.settings import Settings
from pelmet.jobs.queue import create_task_queue

REDIS_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class Resources:
    """Services open their own transactions with `session_factory.begin()`.

    A session dependency would commit after the response is sent, and would hold a connection
    while its request waits for a thread.
    """

    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    # For reads on the sync path: saves the round trips of BEGIN and COMMIT.
    autocommit_session_factory: sessionmaker[Session]
    redis: Redis
    task_queue: Celery

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
        self.task_queue.close()


def create_resources(settings: Settings) -> Resources:
    engine = create_database_engine(settings)
    redis_url = settings.redis_url.get_secret_value()
    redis_timeouts = {
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    }
    task_queue = create_task_queue(settings)
    task_queue.conf.broker_transport_options = {**redis_timeouts, "max_retries": 0}
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=sessionmaker(engine, expire_on_commit=False),
        autocommit_session_factory=sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        ),
        redis=Redis.from_url(redis_url, retry=Retry(NoBackoff(), retries=1), **redis_timeouts),
        task_queue=task_queue,
    )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
