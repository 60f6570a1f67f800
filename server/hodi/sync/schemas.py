from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from hodi.api.schema import Instant, Schema
from hodi.errors import ErrorCode
from hodi.facilities.schemas import Facility
from hodi.patients.schemas import Patient
from hodi.referrals.schemas import Referral
from hodi.screenings.schemas import Screening
from hodi.screenings.template_schemas import ScreeningTemplate
from hodi.sync.models import EntityType
from hodi.tasks.schemas import Task
from hodi.users.models import Role, UserStatus

MAX_PUSH_ITEM_COUNT = 500

CursorText = Annotated[str, StringConstraints(max_length=200)]
Scope = Literal["full", "own"]
PushOperation = Literal["upsert", "delete"]


class PushItem(Schema):
    id: UUID
    entity_type: EntityType
    op: PushOperation
    payload: Any = Field(description="The record, or {id} for a delete. Validated per item.")
    updated_at: Instant


class PushRequest(Schema):
    sent_at: Instant
    cursor: CursorText | None = None
    items: Annotated[list[PushItem], Field(max_length=MAX_PUSH_ITEM_COUNT)]


class PayloadIdentity(Schema):
    """The fields that every payload shares."""

    id: UUID
    org_id: UUID | None = None


class PushResult(Schema):
    """Optional fields are omitted, never null."""

    id: UUID
    status: Literal[200, 403, 404, 409, 422]
    code: ErrorCode | None = None
    fields: dict[str, ErrorCode] | None = None
    record: Patient | Screening | Referral | Task | Facility | None = None
    version: int | None = None
    short_code: str | None = None


class PushResponse(Schema):
    server_time: Instant
    results: list[PushResult]


class PullQuery(Schema):
    since: CursorText | None = None


class Member(Schema):
    id: UUID
    full_name: str
    role: Role
    area: str | None
    status: UserStatus


class PullChanges(Schema):
    """Types without a change are omitted."""

    template: list[ScreeningTemplate] = []
    user: list[Member] = []
    facility: list[Facility] = []
    patient: list[Patient] = []
    task: list[Task] = []
    referral: list[Referral] = []
    screening: list[Screening] = []


class Removal(Schema):
    entity_type: EntityType
    id: UUID


class PullResponse(Schema):
    server_time: Instant
    cursor: str
    has_more: bool
    remaining_count: int | None = Field(None, description="Present only when hasMore is true.")
    scope: Scope
    changes: PullChanges
    removals: list[Removal]
