from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.groups.models import Group, GroupMember
from tsuzuri.groups.schemas import GroupResponse
from tsuzuri.plans.limits import FREE_GROUP_LIMIT
from tsuzuri.users.models import Plan, User


def list_groups(session: Session, user: User) -> list[GroupResponse]:
    query = select(Group).where(Group.user_id == user.id).order_by(Group.created_at)
    return [
        GroupResponse(
            id=group.id,
            name=group.name,
            is_locked=user.plan == Plan.FREE and index >= FREE_GROUP_LIMIT,
        )
        for index, group in enumerate(session.scalars(query))
    ]


def get_group_ids_by_account(session: Session, user: User) -> dict[str, list[str]]:
    group_ids_by_account = defaultdict(list)
    for member in session.scalars(select(GroupMember).join(Group).where(Group.user_id == user.id)):
        group_ids_by_account[member.account_id].append(member.group_id)
    return group_ids_by_account
