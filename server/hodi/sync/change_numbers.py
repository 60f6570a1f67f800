"""The per-organization counter that orders changes for the pull."""

from uuid import UUID

from sqlalchemy import BigInteger, update
from sqlalchemy.orm import Mapped, mapped_column

from hodi.db import TenantModel, db
from hodi.organizations.models import Organization


class SyncedModel(TenantModel):
    """A row that the pull carries. Every write to it stores a reserved change number."""

    __abstract__ = True

    change_number: Mapped[int] = mapped_column(BigInteger)


def reserve_change_number(org_id: UUID) -> int:
    """Increment the counter of `org_id`, and hold its row lock until the transaction ends.

    The lock makes change numbers commit in order, so a cursor never skips a row. It also
    serializes the organization's writers: call this before reading what the write depends on.
    """
    return db.session.execute(
        update(Organization)
        .where(Organization.id == org_id)
        .values(last_change_number=Organization.last_change_number + 1)
        .returning(Organization.last_change_number)
    ).scalar_one()
