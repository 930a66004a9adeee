from fastapi import APIRouter, Depends

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth import password_change, service, sessions
from tsuzuri.auth.dependencies import AuthSessionId, CurrentUser
from tsuzuri.auth.limits import enforce_ip_limit
from tsuzuri.auth.schemas import (
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignupRequest,
    TokenResponse,
)
from tsuzuri.auth.tokens import encode_token

router = APIRouter(prefix="/auth", tags=["auth"])

IP_LIMIT = [Depends(enforce_ip_limit)]


@router.post("/signup", status_code=201, dependencies=IP_LIMIT)
def sign_up(body: SignupRequest, session: DatabaseSession, context: Context) -> TokenResponse:
    user = service.create_user(
        session, email=body.email, password=body.password.get_secret_value(), language=body.language
    )
    auth_session = sessions.create_auth_session(session, user)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/login", dependencies=IP_LIMIT)
def log_in(body: LoginRequest, session: DatabaseSession, context: Context) -> TokenResponse:
    user = service.authenticate_user(
        session, context, email=body.email, password=body.password.get_secret_value()
    )
    auth_session = sessions.create_auth_session(session, user)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/renew")
def renew_token(
    auth_session_id: AuthSessionId, session: DatabaseSession, context: Context
) -> TokenResponse:
    auth_session = sessions.renew_auth_session(session, auth_session_id=auth_session_id)
    return TokenResponse(token=encode_token(context.settings, auth_session))


@router.post("/logout", status_code=204)
def log_out(_user: CurrentUser, auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    sessions.revoke_auth_session(session, auth_session_id=auth_session_id)


@router.post("/password-reset", status_code=204, dependencies=IP_LIMIT)
def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, context: Context
) -> None:
    """The response is the same whether or not `email` is registered."""
    password_change.send_reset_code(session, context, email=body.email)


@router.post("/password-reset/confirmation", dependencies=IP_LIMIT)
def reset_password(
    body: PasswordResetConfirmation, session: DatabaseSession, context: Context
) -> TokenResponse:
    """Set the password, revoke every session and sign this device in."""
    user = password_change.reset_password(
        session,
        context,
        email=body.email,
        code=body.code,
        new_password=body.new_password.get_secret_value(),
    )
    auth_session = sessions.create_auth_session(session, user)
    return TokenResponse(token=encode_token(context.settings, auth_session))
