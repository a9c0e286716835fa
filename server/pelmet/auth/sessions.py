"""Starts, refreshes and ends sign-in sessions, each of which is one token family."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pelmet.auth import schemas
from pelmet.auth.authentication import build_unauthorized_error
from pelmet.auth.models import TokenFamilyRow, UserRow
from pelmet.auth.tokens import (
    TokenInvalidError,
    decode_refresh_token,
    encode_access_token,
    encode_refresh_token,
)
from pelmet.core.resources import Resources
from pelmet.core.settings import Settings
from pelmet.core.timestamps import format_timestamp

# An old token received this soon after a rotation is a delayed request, not a stolen token.
REUSE_GRACE_PERIOD = timedelta(seconds=60)


def issue_tokens(settings: Settings, user: UserRow, family: TokenFamilyRow) -> schemas.Session:
    return schemas.Session(
        access_token=encode_access_token(settings, user.id, family.id),
        refresh_token=encode_refresh_token(settings, family.id, family.generation),
        user=schemas.User(
            id=user.id, email=user.email, created_at=format_timestamp(user.created_at)
        ),
    )


def start_session(session: Session, settings: Settings, user: UserRow) -> schemas.Session:
    family = TokenFamilyRow(user_id=user.id)
    session.add(family)
    session.flush()
    return issue_tokens(settings, user, family)


def refresh_session(resources: Resources, refresh_token: str) -> schemas.Session:
    claims = decode_refresh_token(resources.settings, refresh_token)
    if claims is None:
        raise TokenInvalidError

    with resources.session_factory() as session:
        family = session.get(TokenFamilyRow, claims.family_id, with_for_update=True)
        if family is None:
            raise TokenInvalidError
        user = session.get(UserRow, family.user_id)
        if user is None:
            raise build_unauthorized_error(session, family.user_id)

        now = datetime.now(UTC)
        if claims.generation < family.generation - 1:
            if now - family.rotated_at > REUSE_GRACE_PERIOD:
                session.delete(family)
                session.commit()
            raise TokenInvalidError

        # The previous generation is a retry after a lost response, and receives the current token.
        # A higher generation occurs after a restore from backup.
        if claims.generation >= family.generation:
            family.generation = claims.generation + 1
            family.rotated_at = now
        session.commit()
        return issue_tokens(resources.settings, user, family)


def end_session(resources: Resources, refresh_token: str) -> None:
    claims = decode_refresh_token(resources.settings, refresh_token)
    if claims is None:
        return
    with resources.session_factory.begin() as session:
        session.execute(delete(TokenFamilyRow).where(TokenFamilyRow.id == claims.family_id))
