"""Settings, read from environment variables of the same name in upper case."""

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


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
