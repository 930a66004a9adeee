from sqlalchemy.orm import Session

from tsuzuri.connections.attachment import attach_account
from tsuzuri.connections.models import Connection
from tsuzuri.connections.service import AlreadyLinkedError, NotLinkableError, create_connection
from tsuzuri.context import AppContext
from tsuzuri.general_ledger.client import GeneralLedgerLink
from tsuzuri.general_ledger.schemas import CopyOutcome, LinkCopyResult
from tsuzuri.institutions.directory import get_institution
from tsuzuri.plans.limits import PlanLimitError
from tsuzuri.users.models import User


def copy_account_names(session: Session, connection: Connection, link: GeneralLedgerLink) -> None:
    """Attach the renamed accounts ahead of the first sync, which keeps an account's name."""
    for linked_account in link.accounts:
        if linked_account.custom_name is not None:
            attach_account(session, connection, linked_account).name = linked_account.custom_name


def copy_link(
    session: Session, context: AppContext, user: User, link: GeneralLedgerLink
) -> LinkCopyResult:
    institution = get_institution(context.adapters, institution_id=link.institution_id)
    try:
        connection = create_connection(
            session, context, user, institution=institution, credentials=link.credentials
        )
    except AlreadyLinkedError:
        return LinkCopyResult(link_id=link.id, outcome=CopyOutcome.ALREADY_LINKED)
    except PlanLimitError:
        return LinkCopyResult(link_id=link.id, outcome=CopyOutcome.OVER_LIMIT)
    except NotLinkableError:
        return LinkCopyResult(link_id=link.id, outcome=CopyOutcome.UNAVAILABLE)
    copy_account_names(session, connection, link)
    return LinkCopyResult(link_id=link.id, outcome=CopyOutcome.COPIED, connection_id=connection.id)
