from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from pelmet.auth.authentication import CurrentUserId
from pelmet.core.errors import describe_error_responses
from pelmet.core.resources import AppResources
from pelmet.media.files import OPENAPI_IMAGE_CONTENT, build_image_response, get_account_directory
from pelmet.media.upload import store_upload
from pelmet.records.fields import MediaKey

router = APIRouter(tags=["media"], responses=describe_error_responses(401, 422))


@router.put(
    "/media/{key}",
    status_code=204,
    responses=describe_error_responses(413, 415),
    openapi_extra={"requestBody": {"required": True, "content": OPENAPI_IMAGE_CONTENT}},
)
async def upload_media(
    key: MediaKey, request: Request, user_id: CurrentUserId, resources: AppResources
) -> None:
    """Stores the raw body. `key` is its SHA-256 plus the extension of its image type."""
    await store_upload(resources, user_id, key, request.stream())


@router.get(
    "/media/{key}",
    response_class=FileResponse,
    responses={200: {"content": OPENAPI_IMAGE_CONTENT}, **describe_error_responses(404)},
)
def download_media(key: MediaKey, user_id: CurrentUserId, resources: AppResources) -> FileResponse:
    account_directory = get_account_directory(resources.settings.media_directory, user_id)
    return build_image_response(account_directory / key, cache_scope="private")
