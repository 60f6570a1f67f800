from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import create_tenant_foreign_key
from hodi.screenings.models import Urgency
from hodi.sync.change_numbers import SyncedModel

ReferralStatus = Literal["open", "received", "completed", "cancelled"]


class Referral(SyncedModel):
    __tablename__ = "referrals"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("patient_id", "patients"),
        create_tenant_foreign_key("screening_id", "screenings"),
        create_tenant_foreign_key("facility_id", "facilities"),
        create_tenant_foreign_key("assigned_chw_id", "users"),
        create_tenant_foreign_key("created_by", "users"),
        Index(None, "org_id", "change_number", "id"),
        Index(None, "assigned_chw_id", "change_number", "id"),
        Index(None, "facility_id", "change_number", "id"),
        Index(
            None,
            "org_id",
            "created_at",
            "id",
            postgresql_include=["created_by", "status", "patient_id", "urgency"],
        ),
        Index(None, "screening_id", postgresql_include=["status", "urgency"]),
        Index(
            "ix_referrals_open",
            "org_id",
            "created_at",
            "id",
            postgresql_include=["urgency"],
            postgresql_where="status IN ('open', 'received')",
        ),
    )

    patient_id: Mapped[UUID] = mapped_column(index=True)
    # A copy of the patient's, so that the pull needs no join.
    assigned_chw_id: Mapped[UUID]
    screening_id: Mapped[UUID | None]
    facility_id: Mapped[UUID]
    urgency: Mapped[Urgency]
    reason: Mapped[str]
    status: Mapped[ReferralStatus]
    # Entries in their wire form: {status, by, at, note}.
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
