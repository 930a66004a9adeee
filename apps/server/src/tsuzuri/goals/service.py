from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.errors import ApiError, NotFoundError
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.database.ownership import get_owned
from tsuzuri.goals.models import GoalContribution, SavingsGoal
from tsuzuri.goals.schemas import ContributionCreate, SavingsGoalInput
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.users.models import User

MAX_GOAL_COUNT = 30


class TooManyGoalsError(ApiError):
    code = "too_many_goals"


def get_goal(session: Session, user: User, *, goal_id: str) -> SavingsGoal:
    return get_owned(session, SavingsGoal, user_id=user.id, row_id=goal_id)


def validate_account(session: Session, user: User, values: SavingsGoalInput) -> None:
    if values.account_id is not None:
        get_owned(session, Account, user_id=user.id, row_id=values.account_id)


def create_goal(session: Session, user: User, values: SavingsGoalInput) -> SavingsGoal:
    validate_account(session, user, values)
    count_query = select(func.count()).where(SavingsGoal.user_id == user.id)
    if session.execute(count_query).scalar_one() >= MAX_GOAL_COUNT:
        raise TooManyGoalsError(f"A user can have {MAX_GOAL_COUNT} goals", max=MAX_GOAL_COUNT)
    goal = SavingsGoal(user_id=user.id, **values.model_dump())
    session.add(goal)
    session.flush()
    return goal


def update_goal(session: Session, user: User, *, goal_id: str, values: SavingsGoalInput) -> None:
    goal = get_goal(session, user, goal_id=goal_id)
    validate_account(session, user, values)
    for field, value in values.model_dump().items():
        setattr(goal, field, value)


def list_contributions(session: Session, user: User, *, goal_id: str) -> Sequence[GoalContribution]:
    """Return the goal's contributions in the viewable period, newest first."""
    goal = get_goal(session, user, goal_id=goal_id)
    return session.scalars(
        select(GoalContribution)
        .where(GoalContribution.goal_id == goal.id)
        .where(GoalContribution.date >= (get_history_start_date(user) or MIN_DATE))
        .order_by(GoalContribution.date.desc(), GoalContribution.created_at.desc())
    ).all()


def create_contribution(
    session: Session, user: User, *, goal_id: str, values: ContributionCreate
) -> GoalContribution:
    goal = get_goal(session, user, goal_id=goal_id)
    contribution = GoalContribution(goal_id=goal.id, **values.model_dump())
    session.add(contribution)
    session.flush()
    return contribution


def delete_contribution(
    session: Session, user: User, *, goal_id: str, contribution_id: str
) -> None:
    goal = get_goal(session, user, goal_id=goal_id)
    contribution = session.scalar(
        select(GoalContribution).filter_by(goal_id=goal.id, id=contribution_id)
    )
    if contribution is None:
        raise NotFoundError(f"GoalContribution {contribution_id} does not exist")
    session.delete(contribution)
