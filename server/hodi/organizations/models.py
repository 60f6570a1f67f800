import secrets
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.db import Base


def generate_epoch() -> str:
    """Random rather than sequential, so restoring one backup twice gives two epochs."""
    return secrets.token_hex(4)


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    epoch: Mapped[str] = mapped_column(default=generate_epoch)
    restored_at: Mapped[datetime | None]
    # These counters change only under this row's lock.
    last_change_number: Mapped[int] = mapped_column(BigInteger, default=0)
    last_patient_number: Mapped[int] = mapped_column(default=0)
    patient_count: Mapped[int] = mapped_column(default=0)
