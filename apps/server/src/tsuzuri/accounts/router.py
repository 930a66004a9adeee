from typing import Annotated

from fastapi import APIRouter, Depends

from tsuzuri.accounts import service
from tsuzuri.accounts.deletion import delete_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.accounts.reconciliation import reconcile_balance, record_reconciliation
from tsuzuri.accounts.schemas import AccountCreate, AccountResponse, AccountUpdate, BalanceUpdate
from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.schema import MAX_DATE, Uuid
from tsuzuri.auth.dependencies import LockedUser
from tsuzuri.balances.service import add_unknown_balance
from tsuzuri.clock import get_today
from tsuzuri.database.ownership import get_owned
from tsuzuri.institutions.directory import get_institution
from tsuzuri.transactions.recalculation import recalculate_ledger, recalculate_transfers

router = APIRouter(prefix="/accounts", tags=["accounts"])


def get_own_account(account_id: Uuid, user: LockedUser, session: DatabaseSession) -> Account:
    return get_owned(session, Account, user_id=user.id, row_id=account_id)


OwnAccount = Annotated[Account, Depends(get_own_account)]


@router.post("", status_code=201)
def create_account(
    body: AccountCreate, user: LockedUser, session: DatabaseSession, context: Context
) -> AccountResponse:
    institution = (
        get_institution(context.adapters, institution_id=body.institution_id)
        if body.institution_id
        else None
    )
    account = service.create_manual_account(
        session, user, name=body.name, type=body.type, institution=institution
    )
    start_date = get_today()
    if body.balance_jpy is None:
        add_unknown_balance(session, account)
    else:
        today = body.date or get_today()
        record_reconciliation(account, balance_jpy=body.balance_jpy, today=today)
        start_date = min(start_date, today)
    # An account without rows can be the other side only of rows dated from its creation on.
    recalculate_ledger(session, user, start_date=start_date, end_date=MAX_DATE)
    return AccountResponse.model_validate(account)


@router.patch("/{account_id}", status_code=204)
def rename_account(
    body: AccountUpdate, account: OwnAccount, user: LockedUser, session: DatabaseSession
) -> None:
    account.name = body.name
    recalculate_transfers(session, user)


@router.put("/{account_id}/balance", status_code=204)
def set_account_balance(
    body: BalanceUpdate, account: OwnAccount, user: LockedUser, session: DatabaseSession
) -> None:
    service.refuse_linked_account(account)
    reconcile_balance(session, user, account, body)


@router.delete("/{account_id}", status_code=204)
def delete_account(account: OwnAccount, user: LockedUser, session: DatabaseSession) -> None:
    service.refuse_linked_account(account)
    service.refuse_wallet(account)
    delete_accounts(session, user, [account])
