from datetime import timedelta

from sqladmin.authentication import AuthenticationBackend
from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException
from starlette.requests import Request

from tsuzuri.back_office.models import StaffMember
from tsuzuri.back_office.staff import authenticate_staff_member
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import (
    RateLimit,
    RateLimitedError,
    enforce_rate_limit,
    reset_rate_limit,
)

BASE_PATH = "/admin"
SESSION_LIFETIME = timedelta(hours=8)
EMAIL_LOGIN_LIMIT = RateLimit("staff_login_email", max_attempts=5, window=timedelta(minutes=15))
IP_LOGIN_LIMIT = RateLimit("staff_login_ip", max_attempts=50, window=timedelta(minutes=15))


def find_signed_in_member(session: Session, request: Request) -> StaffMember | None:
    return session.scalar(
        select(StaffMember).filter_by(
            id=request.session.get("staff_id"), session_version=request.session.get("version")
        )
    )


class StaffAuthentication(AuthenticationBackend):
    def __init__(self, context: AppContext) -> None:
        super().__init__(
            secret_key=context.settings.jwt_secret.get_secret_value(),
            session_cookie="tsuzuri_staff",
            max_age=int(SESSION_LIFETIME.total_seconds()),
            path=BASE_PATH,
            same_site="strict",
            https_only=context.settings.back_office_https_only,
        )
        self.context = context

    async def login(self, request: Request) -> bool:
        form = await request.form(max_files=0)
        email = str(form.get("username", "")).strip().lower()
        password = str(form.get("password", ""))
        try:
            return await run_in_threadpool(self.start_session, request, email, password)
        except RateLimitedError as error:
            raise HTTPException(429, "Too many attempts. Try again in 15 minutes.") from error

    async def logout(self, request: Request) -> bool:
        await run_in_threadpool(self.end_sessions, request)
        return True

    async def authenticate(self, request: Request) -> bool:
        return await run_in_threadpool(self.load_session, request)

    def start_session(self, request: Request, email: str, password: str) -> bool:
        ip_address = request.client.host if request.client else ""
        enforce_rate_limit(self.context, IP_LOGIN_LIMIT, subject=ip_address)
        enforce_rate_limit(self.context, EMAIL_LOGIN_LIMIT, subject=email)
        with self.context.session_factory() as session:
            member = authenticate_staff_member(session, email=email, password=password)
        if member is None:
            return False
        reset_rate_limit(self.context, EMAIL_LOGIN_LIMIT, subject=email)
        request.session.update(staff_id=member.id, version=member.session_version)
        return True

    def end_sessions(self, request: Request) -> None:
        with self.context.session_factory.begin() as session:
            if member := find_signed_in_member(session, request):
                member.session_version += 1
        request.session.clear()

    def load_session(self, request: Request) -> bool:
        with self.context.session_factory() as session:
            request.state.staff_member = find_signed_in_member(session, request)
        return request.state.staff_member is not None
