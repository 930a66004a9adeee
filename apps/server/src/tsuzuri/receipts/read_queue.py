import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore

from PIL import Image

from tsuzuri.api.errors import ApiError
from tsuzuri.receipts.parser import Receipt
from tsuzuri.receipts.reader import read_receipt

MAX_PENDING_READS = 8

# One read at a time bounds the memory of the process and leaves CPU time for other requests.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="receipt-reader")
pending_reads = BoundedSemaphore(MAX_PENDING_READS)


class ReaderBusyError(ApiError):
    status_code = 429
    code = "receipt_reader_busy"


async def enqueue_read(image: Image.Image) -> Receipt:
    """Wait for the reader on the event loop, without occupying a request thread."""
    if not pending_reads.acquire(blocking=False):
        raise ReaderBusyError(f"{MAX_PENDING_READS} reads are already pending")
    try:
        return await asyncio.wrap_future(executor.submit(read_receipt, image))
    finally:
        pending_reads.release()
