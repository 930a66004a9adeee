from sqlalchemy.orm import Session

from tsuzuri.accounts.wallet import translate_wallet_name
from tsuzuri.users.consents import record_consent
from tsuzuri.users.models import ConsentKind, User
from tsuzuri.users.schemas import ProfileUpdate

NULLABLE_FIELDS = {"household_size", "age_band"}


def update_profile(session: Session, user: User, update: ProfileUpdate) -> None:
    had_bank_data_consent = user.bank_data_consent
    for field, value in update.model_dump(exclude_unset=True).items():
        if value is not None or field in NULLABLE_FIELDS:
            setattr(user, field, value)
    if update.language is not None:
        translate_wallet_name(session, user)
    if user.bank_data_consent != had_bank_data_consent:
        record_consent(session, user, kind=ConsentKind.BANK_DATA, is_granted=user.bank_data_consent)
