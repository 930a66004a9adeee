"""Finds the settlements that include a ボーナス払い purchase, which is billed months later."""

import datetime
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.bills.payments import Payment
from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.models import Transaction
from tsuzuri.transfers.candidates import load_candidate_rows
from tsuzuri.users.models import User

# A purchase in mid-December is billed in August.
MAX_BONUS_DELAY = datetime.timedelta(days=260)


def mark_bonus_payments(session: Session, user: User, payments: Sequence[Payment]) -> None:
    """Set `includes_bonus_purchases` where earlier instalment purchases equal `difference_jpy`.

    `payments` is in date order. The difference is one such purchase, or the sum of all of them.
    """
    excess_payments = [each for each in payments if each.account_id and each.difference_jpy > 0]
    if not excess_payments:
        return
    rows = load_candidate_rows(
        session,
        user,
        Transaction.movement == Movement.INSTALMENT,
        start_date=excess_payments[0].row.date - MAX_BONUS_DELAY,
    )
    for payment in excess_payments:
        amounts = [
            -row.amount_jpy
            for row in rows
            if row.account_id == payment.account_id
            and payment.row.date - MAX_BONUS_DELAY <= row.date
            and row.date <= payment.period.previous_closing_date
        ]
        payment.includes_bonus_purchases = payment.difference_jpy in {*amounts, sum(amounts)}
