from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat, StrictInt

from hodi.api.schema import Instant, Schema, Text, Text60
from hodi.screenings.models import Urgency

# None means that the value could not be measured.
ScreeningValue = StrictBool | StrictInt | StrictFloat | Text | None


class Screening(Schema):
    id: UUID
    patient_id: UUID
    template_id: str
    template_version: int
    values: dict[str, bool | int | float | str | None]
    bmi: float | None
    red_flags: list[str]
    urgency: Urgency | None
    entered_in_error: bool
    performed_by: UUID
    performed_at: Instant
    updated_at: Instant


class ScreeningPayload(Schema):
    """The fields of a pushed screening that the server reads."""

    patient_id: UUID
    template_id: Text60
    template_version: int
    values: Annotated[dict[Text60, ScreeningValue], Field(max_length=200)]
    bmi: Annotated[float, Field(gt=0, lt=10_000)] | None = None
    red_flags: Annotated[list[Text60], Field(max_length=100)] = []
    urgency: Urgency | None = None
    entered_in_error: bool = False
    performed_by: UUID | None = None
    performed_at: Instant
