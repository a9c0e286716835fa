"""The checks that precede both a push and a pull."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from pelmet.auth.authentication import check_token_is_active
from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.errors import ApiError
from pelmet.sync.schemas import PullQuery, PushRequest

IS_VERSION_KNOWN = text("""
    SELECT EXISTS (SELECT FROM records WHERE owner_id = :owner_id AND version = :version)
        OR EXISTS (SELECT FROM replaced_changes WHERE owner_id = :owner_id AND version = :version)
""")


def check_preconditions(
    session: Session, claims: AccessTokenClaims, request: PushRequest | PullQuery
) -> None:
    check_token_is_active(session, claims)
    user_id = claims.user_id
    if request.owner_id != user_id:
        raise ApiError(403, "ownerMismatch", f"ownerId {request.owner_id} is not the token's user")
    if request.known_version == 0:
        return
    if not session.scalar(
        IS_VERSION_KNOWN, {"owner_id": user_id, "version": request.known_version}
    ):
        message = f"knownVersion {request.known_version} is unknown; push every record again"
        raise ApiError(410, "versionUnknown", message)
