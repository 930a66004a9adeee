"""Classifies an amount by the label that precedes it."""

import re
from enum import Enum, auto


class Role(Enum):
    TOTAL = auto()
    # A label that names the total on some receipts only, or a partly misread 合計.
    POSSIBLE_TOTAL = auto()
    SUBTOTAL = auto()
    DISCOUNT = auto()
    TAX_BASE = auto()
    INCLUDED_TAX = auto()
    TAX = auto()
    TENDERED = auto()
    CHANGE = auto()
    PAYMENT = auto()
    # Counts, balances and identifiers.
    IRRELEVANT = auto()
    UNKNOWN = auto()


# The first match decides, so 税合計 and お預り合計 are classified before 合計 is.
ROLE_PATTERNS = {
    Role.IRRELEVANT: (
        "残[高額]|累計|獲得|付与|番号|担当|N[oO]|TEL|電話|数$|数量|単価|(ント|P)対象"
        "|今月|[今本]年|[月年]間|お得|人様?(あたり|当)|割り?勘|出資"
    ),
    Role.CHANGE: "釣|つり|ツリ|^お返し|^お?[鈎鉤約钩]り?$|(?i:change)",
    Role.TENDERED: "預|あずかり|^お?[頂項頭]り|現金|投入|(?!^入金額)(?<!購)入金|(?i:cash)",
    Role.DISCOUNT: "[値割]引(?!後)|引計|クーポン|還元|(?i:discount)",
    Role.TAX_BASE: "対象|タイ.?ョウ|課税|本体|税抜|税別|%.*(計|税込)$(?<!税計)(?<!額計)",
    Role.SUBTOTAL: "小計|商品(合?計|代)|(?i:subtotal)",
    Role.INCLUDED_TAX: "(内|うち).*税(?!込)",
    Role.TAX: "(?<!免)税(?!等?込|を?含)|(?i:tax)(?!.?(?i:in))",
    Role.PAYMENT: (
        "支払|決済|[クレル][ジシ].?[ッツ]|カー[ドト]|マネ|交通系|[ポボホ].?イント"
        "|商品券|金券|ギフト|信計|掛計|売掛|取扱|払い|[ペベ]イ$|^(iD|ID|IC|QR)"
        "|(?i:pay|visa|master|jcb|amex|credit|card|suica|pasmo|icoca|waon|nanaco|edy|majica)"
    ),
    Role.TOTAL: "[合現総会]計|総額|請求|領収金?額|買い?上げ?(計|金?額|$)|税込(計|金?額)|(?i:total)",
    Role.POSSIBLE_TOTAL: (
        "^.?計$|^合.?$|金額|(^|購入)金$|料金|運賃|代金|負担[金額]|利用額|売上|チャージ|(?i:amount)"
    ),
}
LABEL_NOISE_PATTERN = re.compile(r"[0-9]+ ?[点個品名]|[^\w%]|[0-9_]")


def clean_label(text: str) -> str:
    return LABEL_NOISE_PATTERN.sub("", text)


def classify_label(label: str) -> Role:
    matching_roles = (role for role, pattern in ROLE_PATTERNS.items() if re.search(pattern, label))
    return next(matching_roles, Role.UNKNOWN)
