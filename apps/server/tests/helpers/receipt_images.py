import io
from pathlib import Path

from PIL import Image

# Drawn for this project: スーパーあおば, 2026-03-01, a total of ¥1,234.
RECEIPT_PATH = Path(__file__).parents[1] / "receipts" / "fixtures" / "receipt.jpg"


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_blank_image(size=(64, 64), mode="L"):
    return encode_image(Image.new(mode, size, "white"), "PNG")


def upload_receipt(client, data):
    return client.post("/receipts/read", files={"file": ("receipt.jpg", data, "image/jpeg")})
