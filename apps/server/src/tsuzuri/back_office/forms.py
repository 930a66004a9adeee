from typing import Any

from sqladmin.fields import BooleanField, TimezoneAwareDateTimeField
from wtforms import Field, Form, SelectField, SelectMultipleField, StringField, TextAreaField
from wtforms.validators import (
    URL,
    DataRequired,
    InputRequired,
    Length,
    Optional,
    Regexp,
    ValidationError,
)

from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.clock import TOKYO, get_now
from tsuzuri.offers.models import MAX_BODY_LENGTH, MAX_LINK_LENGTH, MAX_TITLE_LENGTH, OfferKind
from tsuzuri.offers.tags import ALL_TAGS
from tsuzuri.plans.models import MAX_REASON_LENGTH
from tsuzuri.support.models import MAX_MESSAGE_LENGTH

CONTROL_ATTRIBUTES = {"class": "form-control"}


def normalize_text(value: str | None) -> str | None:
    """Trim a form value and undo the CRLF line endings that browsers submit."""
    return value and value.replace("\r\n", "\n").strip()


def validate_date_range(_form: Form, field: Field) -> None:
    if field.data and not MIN_DATE <= field.data.date() <= MAX_DATE:
        raise ValidationError(f"Must be between {MIN_DATE} and {MAX_DATE}.")


def create_string_field(label: str, *validators: Any) -> StringField:
    return StringField(label, validators, filters=[normalize_text], render_kw=CONTROL_ATTRIBUTES)


def create_text_area_field(label: str, *validators: Any) -> TextAreaField:
    attributes = {**CONTROL_ATTRIBUTES, "rows": 8}
    return TextAreaField(label, validators, filters=[normalize_text], render_kw=attributes)


def create_time_field(label: str) -> TimezoneAwareDateTimeField:
    validators = [InputRequired(), validate_date_range]
    return TimezoneAwareDateTimeField(
        label, validators, display_timezone=TOKYO, render_kw=CONTROL_ATTRIBUTES
    )


class OfferForm(Form):
    kind = SelectField(
        "Kind", choices=list(OfferKind), coerce=OfferKind, render_kw=CONTROL_ATTRIBUTES
    )
    title = create_string_field("Title", DataRequired(), Length(max=MAX_TITLE_LENGTH))
    body = create_text_area_field("Body", DataRequired(), Length(max=MAX_BODY_LENGTH))
    english_title = create_string_field("English title", Length(max=MAX_TITLE_LENGTH))
    english_body = create_text_area_field("English body", Length(max=MAX_BODY_LENGTH))
    link_url = create_string_field(
        "Link",
        Optional(),
        Regexp("https://", message="Must start with https://."),
        URL(),
        Length(max=MAX_LINK_LENGTH),
    )
    starts_at = create_time_field("Starts at")
    ends_at = create_time_field("Ends at")
    target_tags = SelectMultipleField(
        "Target tags",
        choices=[(tag, tag) for tag in ALL_TAGS],
        description="None reaches everyone. A user needs one selected tag of each selected prefix.",
        render_kw={**CONTROL_ATTRIBUTES, "size": 10},
    )
    is_published = BooleanField("Published")

    def validate_ends_at(self, field: Field) -> None:
        if field.data and self.starts_at.data and field.data <= self.starts_at.data:
            raise ValidationError("Must be after the start.")


class TicketReplyForm(Form):
    reply = create_text_area_field("Reply", DataRequired(), Length(max=MAX_MESSAGE_LENGTH))


class PlanGrantForm(Form):
    email = create_string_field("User's e-mail", DataRequired())
    expires_at = create_time_field("Premium until")
    reason = create_string_field("Reason", DataRequired(), Length(max=MAX_REASON_LENGTH))

    def validate_expires_at(self, field: Field) -> None:
        if field.data and field.data <= get_now():
            raise ValidationError("Must be in the future.")
