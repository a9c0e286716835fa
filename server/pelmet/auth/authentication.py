from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pelmet.auth.models import DeletedAccountRow, TokenFamilyRow, UserRow
from pelmet.auth.tokens import AccessTokenClaims, TokenInvalidError, decode_access_token
from pelmet.core.errors import ApiError
from pelmet.core.resources import AppResources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

# Every sync request runs these, and building a statement takes longer than executing it.
LOCK_USER = select(UserRow).where(UserRow.id == bindparam("user_id")).with_for_update()
SELECT_FAMILY_USER_ID = (
    select(UserRow.id)
    .join(TokenFamilyRow, TokenFamilyRow.user_id == UserRow.id)
    .where(TokenFamilyRow.id == bindparam("family_id"))
)


def build_unauthorized_error(session: Session, user_id: UUID) -> ApiError:
    # The app offers to erase its data on `accountDeleted`, so an account that is only absent
    # from a restored backup must not get that code.
    if session.get(DeletedAccountRow, user_id) is None:
        return TokenInvalidError()
    return ApiError(401, "accountDeleted", "The account has been deleted")


def lock_user(session: Session, user_id: UUID) -> UserRow:
    """Locks the user's row, which serialises all writes to the account."""
    user = session.scalar(LOCK_USER, {"user_id": user_id})
    if user is None:
        raise build_unauthorized_error(session, user_id)
    return user


async def decode_bearer_token(
    resources: AppResources, credentials: BearerCredentials
) -> AccessTokenClaims:
    if credentials is None:
        raise TokenInvalidError
    return decode_access_token(resources.settings, credentials.credentials)


# The token may be revoked. Only for routes that call `check_preconditions`.
UncheckedClaims = Annotated[AccessTokenClaims, Depends(decode_bearer_token)]


def authenticate_user(resources: AppResources, claims: UncheckedClaims) -> UUID:
    """Raises 401 if the token has been revoked or its account deleted."""
    with resources.autocommit_session_factory() as session:
        if session.scalar(SELECT_FAMILY_USER_ID, {"family_id": claims.family_id}) != claims.user_id:
            raise build_unauthorized_error(session, claims.user_id)
    return claims.user_id


CurrentUserId = Annotated[UUID, Depends(authenticate_user)]
