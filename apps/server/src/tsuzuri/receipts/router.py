from datetime import timedelta

from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool

from tsuzuri.api.body_limit import MULTIPART_OVERHEAD_BYTES
from tsuzuri.api.dependencies import Context
from tsuzuri.auth.dependencies import DetachedUser
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit
from tsuzuri.receipts.images import MAX_IMAGE_BYTES, open_image
from tsuzuri.receipts.read_queue import enqueue_read
from tsuzuri.receipts.schemas import ReceiptResponse
from tsuzuri.rules.service import suggest_category
from tsuzuri.users.models import User

READ_LIMIT = RateLimit("receipt_read", max_attempts=60, window=timedelta(minutes=10))

router = APIRouter(tags=["receipts"])


def find_category_id(context: AppContext, user: User, payee: str | None) -> str | None:
    if payee is None:
        return None
    with context.session_factory() as session:
        category_id = suggest_category(session, user, payee=payee)
    return None if category_id == UNCATEGORIZED else category_id


@router.post("/receipts/read", max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def read_receipt(file: UploadFile, context: Context, user: DetachedUser) -> ReceiptResponse:
    """Read a JPEG, PNG or WebP image of a receipt. Neither the image nor the result is stored."""
    await run_in_threadpool(enforce_rate_limit, context, READ_LIMIT, subject=user.id)
    image = await run_in_threadpool(open_image, await file.read())
    receipt = await enqueue_read(image)
    return ReceiptResponse(
        total_jpy=receipt.total_jpy,
        date=receipt.date,
        merchant_name=receipt.merchant_name,
        is_low_confidence=receipt.is_low_confidence,
        suggested_category_id=await run_in_threadpool(
            find_category_id, context, user, receipt.merchant_name
        ),
    )
