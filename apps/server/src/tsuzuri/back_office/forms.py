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

CONTROL = {"class": "form-control"}


def normalize_text(value: str | None) -> str | None:
    """Trim a form value and undo the CRLF line endings that browsers submit."""
    return value and value.replace("\r\n", "\n").strip()


def check_date_range(_form: Form, field: Field) -> None:
    if field.data and not MIN_DATE <= field.data.date() <= MAX_DATE:
        raise ValidationError(f"Must be between {MIN_DATE} and {MAX_DATE}.")


def create_line_field(label: str, *validators: Any) -> StringField:
    return StringField(label, validators, filters=[normalize_text], render_kw=CONTROL)


def create_paragraph_field(label: str, *validators: Any) -> TextAreaField:
    attributes = {**CONTROL, "rows": 8}
    return TextAreaField(label, validators, filters=[normalize_text], render_kw=attributes)


def create_time_field(label: str) -> TimezoneAwareDateTimeField:
    validators = [InputRequired(), check_date_range]
    return TimezoneAwareDateTimeField(label, validators, display_timezone=TOKYO, render_kw=CONTROL)


class OfferForm(Form):
    kind = SelectField("Kind", choices=list(OfferKind), coerce=OfferKind, render_kw=CONTROL)
    title = create_line_field("Title", DataRequired(), Length(max=MAX_TITLE_LENGTH))
    body = create_paragraph_field("Body", DataRequired(), Length(max=MAX_BODY_LENGTH))
    english_title = create_line_field("English title", Length(max=MAX_TITLE_LENGTH))
    english_body = create_paragraph_field("English body", Length(max=MAX_BODY_LENGTH))
    link_url = create_line_field(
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
        render_kw={**CONTROL, "size": 10},
    )
    is_published = BooleanField("Published")

    def validate_ends_at(self, field: Field) -> None:
        if field.data and self.starts_at.data and field.data <= self.starts_at.data:
            raise ValidationError("Must be after the start.")


class TicketReplyForm(Form):
    reply = create_paragraph_field("Reply", DataRequired(), Length(max=MAX_MESSAGE_LENGTH))


class PlanGrantForm(Form):
    email = create_line_field("User's e-mail", DataRequired())
    expires_at = create_time_field("Premium until")
    reason = create_line_field("Reason", DataRequired(), Length(max=MAX_REASON_LENGTH))

    def validate_expires_at(self, field: Field) -> None:
        if field.data and field.data <= get_now():
            raise ValidationError("Must be in the future.")
