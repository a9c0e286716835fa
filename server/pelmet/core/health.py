from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel, Field
from redis import RedisError
from sqlalchemy import select

from pelmet.core.resources import AppResources

router = APIRouter(tags=["health"])


class HealthResponse(BaseModel):
    status: Literal["ok", "degraded"] = Field(
        description="`degraded` means that Redis is unavailable: no live updates and no mail."
    )


@router.get("/health")
def get_health(resources: AppResources) -> HealthResponse:
    with resources.session_factory() as session:
        session.execute(select(1))
    try:
        resources.redis.ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
