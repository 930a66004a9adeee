from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.errors import NotFoundError
from tsuzuri.database.ownership import get_owned
from tsuzuri.groups.models import Group, GroupMember
from tsuzuri.groups.queries import get_unlocked_group, list_ordered_groups
from tsuzuri.groups.schemas import GroupCreate, GroupUpdate
from tsuzuri.plans.limits import enforce_group_limit
from tsuzuri.users.models import User


def replace_members(session: Session, group: Group, *, account_ids: set[str]) -> None:
    owned_ids = session.scalars(select(Account.id).where(Account.user_id == group.user_id))
    if unknown_ids := account_ids.difference(owned_ids):
        raise NotFoundError(f"Account {min(unknown_ids)} does not exist")
    session.execute(delete(GroupMember).where(GroupMember.group_id == group.id))
    session.add_all(
        GroupMember(group_id=group.id, account_id=account_id) for account_id in account_ids
    )


def create_group(session: Session, user: User, body: GroupCreate) -> Group:
    enforce_group_limit(user, index=len(list_ordered_groups(session, user)))
    group = Group(user_id=user.id, name=body.name)
    session.add(group)
    session.flush()
    replace_members(session, group, account_ids=set(body.account_ids))
    return group


def update_group(session: Session, user: User, *, group_id: str, update: GroupUpdate) -> Group:
    group = get_unlocked_group(session, user, group_id=group_id)
    if update.name is not None:
        group.name = update.name
    if update.account_ids is not None:
        replace_members(session, group, account_ids=set(update.account_ids))
    return group


def delete_group(session: Session, user: User, *, group_id: str) -> None:
    session.delete(get_owned(session, Group, user_id=user.id, row_id=group_id))
