from dataclasses import dataclass
from typing import Any

from tsuzuri.users.models import Language


@dataclass(frozen=True)
class Text:
    """The title or subject and the body of a message, as `str.format` templates until filled."""

    title: str
    body: str

    def fill(self, **values: Any) -> "Text":
        return Text(self.title.format(**values), self.body.format(**values))


Templates = dict[Language, Text]
