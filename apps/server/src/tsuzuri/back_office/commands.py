from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from tsuzuri.auth.schemas import Email
from tsuzuri.back_office.staff import create_staff_member, find_staff_member
from tsuzuri.database.command_session import begin_command_session

MIN_PASSWORD_LENGTH = 12

app = typer.Typer(no_args_is_help=True, help="Manage back-office logins.")


def parse_email(text: str) -> str:
    try:
        return TypeAdapter(Email).validate_python(text)
    except ValidationError as error:
        raise typer.BadParameter(f"{text} is not an e-mail address") from error


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]


@app.command("create")
def create_staff_login(email: EmailArgument) -> None:
    """Create the login EMAIL. The password is read from a prompt, never from an argument."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise typer.BadParameter(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    with begin_command_session() as session:
        if find_staff_member(session, email=email):
            raise typer.BadParameter(f"{email} already exists")
        create_staff_member(session, email=email, password=password)
    typer.echo(f"Created {email}")


@app.command("delete")
def delete_staff_login(email: EmailArgument) -> None:
    """Delete the login EMAIL, which also ends its sessions."""
    with begin_command_session() as session:
        staff_member = find_staff_member(session, email=email)
        if staff_member is None:
            raise typer.BadParameter(f"{email} does not exist")
        session.delete(staff_member)
    typer.echo(f"Deleted {email}")
