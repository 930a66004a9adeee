"""Derives the name, type and institution of an account from a file."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from functools import lru_cache

from tsuzuri.accounts.models import AccountType
from tsuzuri.imports.models import ImportAccount
from tsuzuri.institutions.institution import Institution, InstitutionKind
from tsuzuri.statements.statement import Statement
from tsuzuri.users.models import Language, User

DEFAULT_NAMES = {Language.JA: "取り込んだ口座", Language.EN: "Imported account"}
NO_ACCOUNT_NAMES = {"", "なし"}
LOGIN_METHOD_PATTERN = re.compile(r"\([^()]*(ID|ダイレクト|ログイン)[^()]*\)$")
CASH_NAMES = {Language.JA: "現金", Language.EN: "Cash"}
TYPES_BY_INSTITUTION_KIND = {
    InstitutionKind.BANK: AccountType.DEPOSIT,
    InstitutionKind.CARD: AccountType.CARD,
    InstitutionKind.MOBILE: AccountType.CARD,
    InstitutionKind.EMONEY: AccountType.EMONEY,
    InstitutionKind.POINTS: AccountType.POINTS,
    InstitutionKind.SECURITIES: AccountType.SECURITIES,
}
# The first match decides.
TYPE_PATTERNS = {
    AccountType.CASH: r"財布|サイフ|現金|wallet|cash$",
    AccountType.SECURITIES: r"証券|ideco|nisa",
    AccountType.CARD: r"カード|card|visa|jcb|クレジット",
    AccountType.DEPOSIT: r"銀行|金庫|bank",
    AccountType.POINTS: r"ポイント|point|マイル",
    AccountType.EMONEY: r"suica|pasmo|icoca|waon|nanaco|edy|pay|ペイ|払い|kyash",
}


@lru_cache(maxsize=16_384)
def build_name_key(name: str) -> str:
    """Drop the login method that Money Forward ME appends to `name`: 三井住友カード (VpassID)."""
    return (
        LOGIN_METHOD_PATTERN.sub("", unicodedata.normalize("NFKC", name)).replace(" ", "").lower()
    )


def find_institution(institutions: Iterable[Institution], name: str) -> Institution | None:
    """Return the institution that is called `name`, unless several are."""
    key = build_name_key(name)
    matches = [
        each
        for each in institutions
        if key and key in map(build_name_key, (each.name, *each.aliases))
    ]
    return matches[0] if len(matches) == 1 else None


def infer_account_type(name: str, institution: Institution | None) -> AccountType:
    if institution is not None:
        return TYPES_BY_INSTITUTION_KIND[institution.kind]
    text = unicodedata.normalize("NFKC", name).lower()
    matches = (each for each, pattern in TYPE_PATTERNS.items() if re.search(pattern, text))
    return next(matches, AccountType.DEPOSIT)


def describe_account(
    user: User,
    statement: Statement,
    directory: Mapping[str, Institution],
    *,
    source_name: str,
    institution: Institution | None,
) -> ImportAccount:
    """Describe the account that an import creates unless the user selects an existing one."""
    if statement.format.account_columns:
        name = CASH_NAMES[user.language] if source_name in NO_ACCOUNT_NAMES else source_name
        institution = find_institution(directory.values(), name)
        account_type = infer_account_type(name, institution)
    else:
        name = institution.name if institution else statement.format.name
        institution = institution or find_institution(directory.values(), name)
        account_type = statement.format.account_type
    closing_balance = statement.closing_balance
    return ImportAccount(
        source_name=source_name,
        name=name or DEFAULT_NAMES[user.language],
        type=account_type,
        institution_id=institution.id if institution else None,
        balance_jpy=closing_balance.balance_jpy if closing_balance else None,
        balance_date=closing_balance.date if closing_balance else None,
    )
