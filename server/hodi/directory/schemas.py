from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from hodi.api.pagination import PageQuery
from hodi.api.schema import NORMALIZED, Schema
from hodi.patients.schemas import Patient
from hodi.referrals.schemas import Referral
from hodi.screenings.schemas import Screening
from hodi.tasks.models import TaskStatus
from hodi.tasks.schemas import Task


class PatientSearchQuery(PageQuery):
    search: Annotated[str, StringConstraints(max_length=130), NORMALIZED] = Field(
        "", description="Parts of the names in any order, or an ID such as `42` or `PT-00042`."
    )
    active: bool | None = None
    assigned_chw_id: UUID | None = None


class ReferralListQuery(PageQuery):
    state: Literal["open", "closed"] | None = Field(
        None, description="Open is the statuses open and received; closed is the other two."
    )


class TaskListQuery(PageQuery):
    status: TaskStatus | None = None
    assignee_id: UUID | None = None


class PatientPage(Schema):
    items: list[Patient]
    next_cursor: str | None


class ReferralPage(Schema):
    items: list[Referral]
    patients: list[Patient] = Field(description="The patients that `items` refer to.")
    next_cursor: str | None


class TaskPage(Schema):
    items: list[Task]
    patients: list[Patient] = Field(description="The patients that `items` refer to.")
    next_cursor: str | None


class PatientHistory(Schema):
    patient: Patient
    screenings: list[Screening]
    referrals: list[Referral]
    tasks: list[Task]
