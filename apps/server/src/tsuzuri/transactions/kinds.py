from collections.abc import Container

from tsuzuri.accounts.models import AccountType
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.transactions.models import TransactionKind

COUNTED_KINDS = (TransactionKind.EXPENSE, TransactionKind.INCOME)


def derive_kind(
    *,
    is_inflow: bool,
    category_id: str,
    account_type: AccountType,
    income_category_ids: Container[str],
) -> TransactionKind:
    """Return the kind of a row that is not a transfer.

    An inflow with an expense category is a refund, and so is an uncategorized inflow on a card.
    """
    if category_id == UNCATEGORIZED:
        is_income = is_inflow and account_type != AccountType.CARD
    else:
        is_income = category_id in income_category_ids
    return TransactionKind.INCOME if is_income else TransactionKind.EXPENSE


def get_category_kind(category: CategoryResponse) -> TransactionKind | None:
    """Return the kind that `category` implies. Uncategorized suits both."""
    if category.id == UNCATEGORIZED:
        return None
    return TransactionKind.INCOME if category.is_income else TransactionKind.EXPENSE


def suits_kind(category: CategoryResponse, kind: TransactionKind) -> bool:
    """A transfer or an adjustment counts in no category, so every category suits it."""
    return kind not in COUNTED_KINDS or get_category_kind(category) in {None, kind}
