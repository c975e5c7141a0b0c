"""Configuration, read from environment variables."""

from typing import Annotated

from pydantic import BaseModel, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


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
    session_secret: Annotated[SecretStr, Field(min_length=32)] | None = None
    # Prefix of every Redis key and channel; pub/sub ignores the Redis database number.
    deployment_name: str = "naklen"
    operator_token: SecretStr | None = None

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
