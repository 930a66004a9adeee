from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Month
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.budgets.schemas import BudgetSuggestion, BudgetUpdate
from tsuzuri.budgets.service import set_limits
from tsuzuri.budgets.suggestions import list_suggestions

router = APIRouter(tags=["budgets"])


@router.get("/budget-suggestions")
def list_budget_suggestions(user: CurrentUser, session: DatabaseSession) -> list[BudgetSuggestion]:
    return list_suggestions(session, user)


@router.put("/budgets/{month}", status_code=204)
def set_budget_limits(
    month: Month, body: BudgetUpdate, user: LockedUser, session: DatabaseSession
) -> None:
    set_limits(session, user, month=month, limits=body.limits)
