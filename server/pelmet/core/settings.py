"""Settings read from environment variables. docs/deployment.md describes each one."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)


class StorageSettings(DatabaseSettings):
    media_directory: Path


class Settings(StorageSettings):
    redis_url: SecretStr
    task_queue_name: str = "pelmet"
    signing_key: SecretStr = Field(min_length=32)
    access_token_lifetime_seconds: int = Field(default=900, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    rate_limit_per_email: int = Field(default=10, ge=1)
    rate_limit_per_address: int = Field(default=100, ge=1)
    cors_origin_regex: str | None = None

    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
