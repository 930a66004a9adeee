from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tsuzuri.api.dependencies import Context
from tsuzuri.auth.dependencies import get_current_user
from tsuzuri.context import AppContext
from tsuzuri.institutions import directory
from tsuzuri.institutions.institution import Institution, InstitutionKind
from tsuzuri.institutions.schemas import InstitutionId, InstitutionListResponse, InstitutionResponse
from tsuzuri.institutions.search import search_institutions

router = APIRouter(
    prefix="/institutions", tags=["institutions"], dependencies=[Depends(get_current_user)]
)


def create_response(context: AppContext, institution: Institution) -> InstitutionResponse:
    return InstitutionResponse(
        id=institution.id,
        name=institution.name,
        kind=institution.kind,
        code=institution.code,
        is_popular=institution.is_popular,
        is_partner=institution.id == context.settings.partner_institution_id,
        is_linkable=directory.is_linkable(context.adapters, institution),
    )


@router.get("")
def list_institutions(
    context: Context,
    query: Annotated[str, Query(max_length=100)] = "",
    kind: InstitutionKind | None = None,
) -> InstitutionListResponse:
    institutions = directory.get_directory(context.adapters).values()
    candidates = [institution for institution in institutions if kind in (None, institution.kind)]
    matches = [
        create_response(context, institution)
        for institution in search_institutions(candidates, query=query)
    ]
    return InstitutionListResponse(
        institutions=sorted(matches, key=lambda match: not match.is_partner),
        directory_size=len(institutions),
    )


@router.get("/{institution_id}")
def get_institution(institution_id: InstitutionId, context: Context) -> InstitutionResponse:
    institution = directory.get_institution(context.adapters, institution_id=institution_id)
    return create_response(context, institution)
