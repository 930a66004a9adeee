from datetime import date

from sqlalchemy.orm import Session

from tsuzuri.balances.service import update_balances
from tsuzuri.users.models import User


def recalculate_ledger(session: Session, user: User, *, start_date: date, end_date: date) -> None:
    """Update everything derived from the rows dated `start_date` to `end_date`."""
    update_balances(session, user, start_date=start_date)
