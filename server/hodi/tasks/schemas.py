from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from hodi.api.schema import NORMALIZED, Instant, OptionalText500, Schema
from hodi.tasks.models import TaskStatus, TaskType


class Task(Schema):
    id: UUID
    assignee_id: UUID
    patient_id: UUID | None
    referral_id: UUID | None
    type: TaskType
    title: str
    notes: str | None
    due_date: date
    status: TaskStatus
    completed_at: Instant | None
    created_at: Instant
    updated_at: Instant


class TaskPayload(Schema):
    """The fields of a pushed task that the server reads."""

    assignee_id: UUID
    patient_id: UUID | None = None
    referral_id: UUID | None = None
    type: TaskType
    # The app renders an empty title from the type, in the reader's language.
    title: Annotated[str, StringConstraints(max_length=120), NORMALIZED]
    notes: OptionalText500 = None
    due_date: date
    status: TaskStatus
    completed_at: Instant | None = None
    created_at: Instant | None = None
