from dataclasses import dataclass
from enum import StrEnum


class InstitutionKind(StrEnum):
    BANK = "bank"
    CARD = "card"
    EMONEY = "emoney"
    POINTS = "points"
    MOBILE = "mobile"
    SECURITIES = "securities"


@dataclass(frozen=True)
class Institution:
    id: str
    name: str
    kind: InstitutionKind
    # Readings, Latin names and former names, which search matches besides `name`.
    aliases: tuple[str, ...] = ()
    # The four-digit Zengin code. Only banks have one.
    code: str | None = None
    is_popular: bool = False
