from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import UUID_TYPE, Base, PrimaryKey, UserForeignKey

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 4_000
MAX_LINK_LENGTH = 500


class OfferKind(StrEnum):
    OFFER = "offer"
    CAMPAIGN = "campaign"


class Offer(Base):
    __tablename__ = "offers"

    id: Mapped[PrimaryKey]
    kind: Mapped[OfferKind]
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(Text)
    english_title: Mapped[str | None] = mapped_column(String(MAX_TITLE_LENGTH))
    english_body: Mapped[str | None] = mapped_column(Text)
    link_url: Mapped[str | None] = mapped_column(String(MAX_LINK_LENGTH))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    target_tags: Mapped[list[str]] = mapped_column(JSON, default=list)
    is_published: Mapped[bool]


class PartnerPseudonym(Base):
    """The random id under which the partner bank knows a user."""

    __tablename__ = "partner_pseudonyms"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    pseudonym: Mapped[str] = mapped_column(UUID_TYPE)
