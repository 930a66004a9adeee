from datetime import date

from sqlalchemy.orm import Session

from tsuzuri.balances.service import update_balances
from tsuzuri.merges.suggestions import suggest_merges
from tsuzuri.transactions.refunds import categorize_refunds
from tsuzuri.transfers.detection import detect_transfers
from tsuzuri.users.models import User


def recalculate_ledger(session: Session, user: User, *, start_date: date, end_date: date) -> None:
    """Update everything derived from the rows dated `start_date` to `end_date`.

    It writes rows directly, so refresh any `Transaction` object that is read afterwards.
    """
    detect_transfers(session, user, start_date=start_date, end_date=end_date)
    categorize_refunds(session, user, start_date=start_date, end_date=end_date)
    suggest_merges(session, user, start_date=start_date, end_date=end_date)
    update_balances(session, user, start_date=start_date)
