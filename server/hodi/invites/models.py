from datetime import datetime, timedelta

from sqlalchemy import Index, select
from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.db import TenantModel

INVITE_LIFETIME = timedelta(days=7)


class Invite(TenantModel):
    __tablename__ = "invites"
    __table_args__ = (Index(None, "org_id", "email"),)

    email: Mapped[str]
    full_name: Mapped[str]
    area: Mapped[str | None]
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    # A revoked invite is kept, since the activity log reads its name.
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


OPEN_INVITES = select(Invite).where(Invite.used_at.is_(None), Invite.revoked_at.is_(None))
