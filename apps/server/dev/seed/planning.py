from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.budgets.schemas import BudgetLimit
from tsuzuri.budgets.service import set_limits
from tsuzuri.clock import get_today
from tsuzuri.goals.schemas import ContributionCreate, SavingsGoalInput
from tsuzuri.goals.service import create_contribution, create_goal
from tsuzuri.groups.schemas import GroupCreate
from tsuzuri.groups.service import create_group
from tsuzuri.users.models import User

LIMITS_JPY = {
    "housing": 82_000,
    "food": 70_000,
    "utilities": 20_000,
    "entertainment": 10_000,
    "daily_goods": 14_000,
    "communication": 12_000,
    "health": 12_000,
    "education": 15_000,
    "clothing_beauty": 10_000,
    "insurance": 9_000,
    "transport": 8_000,
    "social": 8_000,
}
# Each goal with the number of monthly contributions made so far.
GOALS = [
    (SavingsGoalInput(name="沖縄旅行", target_jpy=300_000, monthly_jpy=20_000), 9),
    (SavingsGoalInput(name="もしもの備え", target_jpy=1_000_000, monthly_jpy=30_000), 14),
]


def seed_budgets(session: Session, user: User) -> None:
    limits = [
        BudgetLimit(category_id=category_id, limit_jpy=limit_jpy)
        for category_id, limit_jpy in LIMITS_JPY.items()
    ]
    start_date = get_today() - relativedelta(months=6)
    set_limits(session, user, month=f"{start_date:%Y-%m}", limits=limits)


def seed_goals(session: Session, user: User) -> None:
    for goal_input, contribution_count in GOALS:
        goal = create_goal(session, user, goal_input)
        for months_ago in range(1, contribution_count + 1):
            contribution = ContributionCreate(
                date=get_today() - relativedelta(months=months_ago, day=25),
                amount_jpy=goal.monthly_jpy,
            )
            create_contribution(session, user, goal_id=goal.id, values=contribution)


def seed_group(session: Session, user: User) -> None:
    query = select(Account.id).where(
        Account.user_id == user.id,
        Account.type != AccountType.SECURITIES,
        Account.name != "定期預金",
    )
    create_group(
        session, user, GroupCreate(name="生活費", account_ids=list(session.scalars(query)))
    )
