from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import create_tenant_foreign_key
from hodi.sync.change_numbers import SyncedModel

TaskType = Literal["visit", "follow_up", "other"]
TaskStatus = Literal["pending", "done", "cancelled"]


class Task(SyncedModel):
    __tablename__ = "tasks"
    __table_args__ = (
        create_tenant_foreign_key("assignee_id", "users"),
        create_tenant_foreign_key("patient_id", "patients"),
        create_tenant_foreign_key("referral_id", "referrals"),
        create_tenant_foreign_key("assigned_chw_id", "users"),
        Index(None, "org_id", "change_number", "id"),
        Index(None, "assignee_id", "change_number", "id"),
        Index(None, "assigned_chw_id", "change_number", "id"),
        Index(None, "org_id", "due_date", "id", postgresql_include=["assignee_id", "status"]),
    )

    assignee_id: Mapped[UUID]
    # These users may still push edits that they made before the task moved.
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    patient_id: Mapped[UUID | None] = mapped_column(index=True)
    # A copy of the patient's, so that the pull needs no join.
    assigned_chw_id: Mapped[UUID | None]
    referral_id: Mapped[UUID | None] = mapped_column(index=True)
    type: Mapped[TaskType]
    title: Mapped[str]
    notes: Mapped[str | None]
    due_date: Mapped[date]
    status: Mapped[TaskStatus]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_by: Mapped[UUID | None]
    updated_at: Mapped[datetime]
