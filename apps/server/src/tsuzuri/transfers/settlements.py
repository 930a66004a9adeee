"""Finds the card that a settlement pays. `bills` then decides how much its purchases cover."""

from collections import Counter
from collections.abc import Iterable, Sequence

from tsuzuri.accounts.models import AccountType
from tsuzuri.bills.charges import ChargesByAccount
from tsuzuri.bills.periods import Period, estimate_period
from tsuzuri.payees.movement import SETTLEMENT_MOVEMENTS, Movement
from tsuzuri.transfers.accounts import Accounts, LedgerAccount, may_name_account, names_account
from tsuzuri.transfers.candidates import Candidate


def list_named_cards(row: Candidate, cards: Sequence[LedgerAccount]) -> list[LedgerAccount]:
    return [
        card for card in cards if card.id != row.account_id and names_account(row.payee_key, card)
    ]


def find_card_with_exact_bill(
    row: Candidate, cards: Sequence[LedgerAccount], charges: ChargesByAccount
) -> LedgerAccount | None:
    """Prefer a card that `row` names to one that it may name."""
    possible_cards = [
        card
        for card in cards
        if row.movement == Movement.CARD_SETTLEMENT and may_name_account(row.payee_key, card)
    ]
    for card in dict.fromkeys([*list_named_cards(row, cards), *possible_cards]):
        if charges[card.id].total.find_exact_period(row.date, -row.amount_jpy):
            return card
    return None


def find_settled_cards(
    rows: Iterable[Candidate], accounts: Accounts, charges: ChargesByAccount
) -> dict[str, str]:
    """Map the id of each settlement to its card's id.

    Exact bills are assigned first. Each other settlement takes, among the cards that it names,
    the one whose unpaid charges are nearest to its amount.
    """
    cards = [
        account
        for account in accounts.values()
        if account.type == AccountType.CARD and not account.is_debit_card
    ]
    settlements = [
        row for row in rows if row.movement in SETTLEMENT_MOVEMENTS and row.amount_jpy < 0
    ]
    card_ids: dict[str, str] = {}
    paid_by_bill: Counter[tuple[str, Period]] = Counter()

    def assign_card(row: Candidate, card: LedgerAccount) -> None:
        card_ids[row.id] = card.id
        paid_by_bill[card.id, estimate_period(row.date)] -= row.amount_jpy

    def get_rank(row: Candidate, card: LedgerAccount) -> tuple[bool, int]:
        period = estimate_period(row.date)
        unpaid_jpy = charges[card.id].total.sum_period(period) - paid_by_bill[card.id, period]
        return unpaid_jpy <= 0, abs(row.amount_jpy + unpaid_jpy)

    inexact_settlements = []
    for row in settlements:
        if card := find_card_with_exact_bill(row, cards, charges):
            assign_card(row, card)
        elif named_cards := list_named_cards(row, cards):
            inexact_settlements.append((row, named_cards))
    inexact_settlements.sort(key=lambda pair: min(get_rank(pair[0], card) for card in pair[1]))
    for row, named_cards in inexact_settlements:
        assign_card(row, min(named_cards, key=lambda card: get_rank(row, card)))
    return card_ids
