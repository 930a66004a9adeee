from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictInt

from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY, ApiModel, CategoryId

MAX_LIMITS_PER_REQUEST = 200


class BudgetResponse(ApiModel):
    id: str
    category_id: str
    month: str
    limit_jpy: int


class BudgetLimit(ApiModel):
    category_id: CategoryId
    # Zero removes the limit.
    limit_jpy: Annotated[StrictInt, Field(ge=0, le=MAX_MANUAL_AMOUNT_JPY)]


class BudgetUpdate(ApiModel):
    """A category that is not listed keeps its limit."""

    limits: Annotated[list[BudgetLimit], Field(min_length=1, max_length=MAX_LIMITS_PER_REQUEST)]


class SuggestionSource(StrEnum):
    PEERS = "peers"
    NATIONAL = "national"
    OWN_HISTORY = "own_history"


class BudgetSuggestion(ApiModel):
    category_id: str
    suggested_jpy: int
    source: SuggestionSource
