class StandInGeneralLedgerClient:
    pass
