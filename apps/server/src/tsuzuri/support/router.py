from datetime import timedelta

from fastapi import APIRouter

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import CurrentUser
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit
from tsuzuri.support import service
from tsuzuri.support.schemas import TicketCreate, TicketMessageCreate, TicketResponse

MESSAGE_RATE_LIMIT = RateLimit("support_message", max_attempts=20, window=timedelta(days=1))

router = APIRouter(prefix="/support/tickets", tags=["support"])


@router.get("")
def list_tickets(user: CurrentUser, session: DatabaseSession) -> list[TicketResponse]:
    return [TicketResponse.model_validate(ticket) for ticket in service.list_tickets(session, user)]


@router.post("", status_code=201)
def create_ticket(
    body: TicketCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> TicketResponse:
    enforce_rate_limit(context, MESSAGE_RATE_LIMIT, subject=user.id)
    ticket = service.create_ticket(session, user, subject=body.subject, body=body.body)
    return TicketResponse.model_validate(ticket)


@router.post("/{ticket_id}/messages", status_code=201)
def create_ticket_message(
    ticket_id: Uuid,
    body: TicketMessageCreate,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> TicketResponse:
    enforce_rate_limit(context, MESSAGE_RATE_LIMIT, subject=user.id)
    ticket = service.add_follow_up(session, user, ticket_id=ticket_id, body=body.body)
    return TicketResponse.model_validate(ticket)
