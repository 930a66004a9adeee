import csv
import io
import sys

import typer

from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.movement import Movement

app = typer.Typer(no_args_is_help=True)

TRANSFER_MOVEMENTS = {
    Movement.CARD_SETTLEMENT,
    Movement.TOP_UP,
    Movement.SWEEP,
    Movement.OWN_ACCOUNT,
}


def get_label(payee: str, *, is_inflow: bool) -> str:
    match = match_payee(payee, is_inflow=is_inflow)
    is_cash_deposit = is_inflow and match.movement == Movement.ATM
    if match.movement in TRANSFER_MOVEMENTS or is_cash_deposit:
        return "transfer"
    return match.category_id.partition(".")[0]


def read_payees(data: bytes) -> list[tuple[str, bool]]:
    """Return (payee, is_inflow) for each row of the UTF-8 CSV `data`."""
    reader = csv.DictReader(io.StringIO(data.decode("utf-8-sig"), newline=""), restval="")
    if not {"payee", "direction"} <= set(reader.fieldnames or ()):
        raise ValueError("The header must name the columns payee and direction")
    payees = []
    for row in reader:
        direction = row["direction"].strip()
        if direction not in {"in", "out"}:
            raise ValueError(f"Line {reader.line_num}: direction is {direction!r}, not in or out")
        payees.append((row["payee"], direction == "in"))
    return payees


@app.command("categorize")
def categorize_payees() -> None:
    """Read a `payee,direction` CSV on standard input and print one top-level category a row."""
    try:
        payees = read_payees(sys.stdin.buffer.read())
    except (ValueError, csv.Error) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    for payee, is_inflow in payees:
        typer.echo(get_label(payee, is_inflow=is_inflow))
