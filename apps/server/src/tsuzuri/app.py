import gc
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from tsuzuri.adapters import Adapters
from tsuzuri.api.body_limit import limit_body_size
from tsuzuri.api.cache_control import NoStoreMiddleware
from tsuzuri.api.error_handlers import register_error_handlers
from tsuzuri.api.errors import ErrorResponse
from tsuzuri.back_office.site import mount_back_office
from tsuzuri.context import create_context
from tsuzuri.database.engine import MAX_REQUEST_SESSIONS
from tsuzuri.logs.request_logging import RequestLoggingMiddleware
from tsuzuri.routers import ROUTERS
from tsuzuri.settings import Settings

# Imports and first syncs allocate tens of thousands of rows. At Python's default threshold, the
# garbage collector rescans them repeatedly.
GC_ALLOCATION_THRESHOLD = 50_000


def create_api() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Tsuzuri API",
        version=version("tsuzuri"),
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = create_api()
    app.state.context = create_context(settings, adapters)
    app.state.session_slots = anyio.Semaphore(MAX_REQUEST_SESSIONS)
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    limit_body_size(app)
    mount_back_office(app, app.state.context)
    # Added last, so that it wraps the other middleware and logs their error responses.
    app.add_middleware(RequestLoggingMiddleware)
    return app
