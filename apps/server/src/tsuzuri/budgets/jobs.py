from datetime import timedelta

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from tsuzuri.budgets.models import PeerCohort
from tsuzuri.budgets.peers import update_cohort
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.job import Job
from tsuzuri.users.models import User

COHORT_UPDATE_INTERVAL = timedelta(days=1)


def create_missing_cohorts(session: Session) -> None:
    cohort = select(PeerCohort).filter_by(
        household_size=User.household_size, age_band=User.age_band
    )
    missing_keys = session.execute(
        select(User.household_size, User.age_band)
        .where(User.household_size.is_not(None), User.age_band.is_not(None), ~cohort.exists())
        .distinct()
    )
    rows = [{**key._asdict(), "next_update_at": get_now()} for key in missing_keys]
    if rows:
        session.execute(insert(PeerCohort).prefix_with("IGNORE"), rows)


def update_next_cohort(session: Session) -> bool:
    """Update one due cohort. Return False if there is none."""
    cohort = session.scalar(
        select(PeerCohort)
        .where(PeerCohort.next_update_at <= get_now())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if cohort is None:
        return False
    update_cohort(session, cohort)
    cohort.next_update_at = get_now() + COHORT_UPDATE_INTERVAL
    return True


def update_peer_medians(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        create_missing_cohorts(session)
    has_due_cohort = True
    while has_due_cohort:
        with context.session_factory.begin() as session:
            has_due_cohort = update_next_cohort(session)


JOBS = [Job(update_peer_medians, interval=timedelta(hours=1))]
