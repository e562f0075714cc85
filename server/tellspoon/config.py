"""Settings, read from the environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = 10
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "tellspoon"
    photo_directory: Path
    trusted_proxy_count: int = 0
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
    sign_in_client_rate_limit: str = "60/hour"
    join_client_rate_limit: str = "60/hour"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
