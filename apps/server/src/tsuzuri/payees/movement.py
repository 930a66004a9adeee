from enum import StrEnum


class Movement(StrEnum):
    """What a row's wording says about where the money went. Transfer detection starts from it."""

    CARD_SETTLEMENT = "card_settlement"
    # A carrier's bill, which is an account of its own once the carrier is linked.
    BILL_PAYMENT = "bill_payment"
    TOP_UP = "top_up"
    ATM = "atm"
    SWEEP = "sweep"
    OWN_ACCOUNT = "own_account"
    # A payment through PayPay, which the funding card's statement repeats.
    CODE_PAYMENT = "code_payment"
    # A bank's row for a debit card payment, which the debit card's statement repeats.
    DEBIT = "debit"
    # A card purchase that later settlements pay off.
    INSTALMENT = "instalment"
    # The wording names no known purpose, so the row may be one side of a transfer.
    UNSPECIFIED = "unspecified"


INTERNAL_MOVEMENTS = {Movement.SWEEP, Movement.OWN_ACCOUNT}
SETTLEMENT_MOVEMENTS = {Movement.CARD_SETTLEMENT, Movement.BILL_PAYMENT}
PURCHASE_MOVEMENTS = {Movement.CODE_PAYMENT, Movement.DEBIT, Movement.INSTALMENT}
