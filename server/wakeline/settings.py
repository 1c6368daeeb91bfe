"""Configuration. Each field is read from the environment variable of the same name."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from wakeline.imports.jobs import ImportJob
from wakeline.schemas import EmailAddress

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace", "secret")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    """Settings of every process."""

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=12, ge=1)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "wakeline:"

    port_index_source: str | None = Field(default=None, repr=False)
    periodic_imports: list[ImportJob] = Field(default=[], repr=False)
    webcams_allow_http: bool = False
    weather_forecast_url: str | None = None
    weather_marine_url: str | None = None
    weather_api_key: SecretStr | None = None

    photo_directory: Path | None = None
    photo_quota_bytes: int = Field(default=2 * 1024**3, ge=0)

    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp"])] | None = Field(
        default=None, repr=False
    )
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    quote_sender_email: EmailAddress | None = None
    quote_partner_email: EmailAddress | None = None
    quote_retry_seconds: float = Field(default=60, ge=0)


class ApiSettings(EnvironmentSettings):
    """Settings of the API process only, so that no other process holds the signing key."""

    jwt_secret: SecretStr
    account_requests_per_minute: int = Field(default=1200, ge=1)

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret


class FeedSettings(EnvironmentSettings):
    """Settings of the ingest process when it follows a live feed."""

    ais_feed_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["tcp"], host_required=True)]
    ais_silence_timeout_seconds: float = Field(default=60, gt=0)

    @field_validator("ais_feed_url")
    @classmethod
    def require_port(cls, url: AnyUrl) -> AnyUrl:
        if not url.port:
            raise ValueError("must be tcp://HOST:PORT")
        return url

    @property
    def feed_address(self) -> tuple[str, int]:
        return str(self.ais_feed_url.host).strip("[]"), self.ais_feed_url.port or 0


@cache
def get_settings() -> Settings:
    return Settings()
