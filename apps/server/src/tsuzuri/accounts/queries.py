from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.accounts.schemas import AccountResponse
from tsuzuri.groups.queries import get_group_ids_by_account
from tsuzuri.users.models import User


def list_accounts(session: Session, user: User) -> list[AccountResponse]:
    group_ids_by_account = get_group_ids_by_account(session, user)
    query = select(Account).where(Account.user_id == user.id).order_by(Account.created_at)
    return [
        AccountResponse.model_validate(account).model_copy(
            update={"group_ids": group_ids_by_account.get(account.id, [])}
        )
        for account in session.scalars(query)
    ]
