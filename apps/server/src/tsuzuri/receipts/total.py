"""Chooses the total by how many independent parts of the receipt agree on it."""

from collections.abc import Sequence
from dataclasses import dataclass

from tsuzuri.receipts.amount_roles import Role
from tsuzuri.receipts.amounts import Amount, select_values
from tsuzuri.receipts.total_evidence import Evidence, collect_evidence

WEIGHTS = dict.fromkeys(Evidence, 1) | {
    Evidence.TOTAL_LABEL: 4,
    Evidence.TENDERED_MINUS_CHANGE: 3,
    Evidence.ADJUSTED_SUBTOTAL: 3,
    Evidence.POSSIBLE_TOTAL_LABEL: 2,
    Evidence.PAYMENT: 2,
    Evidence.ONLY_PRICE: 2,
}
MIN_SCORE = 2
MIN_CONFIDENT_SCORE = 5
MIN_CONFIDENT_LEAD = 3
# A subtotal, tax base or payment above this multiple of the total suggests misaligned rows.
MAX_PART_RATIO = 2
# A total with a misread digit also has this evidence, so it does not count as confirmation.
APPROXIMATE_EVIDENCE = {Evidence.LARGE_TEXT, Evidence.ONLY_PRICE, Evidence.INCLUDED_TAX}


@dataclass(frozen=True)
class Total:
    value_jpy: int
    is_low_confidence: bool


@dataclass(frozen=True)
class Candidate:
    value_jpy: int
    evidence: frozenset[Evidence]

    @property
    def score(self) -> int:
        return sum(WEIGHTS[evidence] for evidence in self.evidence)

    @property
    def is_confirmed(self) -> bool:
        return len(self.evidence - APPROXIMATE_EVIDENCE) >= 2

    @property
    def has_total_label(self) -> bool:
        return Evidence.TOTAL_LABEL in self.evidence


def list_candidates(amounts: Sequence[Amount]) -> list[Candidate]:
    evidence_values = collect_evidence(amounts)
    excluded_roles = (Role.IRRELEVANT, Role.DISCOUNT, Role.CHANGE, Role.TAX, Role.INCLUDED_TAX)
    values = evidence_values[Evidence.TENDERED_MINUS_CHANGE] | {
        amount.value_jpy
        for amount in amounts
        if amount.role not in excluded_roles
        and (amount.is_price or amount.role is not Role.UNKNOWN)
    }
    return [
        Candidate(value, frozenset(kind for kind in Evidence if value in evidence_values[kind]))
        for value in values
        if value > 0
    ]


def get_candidate_rank(candidate: Candidate) -> tuple[bool, int, bool, int]:
    # A confirmed 合計 ranks first, because points used lower the amount of every payment row.
    is_confirmed_total = candidate.has_total_label and candidate.is_confirmed
    return is_confirmed_total, candidate.score, candidate.is_confirmed, candidate.value_jpy


def is_contradiction(other: Candidate, *, best: Candidate) -> bool:
    if other.has_total_label and not best.has_total_label:
        return True
    if best.has_total_label and not other.has_total_label:
        # A lower amount is a partial payment. A higher one means that 合計 excludes something.
        return other.value_jpy > best.value_jpy and other.score >= best.score
    return best.score - other.score < MIN_CONFIDENT_LEAD


def is_below_its_parts(candidate: Candidate, amounts: Sequence[Amount]) -> bool:
    prices = [amount for amount in amounts if amount.is_price]
    parts = select_values(prices, Role.SUBTOTAL, Role.TAX_BASE, Role.PAYMENT)
    return max(parts, default=0) > MAX_PART_RATIO * candidate.value_jpy


def find_total(amounts: Sequence[Amount]) -> Total | None:
    candidates = sorted(list_candidates(amounts), key=get_candidate_rank, reverse=True)
    if not candidates or candidates[0].score < MIN_SCORE:
        return None
    best, *others = candidates
    is_contradicted = is_below_its_parts(best, amounts) or any(
        is_contradiction(other, best=best) for other in others
    )
    is_confident = best.is_confirmed and best.score >= MIN_CONFIDENT_SCORE and not is_contradicted
    return Total(best.value_jpy, is_low_confidence=not is_confident)
