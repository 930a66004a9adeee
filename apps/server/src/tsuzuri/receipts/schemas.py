import datetime

from tsuzuri.api.schema import ApiModel


class ReceiptFields(ApiModel):
    """A field that could not be read is null."""

    total_jpy: int | None
    date: datetime.date | None
    merchant_name: str | None
    is_low_confidence: bool


class ReceiptResponse(ReceiptFields):
    suggested_category_id: str | None
