"""Decides what one statement row is, without looking at other rows."""

from collections.abc import Container
from dataclasses import dataclass
from functools import lru_cache

from tsuzuri.accounts.models import AccountType
from tsuzuri.categories.built_in import FEES, UNCATEGORIZED
from tsuzuri.payees.categorization import PayeeMatch, match_payee
from tsuzuri.payees.merchant_codes import CATEGORY_IDS_BY_MERCHANT_CODE
from tsuzuri.payees.movement import INTERNAL_MOVEMENTS, Movement
from tsuzuri.payees.normalization import (
    compile_folded_pattern,
    fold_characters,
    format_payee,
    normalize_payee,
)
from tsuzuri.rules.queries import Rule, Rules, find_rule_category_id
from tsuzuri.transactions.kinds import derive_kind
from tsuzuri.transactions.models import TransactionKind
from tsuzuri.transfers.accounts import LedgerAccount

DEBIT_PATTERN = compile_folded_pattern(r"デビット|debit|^v\d{6}")


@dataclass(frozen=True, slots=True)
class Classification:
    payee_key: str
    # None if the payee's text is readable as it is.
    merchant_name: str | None
    category_id: str
    kind: TransactionKind
    movement: Movement | None
    # The user's rule, if it makes the row a transfer instead of `kind`.
    transfer_rule: Rule | None


@lru_cache(maxsize=16_384)
def has_debit_wording(payee: str) -> bool:
    return DEBIT_PATTERN.search(fold_characters(payee)) is not None


def is_refund(match: PayeeMatch, account: LedgerAccount) -> bool:
    """Tell whether an inflow returns a payment. A bank deposit from a shop may be a salary."""
    if match.is_refund or match.category_id == FEES or account.type == AccountType.CARD:
        return True
    return account.type == AccountType.EMONEY and match.category_id != UNCATEGORIZED


def is_false_settlement(match: PayeeMatch, account: LedgerAccount, *, is_inflow: bool) -> bool:
    """A settlement leaves a bank and enters a card. A known issuer may also pay a bank back."""
    if match.movement != Movement.CARD_SETTLEMENT:
        return False
    if account.type == AccountType.DEPOSIT:
        return is_inflow and match.merchant_name is None
    return not (is_inflow and account.type == AccountType.CARD)


def get_movement(
    payee: str, match: PayeeMatch, account: LedgerAccount, *, is_inflow: bool
) -> Movement | None:
    if match.movement is not None:
        return match.movement
    if account.type == AccountType.DEPOSIT and has_debit_wording(payee):
        return Movement.DEBIT
    is_unexplained = match.category_id == UNCATEGORIZED and not match.is_refund
    if account.type == AccountType.CARD:
        return Movement.CODE_PAYMENT if account.is_paypay or match.is_via_paypay else None
    if account.is_paypay and not (is_inflow and is_unexplained):
        return Movement.CODE_PAYMENT
    if not is_unexplained:
        return None
    # Unlike PayPay, a prepaid card receives nothing but top-ups, in wording such as "VIEW".
    if account.type == AccountType.EMONEY and not account.is_paypay:
        return Movement.TOP_UP if is_inflow else None
    return Movement.UNSPECIFIED


def find_transfer_rule(
    rules: Rules, payee_key: str, *, is_inflow: bool, account: LedgerAccount
) -> Rule | None:
    rule = rules.get((payee_key, is_inflow))
    return rule if rule and rule.is_transfer and rule.transfer_account_id != account.id else None


def classify_row(
    *,
    payee: str,
    merchant_code: str | None,
    is_inflow: bool,
    account: LedgerAccount,
    rules: Rules,
    income_category_ids: Container[str],
) -> Classification:
    """Take the category from the learned rule, else the merchant code, else the payee's text."""
    payee_key = normalize_payee(payee)
    match = match_payee(payee, is_inflow=is_inflow)
    if is_false_settlement(match, account, is_inflow=is_inflow):
        match = PayeeMatch()
    movement = get_movement(payee, match, account, is_inflow=is_inflow)
    rule_category_id = find_rule_category_id(rules, payee_key, is_inflow=is_inflow)
    # A category rule for such a payee exists only if the user has counted one of its rows before.
    if movement in INTERNAL_MOVEMENTS and rule_category_id is not None:
        movement = Movement.UNSPECIFIED
    code_category_id = CATEGORY_IDS_BY_MERCHANT_CODE.get(merchant_code or "")
    is_income = is_inflow and match.category_id in income_category_ids
    is_payment = not is_inflow or (
        not is_income and (code_category_id is not None or is_refund(match, account))
    )

    category_id = match.category_id
    if is_payment:
        purchase_category_id = find_rule_category_id(rules, payee_key, is_inflow=False)
        category_id = purchase_category_id or code_category_id or category_id
    elif not is_income and match.movement is None:
        category_id = UNCATEGORIZED
    category_id = rule_category_id or category_id

    kind = derive_kind(
        is_inflow=is_inflow,
        category_id=category_id,
        account_type=account.type,
        income_category_ids=income_category_ids,
    )
    if is_payment and category_id == UNCATEGORIZED:
        kind = TransactionKind.EXPENSE
    name = match.merchant_name or format_payee(payee)
    return Classification(
        payee_key=payee_key,
        merchant_name=None if name == payee else name,
        category_id=category_id,
        kind=kind,
        movement=movement,
        transfer_rule=find_transfer_rule(rules, payee_key, is_inflow=is_inflow, account=account),
    )
