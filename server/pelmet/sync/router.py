from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response

from pelmet.auth.authentication import UncheckedClaims
from pelmet.core.errors import describe_error_responses
from pelmet.core.resources import AppResources
from pelmet.sync.notifications import publish_change
from pelmet.sync.pull import pull_page_json
from pelmet.sync.push import push_batch
from pelmet.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"], responses=describe_error_responses(401, 403, 410, 422))


@router.get("/sync", response_model=PullResponse)
def pull_records(
    query: Annotated[PullQuery, Query()], claims: UncheckedClaims, resources: AppResources
) -> Response:
    """Returns the records changed after `since`, in version order.

    The WebSocket `/sync/live` says when to pull. The client sends `{ accessToken }` first; the
    server sends `{ type: "changed" }`, and closes with 4401 when the token is invalid or expires.
    """
    return Response(
        pull_page_json(resources, claims, query),
        media_type="application/json",
        headers={"Cache-Control": "no-store"},
    )


@router.post(
    "/sync/push",
    response_model=PushResponse,
    responses={
        409: {"model": PushResponse, "description": "A scheme conflicts. The rest is committed."},
        **describe_error_responses(400, 413),
    },
)
def push_records(
    body: PushRequest,
    claims: UncheckedClaims,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> Response:
    push_response = push_batch(resources, claims, body)
    statuses = {result.status for result in push_response.results}
    if "accepted" in statuses:
        background_tasks.add_task(publish_change, resources.redis, claims.user_id)
    return Response(
        push_response.model_dump_json(by_alias=True, exclude_none=True),
        status_code=409 if "conflict" in statuses else 200,
        media_type="application/json",
    )
