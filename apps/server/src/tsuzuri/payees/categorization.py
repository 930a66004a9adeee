"""Categorizes a payee from its text alone."""

from dataclasses import dataclass, replace
from functools import lru_cache

from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES, CARD_PAYMENT, FEES, UNCATEGORIZED
from tsuzuri.payees.branches import BRANCH_SUFFIXES, remove_landmarks
from tsuzuri.payees.dictionary import MIN_DISTINCTIVE_LENGTH, Spelling, find_spelling
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.normalization import (
    compile_folded_pattern,
    fold_characters,
    get_payee_words,
    split_words,
)
from tsuzuri.payees.wording import (
    INFLOW_RULES,
    OUTFLOW_RULES,
    TRADE_RULES,
    WordingRule,
    build_search_text,
    find_counterparty,
    find_rule,
)

# These businesses operate inside other facilities and are named after them.
TENANT_CATEGORY_IDS = {"food.convenience", "food.dining", "food.cafe", "car.parking"}
FACILITY_CATEGORY_IDS = {"health.medical", "entertainment.travel"}
UNLISTED_ISSUER_PATTERN = compile_folded_pattern(
    "^(?!.*(quo|クオ|図書|トショ|ギフト|プリペイド)).{2,}(カード|クレジット)(サービス|お?引き?落と?し?|ご?利用代金|お?支払い?)?$"
)

REFUND_PATTERN = compile_folded_pattern(
    "返金|返品|取消|払戻|組戻|キャンセル|ヘンキン|トリケシ|デビット|debit|refund"
)
PAYPAY_PATTERN = compile_folded_pattern("paypay|ペイペイ")
BANK_TRANSFER_PATTERN = compile_folded_pattern(r"振込|フリコミ|送金|カ\)|\(カ")
# A bank puts a mark such as カ) on the name of every company.
PERSONAL_TRANSFER_PATTERN = compile_folded_pattern(
    "^(?!.*[()]).*(振込|フリコミ|送金|ソウキン)|依頼人名"
)


@dataclass(frozen=True)
class PayeeMatch:
    category_id: str = UNCATEGORIZED
    merchant_name: str | None = None
    movement: Movement | None = None
    # The wording says that an inflow returns a payment.
    is_refund: bool = False
    is_via_paypay: bool = False


def is_full_name(spelling: Spelling, words: tuple[str, ...]) -> bool:
    return spelling.text == "".join(words) or len(spelling.text) >= MIN_DISTINCTIVE_LENGTH


def is_host_store(spelling: Spelling, key: str) -> bool:
    """Tell whether `spelling` is part of a tenant's branch name: 美容室ルナ イオン品川店."""
    return (
        spelling.merchant.category_id == "food.groceries"
        and not key.startswith(spelling.text)
        and key.endswith(BRANCH_SUFFIXES)
    )


def match_merchant(words: tuple[str, ...], *, may_be_person: bool) -> PayeeMatch:
    """Try brand names, then trade words, then the brand names that are also common words."""
    spelling = find_spelling(words)
    # Many brands are surnames: マツヤ ケンジ.
    if may_be_person and spelling and not is_full_name(spelling, words):
        spelling = None
    if spelling is None or spelling.is_ambiguous or is_host_store(spelling, "".join(words)):
        trade_rule = find_rule(TRADE_RULES, build_search_text(words))
        if trade_rule is not None:
            return PayeeMatch(trade_rule.category_id)
    if spelling is None:
        return PayeeMatch()
    # An ambiguous spelling, as in ライフ 渋谷店, sets the category but not the merchant name.
    merchant_name = None if spelling.is_ambiguous else spelling.merchant.name
    return PayeeMatch(spelling.merchant.category_id, merchant_name)


def is_wording_in_branch_name(merchant: PayeeMatch, rule: WordingRule, *, payee_key: str) -> bool:
    """Tell whether `rule` only matched the location of a shop: ドトール 日本生命丸の内."""
    is_fee_or_income = rule.category_id == FEES or BUILT_IN_CATEGORIES[rule.category_id].is_income
    if is_fee_or_income or rule.movement not in (None, Movement.SWEEP):
        return False
    if merchant.merchant_name is None:
        return merchant.category_id.startswith("food") and rule.category_id in FACILITY_CATEGORY_IDS
    return merchant.category_id in TENANT_CATEGORY_IDS or payee_key.endswith(BRANCH_SUFFIXES)


def is_refinement(merchant: PayeeMatch, rule: WordingRule) -> bool:
    """Tell whether a known merchant overrides the wording: 電話 ドコモ, but not 給与 ドコモ."""
    has_same_parent = merchant.category_id.partition(".")[0] == rule.category_id.partition(".")[0]
    return merchant.merchant_name is not None and has_same_parent


@lru_cache(maxsize=4096)
def match_words(
    words: tuple[str, ...], all_words: tuple[str, ...], *, is_inflow: bool, may_be_person: bool
) -> PayeeMatch:
    """`words` name the payee; `all_words` also hold the payment method and the company mark."""
    payee_key = "".join(words)
    rules = INFLOW_RULES if is_inflow else OUTFLOW_RULES
    rule = find_rule(rules, build_search_text(words, all_words))
    merchant = match_merchant(words, may_be_person=may_be_person)
    if rule and is_wording_in_branch_name(merchant, rule, payee_key=payee_key):
        return merchant
    if rule and rule.movement is None and not is_refinement(merchant, rule):
        return PayeeMatch(rule.category_id)

    party = find_counterparty(remove_landmarks(payee_key))
    # A carrier's other businesses, such as ドコモ・バイクシェア, are not on its bill.
    if party and (
        party.movement != Movement.BILL_PAYMENT or party.category_id == merchant.category_id
    ):
        is_carrier = party.movement == Movement.BILL_PAYMENT
        name = merchant.merchant_name if is_carrier else party.name
        return PayeeMatch(party.category_id, name, party.movement)
    if rule and rule.movement == Movement.TOP_UP:
        return replace(merchant, movement=rule.movement)
    if rule and rule.movement:
        return PayeeMatch(rule.category_id, movement=rule.movement)
    if merchant.category_id == UNCATEGORIZED and UNLISTED_ISSUER_PATTERN.search(payee_key):
        return PayeeMatch(CARD_PAYMENT, movement=Movement.CARD_SETTLEMENT)
    return merchant


def match_payee(text: str, *, is_inflow: bool) -> PayeeMatch:
    """Match statement wording first, so that ガス トウキヨウガス never becomes ガスト."""
    folded_text = fold_characters(text)
    all_words = tuple(word for word in split_words(folded_text) if not word.isdigit())
    words = get_payee_words(text)
    may_be_person = len(words) == 2 and PERSONAL_TRANSFER_PATTERN.search(folded_text) is not None
    match = match_words(words, all_words, is_inflow=is_inflow, may_be_person=may_be_person)
    if PAYPAY_PATTERN.search(folded_text):
        match = replace(match, is_via_paypay=True)
    if not is_inflow or BUILT_IN_CATEGORIES[match.category_id].is_income:
        return match
    if REFUND_PATTERN.search(folded_text):
        return replace(match, is_refund=True)
    # A transfer from a company can be a salary, so the company's trade is no evidence.
    if BANK_TRANSFER_PATTERN.search(folded_text) and match.category_id != FEES:
        return replace(match, category_id=UNCATEGORIZED)
    return match
