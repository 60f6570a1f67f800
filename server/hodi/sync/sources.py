"""Reads synced tables as Core rows that are already in their wire form."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    DateTime,
    Label,
    Text,
    Uuid,
    and_,
    case,
    cast,
    func,
    select,
)

from hodi.api.schema import Schema
from hodi.db import db
from hodi.facilities import schemas as facility_schemas
from hodi.facilities.models import Facility, FacilityReceiver
from hodi.patients import schemas as patient_schemas
from hodi.patients.models import Patient
from hodi.referrals import schemas as referral_schemas
from hodi.referrals.models import Referral
from hodi.screenings import schemas as screening_schemas
from hodi.screenings.models import Screening
from hodi.sync import schemas as sync_schemas
from hodi.sync.change_numbers import SyncedModel
from hodi.sync.models import Removal
from hodi.sync.visibility import IS_INCOMING, Viewer, restrict_to_visible
from hodi.tasks import schemas as task_schemas
from hodi.tasks.models import Task
from hodi.users.models import User

WireRecord = dict[str, Any]

INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@dataclass(frozen=True, eq=False)
class Source:
    name: str
    model: type[SyncedModel]
    columns: Sequence[Label[Any]]


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Let PostgreSQL write ids and instants as text, so Python neither parses nor formats them."""
    if isinstance(column.type, Uuid):
        return cast(column, Text)
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), INSTANT_FORMAT)
    return column


def build_wire_columns(
    model: type[SyncedModel], schema: type[Schema], **computed: ColumnElement[Any]
) -> list[Label[Any]]:
    """Map each field of `schema` to its entry in `computed`, or else to `model`'s column."""
    columns = {**model.__table__.columns, **computed}
    return [format_column(columns[name]).label(to_camel(name)) for name in schema.model_fields]


def build_incoming_summary() -> ColumnElement[Any]:
    red_flags = func.coalesce(Screening.red_flags, cast([], ARRAY(Text)))
    columns = build_wire_columns(Patient, referral_schemas.IncomingSummary, red_flags=red_flags)
    keys_and_values = [part for column in columns for part in (column.name, column)]
    summary = (
        select(func.json_build_object(*keys_and_values, type_=JSON))
        .select_from(Patient)
        .outerjoin(
            Screening, and_(Screening.id == Referral.screening_id, ~Screening.entered_in_error)
        )
        .where(Patient.id == Referral.patient_id)
        .correlate(Referral)
    )
    return case((IS_INCOMING, summary.scalar_subquery()))


def build_receiver_ids() -> ColumnElement[Any]:
    receiver_ids = (
        select(cast(FacilityReceiver.user_id, Text))
        .where(FacilityReceiver.facility_id == Facility.id)
        .order_by(FacilityReceiver.user_id)
    )
    return func.array(receiver_ids.scalar_subquery())


def create_source(
    name: str, model: type[SyncedModel], schema: type[Schema], **computed: ColumnElement[Any]
) -> Source:
    return Source(name, model, build_wire_columns(model, schema, **computed))


REMOVALS = create_source("removal", Removal, sync_schemas.Removal, id=Removal.entity_id.expression)

# In pull order: what the first screens need comes first. Cursors store an index into this.
SOURCES = (
    REMOVALS,
    create_source("user", User, sync_schemas.Member),
    create_source(
        "facility", Facility, facility_schemas.Facility, receiver_ids=build_receiver_ids()
    ),
    create_source("patient", Patient, patient_schemas.Patient),
    create_source("task", Task, task_schemas.Task),
    create_source(
        "referral", Referral, referral_schemas.Referral, incoming=build_incoming_summary()
    ),
    create_source("screening", Screening, screening_schemas.Screening),
)
SOURCE_BY_NAME = {source.name: source for source in SOURCES}


def load_visible_records(
    viewer: Viewer, keys: Collection[tuple[str, str]]
) -> dict[tuple[str, str], WireRecord]:
    """Load those of `keys`, pairs of entity type and id, that `viewer` may see now."""
    records = {}
    for name in {entity_type for entity_type, _ in keys}:
        source = SOURCE_BY_NAME[name]
        ids = [UUID(record_id) for entity_type, record_id in keys if entity_type == name]
        query = select(*source.columns).where(source.model.id.in_(ids))
        query = restrict_to_visible(query, source.model, viewer.scope)
        for row in db.session.execute(query, viewer.parameters).mappings():
            records[name, row["id"]] = dict(row)
    return records
