"""Budget alerts and the monthly summary."""

from datetime import date, timedelta
from functools import partial

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import Session

from tsuzuri.budgets.progress import BudgetProgress, list_budget_progress
from tsuzuri.budgets.spending import IS_COUNTED
from tsuzuri.categories.queries import get_category
from tsuzuri.clock import get_now, get_today, get_tokyo_date
from tsuzuri.context import AppContext
from tsuzuri.notifications.inbox import add_notification
from tsuzuri.notifications.models import Notification, NotificationKind, PremiumCheck
from tsuzuri.notifications.queries import get_notification_preferences
from tsuzuri.notifications.texts import format_signed_yen, format_yen
from tsuzuri.periods.period import Period, get_period_containing
from tsuzuri.sync.revisions import increment_revision
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.batches import process_users
from tsuzuri.users.models import Language, User

WARNING_PERCENT = 80
# The earliest time of day in Tokyo for the summary, so that no push is sent at night.
SUMMARY_TIME = timedelta(hours=9)


def run_premium_checks(context: AppContext) -> None:
    summary_date = get_tokyo_date(get_now() - SUMMARY_TIME)
    is_checked = exists().where(
        PremiumCheck.user_id == User.id,
        PremiumCheck.revision == User.revision,
        PremiumCheck.summary_date >= summary_date,
    )
    process_users(
        context,
        partial(add_premium_notifications, summary_date=summary_date),
        where=and_(User.premium_until > get_now(), User.deleted_at.is_(None), ~is_checked),
    )


def add_premium_notifications(session: Session, user: User, *, summary_date: date) -> None:
    preferences = get_notification_preferences(session, user)
    sent_keys = list_sent_keys(session, user)
    if preferences.monthly_summary_on:
        last_day = get_user_period(user, summary_date).start_date - timedelta(days=1)
        add_monthly_summary(session, user, get_user_period(user, last_day), sent_keys)
    if preferences.budget_alert_on:
        period = get_user_period(user, get_today())
        for progress in list_budget_progress(session, user, period=period):
            add_budget_alert(session, user, period, progress, sent_keys)
    if list_sent_keys(session, user) != sent_keys:
        increment_revision(session, user)
    session.merge(PremiumCheck(user_id=user.id, revision=user.revision, summary_date=summary_date))


def get_user_period(user: User, day: date) -> Period:
    return get_period_containing(day, start_day=user.month_start_day, shift=user.month_start_shift)


def list_sent_keys(session: Session, user: User) -> set[str | None]:
    query = select(Notification.deduplication_key).where(
        Notification.user_id == user.id, Notification.deduplication_key.is_not(None)
    )
    return set(session.scalars(query))


def add_budget_alert(
    session: Session,
    user: User,
    period: Period,
    progress: BudgetProgress,
    sent_keys: set[str | None],
) -> None:
    """Alert once per level, category and month. No warning follows the alert for 100%."""
    if progress.spent_jpy * 100 < progress.limit_jpy * WARNING_PERCENT:
        return
    is_reached = progress.spent_jpy >= progress.limit_jpy
    kind = NotificationKind.BUDGET_REACHED if is_reached else NotificationKind.BUDGET_WARNING
    scope = f"{period.month}:{progress.category_id}"
    if sent_keys & {f"{kind}:{scope}", f"{NotificationKind.BUDGET_REACHED}:{scope}"}:
        return
    category = get_category(session, user, category_id=progress.category_id)
    add_notification(
        session,
        user,
        kind=kind,
        parameters={
            "category": {
                Language.JA: category.name,
                Language.EN: category.name_en or category.name,
            },
            "spent": format_yen(progress.spent_jpy),
            "limit": format_yen(progress.limit_jpy),
        },
        deduplication_key=f"{kind}:{scope}",
    )


def add_monthly_summary(
    session: Session, user: User, period: Period, sent_keys: set[str | None]
) -> None:
    deduplication_key = f"{NotificationKind.MONTHLY_SUMMARY}:{period.month}"
    if deduplication_key in sent_keys:
        return
    query = (
        select(Transaction.kind, func.sum(Transaction.amount_jpy))
        .where(
            Transaction.user_id == user.id,
            Transaction.date.between(period.start_date, period.end_date),
            IS_COUNTED,
        )
        .group_by(Transaction.kind)
    )
    totals = {kind: int(amount_jpy) for kind, amount_jpy in session.execute(query)}
    if not totals:
        return
    add_notification(
        session,
        user,
        kind=NotificationKind.MONTHLY_SUMMARY,
        parameters={
            "month": period.month,
            "income": format_yen(totals.get(TransactionKind.INCOME, 0)),
            "spent": format_yen(-totals.get(TransactionKind.EXPENSE, 0)),
            "net": format_signed_yen(sum(totals.values())),
        },
        deduplication_key=deduplication_key,
    )
