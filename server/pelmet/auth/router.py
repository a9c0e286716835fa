from fastapi import APIRouter, BackgroundTasks

from pelmet.auth import accounts, password_reset, sessions
from pelmet.auth.authentication import CurrentUserId
from pelmet.auth.mail_messages import build_account_deleted_message, build_reset_code_message
from pelmet.auth.rate_limit import RequestRateLimiter
from pelmet.auth.schemas import (
    DeleteAccountRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    Session,
    SignInRequest,
    SignUpRequest,
)
from pelmet.core.errors import describe_error_responses
from pelmet.core.resources import AppResources
from pelmet.jobs.mail import dispatch_mail
from pelmet.jobs.queue import enqueue_account_media_deletion
from pelmet.sync.notifications import publish_change

router = APIRouter(tags=["auth"], responses=describe_error_responses(400, 413, 422))


@router.post("/auth/signup", status_code=201, responses=describe_error_responses(409, 429))
def sign_up(
    body: SignUpRequest, resources: AppResources, rate_limiter: RequestRateLimiter
) -> Session:
    rate_limiter.count_attempt("sign_up", body.email)
    return accounts.create_account(resources, body.email, body.password)


@router.post("/auth/signin", responses=describe_error_responses(401, 429))
def sign_in(
    body: SignInRequest, resources: AppResources, rate_limiter: RequestRateLimiter
) -> Session:
    rate_limiter.count_attempt("verify_password", body.email)
    session = accounts.sign_in(resources, body.email, body.password)
    rate_limiter.refund_attempt("verify_password", body.email)
    return session


@router.post("/auth/refresh", responses=describe_error_responses(401))
def refresh_session(body: RefreshTokenRequest, resources: AppResources) -> Session:
    """Rotates the refresh token. Repeating the request returns the same new token."""
    return sessions.refresh_session(resources, body.refresh_token)


@router.post("/auth/signout", status_code=204)
def sign_out(body: RefreshTokenRequest, resources: AppResources) -> None:
    sessions.end_session(resources, body.refresh_token)


@router.post(
    "/auth/password-reset/request", status_code=204, responses=describe_error_responses(429)
)
def request_password_reset(
    body: PasswordResetRequest,
    resources: AppResources,
    rate_limiter: RequestRateLimiter,
    background_tasks: BackgroundTasks,
) -> None:
    """Mails a reset code. The response is the same whether or not `email` has an account."""
    rate_limiter.count_attempt("request_reset_code", body.email)
    code = password_reset.create_reset_code(resources, body.email)
    if code is not None:
        message = build_reset_code_message(body.email, code)
        background_tasks.add_task(dispatch_mail, resources, message)


@router.post("/auth/password-reset/confirm", responses=describe_error_responses(429))
def confirm_password_reset(
    body: PasswordResetConfirmation, resources: AppResources, rate_limiter: RequestRateLimiter
) -> Session:
    """Sets the password, ends the account's other sessions and signs in."""
    rate_limiter.count_attempt("verify_reset_code", body.email)
    return password_reset.reset_password(resources, body.email, body.code, body.password)


@router.delete("/account", status_code=204, responses=describe_error_responses(401, 403, 429))
def delete_account(
    body: DeleteAccountRequest,
    user_id: CurrentUserId,
    resources: AppResources,
    rate_limiter: RequestRateLimiter,
    background_tasks: BackgroundTasks,
) -> None:
    deleted_user = accounts.delete_account(resources, rate_limiter, user_id, body.password)
    message = build_account_deleted_message(deleted_user.email)
    background_tasks.add_task(publish_change, resources.redis, user_id)
    background_tasks.add_task(enqueue_account_media_deletion, resources.task_queue)
    background_tasks.add_task(dispatch_mail, resources, message)
