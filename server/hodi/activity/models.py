from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hodi.db import TenantModel, create_tenant_foreign_key

ActivityAction = Literal[
    "created",
    "updated",
    "status_changed",
    "deleted",
    "reassigned",
    "exported",
    "invited",
    "invite_revoked",
    "joined",
    "signed_in",
    "role_changed",
    "password_changed",
    "reset_code_issued",
    "sessions_revoked",
]
ActivityEntityType = Literal[
    "patient",
    "screening",
    "referral",
    "task",
    "facility",
    "user",
    "invite",
    "organization",
    "export",
]


class ActivityEntry(TenantModel):
    """Holds no names: readers join them, so deleting a patient also erases the name here."""

    __tablename__ = "activity_entries"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "org_id", "at", "id"),
        Index(None, "org_id", "user_id", "at", "id"),
        Index(None, "org_id", "action", "at", "id"),
    )

    user_id: Mapped[UUID]
    action: Mapped[ActivityAction]
    entity_type: Mapped[ActivityEntityType]
    entity_id: Mapped[UUID]
    # The new status or role, or the exported dataset.
    status: Mapped[str | None]
    # The patient concerned. Not a foreign key, since the entry outlives a deleted patient.
    patient_id: Mapped[UUID | None]
    at: Mapped[datetime]
