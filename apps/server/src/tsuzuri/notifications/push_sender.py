from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    platform: PushPlatform
    # An APNs device token on iOS, an FCM registration token on Android.
    token: str
    title: str
    body: str
    # `kind`, and `transactionId` or `ticketId` if set. They select the screen that a tap opens.
    data: dict[str, str]


class InvalidPushTokenError(Exception):
    """The push service no longer knows the token."""


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver `message` within the adapter's own timeout.

        Raise InvalidPushTokenError to have the token deleted. Any other exception is logged and
        the push is not retried; the notification stays in the inbox.
        """
