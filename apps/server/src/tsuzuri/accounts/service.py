from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.api.errors import ApiError
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.institutions.institution import Institution
from tsuzuri.users.models import User

# Every account is sent in each sync snapshot, so their number is bounded on every plan.
MAX_MANUAL_ACCOUNT_COUNT = 200


class TooManyAccountsError(ApiError):
    code = "too_many_accounts"


class AccountLinkedError(ApiError):
    status_code = 409
    code = "account_linked"


class WalletRequiredError(ApiError):
    status_code = 409
    code = "wallet_required"


def refuse_linked_account(account: Account) -> None:
    if account.connection_id is not None:
        raise AccountLinkedError(f"Account {account.id} is managed by its connection")


def refuse_wallet(account: Account) -> None:
    if account.is_wallet:
        raise WalletRequiredError(f"Account {account.id} is the wallet")


def create_manual_account(
    session: Session,
    user: User,
    *,
    name: str,
    type: AccountType,
    institution: Institution | None = None,
) -> Account:
    """Add an account without a known balance, so that a statement of any date can supply one."""
    count_query = select(func.count(Account.id)).filter_by(user_id=user.id, connection_id=None)
    if session.execute(count_query).scalar_one() >= MAX_MANUAL_ACCOUNT_COUNT:
        raise TooManyAccountsError(
            f"A user can have {MAX_MANUAL_ACCOUNT_COUNT} manual accounts",
            max=MAX_MANUAL_ACCOUNT_COUNT,
        )
    account = Account(
        user_id=user.id,
        name=name,
        type=type,
        institution_id=institution.id if institution else None,
        institution_name=institution.name if institution else None,
        balance_date=MIN_DATE,
    )
    session.add(account)
    session.flush()
    return account


def record_dated_balance(account: Account, *, balance_jpy: int, balance_date: date) -> None:
    """Store the balance at the end of `balance_date`, unless a newer one is known."""
    if balance_date >= max(account.balance_date, account.reconciled_date or MIN_DATE):
        account.dated_balance_jpy = balance_jpy
        account.balance_date = balance_date
