from uuid import UUID

from hodi.api.schema import Instant, Schema, Text100
from hodi.users.models import Language, Role, UserStatus


class User(Schema):
    """The signed-in user's own profile."""

    id: UUID
    org_id: UUID
    role: Role
    full_name: str
    email: str
    area: str | None
    status: UserStatus
    language: Language


class ManagedUser(Schema):
    """A user as an admin sees them."""

    id: UUID
    full_name: str
    email: str
    role: Role
    status: UserStatus
    area: str | None
    active_patient_count: int
    # Includes inactive patients. Deactivation requires 0.
    assigned_patient_count: int
    last_synced_at: Instant | None
    created_at: Instant


class UserList(Schema):
    users: list[ManagedUser]


class ProfileUpdateRequest(Schema):
    full_name: Text100 | None = None
    language: Language | None = None


class ChangeRoleRequest(Schema):
    role: Role


class ResetCode(Schema):
    code: str
    expires_at: Instant
