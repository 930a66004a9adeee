import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from tsuzuri.app import create_api
from tsuzuri.logs.configuration import configure_logging
from tsuzuri.production import run_jobs
from tsuzuri.settings import load_settings

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
    trusted_proxies: Annotated[
        str,
        typer.Option(
            envvar="TRUSTED_PROXIES",
            help="Comma-separated addresses or networks whose X-Forwarded-* headers are used.",
        ),
    ] = "127.0.0.1,::1",
) -> None:
    """Run the API."""
    configure_logging(load_settings().log_level)
    uvicorn.run(
        "tsuzuri.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        forwarded_allow_ips=trusted_proxies,
        server_header=False,
        # `configure_logging` and `RequestLoggingMiddleware` replace both.
        log_config=None,
        access_log=False,
    )


@app.command("worker")
def run_worker() -> None:
    """Run the periodic jobs."""
    settings = load_settings()
    configure_logging(settings.log_level)
    run_jobs(settings)


@app.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
