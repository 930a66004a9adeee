from typing import Protocol


class PushSender(Protocol):
    """Delivers a push notification to a device."""
