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


def claim_due_cohort(context: AppContext) -> PeerCohort | None:
    """Postpone one due cohort before its update, so that a failing cohort blocks no other."""
    with context.session_factory.begin() as session:
        cohort = session.scalar(
            select(PeerCohort)
            .where(PeerCohort.next_update_at <= get_now())
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if cohort:
            cohort.next_update_at = get_now() + COHORT_UPDATE_INTERVAL
        return cohort


def update_peer_medians(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        create_missing_cohorts(session)
    while cohort := claim_due_cohort(context):
        with context.session_factory.begin() as session:
            update_cohort(session, session.merge(cohort))


JOBS = [Job(update_peer_medians, interval=timedelta(hours=1))]
