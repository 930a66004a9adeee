from collections.abc import Callable
from datetime import datetime
from typing import Any, TypeVar

from sqladmin import ModelView
from sqladmin.formatters import BASE_FORMATTERS
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException
from starlette.requests import Request

from tsuzuri.clock import TOKYO
from tsuzuri.context import AppContext

ResultT = TypeVar("ResultT")


def format_tokyo_time(value: datetime) -> str:
    return f"{value.astimezone(TOKYO):%Y-%m-%d %H:%M} JST"


async def run_in_transaction(request: Request, operation: Callable[[Session], ResultT]) -> ResultT:
    context: AppContext = request.app.state.context

    def run_operation() -> ResultT:
        with context.session_factory.begin() as session:
            return operation(session)

    return await run_in_threadpool(run_operation)


class StaffView(ModelView):
    # An export would put users' text into a spreadsheet.
    can_export = False
    can_view_details = False
    page_size = 50
    column_type_formatters = {**BASE_FORMATTERS, datetime: format_tokyo_time}

    async def get_object_for_details(self, request: Request) -> Any:
        """SQLAdmin calls this before every edit and delete."""
        # MySQL raises an error when an ASCII id column is compared with other characters.
        is_valid_id = request.path_params["pk"].isascii()
        row = await super().get_object_for_details(request) if is_valid_id else None
        if row is None:
            raise HTTPException(404)
        return row
