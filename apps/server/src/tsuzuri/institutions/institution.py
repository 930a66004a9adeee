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
