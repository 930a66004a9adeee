from fastapi import APIRouter

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth.dependencies import CurrentUser
from tsuzuri.offers import service
from tsuzuri.offers.schemas import OfferResponse

router = APIRouter(tags=["offers"])


@router.get("/offers")
def list_offers(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> list[OfferResponse]:
    offers = service.list_offers(session, context.adapters, user)
    return [OfferResponse.model_validate(offer) for offer in offers]
