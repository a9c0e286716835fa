"""The checks that precede both a push and a pull."""

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Session

from pelmet.auth.authentication import SELECT_FAMILY_USER_ID, build_unauthorized_error
from pelmet.auth.tokens import AccessTokenClaims
from pelmet.core.errors import ApiError
from pelmet.sync.models import RecordRow, ReplacedChangeRow
from pelmet.sync.schemas import PullQuery, PushRequest

SELECT_PRECONDITIONS = select(
    SELECT_FAMILY_USER_ID.scalar_subquery().label("user_id"),
    or_(
        *(
            exists().where(
                table.owner_id == bindparam("owner_id"), table.version == bindparam("version")
            )
            for table in (RecordRow, ReplacedChangeRow)
        )
    ).label("is_version_known"),
)


def check_preconditions(
    session: Session, claims: AccessTokenClaims, request: PushRequest | PullQuery
) -> None:
    """Checks that the token is active, then `owner_id`, then `known_version`."""
    parameters = {
        "family_id": claims.family_id,
        "owner_id": claims.user_id,
        "version": request.known_version,
    }
    user_id, is_version_known = session.connection().execute(SELECT_PRECONDITIONS, parameters).one()
    if user_id != claims.user_id:
        raise build_unauthorized_error(session, claims.user_id)
    if request.owner_id != user_id:
        raise ApiError(403, "ownerMismatch", f"ownerId {request.owner_id} is not the token's user")
    if request.known_version != 0 and not is_version_known:
        message = f"knownVersion {request.known_version} is unknown; push every record again"
        raise ApiError(410, "versionUnknown", message)
