import json
from pathlib import Path
from typing import Annotated

import typer

from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.clock import get_today
from tsuzuri.statements.errors import StatementError
from tsuzuri.statements.reader import parse_statement
from tsuzuri.statements.statement import StatementRow, UnreadableCause
from tsuzuri.statements.table import MAX_FILE_BYTES

CAUSE_MESSAGES = {
    UnreadableCause.DATE: "the date is missing or invalid",
    UnreadableCause.AMOUNT: "the amount is missing or is not whole yen",
    UnreadableCause.DIRECTION: "nothing shows whether the amount is an inflow or an outflow",
    UnreadableCause.COLUMN_COUNT: "the cells do not fit the columns; check commas and quotes",
}

app = typer.Typer(no_args_is_help=True, help="Inspect statement files without a database.")


def format_row(row: StatementRow) -> str:
    fields = {"date": row.date.isoformat(), "amountJpy": row.amount_jpy, "payee": row.payee}
    return json.dumps(fields, ensure_ascii=False)


@app.command("parse")
def print_rows(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    year: Annotated[
        int | None,
        typer.Option(
            min=MIN_DATE.year,
            max=MAX_DATE.year,
            help="The year of the newest row, for dates that have none.",
        ),
    ] = None,
) -> None:
    """Print one JSON object a row. Exit with 1 if FILE or any of its lines is unreadable."""
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    try:
        statement = parse_statement(content, today=get_today(), latest_year=year)
    except StatementError as error:
        typer.echo(str(error), err=True)
        raise typer.Exit(1) from error
    # JSON is UTF-8 whatever the locale.
    typer.echo("".join(f"{format_row(row)}\n" for row in statement.rows).encode(), nl=False)
    for row in statement.unreadable_rows:
        typer.echo(f"Line {row.line_number}: {CAUSE_MESSAGES[row.cause]}", err=True)
    if statement.unreadable_rows:
        raise typer.Exit(1)
