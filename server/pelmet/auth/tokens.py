"""Encodes and verifies access tokens and refresh tokens. No database access."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from pelmet.core.errors import ApiError
from pelmet.core.settings import Settings

JWT_ALGORITHM = "HS256"
CLOCK_SKEW_LEEWAY = timedelta(seconds=10)


class TokenInvalidError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "tokenInvalid", "The token is missing, invalid, expired or revoked")


@dataclass(frozen=True)
class AccessTokenClaims:
    user_id: UUID
    family_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class RefreshTokenClaims:
    family_id: UUID
    generation: int


def compute_hmac(settings: Settings, message: str) -> str:
    key = settings.signing_key.get_secret_value().encode()
    return hmac.new(key, message.encode(), "sha256").hexdigest()


def load_jwt_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.signing_key.get_secret_value().encode(), JWT_ALGORITHM)


def encode_access_token(settings: Settings, user_id: UUID, family_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds)
    payload = {"sub": str(user_id), "sid": str(family_id), "exp": expires_at}
    return jwt.encode(payload, load_jwt_key(settings), JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessTokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_jwt_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sub", "sid"]},
            leeway=CLOCK_SKEW_LEEWAY,
        )
    except jwt.InvalidTokenError as error:
        raise TokenInvalidError from error
    return AccessTokenClaims(
        user_id=UUID(payload["sub"]),
        family_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def sign_refresh_payload(settings: Settings, payload: str) -> str:
    return f"{payload}.{compute_hmac(settings, f'refresh:{payload}')}"


def encode_refresh_token(settings: Settings, family_id: UUID, generation: int) -> str:
    return sign_refresh_payload(settings, f"{family_id}.{generation}")


def decode_refresh_token(settings: Settings, token: str) -> RefreshTokenClaims | None:
    """Returns `None` if this server did not sign `token`."""
    payload, _, _ = token.rpartition(".")
    if not hmac.compare_digest(token.encode(), sign_refresh_payload(settings, payload).encode()):
        return None
    family_id, generation = payload.split(".")
    return RefreshTokenClaims(family_id=UUID(family_id), generation=int(generation))
