import shutil
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from pelmet.auth.models import DeletedAccountRow, UserRow
from pelmet.media.files import get_account_directory, get_temporary_directory
from pelmet.media.models import MediaRow

UNREFERENCED_MEDIA_LIFETIME = timedelta(days=60)
TEMPORARY_FILE_LIFETIME = timedelta(days=1)


def delete_media_of_deleted_accounts(
    session_factory: sessionmaker[Session], media_directory: Path
) -> None:
    with session_factory() as session:
        user_ids = session.scalars(select(DeletedAccountRow.user_id)).all()
    for user_id in user_ids:
        with suppress(FileNotFoundError):
            shutil.rmtree(get_account_directory(media_directory, user_id))


def clean_up_account_media(session: Session, media_directory: Path, owner_id: UUID) -> None:
    """Deletes expired keys, and clears `uploaded_at` where the file is absent."""
    session.get(UserRow, owner_id, with_for_update=True)
    cutoff = datetime.now(UTC) - UNREFERENCED_MEDIA_LIFETIME
    for media in session.scalars(select(MediaRow).where(MediaRow.owner_id == owner_id)):
        path = get_account_directory(media_directory, owner_id) / media.key
        if media.reference_count == 0 and not media.retained and media.last_used_at < cutoff:
            path.unlink(missing_ok=True)
            session.delete(media)
        elif not path.is_file():
            media.uploaded_at = None


def delete_stale_temporary_files(media_directory: Path) -> None:
    """Deletes the partial uploads of killed processes."""
    cutoff = datetime.now(UTC) - TEMPORARY_FILE_LIFETIME
    for path in get_temporary_directory(media_directory).glob("*"):
        # A running upload may rename its file at any moment.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()


def clean_up_media(session_factory: sessionmaker[Session], media_directory: Path) -> None:
    delete_media_of_deleted_accounts(session_factory, media_directory)
    delete_stale_temporary_files(media_directory)
    with session_factory() as session:
        owner_ids = session.scalars(select(MediaRow.owner_id).distinct()).all()
    for owner_id in owner_ids:
        with session_factory.begin() as session:
            clean_up_account_media(session, media_directory, owner_id)
