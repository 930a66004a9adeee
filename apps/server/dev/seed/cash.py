from collections.abc import Iterator
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.stand_ins.household import (
    ATM_WITHDRAWAL_DAY,
    ATM_WITHDRAWAL_JPY,
    get_statement_start_date,
)
from dev.stand_ins.household_spending import Purchase, RandomExpense, draw_purchases
from tsuzuri.accounts.models import Account
from tsuzuri.clock import get_today
from tsuzuri.merges.models import MergeDismissal
from tsuzuri.transactions.ingestion import IncomingRow, ingest_rows
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User

OPENING_BALANCE_JPY = 12_000
MIN_BALANCE_JPY = 5_000

CATEGORY_IDS_BY_EXPENSE = {
    RandomExpense("ランチ", None, 0.36, 0.05, range(580, 1_200, 10)): "food.dining",
    RandomExpense("八百屋", None, 0.06, 0.30, range(420, 1_500, 10)): "food.groceries",
    RandomExpense("パン屋", None, 0.05, 0.25, range(380, 980, 10)): "food.groceries",
    RandomExpense("ダイソー", None, 0.04, 0.12, range(220, 990, 110)): "daily_goods",
    RandomExpense("さくら内科", None, 0.03, 0.02, range(1_100, 2_900, 10)): "health.medical",
    RandomExpense("美容院", None, 0.00, 0.08, (4_400, 5_500)): "clothing_beauty.salon",
    RandomExpense("飲み会", None, 0.04, 0.02, range(3_000, 5_500, 500)): "social.parties",
}
CATEGORY_IDS_BY_PAYEE = {
    expense.payee: category_id for expense, category_id in CATEGORY_IDS_BY_EXPENSE.items()
}


def generate_cash_purchases(today: date) -> Iterator[tuple[date, Purchase]]:
    """Skip a purchase that the household's ATM withdrawals would not cover."""
    start_date = get_statement_start_date(today)
    balance_jpy = OPENING_BALANCE_JPY
    for day_offset in range((today - start_date).days):
        day = start_date + timedelta(days=day_offset)
        if day.day == ATM_WITHDRAWAL_DAY:
            balance_jpy += ATM_WITHDRAWAL_JPY
        for purchase in draw_purchases(list(CATEGORY_IDS_BY_EXPENSE), day):
            if balance_jpy - purchase.amount_jpy >= MIN_BALANCE_JPY:
                balance_jpy -= purchase.amount_jpy
                yield day, purchase
    yield today, Purchase("ランチ", 880)


def seed_cash_entries(session: Session, user: User) -> None:
    """Start the wallet on the user's sign-up day and fill it with entries made by hand."""
    today = get_today()
    wallet = session.scalars(select(Account).filter_by(user_id=user.id, is_wallet=True)).one()
    wallet.created_at = user.created_at
    wallet.balance_date = get_statement_start_date(today) - timedelta(days=1)
    wallet.dated_balance_jpy = OPENING_BALANCE_JPY
    rows = [
        IncomingRow(
            account_id=wallet.id,
            external_id=f"seed-{index}",
            date=day,
            amount_jpy=-purchase.amount_jpy,
            payee=purchase.payee,
            category_id=CATEGORY_IDS_BY_PAYEE[purchase.payee],
            kind=TransactionKind.EXPENSE,
        )
        for index, (day, purchase) in enumerate(generate_cash_purchases(today))
    ]
    ingest_rows(session, user, rows, source=TransactionSource.MANUAL)


def dismiss_merge_suggestions(session: Session, user: User) -> None:
    """Keep both rows wherever a cash entry has the amount of a statement row by chance."""
    query = select(Transaction.id, Transaction.merge_candidate_id).where(
        Transaction.user_id == user.id, Transaction.merge_candidate_id.is_not(None)
    )
    today = get_today()
    # `dismiss_merge` would refuse the rows that a free user cannot view. A dismissal can pair
    # either row with another one, so the query runs again until it finds none.
    while pairs := session.execute(query).all():
        session.add_all(
            MergeDismissal(transaction_id=transaction_id, entry_id=entry_id)
            for transaction_id, entry_id in pairs
        )
        recalculate_ledger(
            session, user, start_date=get_statement_start_date(today), end_date=today
        )
