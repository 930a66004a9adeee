import csv
from typing import Annotated

import typer

from tsuzuri.database.command_session import begin_command_session
from tsuzuri.offers.feed import build_partner_feed
from tsuzuri.production import create_adapters
from tsuzuri.settings import load_settings

app = typer.Typer(no_args_is_help=True, help="Exchange data with the partner bank.")


@app.command("export-feed")
def export_partner_feed(
    output_file: Annotated[typer.FileTextWrite, typer.Argument(help="A path, or - for stdout.")],
) -> None:
    """Write the pseudonymous id and coarse tags of each consenting user as CSV."""
    adapters = create_adapters(load_settings())
    with begin_command_session() as session:
        feed = build_partner_feed(session, adapters)
    writer = csv.writer(output_file, lineterminator="\n")
    writer.writerow(["pseudonymous_id", "tags"])
    writer.writerows((pseudonym, " ".join(tags)) for pseudonym, tags in feed)
    typer.echo(f"Exported {len(feed)} users", err=True)
