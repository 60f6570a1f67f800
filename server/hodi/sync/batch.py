"""The state and the rules that all items of one push share."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import select

from hodi.activity.models import ActivityAction
from hodi.activity.recording import ActivityRow, build_activity_row
from hodi.auth.guards import Actor
from hodi.db import db
from hodi.errors import create_forbidden_error
from hodi.facilities.models import Facility
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.sync.items import Edit
from hodi.sync.models import EntityType, Removal, Tombstone
from hodi.sync.phone_clock import PhoneClock
from hodi.sync.rows import PushRows
from hodi.tasks.models import Task
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User

Record = Patient | Screening | Referral | Task | Facility

ENTITY_TYPE_BY_MODEL: dict[type[Record], EntityType] = {
    Patient: "patient",
    Screening: "screening",
    Referral: "referral",
    Task: "task",
    Facility: "facility",
}
# How long after a restore phones may re-send records on behalf of their authors.
RESEND_PERIOD = timedelta(days=30)


def assign_columns(record: Record, values: Mapping[str, object]) -> set[str]:
    """Set `values` on `record`, and return the names of those that changed."""
    changed_names = {name for name, value in values.items() if getattr(record, name) != value}
    for name in changed_names:
        setattr(record, name, values[name])
    return changed_names


@dataclass
class PushBatch:
    """A handler raises ApiError to refuse its item, and must do so before it changes any row."""

    actor: Actor
    clock: PhoneClock
    change_number: int
    rows: PushRows
    activity_rows: list[ActivityRow] = field(default_factory=list)
    notified_user_ids: set[UUID] = field(default_factory=set)
    notifies_everyone: bool = False
    # Patients whose incoming summaries must reach the receivers again.
    summary_patient_ids: set[UUID] = field(default_factory=set)

    @cached_property
    def restored_user_ids(self) -> set[UUID]:
        query = select(User.id).where(User.created_at <= self.actor.organization.restored_at)
        return set(db.session.scalars(scope_to_tenant(query, User, self.actor.org_id)))

    def is_admin_or_among(self, user_ids: Collection[UUID]) -> bool:
        return self.actor.is_admin or self.actor.user_id in user_ids

    def require_admin_or_among(self, user_ids: Collection[UUID], action: str) -> None:
        if not self.is_admin_or_among(user_ids):
            raise create_forbidden_error(f"The user may not {action}.")

    def require_admin(self, action: str) -> None:
        self.require_admin_or_among((), action)

    def predates_restore(self, instant: datetime) -> bool:
        restored_at = self.actor.organization.restored_at
        if restored_at is None or self.clock.now - restored_at > RESEND_PERIOD:
            return False
        return instant <= restored_at

    def resolve_author(self, claimed_id: UUID | None, authored_at: datetime) -> UUID:
        """The sender is the author, except of work that a restore lost and a colleague re-sends."""
        if (
            claimed_id
            and self.predates_restore(authored_at)
            and claimed_id in self.restored_user_ids
        ):
            return claimed_id
        return self.actor.user_id

    def resolve_created_at(self, edit: Edit[Any]) -> datetime:
        return self.clock.correct_instant(edit.payload.created_at or edit.updated_at)

    def is_superseded(self, edit: Edit[Any], written_at: datetime, written_by: UUID | None) -> bool:
        """Last write wins, but an edit never loses to the same user's earlier write."""
        return edit.updated_at < written_at and written_by != self.actor.user_id

    def get_holder_ids(self, record: Record) -> set[UUID]:
        """Return the users whose own work includes `record`."""
        match record:
            case Patient() | Screening():
                return {record.assigned_chw_id}
            case Referral():
                return {record.assigned_chw_id, *self.rows.get_receiver_ids(record.facility_id)}
            case Task():
                return {record.assignee_id, record.assigned_chw_id or record.assignee_id}
            case Facility():
                return set()

    def insert_record(self, record: Record, updated_at: datetime) -> None:
        self.rows.add_row(record)
        record.updated_at = updated_at
        self._mark_changed(record, ())
        self.log_activity("created", record)

    def update_record(
        self, record: Record, values: Mapping[str, object], updated_at: datetime
    ) -> set[str]:
        """Write `values`, and return the names of those that changed."""
        previous_holder_ids = self.get_holder_ids(record)
        changed_names = assign_columns(record, values)
        record.updated_at = max(updated_at, record.updated_at + timedelta(milliseconds=1))
        self._mark_changed(record, previous_holder_ids)
        return changed_names

    def delete_record(self, record: Patient | Task, tombstone: Tombstone) -> None:
        tombstone.id = record.id
        tombstone.org_id = record.org_id
        tombstone.entity_type = ENTITY_TYPE_BY_MODEL[type(record)]
        tombstone.deleted_by = self.actor.user_id
        db.session.add(tombstone)
        db.session.delete(record)
        for user_id in {None, self.actor.user_id, *self.get_holder_ids(record)}:
            self.add_removal(user_id, tombstone.entity_type, record.id)
        self.log_activity("deleted", record)

    def add_removal(self, user_id: UUID | None, entity_type: EntityType, record_id: UUID) -> None:
        db.session.add(
            Removal(
                org_id=self.actor.org_id,
                change_number=self.change_number,
                user_id=user_id,
                entity_type=entity_type,
                entity_id=record_id,
            )
        )
        if user_id:
            self.notified_user_ids.add(user_id)

    def log_activity(
        self, action: ActivityAction, record: Record, status: str | None = None
    ) -> None:
        patient_id = (
            record.id if isinstance(record, Patient) else getattr(record, "patient_id", None)
        )
        entity_type = ENTITY_TYPE_BY_MODEL[type(record)]
        row = build_activity_row(
            self.actor.user, action, entity_type, record.id, status=status, patient_id=patient_id
        )
        self.activity_rows.append(row)

    def _mark_changed(self, record: Record, previous_holder_ids: Collection[UUID]) -> None:
        """Queue `record` for its holders' next pull, and a removal for those who lost it."""
        record.change_number = self.change_number
        if isinstance(record, Screening | Task | Facility):
            record.updated_by = self.actor.user_id
        holder_ids = self.get_holder_ids(record)
        self.notified_user_ids |= holder_ids
        # A CHW may be sending work for a patient who has since moved to someone else.
        sender_ids = [] if self.actor.is_admin else [self.actor.user_id]
        for user_id in {*previous_holder_ids, *sender_ids} - holder_ids:
            self.add_removal(user_id, ENTITY_TYPE_BY_MODEL[type(record)], record.id)
