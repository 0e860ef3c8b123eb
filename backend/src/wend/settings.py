"""Production settings, read from environment variables."""

import sys
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, Field, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from wend.services.apple import AppleSettings
from wend.services.email import SmtpSettings
from wend.services.storage import S3Settings

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]


def _split_on_commas(value: str) -> list[str]:
    return value.replace(",", " ").split()


class DataSettings(BaseSettings):
    """Where the data is. Commands that need no secret read only these."""

    model_config = SettingsConfigDict(
        env_prefix="WEND_",
        env_nested_delimiter="__",
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    data_directory: Path = BACKEND_DIRECTORY / "var"
    database_url: SecretStr | None = Field(default=None, validation_alias="DATABASE_URL")

    @property
    def regions_directory(self) -> Path:
        return self.data_directory / "regions"

    @property
    def sqlite_url(self) -> str:
        return f"sqlite:///{self.data_directory.resolve() / 'wend.sqlite3'}"

    def get_database_url(self) -> str:
        if self.database_url is None:
            return self.sqlite_url
        # Many hosts give the `postgres` scheme, which SQLAlchemy does not accept.
        return self.database_url.get_secret_value().replace("postgres://", "postgresql://", 1)


class Settings(DataSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    redis_url: RedisDsn
    proxy_count: Annotated[int, Field(ge=0)] = 1
    smtp: SmtpSettings
    s3: S3Settings
    apple: AppleSettings | None = None
    google_client_ids: Annotated[list[str], NoDecode, BeforeValidator(_split_on_commas)] = Field(
        default_factory=list, validate_default=False
    )


def load_settings() -> Settings:
    """Return the settings, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"  WEND_{'__'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        sys.exit("\n".join(["Invalid configuration (see docs/operations.md):", *problems]))
