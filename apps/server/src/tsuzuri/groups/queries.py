from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.database.ownership import get_owned
from tsuzuri.groups.models import Group, GroupMember
from tsuzuri.groups.schemas import GroupResponse
from tsuzuri.plans.limits import enforce_group_limit, is_group_locked
from tsuzuri.users.models import User


def list_ordered_groups(session: Session, user: User) -> list[Group]:
    query = select(Group).where(Group.user_id == user.id).order_by(Group.created_at, Group.id)
    return list(session.scalars(query))


def list_groups(session: Session, user: User) -> list[GroupResponse]:
    return [
        GroupResponse(id=group.id, name=group.name, is_locked=is_group_locked(user, index=index))
        for index, group in enumerate(list_ordered_groups(session, user))
    ]


def get_unlocked_group(session: Session, user: User, *, group_id: str) -> Group:
    group = get_owned(session, Group, user_id=user.id, row_id=group_id)
    enforce_group_limit(user, index=list_ordered_groups(session, user).index(group))
    return group


def list_group_account_ids(session: Session, user: User, *, group_id: str) -> list[str]:
    group = get_unlocked_group(session, user, group_id=group_id)
    return list(session.scalars(select(GroupMember.account_id).filter_by(group_id=group.id)))


def get_group_ids_by_account(session: Session, user: User) -> dict[str, list[str]]:
    group_ids_by_account = defaultdict(list)
    for member in session.scalars(select(GroupMember).join(Group).where(Group.user_id == user.id)):
        group_ids_by_account[member.account_id].append(member.group_id)
    return group_ids_by_account
