from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.rules import queries, service
from tsuzuri.rules.schemas import RuleResponse, RuleUpdate

router = APIRouter(prefix="/rules", tags=["rules"])


@router.get("")
def list_rules(user: CurrentUser, session: DatabaseSession) -> list[RuleResponse]:
    return [RuleResponse.model_validate(rule) for rule in queries.list_rules(session, user)]


@router.patch("/{rule_id}")
def update_rule(
    rule_id: Uuid, body: RuleUpdate, user: LockedUser, session: DatabaseSession
) -> RuleResponse:
    rule = service.update_rule(session, user, rule_id=rule_id, changes=body)
    return RuleResponse.model_validate(rule)


@router.delete("/{rule_id}", status_code=204)
def delete_rule(rule_id: Uuid, user: LockedUser, session: DatabaseSession) -> None:
    service.delete_rule(session, user, rule_id=rule_id)
