import os

from tsuzuri.settings import Settings

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/tsuzuri_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_dev_settings(*, database_url: str, smtp_port: int) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "jwt_secret": "development-only-jwt-secret-5f0c1d7e9b3a",
            "vault_keys": "ZGV2ZWxvcG1lbnQtb25seS12YXVsdC1rZXktMDAwMDE=",
            "partner_institution_id": "komorebi-bank",
            "back_office_https_only": False,
            "auth_requests_per_ip_per_hour": 100_000,
            "smtp_host": "127.0.0.1",
            "smtp_port": smtp_port,
            "smtp_security": "none",
            "mail_from": "Tsuzuri <no-reply@example.com>",
        }
    )
