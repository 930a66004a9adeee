from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.clock import get_today
from tsuzuri.users.models import Language, User

WALLET_NAMES = {Language.JA: "財布", Language.EN: "Wallet"}


def create_wallet(session: Session, user: User) -> None:
    """Add the cash wallet, which holds ¥0 at the start of the sign-up day."""
    session.add(
        Account(
            user_id=user.id,
            name=WALLET_NAMES[user.language],
            type=AccountType.CASH,
            is_wallet=True,
            balance_date=get_today() - timedelta(days=1),
        )
    )


def translate_wallet_name(session: Session, user: User) -> None:
    """Give the wallet its name in the user's language, unless the user has renamed it."""
    session.execute(
        update(Account)
        .where(Account.user_id == user.id, Account.is_wallet)
        .where(Account.name.in_(WALLET_NAMES.values()))
        .values(name=WALLET_NAMES[user.language])
    )
