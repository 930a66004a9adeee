from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.database.ownership import get_owned
from tsuzuri.mail.queue import enqueue_email
from tsuzuri.notifications.events import notify_support_reply
from tsuzuri.support.emails import STAFF_REPLY
from tsuzuri.support.models import SupportMessage, SupportTicket, TicketStatus
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.users.models import User


def list_tickets(session: Session, user: User) -> list[SupportTicket]:
    query = (
        select(SupportTicket)
        .where(SupportTicket.user_id == user.id)
        .order_by(SupportTicket.status_changed_at.desc())
    )
    return list(session.scalars(query))


def append_message(
    session: Session, ticket: SupportTicket, *, body: str, is_from_staff: bool
) -> None:
    ticket.messages.append(SupportMessage(body=body, is_from_staff=is_from_staff))
    status = TicketStatus.ANSWERED if is_from_staff else TicketStatus.OPEN
    if ticket.status != status:
        ticket.status = status
        ticket.status_changed_at = get_now()
    session.flush()


def create_ticket(session: Session, user: User, *, subject: str, body: str) -> SupportTicket:
    ticket = SupportTicket(user_id=user.id, subject=subject)
    session.add(ticket)
    append_message(session, ticket, body=body, is_from_staff=False)
    return ticket


def add_follow_up(session: Session, user: User, *, ticket_id: str, body: str) -> SupportTicket:
    ticket = get_owned(session, SupportTicket, user_id=user.id, row_id=ticket_id)
    append_message(session, ticket, body=body, is_from_staff=False)
    return ticket


def add_staff_reply(session: Session, *, ticket_id: str, body: str) -> SupportTicket:
    """Store the reply, notify the user and queue an e-mail that quotes only `body`."""
    ticket = session.get_one(SupportTicket, ticket_id)
    user = begin_revision(session, user_id=ticket.user_id)
    append_message(session, ticket, body=body, is_from_staff=True)
    notify_support_reply(session, user, ticket=ticket)
    text = STAFF_REPLY[user.language].fill(reply=body)
    enqueue_email(
        session, user_id=user.id, recipient=user.email, subject=text.title, body=text.body
    )
    return ticket
