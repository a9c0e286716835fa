from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from pelmet.core.schemas import ResponseModel
from pelmet.core.timestamps import Timestamp
from pelmet.records.fields import CamelCaseModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# `EmailStr` strips surrounding whitespace.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class SignUpRequest(CamelCaseModel):
    email: Email
    password: NewPassword


class SignInRequest(CamelCaseModel):
    email: Email
    password: Password


class RefreshTokenRequest(CamelCaseModel):
    refresh_token: str = Field(max_length=200)


class PasswordResetRequest(CamelCaseModel):
    email: Email


class PasswordResetConfirmation(CamelCaseModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    password: NewPassword


class DeleteAccountRequest(CamelCaseModel):
    password: Password


class User(ResponseModel):
    id: UUID
    email: str
    created_at: Timestamp


class Session(ResponseModel):
    access_token: str
    refresh_token: str
    user: User
