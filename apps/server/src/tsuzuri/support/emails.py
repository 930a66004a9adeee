from tsuzuri.mail.templates import Templates, Text
from tsuzuri.users.models import Language

STAFF_REPLY: Templates = {
    Language.JA: Text(
        "【つづり】お問い合わせに回答しました",
        "つづりサポートです。お問い合わせに回答いたします。\n\n{reply}\n\n"
        "続けてのご質問は、アプリの「設定」→「お問い合わせ」からお送りください。\n",
    ),
    Language.EN: Text(
        "Tsuzuri support has replied",
        "Tsuzuri support has replied to your question.\n\n{reply}\n\n"
        "To write back, open Settings > Contact support in the app.\n",
    ),
}
