import hashlib
import os
from collections.abc import AsyncIterator
from pathlib import Path
from uuid import UUID

import aiofiles
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from pelmet.auth.authentication import lock_user
from pelmet.core.errors import ApiError
from pelmet.core.resources import Resources
from pelmet.media.files import (
    MAX_SIGNATURE_BYTES,
    create_temporary_path,
    get_account_directory,
    get_image_type,
)
from pelmet.media.models import MediaRow


def verify_image(path: Path, key: str) -> None:
    image_type = get_image_type(key)
    with path.open("rb") as file:
        if not image_type.signature.match(file.read(MAX_SIGNATURE_BYTES)):
            message = f"The body must be {image_type.content_type}, as the key's extension says"
            raise ApiError(415, "unsupportedImageType", message)
        file.seek(0)
        digest = hashlib.file_digest(file, "sha256").hexdigest()
    if digest != Path(key).stem:
        raise ApiError(422, "digestMismatch", f"The body's SHA-256, {digest}, differs from the key")


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def commit_upload(resources: Resources, owner_id: UUID, key: str, temporary_path: Path) -> None:
    verify_image(temporary_path, key)
    flush_to_disk(temporary_path)
    account_directory = get_account_directory(resources.settings.media_directory, owner_id)
    timestamps = {"uploaded_at": func.now(), "last_used_at": func.now()}
    with resources.session_factory.begin() as session:
        # The lock excludes account deletion and the clean-up job.
        lock_user(session, owner_id)
        account_directory.mkdir(parents=True, exist_ok=True)
        temporary_path.replace(account_directory / key)
        flush_to_disk(account_directory)
        session.execute(
            insert(MediaRow)
            .values(owner_id=owner_id, key=key, **timestamps)
            .on_conflict_do_update(constraint="pk_media", set_=timestamps)
        )


async def store_upload(
    resources: Resources, owner_id: UUID, key: str, chunks: AsyncIterator[bytes]
) -> None:
    media_directory = resources.settings.media_directory
    temporary_path = await run_in_threadpool(create_temporary_path, media_directory)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)
        await run_in_threadpool(commit_upload, resources, owner_id, key, temporary_path)
    finally:
        await run_in_threadpool(temporary_path.unlink, missing_ok=True)
