"""Finds the bill of each card-funded e-money row whose card row is not in the ledger."""

import datetime
from collections import defaultdict
from collections.abc import Sequence

from tsuzuri.bills.payments import Payment, Transfers
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.wording import find_counterparty
from tsuzuri.transactions.models import UNKNOWN_CARD
from tsuzuri.transfers.candidates import Candidate


def list_unmatched_funded_rows(rows: Sequence[Candidate], transfers: Transfers) -> list[Candidate]:
    matched_ids = {transfer.peer_id for transfer in transfers.values() if transfer is not None}
    return [row for row in rows if row.funding_card is not None and row.id not in matched_ids]


def get_charged_amount(row: Candidate) -> int:
    """Return what the e-money `row` added to the card's bill. A refund is negative."""
    is_top_up = row.movement == Movement.TOP_UP and row.amount_jpy > 0
    return row.amount_jpy if is_top_up else -row.amount_jpy


def may_be_billed_by(row: Candidate, payment: Payment) -> bool:
    issuer = find_counterparty(payment.row.payee_key)
    return row.funding_card in {UNKNOWN_CARD, issuer and issuer.name}


def assign_funded_rows(
    payments: Sequence[Payment], rows: Sequence[Candidate], transfers: Transfers
) -> None:
    """Add each row to `funded_jpy` of the settlement that exceeds its own charges by the most.

    A settlement of a card that is not in the ledger takes the e-money account as its `account_id`.
    """
    payments_by_date: defaultdict[datetime.date, list[Payment]] = defaultdict(list)
    for payment in payments:
        is_card_settlement = payment.row.movement == Movement.CARD_SETTLEMENT
        if payment.is_detected and is_card_settlement and payment.difference_jpy > 0:
            for date in payment.period.list_dates():
                payments_by_date[date].append(payment)

    for row in list_unmatched_funded_rows(rows, transfers):
        possible_payments = [
            payment for payment in payments_by_date[row.date] if may_be_billed_by(row, payment)
        ]
        if possible_payments:
            payment = max(possible_payments, key=lambda payment: payment.difference_jpy)
            payment.funded_jpy += get_charged_amount(row)
            payment.account_id = payment.account_id or row.account_id
