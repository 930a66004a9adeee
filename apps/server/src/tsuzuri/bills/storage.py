import datetime
from collections import defaultdict
from collections.abc import Mapping, Sequence

from sqlalchemy import delete, insert, select, true
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.bills.calculation import Bill
from tsuzuri.bills.models import CardBill
from tsuzuri.users.models import User

BILL_COLUMNS = [getattr(CardBill, field) for field in Bill._fields]


def load_last_bills(session: Session, user: User, *, before: datetime.date) -> dict[str, Bill]:
    """Return, by account id, the newest bill that is dated before `before`."""
    last_bill = (
        select(CardBill.account_id, *BILL_COLUMNS)
        .where(CardBill.account_id == Account.id, CardBill.date < before)
        .order_by(CardBill.account_id.desc(), CardBill.date.desc(), CardBill.position.desc())
        .limit(1)
        .lateral()
    )
    query = (
        select(last_bill).join_from(Account, last_bill, true()).where(Account.user_id == user.id)
    )
    return {row.account_id: Bill._make(row[1:]) for row in session.execute(query)}


def replace_bills(
    session: Session,
    bills_by_account: Mapping[str, Sequence[Bill]],
    *,
    start_date: datetime.date,
) -> list[datetime.date]:
    """Replace each account's bills from `start_date` on. Return the dates of those that differ."""
    is_replaced = CardBill.account_id.in_(bills_by_account) & (CardBill.date >= start_date)
    stored_bills = defaultdict(set)
    for row in session.execute(select(CardBill.account_id, *BILL_COLUMNS).where(is_replaced)):
        stored_bills[row.account_id].add(Bill._make(row[1:]))
    changed_dates = [
        bill.date
        for account_id, bills in bills_by_account.items()
        for bill in stored_bills[account_id].symmetric_difference(bills)
    ]
    if not changed_dates:
        return []

    first_date = min(changed_dates)
    session.execute(
        delete(CardBill).where(is_replaced, CardBill.date >= first_date),
        execution_options={"synchronize_session": False},
    )
    values = [
        {"account_id": account_id, "position": position, "is_applied": False, **bill._asdict()}
        for account_id, bills in bills_by_account.items()
        for position, bill in enumerate(bills)
        if bill.date >= first_date
    ]
    if values:
        session.execute(insert(CardBill), values)
    return changed_dates
