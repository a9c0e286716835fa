import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from pelmet.auth import schemas
from pelmet.auth.models import PasswordResetRow, TokenFamilyRow, UserRow
from pelmet.auth.passwords import hash_password
from pelmet.auth.sessions import start_session
from pelmet.auth.tokens import compute_hmac
from pelmet.core.errors import ApiError
from pelmet.core.resources import Resources
from pelmet.core.settings import Settings

RESET_CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5


def hash_reset_code(settings: Settings, email: str, code: str) -> str:
    return compute_hmac(settings, f"reset:{email}:{code}")


def lock_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.scalar(select(UserRow).where(UserRow.email == email).with_for_update())


def create_reset_code(resources: Resources, email: str) -> str | None:
    """Replaces the account's reset code. Returns `None` if `email` has no account."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with resources.session_factory.begin() as session:
        user = lock_user_by_email(session, email)
        if user is None:
            return None
        session.merge(
            PasswordResetRow(
                user_id=user.id,
                code_hash=hash_reset_code(resources.settings, email, code),
                failed_attempt_count=0,
                expires_at=datetime.now(UTC) + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
            )
        )
    return code


def consume_reset_code(session: Session, user: UserRow, code_hash: str) -> bool:
    """Deletes the stored code and returns `True` if it is valid and matches `code_hash`."""
    reset = session.get(PasswordResetRow, user.id)
    if (
        reset is None
        or reset.expires_at <= datetime.now(UTC)
        or reset.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return False
    if not hmac.compare_digest(reset.code_hash, code_hash):
        reset.failed_attempt_count += 1
        return False
    session.delete(reset)
    return True


def reset_password(resources: Resources, email: str, code: str, password: str) -> schemas.Session:
    """Sets the password, ends every session and starts a new one."""
    settings = resources.settings
    password_hash = hash_password(password, settings.password_hash_rounds)
    with resources.session_factory.begin() as session:
        user = lock_user_by_email(session, email)
        if user and consume_reset_code(session, user, hash_reset_code(settings, email, code)):
            user.password_hash = password_hash
            session.execute(delete(TokenFamilyRow).where(TokenFamilyRow.user_id == user.id))
            return start_session(session, settings, user)
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ApiError(400, "resetCodeInvalid", "The code is incorrect, expired or already used")
