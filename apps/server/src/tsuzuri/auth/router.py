from fastapi import APIRouter

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth import service
from tsuzuri.auth.dependencies import AuthSessionId, CurrentUser
from tsuzuri.auth.schemas import LoginRequest, SignupRequest, TokenResponse
from tsuzuri.auth.tokens import encode_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up(body: SignupRequest, session: DatabaseSession, context: Context) -> TokenResponse:
    user = service.create_user(
        session, email=body.email, password=body.password.get_secret_value(), language=body.language
    )
    auth_session = service.create_auth_session(session, user)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/login")
def log_in(body: LoginRequest, session: DatabaseSession, context: Context) -> TokenResponse:
    user = service.authenticate_user(
        session, email=body.email, password=body.password.get_secret_value()
    )
    auth_session = service.create_auth_session(session, user)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/renew")
def renew_token(
    _user: CurrentUser, auth_session_id: AuthSessionId, session: DatabaseSession, context: Context
) -> TokenResponse:
    auth_session = service.renew_auth_session(session, auth_session_id=auth_session_id)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/logout", status_code=204)
def log_out(_user: CurrentUser, auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    service.revoke_auth_session(session, auth_session_id=auth_session_id)
