from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hodi.api.schema import SINGLE_LINE, Instant, Schema, Text60, Text100


class Facility(Schema):
    id: UUID
    name: str
    type: str
    area: str
    archived: bool
    receiver_ids: list[UUID]
    updated_at: Instant


class FacilityPayload(Schema):
    """The fields of a pushed facility that the server reads."""

    name: Text100
    type: Text60
    area: Annotated[str, StringConstraints(max_length=100), SINGLE_LINE]
    archived: bool = False
    receiver_ids: Annotated[list[UUID], Field(max_length=1_000)] = []
