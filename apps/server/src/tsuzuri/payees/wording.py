"""Rules on the words that statements print around, or instead of, a merchant's name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from tsuzuri.payees.branches import remove_landmarks
from tsuzuri.payees.data_files import read_data_rows
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.normalization import compile_folded_pattern


@dataclass(frozen=True)
class WordingRule:
    pattern: re.Pattern[str]
    category_id: str
    movement: Movement | None = None


@dataclass(frozen=True)
class Counterparty:
    """A card issuer, carrier, e-money service or broker that the user may hold an account with."""

    name: str
    category_id: str
    movement: Movement
    payee_pattern: re.Pattern[str]
    account_pattern: re.Pattern[str]


def load_statement_rules(direction: str) -> list[WordingRule]:
    return [
        WordingRule(
            compile_folded_pattern(row["pattern"]),
            row["category"],
            Movement(row["movement"]) if row["movement"] else None,
        )
        for row in read_data_rows("wording.csv")
        if row["direction"] in {direction, "any"}
    ]


INFLOW_RULES = load_statement_rules("in")
OUTFLOW_RULES = load_statement_rules("out")
TRADE_RULES = [
    WordingRule(compile_folded_pattern(row["pattern"]), row["category"])
    for row in read_data_rows("trades.csv")
]
COUNTERPARTIES = [
    Counterparty(
        name=row["name"],
        category_id=row["category"],
        movement=Movement(row["movement"]),
        payee_pattern=compile_folded_pattern(row["payee_pattern"]),
        account_pattern=compile_folded_pattern(row["account_pattern"]),
    )
    for row in read_data_rows("counterparties.csv")
]


def build_search_text(*word_lists: Sequence[str]) -> str:
    """Put each list on two lines, with and without spaces, because statements add stray spaces."""
    lines = (separator.join(words) for words in word_lists for separator in (" ", ""))
    return "\n".join(dict.fromkeys(lines))


def find_rule(rules: Sequence[WordingRule], search_text: str) -> WordingRule | None:
    text = remove_landmarks(search_text)
    return next((rule for rule in rules if rule.pattern.search(text)), None)


@lru_cache(maxsize=4096)
def find_counterparty(payee_key: str) -> Counterparty | None:
    return next((party for party in COUNTERPARTIES if party.payee_pattern.search(payee_key)), None)
