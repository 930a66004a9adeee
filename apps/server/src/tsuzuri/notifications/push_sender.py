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
    # `kind` and, for a single transaction, `transactionId`. The app routes a tap on them.
    data: dict[str, str]


class InvalidPushTokenError(Exception):
    """The push service no longer knows the token."""


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver `message` within the adapter's own timeout.

        Raise InvalidPushTokenError to have the token deleted. Any other exception is logged and
        the push is not retried, since the notification is in the inbox regardless.
        """
