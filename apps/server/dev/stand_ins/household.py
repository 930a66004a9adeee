"""One household's accounts at the fictional institutions, with transfers that match each other."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date, timedelta
from functools import lru_cache

from dateutil.relativedelta import relativedelta

from dev.stand_ins.household_spending import (
    TRANSIT_CARD_EXPENSES,
    Purchase,
    draw_purchases,
    list_card_purchases,
    list_direct_debits,
)
from dev.stand_ins.institutions import BANK, BROKER, CARD, TRANSIT_CARD
from tsuzuri.accounts.models import AccountType
from tsuzuri.connections.connector import FetchedAccount, FetchedTransaction

# Simulating from a fixed date keeps every row and balance the same from one day to the next.
SIMULATION_START_DATE = date(2023, 1, 1)
ATM_WITHDRAWAL_DAY = 2
ATM_WITHDRAWAL_JPY = 20_000
INVESTMENT_JPY = 10_000
TOP_UP_JPY = 5_000


def get_statement_start_date(today: date) -> date:
    """Return the date of the oldest row that the institutions report."""
    return today - relativedelta(months=14, day=1)


@dataclass
class SimulatedAccount:
    name: str
    type: AccountType
    balance_jpy: int = 0
    rows: list[FetchedTransaction] = field(default_factory=list)

    def add_row(
        self, day: date, payee: str, amount_jpy: int, merchant_code: str | None = None
    ) -> None:
        self.balance_jpy += amount_jpy
        self.rows.append(
            FetchedTransaction(
                external_id=str(len(self.rows)),
                date=day,
                amount_jpy=amount_jpy,
                payee=payee,
                merchant_code=merchant_code,
            )
        )

    def add_purchases(self, day: date, purchases: list[Purchase]) -> None:
        for purchase in purchases:
            self.add_row(day, purchase.payee, -purchase.amount_jpy, purchase.merchant_code)

    def create_statement(self, *, start_date: date) -> FetchedAccount:
        return FetchedAccount(
            external_id=self.name,
            name=self.name,
            type=self.type,
            balance_jpy=self.balance_jpy,
            transactions=[row for row in self.rows if row.date >= start_date],
        )


class Household:
    def __init__(self) -> None:
        self.bank = SimulatedAccount("普通預金", AccountType.DEPOSIT, balance_jpy=320_000)
        self.time_deposit = SimulatedAccount("定期預金", AccountType.DEPOSIT, balance_jpy=1_000_000)
        self.card = SimulatedAccount("ご利用残高", AccountType.CARD)
        self.fund = SimulatedAccount("投資信託", AccountType.SECURITIES)
        self.transit_card = SimulatedAccount("チャージ残高", AccountType.EMONEY)
        self.card_bills_jpy: Counter[date] = Counter()

    def simulate_bank(self, day: date) -> None:
        self.bank.add_purchases(day, list_direct_debits(day))
        if day.day == 25:
            self.bank.add_row(day, "給与 カ)アオバセイサクシヨ", 312_000)
        if day.day == 10 and day.month in (6, 12):
            self.bank.add_row(day, "賞与 カ)アオバセイサクシヨ", 240_000)
        if day.day == ATM_WITHDRAWAL_DAY:
            self.bank.add_row(day, "ATM 出金", -ATM_WITHDRAWAL_JPY)
        if day.day == 8:
            self.bank.add_row(day, f"{BROKER.name} 投信積立", -INVESTMENT_JPY)
            self.fund.add_row(day, f"入金 {BANK.name}", INVESTMENT_JPY)

    def simulate_card(self, day: date) -> None:
        """The bank pays each calendar month's purchases on the 27th of the next month."""
        purchases = list_card_purchases(day)
        self.card.add_purchases(day, purchases)
        payment_date = day + relativedelta(months=1, day=27)
        self.card_bills_jpy[payment_date] += sum(purchase.amount_jpy for purchase in purchases)
        if bill_jpy := self.card_bills_jpy[day]:
            self.bank.add_row(day, f"{CARD.name} 引き落とし", -bill_jpy)
            self.card.balance_jpy += bill_jpy

    def simulate_transit_card(self, day: date) -> None:
        if self.transit_card.balance_jpy < 2_000:
            self.bank.add_row(day, f"{TRANSIT_CARD.name} チャージ", -TOP_UP_JPY)
            self.transit_card.add_row(day, "チャージ", TOP_UP_JPY)
        self.transit_card.add_purchases(day, draw_purchases(TRANSIT_CARD_EXPENSES, day))


@lru_cache(maxsize=1)
def simulate_household(today: date) -> dict[str, list[FetchedAccount]]:
    """Return the accounts by institution id, as they stood at the end of yesterday."""
    household = Household()
    for day_offset in range((today - SIMULATION_START_DATE).days):
        day = SIMULATION_START_DATE + timedelta(days=day_offset)
        household.simulate_bank(day)
        household.simulate_card(day)
        household.simulate_transit_card(day)
    accounts_by_institution = {
        BANK.id: [household.bank, household.time_deposit],
        CARD.id: [household.card],
        BROKER.id: [household.fund],
        TRANSIT_CARD.id: [household.transit_card],
    }
    start_date = get_statement_start_date(today)
    return {
        institution_id: [account.create_statement(start_date=start_date) for account in accounts]
        for institution_id, accounts in accounts_by_institution.items()
    }
