from typing import Any, Literal

from pydantic import BaseModel, Field

ErrorCode = Literal[
    "invalidRequest",
    "resetCodeInvalid",
    "invalidCredentials",
    "tokenInvalid",
    "accountDeleted",
    "ownerMismatch",
    "notFound",
    "emailTaken",
    "versionUnknown",
    "bodyTooLarge",
    "unsupportedImageType",
    "digestMismatch",
    "validationFailed",
    "rateLimited",
    "internalError",
    "serviceUnavailable",
]


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app chooses its text from `code`.")


class ApiError(Exception):
    """An expected failure, which the API returns as an `ErrorResponse`."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.headers = headers


def describe_error_responses(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def format_validation_error(location: tuple[int | str, ...], message: str) -> str:
    return f"{'.'.join(str(part) for part in location)}: {message}"
