from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import create_tenant_foreign_key
from hodi.sync.change_numbers import SyncedModel

Urgency = Literal["routine", "urgent", "emergency"]


class Screening(SyncedModel):
    __tablename__ = "screenings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("patient_id", "patients"),
        create_tenant_foreign_key("assigned_chw_id", "users"),
        create_tenant_foreign_key("performed_by", "users"),
        Index(None, "org_id", "change_number", "id"),
        Index(None, "assigned_chw_id", "change_number", "id"),
        Index(
            None,
            "org_id",
            "performed_at",
            "id",
            postgresql_include=["performed_by", "entered_in_error"],
        ),
        Index(
            "ix_screenings_flagged",
            "org_id",
            "performed_at",
            "id",
            postgresql_include=["patient_id", "urgency"],
            postgresql_where="urgency IS NOT NULL AND NOT entered_in_error",
        ),
    )

    patient_id: Mapped[UUID] = mapped_column(index=True)
    # A copy of the patient's, so that the pull needs no join.
    assigned_chw_id: Mapped[UUID]
    template_id: Mapped[str]
    template_version: Mapped[int]
    values: Mapped[dict[str, Any]]
    bmi: Mapped[float | None]
    red_flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    urgency: Mapped[Urgency | None]
    entered_in_error: Mapped[bool] = mapped_column(default=False)
    performed_by: Mapped[UUID]
    performed_at: Mapped[datetime]
    updated_by: Mapped[UUID | None]
    updated_at: Mapped[datetime]
