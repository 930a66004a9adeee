class StandInPurchaseVerifier:
    pass
