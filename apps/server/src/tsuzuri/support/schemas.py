from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from tsuzuri.api.schema import ApiModel
from tsuzuri.support.models import MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH, TicketStatus

Subject = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SUBJECT_LENGTH)
]
MessageBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
]


class TicketCreate(ApiModel):
    subject: Subject
    body: MessageBody


class TicketMessageCreate(ApiModel):
    body: MessageBody


class TicketMessageResponse(ApiModel):
    id: str
    is_from_staff: bool
    body: str
    created_at: datetime


class TicketResponse(ApiModel):
    id: str
    subject: str
    status: TicketStatus
    created_at: datetime
    messages: list[TicketMessageResponse]
