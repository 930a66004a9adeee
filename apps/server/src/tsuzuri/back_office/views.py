"""Everything that staff can see. No view exists for users, accounts, the vault or transactions."""

from typing import Any

from markupsafe import Markup
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import Select, case, select
from sqlalchemy.orm import Session, joinedload
from starlette.requests import Request

from tsuzuri.back_office.base_view import StaffView, run_in_transaction
from tsuzuri.back_office.forms import OfferForm, PlanGrantForm, TicketReplyForm
from tsuzuri.clock import get_now
from tsuzuri.offers.models import Offer
from tsuzuri.plans.grants import grant_plan, revoke_grant
from tsuzuri.plans.models import PlanGrant
from tsuzuri.support.models import SupportTicket, TicketStatus
from tsuzuri.support.service import add_staff_reply
from tsuzuri.users.models import User


class OfferView(StaffView, model=Offer):
    icon = "fa-solid fa-gift"
    summary = "Publish the partner bank's offers and campaigns."
    form = OfferForm
    column_list = ["title", "kind", "is_published", "starts_at", "ends_at", "target_tags"]
    column_labels = {
        "title": "Title",
        "kind": "Kind",
        "is_published": "Published",
        "starts_at": "Starts at",
        "ends_at": "Ends at",
        "target_tags": "Target tags",
    }
    column_formatters = {"target_tags": lambda offer, _: ", ".join(offer.target_tags) or "Everyone"}
    column_searchable_list = ["title"]
    column_default_sort = ("starts_at", True)


def format_ticket_link(ticket: Any, _column: Any) -> Markup:
    # `Markup.format` escapes its arguments.
    return Markup('<a href="edit/{}">{}</a>').format(ticket.id, ticket.subject)


class TicketView(StaffView, model=SupportTicket):
    name = "Ticket"
    icon = "fa-solid fa-comments"
    summary = "Answer questions. Open tickets come first, premium before free."
    can_create = False
    can_delete = False
    form = TicketReplyForm
    form_columns = ["subject"]
    edit_template = "back_office/ticket.html"
    column_list = ["subject", "status", "user.plan", "user.email", "status_changed_at"]
    column_labels = {
        "subject": "Subject",
        "status": "Status",
        "user.plan": "Plan",
        "user.email": "User",
        "status_changed_at": "Since",
    }
    column_formatters = {"subject": format_ticket_link}
    column_searchable_list = ["subject", "user.email"]

    def list_query(self, request: Request) -> Select[Any]:
        return select(SupportTicket).where(SupportTicket.user.has(User.deleted_at.is_(None)))

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        is_open = SupportTicket.status == TicketStatus.OPEN
        is_premium = SupportTicket.user.has(User.premium_until > get_now())
        return stmt.order_by(
            is_open.desc(),
            (is_open & is_premium).desc(),
            # Open tickets by longest wait, answered ones by latest reply.
            case((is_open, SupportTicket.status_changed_at)),
            SupportTicket.status_changed_at.desc(),
        )

    def form_edit_query(self, request: Request) -> Select[Any]:
        return (
            self.list_query(request)
            .where(SupportTicket.id == request.path_params["pk"])
            .options(joinedload(SupportTicket.user))
        )

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> SupportTicket:
        return await run_in_transaction(
            request, lambda session: add_staff_reply(session, ticket_id=pk, body=data["reply"])
        )


class PlanGrantView(StaffView, model=PlanGrant):
    name = "Plan grant"
    icon = "fa-solid fa-star"
    summary = "Give a user Premium until a date. Deleting a grant revokes it."
    can_edit = False
    form = PlanGrantForm
    column_list = ["user.email", "expires_at", "reason", "granted_by", "created_at"]
    column_labels = {
        "user.email": "User",
        "expires_at": "Premium until",
        "reason": "Reason",
        "granted_by": "Granted by",
        "created_at": "Granted at",
    }
    column_searchable_list = ["user.email"]
    column_default_sort = ("created_at", True)

    async def insert_model(self, request: Request, data: dict[str, Any]) -> PlanGrant:
        def create_grant(session: Session) -> PlanGrant:
            query = select(User).filter_by(email=data["email"].lower(), deleted_at=None)
            user = session.scalar(query)
            if user is None:
                raise ModelValidationError(email="No user has this address.")
            return grant_plan(
                session,
                user,
                expires_at=data["expires_at"],
                reason=data["reason"],
                granted_by=request.state.staff_member.email,
            )

        return await run_in_transaction(request, create_grant)

    async def delete_model(self, request: Request, pk: Any) -> None:
        await run_in_transaction(request, lambda session: revoke_grant(session, grant_id=pk))
