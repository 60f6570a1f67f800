from uuid import UUID

from hodi.api.schema import Instant, OptionalText100, Schema, Text100
from hodi.auth.fields import Email


class InviteRequest(Schema):
    full_name: Text100
    email: Email
    area: OptionalText100 = None


class Invite(Schema):
    id: UUID
    full_name: str
    email: str
    area: str | None
    expires_at: Instant
    created_at: Instant


class IssuedInvite(Invite):
    """Only the code's hash is stored, so no other response has the code."""

    code: str
    mail_queued: bool


class InviteList(Schema):
    invites: list[Invite]
