from typing import Annotated

from fastapi import APIRouter, Depends

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth.dependencies import DetachedUser, LockedUser
from tsuzuri.general_ledger.client import GeneralLedgerLink
from tsuzuri.general_ledger.fetching import fetch_links
from tsuzuri.general_ledger.schemas import (
    CopyOutcome,
    GeneralLedgerAccountResponse,
    GeneralLedgerLinkResponse,
    GeneralLedgerLogin,
    LinkCopyRequest,
    LinkCopyResult,
)
from tsuzuri.general_ledger.service import copy_link
from tsuzuri.institutions.directory import get_directory

router = APIRouter(prefix="/general-ledger", tags=["general_ledger"])


@router.post("/links")
async def list_general_ledger_links(
    body: GeneralLedgerLogin, user: DetachedUser, context: Context
) -> list[GeneralLedgerLinkResponse]:
    """A POST, so that `password` is in the body and not the URL. It writes nothing."""
    directory = get_directory(context.adapters)
    return [
        GeneralLedgerLinkResponse(
            id=link.id,
            institution_id=link.institution_id,
            institution_name=directory[link.institution_id].name,
            accounts=[
                GeneralLedgerAccountResponse(
                    name=account.custom_name or account.name, balance_jpy=account.balance_jpy
                )
                for account in link.accounts
            ],
        )
        for link in await fetch_links(context, body, user_id=user.id)
    ]


async def fetch_selected_links(
    body: LinkCopyRequest, user: DetachedUser, context: Context
) -> dict[str, GeneralLedgerLink | None]:
    links = await fetch_links(context, body, user_id=user.id)
    links_by_id = {link.id: link for link in links}
    return {link_id: links_by_id.get(link_id) for link_id in body.link_ids}


@router.post("/copies")
def copy_general_ledger_links(
    # Dependencies resolve in order: the fetch ends before the user's row is locked.
    links: Annotated[dict[str, GeneralLedgerLink | None], Depends(fetch_selected_links)],
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
) -> list[LinkCopyResult]:
    return [
        copy_link(session, context, user, link)
        if link is not None
        else LinkCopyResult(link_id=link_id, outcome=CopyOutcome.UNAVAILABLE)
        for link_id, link in links.items()
    ]
