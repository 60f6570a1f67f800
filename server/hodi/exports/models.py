from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.db import TenantModel, create_tenant_foreign_key
from hodi.users.models import Language

DatasetName = Literal["patients", "screenings", "referrals", "tasks"]
ExportFormat = Literal["csv", "pdf"]
ExportStatus = Literal["queued", "running", "ready", "failed"]


class Export(TenantModel):
    """A requested export. Only a large one, which the worker builds, is stored."""

    __tablename__ = "exports"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("requested_by", "users"),
    )

    requested_by: Mapped[UUID]
    dataset: Mapped[DatasetName]
    format: Mapped[ExportFormat]
    start_date: Mapped[date]
    end_date: Mapped[date]
    language: Mapped[Language]
    status: Mapped[ExportStatus] = mapped_column(default="queued")
    attempt_count: Mapped[int] = mapped_column(default=0)
    row_count: Mapped[int]
    written_row_count: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]

    @property
    def file_name(self) -> str:
        return f"hodi-{self.dataset}-{self.start_date}-to-{self.end_date}.{self.format}"


class ExportChunk(TenantModel):
    """One part of an export's file. In `sequence_number` order the parts form a gzip stream."""

    __tablename__ = "export_chunks"
    __table_args__ = (
        UniqueConstraint("export_id", "sequence_number"),
        create_tenant_foreign_key("export_id", "exports", ondelete="CASCADE"),
    )

    export_id: Mapped[UUID]
    sequence_number: Mapped[int]
    content: Mapped[bytes]
