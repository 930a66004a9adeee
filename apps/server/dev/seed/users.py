from datetime import datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.cash import dismiss_merge_suggestions, seed_cash_entries
from dev.seed.offers import seed_offers
from dev.seed.planning import seed_budgets, seed_goals, seed_group
from dev.stand_ins.household import get_statement_start_date
from dev.stand_ins.institution_connector import VALID_CREDENTIALS
from dev.stand_ins.institutions import FICTIONAL_INSTITUTIONS
from tsuzuri.auth.service import create_user
from tsuzuri.clock import TOKYO, get_now, get_today
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.connections.service import create_connection
from tsuzuri.context import AppContext
from tsuzuri.plans.grants import grant_plan
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.users.models import AgeBand, Language, User

FREE_EMAIL = "free@example.com"
PREMIUM_EMAIL = "premium@example.com"
PASSWORD = "tsuzuri-dev-password"


def seed_user(session: Session, context: AppContext, *, email: str) -> User:
    """Create a user who signed up when the household's history starts, and queue the links."""
    user = create_user(session, email=email, password=PASSWORD, language=Language.JA)
    user.created_at = datetime.combine(get_statement_start_date(get_today()), time(9), TOKYO)
    user.email_verified_at = user.created_at
    user.household_size = 2
    user.age_band = AgeBand.THIRTIES
    seed_cash_entries(session, user)
    for institution in FICTIONAL_INSTITUTIONS:
        create_connection(
            session, context, user, institution=institution, credentials=VALID_CREDENTIALS
        )
    return user


def seed_database(context: AppContext) -> None:
    """Fill a database that has no user; leave any other unchanged."""
    with context.session_factory.begin() as session:
        if session.scalar(select(User.id).limit(1)) is not None:
            return
        seed_offers(session)
        free_user = seed_user(session, context, email=FREE_EMAIL)
        premium_user = seed_user(session, context, email=PREMIUM_EMAIL)
        expires_at = get_now() + timedelta(days=365)
        grant_plan(
            session, premium_user, expires_at=expires_at, reason="Development", granted_by="seed"
        )

    sync_due_connections(context)

    with context.session_factory.begin() as session:
        for user_id in (free_user.id, premium_user.id):
            user = begin_revision(session, user_id=user_id)
            dismiss_merge_suggestions(session, user)
            seed_budgets(session, user)
            seed_goals(session, user)
            seed_group(session, user)
