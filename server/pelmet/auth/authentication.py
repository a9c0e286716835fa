from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.orm import Session

from pelmet.auth.models import DeletedAccountRow, TokenFamilyRow, UserRow
from pelmet.auth.tokens import AccessTokenClaims, TokenInvalidError, decode_access_token
from pelmet.core.errors import ApiError
from pelmet.core.resources import AppResources, Resources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def build_unauthorized_error(session: Session, user_id: UUID) -> ApiError:
    # The app offers to erase its data on `accountDeleted`, so an account that is only absent
    # from a restored backup must not get that code.
    if session.get(DeletedAccountRow, user_id) is None:
        return TokenInvalidError()
    return ApiError(401, "accountDeleted", "The account has been deleted")


def lock_user(session: Session, user_id: UUID) -> UserRow:
    """Locks the user's row, which serialises all writes to the account."""
    user = session.get(UserRow, user_id, with_for_update=True)
    if user is None:
        raise build_unauthorized_error(session, user_id)
    return user


def authenticate_access_token(resources: Resources, token: str) -> AccessTokenClaims:
    claims = decode_access_token(resources.settings, token)
    with resources.autocommit_session_factory() as session:
        user_id = session.scalar(
            select(UserRow.id)
            .join(TokenFamilyRow, TokenFamilyRow.user_id == UserRow.id)
            .where(TokenFamilyRow.id == claims.family_id)
        )
        if user_id != claims.user_id:
            raise build_unauthorized_error(session, claims.user_id)
    return claims


def get_current_user_id(resources: AppResources, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise TokenInvalidError
    return authenticate_access_token(resources, credentials.credentials).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
