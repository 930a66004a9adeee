from datetime import datetime

from sqlalchemy.orm import Session

from tsuzuri.plans.models import PlanGrant
from tsuzuri.plans.service import refresh_plan
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.users.models import User


def grant_plan(
    session: Session, user: User, *, expires_at: datetime, reason: str, granted_by: str
) -> PlanGrant:
    begin_revision(session, user_id=user.id)
    grant = PlanGrant(user_id=user.id, expires_at=expires_at, reason=reason, granted_by=granted_by)
    session.add(grant)
    refresh_plan(session, user)
    return grant


def revoke_grant(session: Session, *, grant_id: str) -> None:
    grant = session.get_one(PlanGrant, grant_id)
    user = begin_revision(session, user_id=grant.user_id)
    session.delete(grant)
    refresh_plan(session, user)
