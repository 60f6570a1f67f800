"""Loads every row that a push may read, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any, cast
from uuid import UUID

from sqlalchemy import select

from hodi.bulk_insert import insert_rows
from hodi.db import TenantModel, db
from hodi.errors import ApiError, ErrorCode
from hodi.facilities.models import Facility, FacilityReceiver
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.sync.items import Edit
from hodi.sync.models import EntityType, Tombstone
from hodi.sync.sources import SOURCE_BY_NAME
from hodi.tasks.models import Task
from hodi.tenancy import Model, check_tenant, scope_to_tenant
from hodi.users.models import User

MODEL_BY_REFERENCE_FIELD: dict[str, type[TenantModel]] = {
    "patient_id": Patient,
    "screening_id": Screening,
    "referral_id": Referral,
    "facility_id": Facility,
    "assigned_chw_id": User,
    "assignee_id": User,
    "owner_id": User,
    "user_id": User,
}


class PushRows:
    """Rows are loaded by id alone, so that another organization's id gives 403 and not 404."""

    def __init__(self, org_id: UUID, edits: Sequence[Edit[Any]]) -> None:
        self._org_id = org_id
        self._row_by_key: dict[tuple[type[TenantModel], UUID], TenantModel] = {}
        self._added_rows_by_model: dict[type[TenantModel], list[TenantModel]] = defaultdict(list)
        self._tombstone_by_key: dict[tuple[EntityType, UUID], Tombstone] = {}
        self.receivers_by_facility_id: dict[UUID, list[FacilityReceiver]] = defaultdict(list)
        self.tasks_by_referral_id: dict[UUID, list[Task]] = defaultdict(list)
        self._ids_by_model: dict[type[TenantModel], set[UUID]] = defaultdict(set)

        for edit in edits:
            self._ids_by_model[SOURCE_BY_NAME[edit.entity_type].model].add(edit.record_id)
            self._collect_references(edit.payload)
        # Each step adds the ids that its rows refer to, so referenced models load later.
        self._load_tombstones(self._ids_by_model[Patient] | self._ids_by_model[Task])
        for model in (Task, Referral, Screening, Patient, Facility):
            self._load_records(model)
        self._load_follow_up_tasks(self._ids_by_model[Referral])
        self._load_receivers(self._ids_by_model[Facility])
        self._load_records(User)

    def _collect_references(self, holder: object) -> None:
        """Note the ids that `holder`, a payload or a loaded row, refers to."""
        attributes = vars(holder)
        for name, model in MODEL_BY_REFERENCE_FIELD.items():
            if attributes.get(name):
                self._ids_by_model[model].add(attributes[name])
        self._ids_by_model[User].update(attributes.get("receiver_ids", []))

    def _load_records(self, model: type[TenantModel]) -> None:
        if record_ids := self._ids_by_model[model]:
            for row in db.session.scalars(select(model).where(model.id.in_(record_ids))):
                self._row_by_key[model, row.id] = row
                self._collect_references(row)

    def _load_tombstones(self, record_ids: Collection[UUID]) -> None:
        for tombstone in db.session.scalars(select(Tombstone).where(Tombstone.id.in_(record_ids))):
            self._tombstone_by_key[tombstone.entity_type, tombstone.id] = tombstone
            self._collect_references(tombstone)

    def _load_receivers(self, facility_ids: Collection[UUID]) -> None:
        query = select(FacilityReceiver).where(FacilityReceiver.facility_id.in_(facility_ids))
        for receiver in db.session.scalars(scope_to_tenant(query, FacilityReceiver, self._org_id)):
            self.receivers_by_facility_id[receiver.facility_id].append(receiver)
            self._collect_references(receiver)

    def _load_follow_up_tasks(self, referral_ids: Collection[UUID]) -> None:
        query = select(Task).where(Task.referral_id.in_(referral_ids))
        for task in db.session.scalars(scope_to_tenant(query, Task, self._org_id)):
            self.tasks_by_referral_id[cast(UUID, task.referral_id)].append(task)

    def add_row(self, row: TenantModel) -> None:
        """Let later items refer to `row`, and keep it for insert_added_rows."""
        row.org_id = self._org_id
        self._row_by_key[type(row), row.id] = row
        self._added_rows_by_model[type(row)].append(row)

    def insert_added_rows(self) -> None:
        """The rows bypass the session, so changing one of them afterwards has no effect."""
        for model, rows in self._added_rows_by_model.items():
            names = model.__table__.columns.keys()
            insert_rows(model, [{name: getattr(row, name) for name in names} for row in rows])
        self._added_rows_by_model.clear()

    def find_row(self, model: type[Model], record_id: UUID) -> Model | None:
        row = self._row_by_key.get((model, record_id))
        return None if row is None else check_tenant(cast(Model, row), self._org_id)

    def require_row(self, model: type[Model], record_id: UUID) -> Model:
        row = self.find_row(model, record_id)
        if row is None:
            message = f"No {model.__name__} has id {record_id}."
            raise ApiError(404, ErrorCode.REFERENCE_MISSING, message)
        return row

    def find_tombstone(self, entity_type: EntityType, record_id: UUID) -> Tombstone | None:
        tombstone = self._tombstone_by_key.get((entity_type, record_id))
        return None if tombstone is None else check_tenant(tombstone, self._org_id)

    def delete_tombstone(self, tombstone: Tombstone) -> None:
        db.session.delete(self._tombstone_by_key.pop((tombstone.entity_type, tombstone.id)))

    def get_receiver_ids(self, facility_id: UUID) -> set[UUID]:
        return {receiver.user_id for receiver in self.receivers_by_facility_id[facility_id]}
