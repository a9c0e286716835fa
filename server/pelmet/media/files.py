"""The layout of the media directory, and the image types that it holds."""

import re
from pathlib import Path
from typing import Any, Literal, NamedTuple
from uuid import UUID, uuid4

from fastapi.responses import FileResponse

from pelmet.core.errors import ApiError


class ImageType(NamedTuple):
    content_type: str
    signature: re.Pattern[bytes]


IMAGE_TYPES_BY_SUFFIX = {
    ".jpg": ImageType("image/jpeg", re.compile(rb"\xff\xd8\xff")),
    ".png": ImageType("image/png", re.compile(rb"\x89PNG\r\n\x1a\n")),
    ".webp": ImageType("image/webp", re.compile(rb"RIFF.{4}WEBP", re.DOTALL)),
}
MAX_SIGNATURE_BYTES = 12

OPENAPI_IMAGE_CONTENT: dict[str, Any] = {
    image_type.content_type: {"schema": {"type": "string", "format": "binary"}}
    for image_type in IMAGE_TYPES_BY_SUFFIX.values()
}


def get_image_type(file_name: str) -> ImageType:
    return IMAGE_TYPES_BY_SUFFIX[Path(file_name).suffix]


def get_account_directory(media_directory: Path, owner_id: UUID) -> Path:
    return media_directory / "accounts" / str(owner_id)


def get_library_directory(media_directory: Path) -> Path:
    return media_directory / "library"


def get_temporary_directory(media_directory: Path) -> Path:
    return media_directory / "temporary"


def create_temporary_path(media_directory: Path) -> Path:
    """Returns an unused path on the media file system, from which a rename is atomic."""
    temporary_directory = get_temporary_directory(media_directory)
    temporary_directory.mkdir(parents=True, exist_ok=True)
    return temporary_directory / uuid4().hex


def build_image_response(path: Path, cache_scope: Literal["private", "public"]) -> FileResponse:
    if not path.is_file():
        raise ApiError(404, "notFound", f"No image has the key {path.name}")
    headers = {
        "Cache-Control": f"{cache_scope}, max-age=31536000, immutable",
        "X-Content-Type-Options": "nosniff",
    }
    if cache_scope == "private":
        headers["Vary"] = "Authorization"
    return FileResponse(path, media_type=get_image_type(path.name).content_type, headers=headers)
