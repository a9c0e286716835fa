"""Delivers change notifications between API processes through Redis. Delivery is best effort."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from redis import Redis, RedisError
from redis.asyncio import Redis as AsyncRedis

logger = logging.getLogger(__name__)

CHANGES_CHANNEL = "pelmet:changes"
RECONNECT_DELAY_SECONDS = 1


def publish_change(redis: Redis, owner_id: UUID) -> None:
    try:
        redis.publish(CHANGES_CHANNEL, str(owner_id))
    except RedisError:
        logger.warning("Redis is unavailable: a change notification was not published")


class ChangeSubscriber:
    """The process's one Redis subscription, shared by all its WebSockets."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._events_by_owner_id: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def watch_account(self, owner_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the account changes."""
        event = asyncio.Event()
        events = self._events_by_owner_id.setdefault(owner_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_owner_id[owner_id]

    async def run_forever(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except RedisError:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        redis = AsyncRedis.from_url(self._redis_url, socket_keepalive=True, socket_timeout=None)
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(CHANGES_CHANNEL)
            async for message in subscription.listen():
                if message["type"] == "message":
                    self._notify_watchers(UUID(message["data"].decode()))
                elif message["type"] == "subscribe":
                    # Messages published while this process was disconnected are lost.
                    for owner_id in self._events_by_owner_id:
                        self._notify_watchers(owner_id)

    def _notify_watchers(self, owner_id: UUID) -> None:
        for event in self._events_by_owner_id.get(owner_id, ()):
            event.set()
