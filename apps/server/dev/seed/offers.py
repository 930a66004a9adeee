"""Offers of the fictional partner bank, and the development staff login."""

from datetime import datetime, time, timedelta

from sqlalchemy.orm import Session

from tsuzuri.back_office.staff import create_staff_member
from tsuzuri.clock import TOKYO, get_today
from tsuzuri.offers.models import Offer, OfferKind

STAFF_EMAIL = "staff@example.com"
STAFF_PASSWORD = "tsuzuri-dev-password"


def get_midnight(*, day_offset: int) -> datetime:
    return datetime.combine(get_today() + timedelta(days=day_offset), time(), TOKYO)


def build_offers() -> list[Offer]:
    return [
        Offer(
            kind=OfferKind.CAMPAIGN,
            title="円定期預金 1年もの 年0.85%",
            body="こもれび銀行の円定期預金が、期間限定の特別金利になります。\n\n"
            "10万円から、1円単位でお預け入れいただけます。金利は税引前です。"
            "中途解約の場合は、所定の中途解約利率が適用されます。",
            english_title="0.85% a year on 1-year yen time deposits",
            english_body="Komorebi Bank offers a special rate for a limited time.\n\n"
            "Deposit ¥100,000 or more. The rate is before tax. "
            "A lower rate applies if you withdraw early.",
            link_url="https://example.com/komorebi/time-deposit",
            starts_at=get_midnight(day_offset=-3),
            ends_at=get_midnight(day_offset=45),
            is_published=True,
        ),
        Offer(
            kind=OfferKind.CAMPAIGN,
            title="給与の受け取りで2,000円プレゼント",
            body="はじめて給与の受取口座をこもれび銀行にすると、2,000円をプレゼントします。\n\n"
            "期間中に5万円以上の給与を受け取った方が対象です。翌月末までに入金します。",
            english_title="Get ¥2,000 when your salary arrives",
            english_body="Have your salary paid into Komorebi Bank for the first time.\n\n"
            "Receive ¥50,000 or more during the campaign, and the bonus follows next month.",
            link_url="https://example.com/komorebi/salary",
            starts_at=get_midnight(day_offset=-20),
            ends_at=get_midnight(day_offset=6),
            is_published=True,
        ),
        Offer(
            kind=OfferKind.OFFER,
            title="月1,000円からのNISAつみたて",
            body="こもれび銀行の口座から、毎月自動で積み立てられます。\n\n"
            "投資信託は元本が保証されていません。お申し込みの前に目論見書をお読みください。",
            english_title="Start a NISA plan from ¥1,000 a month",
            english_body="Invest automatically each month from your Komorebi Bank account.\n\n"
            "Your principal is not guaranteed. Read the prospectus before you apply.",
            link_url="https://example.com/komorebi/nisa",
            starts_at=get_midnight(day_offset=-10),
            ends_at=get_midnight(day_offset=120),
            target_tags=["assets:1m_to_5m", "assets:5m_to_10m", "assets:10m_to_30m"],
            is_published=True,
        ),
    ]


def seed_offers(session: Session) -> None:
    session.add_all(build_offers())
    create_staff_member(session, email=STAFF_EMAIL, password=STAFF_PASSWORD)
