import json

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tsuzuri.settings import Settings, parse_vault_keys
from tsuzuri.vault.credentials import Credentials
from tsuzuri.vault.models import VaultEntry


def create_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in parse_vault_keys(settings.vault_keys)])


def store_credentials(
    session: Session, settings: Settings, *, user_id: str, credentials: Credentials
) -> str:
    """Encrypt `credentials` and return their opaque `credential_ref`."""
    values = [credentials.login_id.get_secret_value(), credentials.password.get_secret_value()]
    ciphertext = create_cipher(settings).encrypt(json.dumps(values).encode())
    entry = VaultEntry(user_id=user_id, ciphertext=ciphertext)
    session.add(entry)
    session.flush()
    return entry.id


def load_credentials(session: Session, settings: Settings, *, credential_ref: str) -> Credentials:
    entry = session.get_one(VaultEntry, credential_ref)
    login_id, password = json.loads(create_cipher(settings).decrypt(entry.ciphertext))
    return Credentials(login_id=login_id, password=password)


def delete_credentials(session: Session, *, credential_ref: str) -> None:
    session.execute(delete(VaultEntry).where(VaultEntry.id == credential_ref))


def delete_user_credentials(session: Session, *, user_id: str) -> None:
    session.execute(delete(VaultEntry).where(VaultEntry.user_id == user_id))
