from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tsuzuri.api.errors import ApiError, ErrorResponse

logger = structlog.get_logger()


def create_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=str(error), details=error.details)
        return create_error_response(error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default body echoes the input, passwords included.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:])
        body = ErrorResponse(
            code=ApiError.code, message=f"{field}: {first_error['msg']}", details={"field": field}
        )
        return create_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        response = create_error_response(error.status_code, body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        body = ErrorResponse(code="service_unavailable", message="The database is unavailable")
        return create_error_response(503, body)
