"""Collects the rows that pay a card's bill."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from tsuzuri.bills.charges import AmountsByAccount, Charges, ChargesByAccount
from tsuzuri.bills.periods import Period, estimate_period
from tsuzuri.payees.movement import SETTLEMENT_MOVEMENTS, Movement
from tsuzuri.transactions.classification import has_debit_wording
from tsuzuri.transactions.models import ENTRY_SOURCES
from tsuzuri.transfers.accounts import Accounts, list_card_ids
from tsuzuri.transfers.candidates import Candidate, Transfer

Transfers = Mapping[str, Transfer | None]


@dataclass(slots=True)
class Payment:
    row: Candidate
    # None while no account in the ledger is known to receive the payment.
    account_id: str | None
    # Negative if the issuer pays a refund out.
    amount_jpy: int
    period: Period
    # `amount_jpy` less the charges of `period`.
    difference_jpy: int
    # The wording alone made the row a settlement, so what no purchase covers is spending.
    is_detected: bool
    # The e-money rows of `period` that the card funded and that its own rows lack.
    funded_jpy: int = 0
    # Purchases of earlier periods explain `difference_jpy`, even if they were assumed repaid.
    includes_bonus_purchases: bool = False


def get_billed_card_id(row: Candidate, transfer: Transfer, card_ids: set[str]) -> str | None:
    """Return the card whose bill the transfer `row` pays. Of a pair, only the outflow does."""
    is_settlement = row.movement == Movement.CARD_SETTLEMENT
    if row.amount_jpy > 0 and transfer.peer_id is not None:
        return None
    if row.amount_jpy > 0 and row.account_id in card_ids:
        return row.account_id if is_settlement or row.is_kind_edited else None
    is_payment = is_settlement or (row.amount_jpy < 0 and not has_debit_wording(row.payee))
    return transfer.account_id if is_payment and transfer.account_id in card_ids else None


def add_transferred_charges(
    charges: ChargesByAccount, rows: Sequence[Candidate], transfers: Transfers, accounts: Accounts
) -> ChargesByAccount:
    """Add the transfers that move a card's balance without a row on it and that pay no bill."""
    card_ids = list_card_ids(accounts)
    amounts_by_card: AmountsByAccount = defaultdict(Counter)
    for row in rows:
        transfer = transfers[row.id]
        if transfer is None or transfer.peer_id or transfer.account_id not in card_ids:
            continue
        if get_billed_card_id(row, transfer, card_ids) is None:
            amounts_by_card[transfer.account_id][row.date] += row.amount_jpy
    card_charges = {
        card_id: replace(
            charges[card_id], total=charges[card_id].total.add_amounts(amounts_by_card[card_id])
        )
        for card_id in card_ids
    }
    return defaultdict(Charges, card_charges)


def is_early_payment(row: Candidate, *, amount_jpy: int, period: Period, charges: Charges) -> bool:
    """Tell whether `row` also pays the purchases after `period`, which are not billed yet.

    The user can type any such payment. A statement's row must equal one day's purchases.
    """
    if amount_jpy <= max(charges.total.sum_period(period), 0):
        return False
    open_period = Period(period.closing_date, row.date)
    return row.source in ENTRY_SOURCES or charges.total.has_daily_amount(open_period, amount_jpy)


def build_payment(
    row: Candidate, *, card_id: str | None, charges: Charges, is_detected: bool
) -> Payment:
    amount_jpy = row.amount_jpy if row.account_id == card_id else -row.amount_jpy
    period = charges.total.find_exact_period(row.date, amount_jpy) or estimate_period(row.date)
    if is_early_payment(row, amount_jpy=amount_jpy, period=period, charges=charges):
        period = period._replace(closing_date=row.date)
    difference_jpy = amount_jpy - charges.total.sum_period(period)
    return Payment(row, card_id, amount_jpy, period, difference_jpy, is_detected)


def list_payments(
    rows: Sequence[Candidate], transfers: Transfers, accounts: Accounts, charges: ChargesByAccount
) -> list[Payment]:
    """Return the payments by date. Of one date's, the nearest to its bill comes first."""
    card_ids = list_card_ids(accounts)
    declared_ids = {row.id for row in rows if row.is_kind_edited}
    payments = []
    for row in rows:
        transfer = transfers[row.id] or Transfer()
        card_id = get_billed_card_id(row, transfer, card_ids)
        is_detected = (
            row.amount_jpy < 0
            and row.movement in SETTLEMENT_MOVEMENTS
            and declared_ids.isdisjoint((row.id, transfer.peer_id))
        )
        if card_id or (is_detected and transfers[row.id] is None):
            card_charges = charges[card_id] if card_id else Charges()
            payments.append(
                build_payment(row, card_id=card_id, charges=card_charges, is_detected=is_detected)
            )
    return sorted(payments, key=lambda payment: (payment.row.date, abs(payment.difference_jpy)))
