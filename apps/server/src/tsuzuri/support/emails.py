from tsuzuri.users.models import Language

REPLY_SUBJECTS = {
    Language.JA: "【つづり】お問い合わせに回答しました",
    Language.EN: "Tsuzuri support has replied",
}
REPLY_BODIES = {
    Language.JA: (
        "つづりサポートです。お問い合わせに回答いたします。\n\n{reply}\n\n"
        "続けてのご質問は、アプリの「設定」→「お問い合わせ」からお送りください。\n"
    ),
    Language.EN: (
        "Tsuzuri support has replied to your question.\n\n{reply}\n\n"
        "To write back, open Settings > Contact support in the app.\n"
    ),
}
