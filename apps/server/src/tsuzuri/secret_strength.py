"""Distinguishes randomly generated secrets from typed ones and placeholders."""

import base64
import re

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_PATTERN = re.compile(r"change.?me|develop|example|password|secret", re.IGNORECASE)
FERNET_KEY_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}=")


def is_strong_secret(secret: str) -> bool:
    return (
        len(secret) >= MIN_SECRET_LENGTH
        and len(set(secret)) >= MIN_DISTINCT_CHARACTER_COUNT
        and not PLACEHOLDER_PATTERN.search(secret)
    )


def is_strong_fernet_key(key: str) -> bool:
    if not FERNET_KEY_PATTERN.fullmatch(key):
        return False
    key_bytes = base64.urlsafe_b64decode(key)
    # 32 random bytes are all ASCII once in 2**32 keys; an encoded phrase always is.
    return len(set(key_bytes)) >= MIN_DISTINCT_CHARACTER_COUNT and not key_bytes.isascii()
