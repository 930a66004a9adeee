from collections import defaultdict

from tsuzuri.notifications.push_sender import PushMessage


class StandInPushSender:
    """Holds each push until the app's stand-in gateway collects it through `/dev/pushes`."""

    def __init__(self) -> None:
        self.messages_by_token: defaultdict[str, list[PushMessage]] = defaultdict(list)

    def send_push(self, message: PushMessage) -> None:
        self.messages_by_token[message.token].append(message)

    def pop_messages(self, token: str) -> list[PushMessage]:
        return self.messages_by_token.pop(token, [])
