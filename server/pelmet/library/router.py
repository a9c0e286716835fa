from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from pelmet.core.errors import describe_error_responses
from pelmet.core.resources import AppResources
from pelmet.library.schemas import LibraryPage, LibraryQuery
from pelmet.library.search import search_library
from pelmet.media.files import OPENAPI_IMAGE_CONTENT, build_image_response, get_library_directory
from pelmet.records.fields import MediaKey

router = APIRouter(tags=["library"], responses=describe_error_responses(422))


@router.get("/library", response_model_exclude_none=True)
def list_library_items(
    query: Annotated[LibraryQuery, Query()], resources: AppResources
) -> LibraryPage:
    with resources.session_factory.begin() as session:
        return search_library(session, query)


@router.get(
    "/library/media/{key}",
    response_class=FileResponse,
    responses={200: {"content": OPENAPI_IMAGE_CONTENT}, **describe_error_responses(404)},
)
def download_library_media(key: MediaKey, resources: AppResources) -> FileResponse:
    library_directory = get_library_directory(resources.settings.media_directory)
    return build_image_response(library_directory / key, cache_scope="public")
