from tsuzuri.api.schema import ApiModel, Uuid


class MergeDecision(ApiModel):
    """Names both rows, so that a decision on a stale suggestion cannot merge another entry."""

    transaction_id: Uuid
    entry_id: Uuid
