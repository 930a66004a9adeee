from fastapi import APIRouter

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth import email_confirmation
from tsuzuri.auth.dependencies import AuthSessionId, LockedUser
from tsuzuri.auth.password_change import replace_password
from tsuzuri.auth.passwords import require_password
from tsuzuri.auth.schemas import EmailChangeRequest, EmailConfirmation, PasswordChangeRequest
from tsuzuri.users import profile
from tsuzuri.users.deletion import mark_user_deleted
from tsuzuri.users.schemas import AccountDeletionRequest, ProfileUpdate, UserResponse

router = APIRouter(prefix="/me", tags=["users"])


@router.patch("")
def update_profile(body: ProfileUpdate, user: LockedUser, session: DatabaseSession) -> UserResponse:
    profile.update_profile(session, user, body)
    return UserResponse.model_validate(user)


@router.put("/password", status_code=204)
def change_password(
    body: PasswordChangeRequest,
    user: LockedUser,
    auth_session_id: AuthSessionId,
    session: DatabaseSession,
    context: Context,
) -> None:
    """Set the password and revoke every other session."""
    require_password(context, user, password=body.current_password.get_secret_value())
    replace_password(
        session,
        user,
        new_password=body.new_password.get_secret_value(),
        keep_auth_session_id=auth_session_id,
    )


@router.post("/email/verification", status_code=204)
def request_email_verification(
    user: LockedUser, session: DatabaseSession, context: Context
) -> None:
    """Send a code to the current address."""
    email_confirmation.send_confirmation_code(session, context, user, email=user.email)


@router.post("/email/change", status_code=204)
def request_email_change(
    body: EmailChangeRequest, user: LockedUser, session: DatabaseSession, context: Context
) -> None:
    """Send a code to `newEmail`. The address changes when the code is confirmed."""
    require_password(context, user, password=body.password.get_secret_value())
    email_confirmation.send_confirmation_code(session, context, user, email=body.new_email)


@router.post("/email/confirmation")
def confirm_email(
    body: EmailConfirmation, user: LockedUser, session: DatabaseSession, context: Context
) -> UserResponse:
    """Make the address that received `code` the user's verified address."""
    email_confirmation.confirm_email(session, context, user, code=body.code)
    return UserResponse.model_validate(user)


@router.post("/deletion", status_code=204)
def delete_user(
    body: AccountDeletionRequest, user: LockedUser, session: DatabaseSession, context: Context
) -> None:
    require_password(context, user, password=body.password.get_secret_value())
    mark_user_deleted(session, user)
