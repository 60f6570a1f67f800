from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import create_tenant_foreign_key
from hodi.sync.change_numbers import SyncedModel

Sex = Literal["female", "male", "other"]


def format_short_code(patient_number: int) -> str:
    return f"PT-{patient_number:05d}"


class Patient(SyncedModel):
    __tablename__ = "patients"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        UniqueConstraint("org_id", "short_code"),
        create_tenant_foreign_key("assigned_chw_id", "users"),
        create_tenant_foreign_key("created_by", "users"),
        Index(None, "org_id", "change_number", "id"),
        Index(None, "assigned_chw_id", "change_number", "id"),
        Index(None, "org_id", "created_at", "id", postgresql_include=["created_by"]),
        Index(None, "org_id", "search_text", "id"),
        Index("ix_patients_inactive", "org_id", "id", postgresql_where="NOT active"),
        Index(
            "ix_patients_search_text_trigrams",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    short_code: Mapped[str]
    given_name: Mapped[str]
    family_name: Mapped[str]
    # Both names, folded by build_search_text.
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    sex: Mapped[Sex]
    dob: Mapped[date | None]
    dob_approximate: Mapped[bool] = mapped_column(default=False)
    estimated_age_years: Mapped[int | None]
    age_estimated_on: Mapped[date | None]
    phone: Mapped[str | None]
    area: Mapped[str]
    household_head: Mapped[str | None]
    consent: Mapped[bool]
    assigned_chw_id: Mapped[UUID]
    # These users may still push work that they recorded before a reassignment reached them.
    former_chw_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    active: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=1)
