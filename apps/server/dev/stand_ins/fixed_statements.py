"""The short statement that the stand-in connector returns for each kind of real institution."""

from datetime import timedelta
from typing import NamedTuple

from tsuzuri.accounts.models import AccountType
from tsuzuri.clock import get_today
from tsuzuri.connections.connector import FetchedAccount, FetchedTransaction
from tsuzuri.institutions.institution import InstitutionKind


class FixedRow(NamedTuple):
    days_ago: int
    amount_jpy: int
    payee: str
    merchant_code: str | None = None


class FixedStatement(NamedTuple):
    account_name: str
    account_type: AccountType
    balance_jpy: int
    rows: list[FixedRow]


STATEMENTS = {
    InstitutionKind.BANK: FixedStatement(
        "普通預金",
        AccountType.DEPOSIT,
        842_300,
        [
            FixedRow(1, -7_420, "東京電力", "4900"),
            FixedRow(3, -4_180, "東京ガス", "4900"),
            FixedRow(6, -78_000, "家賃 サクラ不動産", "6513"),
            FixedRow(8, 286_000, "給与 カ)アオバセイサクシヨ"),
        ],
    ),
    InstitutionKind.CARD: FixedStatement(
        "ご利用残高",
        AccountType.CARD,
        -9_564,
        [
            FixedRow(1, -2_184, "まいばすけっと", "5411"),
            FixedRow(2, -1_320, "マツモトキヨシ", "5912"),
            FixedRow(4, -480, "ドトールコーヒー", "5814"),
            FixedRow(7, -3_990, "ユニクロ", "5651"),
            FixedRow(9, -1_590, "Netflix", "5815"),
        ],
    ),
    InstitutionKind.EMONEY: FixedStatement(
        "チャージ残高",
        AccountType.EMONEY,
        4_200,
        [FixedRow(1, -418, "JR東日本", "4111"), FixedRow(2, -356, "ファミリーマート", "5499")],
    ),
    InstitutionKind.POINTS: FixedStatement(
        "ポイント残高",
        AccountType.POINTS,
        3_860,
        [FixedRow(2, 124, "ポイント獲得"), FixedRow(5, -500, "ローソン", "5499")],
    ),
    InstitutionKind.MOBILE: FixedStatement(
        "ご請求額", AccountType.CARD, -4_378, [FixedRow(4, -4_378, "携帯電話料金", "4814")]
    ),
    InstitutionKind.SECURITIES: FixedStatement(
        "投資信託", AccountType.SECURITIES, 229_600, [FixedRow(10, 1_240, "配当金")]
    ),
}


def create_fixed_account(kind: InstitutionKind) -> FetchedAccount:
    statement = STATEMENTS[kind]
    return FetchedAccount(
        external_id="main",
        name=statement.account_name,
        type=statement.account_type,
        balance_jpy=statement.balance_jpy,
        transactions=[
            FetchedTransaction(
                external_id=f"fixed-{index}",
                date=get_today() - timedelta(days=row.days_ago),
                amount_jpy=row.amount_jpy,
                payee=row.payee,
                merchant_code=row.merchant_code,
            )
            for index, row in enumerate(statement.rows)
        ],
    )
