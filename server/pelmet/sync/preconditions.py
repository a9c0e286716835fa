"""The checks that precede both a push and a pull."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pelmet.core.errors import ApiError
from pelmet.sync.models import ChangeRow
from pelmet.sync.schemas import PullQuery, PushRequest


def check_preconditions(session: Session, user_id: UUID, request: PushRequest | PullQuery) -> None:
    if request.owner_id != user_id:
        raise ApiError(403, "ownerMismatch", f"ownerId {request.owner_id} is not the token's user")
    if request.known_version == 0:
        return
    is_known = exists().where(
        ChangeRow.owner_id == user_id, ChangeRow.version == request.known_version
    )
    if not session.scalar(select(is_known)):
        message = f"knownVersion {request.known_version} is unknown; push every record again"
        raise ApiError(410, "versionUnknown", message)
