from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.auth.passwords import hash_password, password_hasher
from tsuzuri.back_office.models import StaffMember


def find_staff_member(session: Session, *, email: str) -> StaffMember | None:
    return session.scalar(select(StaffMember).where(StaffMember.email == email))


def create_staff_member(session: Session, *, email: str, password: str) -> None:
    session.add(StaffMember(email=email, password_hash=hash_password(password)))


def authenticate_staff_member(session: Session, *, email: str, password: str) -> StaffMember | None:
    staff_member = find_staff_member(session, email=email)
    if staff_member is None:
        # Hashing keeps the response time of an unknown address equal to that of a known one.
        hash_password(password)
        return None
    try:
        password_hasher.verify(staff_member.password_hash, password)
    except VerifyMismatchError:
        return None
    return staff_member
