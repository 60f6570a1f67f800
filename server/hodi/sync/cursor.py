"""The pull's cursor: dot-separated fields that the app treats as opaque."""

from dataclasses import astuple, dataclass
from uuid import UUID

from hodi.errors import ApiError, ErrorCode
from hodi.organizations.models import Organization

MAX_UUID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Position:
    """A pull reads the changes in (since, until] one source after another.

    Within the source at `source_index`, it resumes after the row (after_number, after_id).
    """

    since: int
    until: int
    source_index: int
    after_number: int
    after_id: UUID

    @classmethod
    def create_start(cls, since: int, until: int) -> "Position":
        return cls(since, until, 0, since, MAX_UUID)


@dataclass(frozen=True)
class Cursor:
    epoch: str
    visibility_digest: str
    template_digest: str
    position: Position


def encode_cursor(cursor: Cursor) -> str:
    position = cursor.position
    is_complete = position.since == position.until
    position_fields = (position.since,) if is_complete else astuple(position)
    fields = (cursor.epoch, cursor.visibility_digest, cursor.template_digest, *position_fields)
    return ".".join(map(str, fields))


def decode_position(fields: list[str]) -> Position:
    if len(fields) == 1:
        return Position.create_start(int(fields[0]), int(fields[0]))
    since, until, source_index, after_number, after_id = fields
    return Position(int(since), int(until), int(source_index), int(after_number), UUID(after_id))


def decode_cursor(text: str) -> Cursor | None:
    """Return None if `text` is not a cursor."""
    try:
        epoch, visibility_digest, template_digest, *position_fields = text.split(".")
        position = decode_position(position_fields)
    except ValueError:
        return None
    if not 0 <= position.since <= position.after_number <= position.until:
        return None
    return Cursor(epoch, visibility_digest, template_digest, position)


def check_epoch(cursor: Cursor, organization: Organization) -> None:
    """A cursor ahead of the counter also reveals a restore, even one that kept the epoch."""
    is_ahead = cursor.position.until > organization.last_change_number
    if cursor.epoch != organization.epoch or is_ahead:
        raise ApiError(410, ErrorCode.SERVER_RESTORED, "The cursor predates a database restore.")
