from sqlalchemy.orm import Session

from tsuzuri.users.models import ConsentKind, ConsentRecord, User

# The version of the legal pages that the app shows.
CONSENT_VERSION = "2027-01"


def record_consent(session: Session, user: User, *, kind: ConsentKind, is_granted: bool) -> None:
    session.add(
        ConsentRecord(user_id=user.id, kind=kind, version=CONSENT_VERSION, is_granted=is_granted)
    )
