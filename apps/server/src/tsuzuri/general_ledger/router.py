from fastapi import APIRouter

router = APIRouter(tags=["general_ledger"])
