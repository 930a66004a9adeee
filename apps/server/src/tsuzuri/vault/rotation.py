from dataclasses import dataclass

from cryptography.fernet import InvalidToken
from sqlalchemy import select

from tsuzuri.context import AppContext
from tsuzuri.vault.models import VaultEntry
from tsuzuri.vault.service import create_cipher

BATCH_SIZE = 500


@dataclass
class RotationResult:
    rotated_count: int = 0
    unreadable_count: int = 0


def rotate_vault(context: AppContext) -> RotationResult:
    """Re-encrypt every entry with the first key. Each batch commits, so a rerun is safe."""
    cipher = create_cipher(context.settings)
    result = RotationResult()
    query = select(VaultEntry).order_by(VaultEntry.id).limit(BATCH_SIZE).with_for_update()
    last_id = ""
    with context.session_factory() as session:
        while entries := session.scalars(query.where(VaultEntry.id > last_id)).all():
            for entry in entries:
                try:
                    entry.ciphertext = cipher.rotate(entry.ciphertext)
                    result.rotated_count += 1
                except InvalidToken:
                    result.unreadable_count += 1
            last_id = entries[-1].id
            session.commit()
    return result
