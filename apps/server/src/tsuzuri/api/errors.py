from typing import ClassVar

from tsuzuri.api.schema import ApiModel

ErrorDetails = dict[str, str | int]


class ErrorResponse(ApiModel):
    """The app translates `code` and interpolates `details`; `message` is for developers."""

    code: str
    message: str
    details: ErrorDetails = {}


class ApiError(Exception):
    """Base of every error response. A subclass sets the HTTP status and the stable code."""

    status_code: ClassVar[int] = 422
    code: ClassVar[str] = "invalid_request"

    def __init__(self, message: str, **details: str | int) -> None:
        super().__init__(message)
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
