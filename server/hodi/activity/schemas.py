from uuid import UUID

from pydantic import Field

from hodi.activity.models import ActivityAction, ActivityEntityType
from hodi.api.pagination import PageQuery
from hodi.api.schema import Instant, Schema
from hodi.dashboard.date_range import ReportDate


class ActivityQuery(PageQuery):
    user_id: UUID | None = None
    action: ActivityAction | None = None
    start_date: ReportDate | None = None
    end_date: ReportDate | None = None


class ActivityEntry(Schema):
    id: UUID
    at: Instant
    user_id: UUID
    user_name: str
    action: ActivityAction
    entity_type: ActivityEntityType
    entity_id: UUID
    status: str | None = Field(description="The new status or role, or the exported dataset.")
    patient_id: UUID | None
    subject_name: str | None = Field(
        description="The patient's name, or else the record's name or title. Null once deleted."
    )


class ActivityPage(Schema):
    items: list[ActivityEntry]
    next_cursor: str | None
