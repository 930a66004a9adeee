"""The wording of the inbox, pushes and the large-movement e-mail."""

from datetime import date

from tsuzuri.mail.templates import Templates, Text
from tsuzuri.notifications.models import Notification, NotificationKind
from tsuzuri.users.models import Language

ONE_TRANSACTION: Templates = {
    Language.JA: Text("{institution}に新しい明細", "{amount} {payee}"),
    Language.EN: Text("New at {institution}", "{amount} {payee}"),
}
NOTIFICATION_TEMPLATES: dict[NotificationKind, Templates] = {
    NotificationKind.NEW_TRANSACTIONS: {
        Language.JA: Text("{institution}に新しい明細が{count}件", "{amount} {payee} ほか"),
        Language.EN: Text("{count} new transactions at {institution}", "{amount} {payee} and more"),
    },
    NotificationKind.LOGIN_ERROR: {
        Language.JA: Text(
            "{institution}にログインできません", "再連携すると、明細の取得を再開します。"
        ),
        Language.EN: Text("Can’t log in to {institution}", "Updates are paused until you relink."),
    },
    NotificationKind.BUDGET_WARNING: {
        Language.JA: Text(
            "{category}が予算の80%に達しました", "予算{limit}のうち{spent}を使いました。"
        ),
        Language.EN: Text("{category} has reached 80% of its budget", "{spent} of {limit} spent."),
    },
    NotificationKind.BUDGET_REACHED: {
        Language.JA: Text(
            "{category}の予算を使い切りました", "予算{limit}に対して{spent}を使いました。"
        ),
        Language.EN: Text("{category} has used up its budget", "{spent} of {limit} spent."),
    },
    NotificationKind.MONTHLY_SUMMARY: {
        Language.JA: Text("{month.month}月のまとめ", "収支 {net}\n収入 {income}・支出 {spent}"),
        Language.EN: Text(
            "Your {month:%B} summary", "Net {net}\nIncome {income} · Spending {spent}"
        ),
    },
    NotificationKind.SUPPORT_REPLY: {
        Language.JA: Text("サポートから返信が届きました", "{subject}"),
        Language.EN: Text("Support has replied", "{subject}"),
    },
}

LARGE_MOVEMENT: Templates = {
    Language.JA: Text(
        "【つづり】{amount}の入出金がありました",
        "お知らせする金額（{threshold}）以上の入出金がありました。\n\n"
        "日付: {date.year}年{date.month}月{date.day}日\n"
        "口座: {institution} {account}\n"
        "内容: {payee}\n"
        "金額: {amount}\n\n"
        "お心当たりがない場合は、金融機関にお問い合わせください。\n"
        "このメールは、アプリの「通知の設定」で停止できます。\n",
    ),
    Language.EN: Text(
        "Tsuzuri: large transaction of {amount}",
        "A transaction reached your alert amount of {threshold}.\n\n"
        "Date: {date:%B} {date.day}, {date.year}\n"
        "Account: {institution} {account}\n"
        "Payee: {payee}\n"
        "Amount: {amount}\n\n"
        "If you don’t recognize it, contact the institution.\n"
        "You can turn these e-mails off in the app’s notification settings.\n",
    ),
}
# An unverified address can be a typo, so this text reveals nothing about the ledger.
LARGE_MOVEMENT_UNVERIFIED: Templates = {
    Language.JA: Text(
        "【つづり】大きな入出金がありました",
        "お知らせする金額以上の入出金がありました。内容はアプリでご確認ください。\n\n"
        "アプリでメールアドレスの確認を済ませると、このメールにも金額や口座が記載されます。\n",
    ),
    Language.EN: Text(
        "Tsuzuri: large transaction",
        "A transaction reached your alert amount. Open the app to see it.\n\n"
        "Once you verify your address in the app, these e-mails include the details.\n",
    ),
}


def format_yen(amount_jpy: int) -> str:
    return f"{'−' if amount_jpy < 0 else ''}¥{abs(amount_jpy):,}"


def format_signed_yen(amount_jpy: int) -> str:
    return f"{'+' if amount_jpy > 0 else ''}{format_yen(amount_jpy)}"


def render_notification(notification: Notification, language: Language) -> Text:
    values = dict(notification.parameters)
    if "category" in values:
        values["category"] = values["category"][language]
    if "month" in values:
        values["month"] = date.fromisoformat(f"{values['month']}-01")
    is_one_transaction = notification.transaction_id is not None
    templates = ONE_TRANSACTION if is_one_transaction else NOTIFICATION_TEMPLATES[notification.kind]
    return templates[language].fill(**values)
