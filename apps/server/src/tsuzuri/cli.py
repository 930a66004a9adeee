from importlib import import_module
from typing import Any

import typer
from typer.core import TyperGroup
from typer.main import get_group

# Each module has a Typer `app` that defines the command of this name.
COMMAND_MODULES = {
    "serve": "tsuzuri.commands",
    "worker": "tsuzuri.commands",
    "openapi": "tsuzuri.commands",
    "migrate": "tsuzuri.database.commands",
    "backup": "tsuzuri.backups.commands",
    "restore": "tsuzuri.backups.commands",
}
# Each module has a Typer `app` whose commands go under this name.
GROUP_MODULES = {
    "offers": "tsuzuri.offers.commands",
    "payees": "tsuzuri.payees.commands",
    "receipts": "tsuzuri.receipts.commands",
    "staff": "tsuzuri.back_office.commands",
    "statements": "tsuzuri.statements.commands",
    "vault": "tsuzuri.vault.commands",
}


class LazyGroup(TyperGroup):
    """Imports only the requested command, so that a diagnostic does not load the whole API."""

    def list_commands(self, ctx: Any) -> list[str]:
        return [*COMMAND_MODULES, *GROUP_MODULES]

    def get_command(self, ctx: Any, cmd_name: str) -> Any:
        if cmd_name in COMMAND_MODULES:
            return get_group(import_module(COMMAND_MODULES[cmd_name]).app).commands[cmd_name]
        if cmd_name in GROUP_MODULES:
            group = get_group(import_module(GROUP_MODULES[cmd_name]).app)
            group.name = cmd_name
            return group
        return None


# Local variables in a traceback can hold secrets.
app = typer.Typer(cls=LazyGroup, no_args_is_help=True, pretty_exceptions_show_locals=False)


@app.callback()
def describe_program() -> None:
    """The Tsuzuri server. Its settings are environment variables."""
