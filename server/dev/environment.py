"""The configuration of a development stack. Stacks with different values run side by side."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

from tellspoon.config import Settings

# All devices of an end-to-end run share one client address.
CLIENT_RATE_LIMIT = "10000/minute"


class Environment(BaseSettings):
    """Read from the environment variables of the same names in upper case."""

    database_url: str = "postgresql://localhost/tellspoon_dev"
    redis_url: str = "redis://localhost"
    api_port: int = 8000
    smtp_port: int = 8025

    @property
    def stack_name(self) -> str:
        return str(make_url(self.database_url).database)

    @property
    def instance_directory(self) -> Path:
        return Path(__file__).parents[1] / "instance" / self.stack_name


def build_settings(environment: Environment) -> Settings:
    return Settings(
        secret_key=SecretStr("a-secret-for-local-development-only"),
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        redis_key_prefix=environment.stack_name,
        photo_directory=environment.instance_directory / "photos",
        sign_in_client_rate_limit=CLIENT_RATE_LIMIT,
        join_client_rate_limit=CLIENT_RATE_LIMIT,
        smtp_host="127.0.0.1",
        smtp_port=environment.smtp_port,
        smtp_security="none",
        smtp_username=None,
        mail_sender="Tellspoon <hello@example.com>",
    )
