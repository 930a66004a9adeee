from enum import StrEnum

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class DatabaseSettings(BaseSettings):
    """The only setting that `tsuzuri migrate` needs."""

    database_url: SecretStr


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of the same name."""

    jwt_secret: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    vault_keys: SecretStr
    partner_institution_id: str
    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    # An address, or `Name <address>`.
    mail_from: str


def load_settings() -> Settings:
    return Settings()


def load_database_settings() -> DatabaseSettings:
    return DatabaseSettings()
