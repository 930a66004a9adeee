"""Suggests, for each account in a file, the user's account or a new one."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.accounts.service import MAX_MANUAL_ACCOUNT_COUNT, TooManyAccountsError
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.institutions.institution import Institution, InstitutionKind
from tsuzuri.payees.normalization import compact_text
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


def count_rows_by_account_name(statement: Statement) -> Counter[str]:
    row_counts = Counter(row.account_name for row in statement.rows)
    row_counts.update(
        row.transfer_account_name for row in statement.rows if row.transfer_account_name is not None
    )
    if len(row_counts) > MAX_MANUAL_ACCOUNT_COUNT:
        raise TooManyAccountsError(
            f"The file names more than {MAX_MANUAL_ACCOUNT_COUNT} accounts",
            max=MAX_MANUAL_ACCOUNT_COUNT,
        )
    return row_counts


@lru_cache(maxsize=16_384)
def build_name_key(name: str) -> str:
    """Money Forward ME appends the login method: 三井住友カード (VpassID)."""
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


def guess_account_type(name: str, institution: Institution | None) -> AccountType:
    if institution is not None:
        return TYPES_BY_INSTITUTION_KIND[institution.kind]
    text = unicodedata.normalize("NFKC", name).lower()
    matches = (type for type, pattern in TYPE_PATTERNS.items() if re.search(pattern, text))
    return next(matches, AccountType.DEPOSIT)


def describe_account(
    user: User,
    statement: Statement,
    directory: Mapping[str, Institution],
    *,
    source_name: str,
    institution: Institution | None,
) -> ImportAccount:
    """Describe the account that an import creates unless the user picks one of their own."""
    if statement.format.account_columns:
        name = CASH_NAMES[user.language] if source_name in NO_ACCOUNT_NAMES else source_name
        institution = find_institution(directory.values(), name)
        account_type = guess_account_type(name, institution)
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


def get_previous_account_ids(
    session: Session, user: User, statement: Statement
) -> dict[str, str | None]:
    """Return, by name, the account that the latest import of this format filled."""
    query = (
        select(ImportAccount.name, ImportAccount.account_id)
        .join(StatementImport)
        .where(
            StatementImport.user_id == user.id,
            StatementImport.status == ImportStatus.COMPLETED,
            StatementImport.format_id == statement.format.id,
        )
        .order_by(StatementImport.created_at)
    )
    return {row.name: row.account_id for row in session.execute(query)}


def suggest_account(
    accounts: Sequence[Account], description: ImportAccount, *, previous_account_id: str | None
) -> Account | None:
    name_key = compact_text(description.name)
    previous = [account for account in accounts if account.id == previous_account_id]
    has_own_name = description.name not in DEFAULT_NAMES.values()
    same_name = [
        account for account in accounts if has_own_name and compact_text(account.name) == name_key
    ]
    same_type = [account for account in accounts if account.type == description.type]
    same_institution = [
        account
        for account in same_type
        if account.is_wallet
        or (account.institution_id and account.institution_id == description.institution_id)
    ]
    return next(iter([*previous, *same_name, *same_institution]), None)


def map_accounts(
    session: Session,
    user: User,
    statement: Statement,
    directory: Mapping[str, Institution],
    *,
    account: Account | None,
    institution: Institution | None,
) -> list[ImportAccount]:
    """`account` and `institution` are where the user started. They apply to a one-account file."""
    accounts = session.scalars(
        select(Account).where(Account.user_id == user.id).order_by(Account.created_at)
    ).all()
    previous_account_ids = get_previous_account_ids(session, user, statement)
    chosen_account = None if statement.format.account_columns else account
    import_accounts = []
    row_counts = count_rows_by_account_name(statement).most_common()
    for position, (source_name, row_count) in enumerate(row_counts):
        import_account = describe_account(
            user, statement, directory, source_name=source_name, institution=institution
        )
        import_account.position = position
        import_account.row_count = row_count
        import_account.account = chosen_account or suggest_account(
            accounts,
            import_account,
            previous_account_id=previous_account_ids.get(import_account.name),
        )
        import_accounts.append(import_account)
    return import_accounts
