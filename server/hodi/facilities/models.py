from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import TenantModel, create_tenant_foreign_key
from hodi.sync.change_numbers import SyncedModel


class Facility(SyncedModel):
    __tablename__ = "facilities"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        Index(None, "org_id", "change_number", "id"),
    )

    name: Mapped[str]
    type: Mapped[str]
    area: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    updated_by: Mapped[UUID | None]
    updated_at: Mapped[datetime]


class FacilityReceiver(TenantModel):
    """A user who sees a facility's referrals as incoming."""

    __tablename__ = "facility_receivers"
    __table_args__ = (
        UniqueConstraint("facility_id", "user_id"),
        create_tenant_foreign_key("facility_id", "facilities"),
        create_tenant_foreign_key("user_id", "users"),
    )

    facility_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
