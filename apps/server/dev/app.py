from fastapi import FastAPI

from dev.adapters import create_stand_in_adapters
from dev.routes import billing, connections, notifications
from tsuzuri.app import create_app
from tsuzuri.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    """Return the real app with the stand-ins handed in and the dev panel's routes added."""
    app = create_app(settings, create_stand_in_adapters())
    for router in (billing.router, connections.router, notifications.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
