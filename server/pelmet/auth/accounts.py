"""Sign-up, sign-in and account deletion. Passwords are hashed outside any transaction."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pelmet.auth.authentication import lock_user
from pelmet.auth.models import DeletedAccountRow, UserRow
from pelmet.auth.passwords import hash_password, verify_password
from pelmet.auth.rate_limit import RateLimiter
from pelmet.auth.schemas import Session
from pelmet.auth.sessions import start_session
from pelmet.core.errors import ApiError
from pelmet.core.resources import Resources
from pelmet.sync.models import RecordRow, ReplacedChangeRow


class InvalidCredentialsError(ApiError):
    def __init__(self, status_code: int = 401) -> None:
        super().__init__(status_code, "invalidCredentials", "The email or password is incorrect")


def create_account(resources: Resources, email: str, password: str) -> Session:
    password_hash = hash_password(password, resources.settings.password_hash_rounds)
    with resources.session_factory.begin() as session:
        user = session.scalar(
            insert(UserRow)
            .values(email=email, password_hash=password_hash)
            .on_conflict_do_nothing()
            .returning(UserRow)
        )
        if user is None:
            raise ApiError(409, "emailTaken", "An account with this email already exists")
        return start_session(session, resources.settings, user)


def sign_in(resources: Resources, email: str, password: str) -> Session:
    with resources.session_factory.begin() as session:
        user = session.scalar(select(UserRow).where(UserRow.email == email))
    if user is None:
        # Hashing makes an unknown email as slow as a wrong password.
        hash_password(password, resources.settings.password_hash_rounds)
        raise InvalidCredentialsError
    if not verify_password(password, user.password_hash):
        raise InvalidCredentialsError

    with resources.session_factory.begin() as session:
        # A password reset may have committed during the verification.
        if lock_user(session, user.id).password_hash != user.password_hash:
            raise InvalidCredentialsError
        return start_session(session, resources.settings, user)


def delete_account(
    resources: Resources, rate_limiter: RateLimiter, user_id: UUID, password: str
) -> UserRow:
    """Deletes the account's rows. A job deletes its media files."""
    with resources.session_factory.begin() as session:
        user = lock_user(session, user_id)
    rate_limiter.count_attempt("verify_password", user.email)
    if not verify_password(password, user.password_hash):
        # The app treats 401 on an authenticated route as an expired token.
        raise InvalidCredentialsError(status_code=403)

    with resources.session_factory.begin() as session:
        session.delete(lock_user(session, user_id))
        session.execute(delete(RecordRow).where(RecordRow.owner_id == user_id))
        session.execute(delete(ReplacedChangeRow).where(ReplacedChangeRow.owner_id == user_id))
        session.add(DeletedAccountRow(user_id=user_id))
    return user
