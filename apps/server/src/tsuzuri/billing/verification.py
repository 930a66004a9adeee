import structlog

from tsuzuri.billing.verifier import (
    InvalidPurchaseError,
    PurchaseVerifier,
    StoreUnavailableError,
    VerifiedPurchase,
)

logger = structlog.get_logger()


def fetch_purchase(verifier: PurchaseVerifier, *, purchase_token: str) -> VerifiedPurchase:
    """Report every failure except a rejected `purchase_token` as StoreUnavailableError."""
    try:
        return verifier.verify_purchase(purchase_token)
    except InvalidPurchaseError:
        raise
    except Exception as error:
        # An adapter's message and traceback can quote the token, so only the type is logged.
        logger.warning("store_unavailable", error_type=type(error).__name__)
        raise StoreUnavailableError("The store is unavailable") from None
