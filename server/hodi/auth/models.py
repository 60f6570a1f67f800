from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hodi.clock import get_now
from hodi.db import TenantModel, create_tenant_foreign_key


class AuthSession(TenantModel):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)


class PasswordResetCode(TenantModel):
    __tablename__ = "password_reset_codes"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
