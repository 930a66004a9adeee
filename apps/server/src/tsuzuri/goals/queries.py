from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.goals.models import GoalContribution, SavingsGoal
from tsuzuri.goals.schemas import SavingsGoalResponse
from tsuzuri.users.models import User


def list_savings_goals(session: Session, user: User) -> list[SavingsGoalResponse]:
    query = (
        select(SavingsGoal, func.coalesce(func.sum(GoalContribution.amount_jpy), 0))
        .outerjoin(GoalContribution)
        .where(SavingsGoal.user_id == user.id)
        .group_by(SavingsGoal.id)
        .order_by(SavingsGoal.created_at)
    )
    return [
        SavingsGoalResponse.model_validate(goal).model_copy(update={"contributed_jpy": int(amount)})
        for goal, amount in session.execute(query)
    ]
