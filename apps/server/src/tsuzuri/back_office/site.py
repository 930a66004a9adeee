from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware

from tsuzuri.back_office.authentication import BASE_PATH, StaffAuthentication
from tsuzuri.back_office.base_view import format_tokyo_time
from tsuzuri.back_office.protection import protect_request
from tsuzuri.back_office.views import OfferView, PlanGrantView, TicketView
from tsuzuri.context import AppContext


def mount_back_office(app: FastAPI, context: AppContext) -> None:
    """Mount the staff site on `app`."""
    site = Admin(
        app,
        # Given `context.session_factory`, SQLAdmin would turn its autoflush off for the API too.
        engine=context.engine,
        base_url=BASE_PATH,
        title="Tsuzuri back office",
        templates_dir=str(Path(__file__).parent / "templates"),
        middlewares=[Middleware(BaseHTTPMiddleware, dispatch=protect_request)],
        authentication_backend=StaffAuthentication(context),
    )
    site.admin.state.context = context
    site.templates.env.filters["tokyo_time"] = format_tokyo_time
    for view in (TicketView, OfferView, PlanGrantView):
        site.add_view(view)
