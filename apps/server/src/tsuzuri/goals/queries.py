from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.goals.models import SavingsGoal
from tsuzuri.goals.schemas import SavingsGoalResponse
from tsuzuri.users.models import User


def list_savings_goals(session: Session, user: User) -> list[SavingsGoalResponse]:
    query = (
        select(SavingsGoal).where(SavingsGoal.user_id == user.id).order_by(SavingsGoal.created_at)
    )
    return [SavingsGoalResponse.model_validate(row) for row in session.scalars(query)]
