from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The only setting that `tsuzuri migrate` needs."""

    database_url: SecretStr


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of the same name."""

    jwt_secret: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    vault_keys: SecretStr
    partner_institution_id: str
