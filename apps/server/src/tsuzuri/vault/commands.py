import sys

import typer
from cryptography.fernet import Fernet

from tsuzuri.adapters import Adapters
from tsuzuri.context import create_context
from tsuzuri.database.command_session import exit_on_database_error
from tsuzuri.settings import load_settings
from tsuzuri.vault.rotation import rotate_vault

app = typer.Typer(no_args_is_help=True, help="Manage the keys of the credential vault.")


@app.command("generate-key")
def print_new_key() -> None:
    """Print a new key for VAULT_KEYS."""
    typer.echo(Fernet.generate_key().decode())


@app.command("rotate")
def run_rotation() -> None:
    """Re-encrypt every entry with the first key in VAULT_KEYS."""
    with exit_on_database_error():
        result = rotate_vault(create_context(load_settings(), Adapters()))
    typer.echo(f"Re-encrypted entries: {result.rotated_count}")
    if result.unreadable_count:
        sys.exit(f"Entries that no key in VAULT_KEYS decrypts: {result.unreadable_count}")
