from datetime import timedelta

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from tsuzuri.budgets.models import PeerCohort
from tsuzuri.budgets.peers import update_cohort
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.job import Job, claim_due_row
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
    return claim_due_row(
        context, PeerCohort, due_at=PeerCohort.next_update_at, delay=COHORT_UPDATE_INTERVAL
    )


def update_peer_medians(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        create_missing_cohorts(session)
    while cohort := claim_due_cohort(context):
        with context.session_factory.begin() as session:
            update_cohort(session, session.merge(cohort))


JOBS = [Job(update_peer_medians, interval=timedelta(hours=1))]
