import datetime

from tsuzuri.accounts.models import AccountType
from tsuzuri.api.schema import ApiModel


class AssetSnapshot(ApiModel):
    """The sum of the accounts' balances from the end of `date` until the next snapshot."""

    date: datetime.date
    total_jpy: int
    # Null on the free plan.
    by_type: dict[AccountType, int] | None


class AssetHistoryResponse(ApiModel):
    # In date order. The last one is today's and equals the sum of the current balances.
    snapshots: list[AssetSnapshot]
