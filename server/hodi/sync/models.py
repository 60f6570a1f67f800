from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.db import TenantModel, create_tenant_foreign_key
from hodi.sync.change_numbers import SyncedModel

EntityType = Literal["patient", "screening", "referral", "task", "facility"]


class PushReceipt(TenantModel):
    """The first result of a pushed item, kept for replays. `id` is the item's id."""

    __tablename__ = "push_receipts"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    result: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Removal(SyncedModel):
    """Tells a user's phones to drop a record. A null `user_id` addresses full-scope admins."""

    __tablename__ = "removals"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "org_id", "user_id", "change_number", "id"),
    )

    user_id: Mapped[UUID | None]
    entity_type: Mapped[EntityType]
    entity_id: Mapped[UUID]


class Tombstone(TenantModel):
    """What remains of a deleted patient or task: no personal data. `id` is the record's id."""

    __tablename__ = "tombstones"
    __table_args__ = (create_tenant_foreign_key("owner_id", "users"),)

    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)
    # The patient's CHW or the task's assignee, and their predecessors.
    owner_id: Mapped[UUID]
    former_owner_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    deleted_by: Mapped[UUID]
    deleted_at: Mapped[datetime]
    # Patients only.
    short_code: Mapped[str | None]
    version: Mapped[int | None]
    created_by: Mapped[UUID | None]

    def list_owner_ids(self) -> list[UUID]:
        return [self.owner_id, *self.former_owner_ids]
