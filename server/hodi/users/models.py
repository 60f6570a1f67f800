from datetime import datetime
from typing import Literal

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.sync.change_numbers import SyncedModel

Role = Literal["admin", "chw"]
UserStatus = Literal["invited", "active", "inactive"]
Language = Literal["en", "fr", "sw", "ha", "yo", "ig", "tw", "wo", "bm", "am", "zu", "so", "pt"]


class User(SyncedModel):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        Index(None, "org_id", "change_number", "id"),
    )

    role: Mapped[Role]
    full_name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    area: Mapped[str | None]
    status: Mapped[UserStatus] = mapped_column(default="active")
    language: Mapped[Language] = mapped_column(default="en")
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_synced_at: Mapped[datetime | None]
    # Incrementing this makes the user's phones pull afresh.
    visibility_version: Mapped[int] = mapped_column(default=0)
