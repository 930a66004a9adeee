from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.budgets.models import Budget
from tsuzuri.budgets.schemas import BudgetResponse
from tsuzuri.users.models import User


def list_budgets(session: Session, user: User) -> list[BudgetResponse]:
    query = select(Budget).where(Budget.user_id == user.id).order_by(Budget.month)
    return [BudgetResponse.model_validate(row) for row in session.scalars(query)]
