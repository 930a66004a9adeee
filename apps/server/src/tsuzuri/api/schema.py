import datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_MANUAL_AMOUNT_JPY = 99_999_999
MAX_BALANCE_JPY = 999_999_999_999
MIN_DATE = datetime.date(1990, 1, 1)
MAX_DATE = datetime.date(2099, 12, 31)

Uuid = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
CategoryId = Annotated[str, StringConstraints(pattern=r"^[0-9a-z_.-]{1,36}$")]
CalendarDate = Annotated[datetime.date, Field(ge=MIN_DATE, le=MAX_DATE)]
Month = Annotated[str, StringConstraints(pattern=r"^(199|20[0-9])[0-9]-(0[1-9]|1[0-2])$")]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30)]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # Any constraint makes pydantic refuse lone surrogates, which UTF-8 cannot encode.
        str_min_length=0,
        json_schema_serialization_defaults_required=True,
    )
