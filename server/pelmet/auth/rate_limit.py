"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold while Redis is down."""

import math
from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pelmet.auth.models import RateLimitCounterRow
from pelmet.auth.tokens import compute_hmac
from pelmet.core.errors import ApiError
from pelmet.core.resources import AppResources

Action = Literal["sign_up", "verify_password", "request_reset_code", "verify_reset_code"]

WINDOWS_BY_ACTION: dict[Action, timedelta] = {
    "sign_up": timedelta(minutes=15),
    "verify_password": timedelta(minutes=15),
    "request_reset_code": timedelta(hours=1),
    # At 10 guesses an hour, a six-digit code is guessed within a year with probability 8%.
    "verify_reset_code": timedelta(days=1),
}


def increment_counter(session: Session, key: str, window: timedelta) -> RateLimitCounterRow:
    counter = RateLimitCounterRow
    is_expired = counter.expires_at <= func.now()
    new_expiry = func.now() + window
    return session.scalars(
        insert(counter)
        .values(key=key, attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=counter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=counter.expires_at),
            },
        )
        .returning(counter)
    ).one()


def delete_expired_counters(session: Session) -> None:
    session.execute(delete(RateLimitCounterRow).where(RateLimitCounterRow.expires_at <= func.now()))


class RateLimiter:
    """Counts attempts per client IP address and per email address."""

    def __init__(self, resources: AppResources, request: Request) -> None:
        self._resources = resources
        self._client_address = request.client.host if request.client else ""

    def count_attempt(self, action: Action, email: str) -> None:
        """Raises 429 above a limit. Counting precedes the attempt, so concurrent ones count too."""
        with self._resources.session_factory.begin() as session:
            for key, limit in self._get_limits_by_key(action, email).items():
                counter = increment_counter(session, key, WINDOWS_BY_ACTION[action])
                if counter.attempt_count > limit:
                    seconds = math.ceil((counter.expires_at - datetime.now(UTC)).total_seconds())
                    message = f"Too many attempts; retry in {seconds} s"
                    raise ApiError(429, "rateLimited", message, {"Retry-After": str(seconds)})

    def refund_attempt(self, action: Action, email: str) -> None:
        """Removes a successful attempt from the counters."""
        with self._resources.session_factory.begin() as session:
            # One statement per key locks rows in the same order as `count_attempt`.
            for key in self._get_limits_by_key(action, email):
                session.execute(
                    update(RateLimitCounterRow)
                    .where(RateLimitCounterRow.key == key)
                    .values(attempt_count=RateLimitCounterRow.attempt_count - 1)
                )

    def _get_limits_by_key(self, action: Action, email: str) -> dict[str, int]:
        settings = self._resources.settings
        address_key = compute_hmac(settings, f"{action}:address:{self._client_address}")
        email_key = compute_hmac(settings, f"{action}:email:{email}")
        return {
            address_key: settings.rate_limit_per_address,
            email_key: settings.rate_limit_per_email,
        }


RequestRateLimiter = Annotated[RateLimiter, Depends()]
