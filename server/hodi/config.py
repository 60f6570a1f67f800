"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "hodi:"
    secret_key: SecretStr = Field(min_length=32)
    # Above this patient count, an admin's pull carries only their own work.
    admin_full_sync_patient_limit: int = 20_000
    pull_page_size: int = Field(2_000, ge=1)
    # Above this row count, the worker builds an export.
    export_inline_row_limit: int = 5_000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    # Whether anyone may create an organization.
    registration_open: bool = True
    # How many proxies append to X-Forwarded-For. With 0 the header is ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limit_multiplier: int = Field(default=1, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = "Hodi <no-reply@localhost>"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
