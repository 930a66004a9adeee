from sqlalchemy.orm import Session

from tsuzuri.auth.codes import CODE_LIFETIME_MINUTES
from tsuzuri.mail.queue import enqueue_email
from tsuzuri.mail.templates import Templates, Text
from tsuzuri.users.models import Language, User

EMAIL_CONFIRMATION = {
    Language.JA: Text(
        "【つづり】メールアドレスの確認コード",
        "つづりの画面に、次の確認コードを入力してください。\n\n{code}\n\n"
        "有効期限は{minutes}分です。コードは誰にも教えないでください。\n"
        "お心当たりがない場合は、このメールを破棄してください。",
    ),
    Language.EN: Text(
        "Your Tsuzuri verification code",
        "Enter this code in Tsuzuri to verify your e-mail address.\n\n{code}\n\n"
        "It expires in {minutes} minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this e-mail.",
    ),
}

PASSWORD_RESET = {
    Language.JA: Text(
        "【つづり】パスワード再設定の確認コード",
        "パスワードを再設定するには、つづりの画面に次の確認コードを入力してください。\n\n{code}\n\n"
        "有効期限は{minutes}分です。コードは誰にも教えないでください。\n"
        "お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。",
    ),
    Language.EN: Text(
        "Your Tsuzuri password reset code",
        "Enter this code in Tsuzuri to set a new password.\n\n{code}\n\n"
        "It expires in {minutes} minutes. Do not share it with anyone.\n"
        "If you did not ask for it, ignore this e-mail and your password will stay the same.",
    ),
}

PASSWORD_RESET_UNAVAILABLE = {
    Language.JA: Text(
        "【つづり】パスワードを再設定できません",
        "このメールアドレスは確認が済んでいないため、再設定用のコードをお送りできません。"
        "登録時の入力間違いで、家計簿がほかの方に見られるのを防ぐためです。\n\n"
        "ログイン中の端末がある場合は、「設定」でメールアドレスを確認してから、"
        "もう一度お試しください。\n"
        "お心当たりがない場合は、このメールを破棄してください。",
    ),
    Language.EN: Text(
        "Your Tsuzuri password cannot be reset yet",
        "We cannot send a reset code because this address has not been verified. "
        "This keeps a ledger private if its address was mistyped at sign-up.\n\n"
        "If you are still signed in on a phone, verify your address in Settings and try again.\n"
        "If you did not ask for a reset, you can ignore this e-mail.",
    ),
}

PASSWORD_CHANGED = {
    Language.JA: Text(
        "【つづり】パスワードが変更されました",
        "つづりのパスワードが変更され、ほかの端末はログアウトされました。\n\n"
        "お心当たりがない場合は、ログイン画面からすぐにパスワードを再設定してください。",
    ),
    Language.EN: Text(
        "Your Tsuzuri password was changed",
        "Your Tsuzuri password was changed and your other devices were signed out.\n\n"
        "If this was not you, reset your password from the sign-in screen right away.",
    ),
}

EMAIL_CHANGED = {
    Language.JA: Text(
        "【つづり】メールアドレスが変更されました",
        "つづりのメールアドレスが変更されました。今後のお知らせは新しいアドレスに届きます。\n\n"
        "お心当たりがない場合は、すぐにアプリでパスワードを変更し、サポートへご連絡ください。",
    ),
    Language.EN: Text(
        "Your Tsuzuri e-mail address was changed",
        "The address of your Tsuzuri account was changed. Future e-mails go to the new one.\n\n"
        "If this was not you, change your password in the app and contact support right away.",
    ),
}


def enqueue_account_email(
    session: Session,
    user: User,
    templates: Templates,
    *,
    recipient: str,
    code: str = "",
) -> None:
    text = templates[user.language].fill(code=code, minutes=CODE_LIFETIME_MINUTES)
    enqueue_email(session, user_id=user.id, recipient=recipient, subject=text.title, body=text.body)
