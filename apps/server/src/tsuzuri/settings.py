import sys
from collections.abc import Callable
from enum import StrEnum
from typing import Any, Literal, TypeVar

from pydantic import Field, ImportString, NameEmail, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from tsuzuri.secret_strength import is_strong_fernet_key, is_strong_secret

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def parse_vault_keys(vault_keys: SecretStr) -> list[str]:
    """Return the keys in URL-safe base64, which Fernet requires and `openssl rand` does not use."""
    url_safe_keys = vault_keys.get_secret_value().replace("+", "-").replace("/", "_")
    return [key.strip() for key in url_safe_keys.split(",")]


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class DatabaseSettings(BaseSettings):
    """The only setting that `tsuzuri migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: SecretStr) -> SecretStr:
        message = "must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE"
        try:
            url = make_url(value.get_secret_value())
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.get_backend_name() != "mysql" or not url.database:
            raise ValueError(message)
        return value


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of the same name."""

    jwt_secret: SecretStr
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    vault_keys: SecretStr
    connector_timeout_seconds: float = Field(default=60, gt=0)
    partner_institution_id: str
    # Marks the staff session cookie Secure.
    back_office_https_only: bool = True
    # Sign-up, login and password reset requests that one IP address may make per hour.
    auth_requests_per_ip_per_hour: int = Field(default=100, ge=1)
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    # An address, or `Name <address>`.
    mail_from: NameEmail
    # `module:function`. The function takes no arguments and returns `Adapters`.
    adapters_factory: ImportString[Callable[[], Any]] | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class ProductionSettings(Settings):
    """The settings of the `tsuzuri` command. Weak secrets are refused."""

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, value: SecretStr) -> SecretStr:
        if not is_strong_secret(value.get_secret_value()):
            raise ValueError("is weak (generate one with `openssl rand -hex 32`)")
        return value

    @field_validator("vault_keys")
    @classmethod
    def validate_vault_keys(cls, value: SecretStr) -> SecretStr:
        if not all(is_strong_fernet_key(key) for key in parse_vault_keys(value)):
            raise ValueError(
                "has a weak or malformed key (generate one with `openssl rand -base64 32`)"
            )
        return value


def load_settings() -> Settings:
    return read_environment(ProductionSettings)


def load_database_url() -> str:
    return read_environment(DatabaseSettings).database_url.get_secret_value()


def read_environment(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line that names each invalid variable and none of the secret values."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = "; ".join(format_setting_error(details) for details in error.errors())
        sys.exit(f"Invalid configuration: {messages}")


def format_setting_error(details: ErrorDetails) -> str:
    variable = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{variable} is not set"
    return f"{variable}: {details['msg'].removeprefix('Value error, ')}"
