from collections.abc import Mapping

from sqlalchemy.orm import Session

from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY
from tsuzuri.budgets.national_spending import get_national_spending
from tsuzuri.budgets.peers import get_peer_medians
from tsuzuri.budgets.schemas import BudgetSuggestion, SuggestionSource
from tsuzuri.budgets.service import list_budget_category_ids
from tsuzuri.budgets.typical_spending import get_typical_spending
from tsuzuri.categories.built_in import CARD_PAYMENT, CASH_WITHDRAWAL, UNCATEGORIZED
from tsuzuri.users.models import User

ROUNDING_UNIT_JPY = 1_000
# These hold spending whose real category is not known yet.
UNSUGGESTED_CATEGORY_IDS = {UNCATEGORIZED, CASH_WITHDRAWAL, CARD_PAYMENT}


def round_suggestion(amount_jpy: float) -> int:
    """Round half up, to an amount that is accepted as a limit."""
    unit_count = int((amount_jpy + ROUNDING_UNIT_JPY / 2) // ROUNDING_UNIT_JPY)
    return min(unit_count, MAX_MANUAL_AMOUNT_JPY // ROUNDING_UNIT_JPY) * ROUNDING_UNIT_JPY


def list_suggestions(session: Session, user: User) -> list[BudgetSuggestion]:
    """Suggest each category's limit from the first source whose rounded amount is positive."""
    amounts_by_source: dict[SuggestionSource, Mapping[str, float]] = {
        SuggestionSource.PEERS: get_peer_medians(session, user),
        SuggestionSource.NATIONAL: get_national_spending(user.household_size),
        SuggestionSource.OWN_HISTORY: get_typical_spending(session, [user]).get(user.id, {}),
    }
    suggestions = []
    for category_id in list_budget_category_ids(session, user):
        if category_id in UNSUGGESTED_CATEGORY_IDS:
            continue
        for source, amounts in amounts_by_source.items():
            amount = round_suggestion(amounts.get(category_id, 0))
            if amount > 0:
                suggestions.append(
                    BudgetSuggestion(category_id=category_id, suggested_jpy=amount, source=source)
                )
                break
    return suggestions
