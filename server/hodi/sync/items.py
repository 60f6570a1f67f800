"""A pushed item after validation, and its outcome."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from hodi.api.schema import Schema
from hodi.errors import ApiError, ErrorCode
from hodi.sync.models import EntityType
from hodi.sync.schemas import PushOperation

Payload = TypeVar("Payload", bound=Schema)


@dataclass(frozen=True)
class Edit(Generic[Payload]):
    item_id: UUID
    entity_type: EntityType
    operation: PushOperation
    record_id: UUID
    payload: Payload
    # Corrected for the phone's clock.
    updated_at: datetime


class Outcome(Schema):
    """A PushResult as its receipt stores it: with the record's key in place of the record."""

    status: int = 200
    code: ErrorCode | None = None
    fields: dict[str, ErrorCode] | None = None
    version: int | None = None
    short_code: str | None = None
    record_key: tuple[EntityType, str] | None = None

    @classmethod
    def create_refusal(cls, error: ApiError) -> "Outcome":
        return cls(status=error.status, code=error.code, fields=error.fields)

    @classmethod
    def create_with_server_copy(
        cls, edit: Edit[Any], status: int = 200, code: ErrorCode | None = None
    ) -> "Outcome":
        """The phone must replace its record with the server's."""
        return cls(status=status, code=code, record_key=(edit.entity_type, str(edit.record_id)))
