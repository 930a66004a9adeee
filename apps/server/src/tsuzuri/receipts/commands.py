from pathlib import Path
from typing import Annotated

import typer

from tsuzuri.api.errors import ApiError
from tsuzuri.receipts.images import MAX_IMAGE_BYTES, open_image
from tsuzuri.receipts.schemas import ReceiptFields

app = typer.Typer(no_args_is_help=True, help="Inspect the receipt reader.")


@app.command("read")
def read_receipt_files(paths: Annotated[list[Path], typer.Argument(metavar="FILE...")]) -> None:
    """Print the fields of each FILE as one line of JSON. A refused file has null fields."""
    # `tsuzuri --help` imports this module and should not wait for OpenCV and ONNX Runtime.
    from tsuzuri.receipts.parser import Receipt
    from tsuzuri.receipts.reader import read_receipt

    has_errors = False
    for path in paths:
        try:
            with path.open("rb") as file:
                receipt = read_receipt(open_image(file.read(MAX_IMAGE_BYTES + 1)))
        except (ApiError, OSError) as error:
            typer.echo(f"{path}: {error}", err=True)
            receipt, has_errors = Receipt(), True
        typer.echo(ReceiptFields.model_validate(receipt).model_dump_json(by_alias=True))
    if has_errors:
        raise typer.Exit(1)
