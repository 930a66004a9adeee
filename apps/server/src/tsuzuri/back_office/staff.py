from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.auth.passwords import hash_password, is_password_correct
from tsuzuri.back_office.models import StaffMember


def find_staff_member(session: Session, *, email: str) -> StaffMember | None:
    return session.scalar(select(StaffMember).where(StaffMember.email == email))


def create_staff_member(session: Session, *, email: str, password: str) -> None:
    session.add(StaffMember(email=email, password_hash=hash_password(password)))


def authenticate_staff_member(session: Session, *, email: str, password: str) -> StaffMember | None:
    staff_member = find_staff_member(session, email=email)
    password_hash = staff_member.password_hash if staff_member else None
    return staff_member if is_password_correct(password, password_hash=password_hash) else None
