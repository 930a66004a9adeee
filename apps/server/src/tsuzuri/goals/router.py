from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.goals import service
from tsuzuri.goals.schemas import (
    ContributionCreate,
    ContributionResponse,
    SavingsGoalInput,
    SavingsGoalResponse,
)

router = APIRouter(prefix="/goals", tags=["goals"])


@router.post("", status_code=201)
def create_savings_goal(
    body: SavingsGoalInput, user: LockedUser, session: DatabaseSession
) -> SavingsGoalResponse:
    return SavingsGoalResponse.model_validate(service.create_goal(session, user, body))


@router.put("/{goal_id}", status_code=204)
def update_savings_goal(
    goal_id: Uuid, body: SavingsGoalInput, user: LockedUser, session: DatabaseSession
) -> None:
    service.update_goal(session, user, goal_id=goal_id, values=body)


@router.delete("/{goal_id}", status_code=204)
def delete_savings_goal(goal_id: Uuid, user: LockedUser, session: DatabaseSession) -> None:
    session.delete(service.get_goal(session, user, goal_id=goal_id))


@router.get("/{goal_id}/contributions")
def list_goal_contributions(
    goal_id: Uuid, user: CurrentUser, session: DatabaseSession
) -> list[ContributionResponse]:
    contributions = service.list_contributions(session, user, goal_id=goal_id)
    return [ContributionResponse.model_validate(row) for row in contributions]


@router.post("/{goal_id}/contributions", status_code=201)
def create_goal_contribution(
    goal_id: Uuid, body: ContributionCreate, user: LockedUser, session: DatabaseSession
) -> ContributionResponse:
    contribution = service.create_contribution(session, user, goal_id=goal_id, values=body)
    return ContributionResponse.model_validate(contribution)


@router.delete("/{goal_id}/contributions/{contribution_id}", status_code=204)
def delete_goal_contribution(
    goal_id: Uuid, contribution_id: Uuid, user: LockedUser, session: DatabaseSession
) -> None:
    service.delete_contribution(session, user, goal_id=goal_id, contribution_id=contribution_id)
