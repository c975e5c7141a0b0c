"""Configuration, read from environment variables."""

from typing import Annotated

from limits import parse
from pydantic import AfterValidator, BaseModel, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

from naklen.core.errors import ConfigurationError


def validate_rate(rate: str) -> str:
    parse(rate)
    return rate


def validate_session_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < 32:
        raise ValueError("must be a random value of 32 or more characters")
    return secret


class OpenfootballSource(BaseModel):
    url: HttpUrl
    competition: str
    season: str
    time_zone: str


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^(rediss?|unix)://")
    # Only the API signs sessions, so the CLI and the worker start without it.
    session_secret: Annotated[SecretStr, AfterValidator(validate_session_secret)] | None = None
    # Prefix of every Redis key and channel; pub/sub ignores the Redis database number.
    deployment_name: str = "naklen"
    operator_token: SecretStr | None = None
    # Per client address. Mobile carriers put many subscribers behind one address.
    request_rate_limit: Annotated[str, AfterValidator(validate_rate)] = "6000/minute"
    cache_miss_rate_limit: Annotated[str, AfterValidator(validate_rate)] = "1200/minute"

    feed_urls: list[HttpUrl] = []
    feed_interval_seconds: float = Field(default=5, gt=0)
    openfootball_sources: list[OpenfootballSource] = []
    xmltv_urls: list[HttpUrl] = []

    smtp_url: SecretStr | None = None
    mail_sender: str | None = None
    operator_email: str | None = None

    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    apple_client_ids: list[str] = []
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    google_client_ids: list[str] = []

    push_gateway_url: HttpUrl | None = None
    ios_bundle_id: str = "com.naklen.app"


def load_settings() -> Settings:
    """Read the environment. An error names each invalid variable, never its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{'.'.join(map(str, item['loc'])).upper()}: "
            + item["msg"].removeprefix("Value error, ")
            for item in error.errors()
        )
        raise ConfigurationError("; ".join(problems)) from error
    except SettingsError as error:
        raise ConfigurationError(f"{error}: a list must be written as JSON") from error
