"""Moves patients, with their whole history, from one CHW to another."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Update, func, insert, literal, select, update

from hodi.activity.models import ActivityEntry
from hodi.activity.recording import build_activity_row
from hodi.auth.guards import Actor
from hodi.bulk_insert import insert_rows
from hodi.db import db
from hodi.errors import ApiError, ErrorCode, create_forbidden_error, create_validation_error
from hodi.live.publisher import publish_change
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.sync.change_numbers import reserve_change_number
from hodi.sync.models import EntityType, Removal
from hodi.tasks.models import Task
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import User

MovedModel = type[Patient | Screening | Referral | Task]

CHILD_MODELS: dict[EntityType, type[Screening | Referral | Task]] = {
    "screening": Screening,
    "referral": Referral,
    "task": Task,
}


def reassign_patients(
    actor: Actor, from_user_id: UUID, to_user_id: UUID, requested_ids: Sequence[UUID] | None
) -> int:
    """Move `requested_ids` (None: all of the user's patients), and return how many moved.

    No updated_at or version changes, so the previous CHW's offline edits still apply.
    """
    org_id = actor.org_id
    change_number = reserve_change_number(org_id)
    get_tenant_record(User, from_user_id, org_id)
    if get_tenant_record(User, to_user_id, org_id).status != "active":
        raise ApiError(409, ErrorCode.USER_INACTIVE, f"User {to_user_id} is not active.")
    if to_user_id == from_user_id:
        raise create_validation_error({"toChwId": ErrorCode.INVALID_VALUE})
    patient_ids = list_movable_patient_ids(org_id, from_user_id, requested_ids)

    def move_rows(entity_type: EntityType, model: MovedModel, statement: Update) -> None:
        """Run `statement` with the new CHW, and add a removal for the previous one per row."""
        moved_rows = (
            scope_to_tenant(statement, model, org_id)
            .values(assigned_chw_id=to_user_id, change_number=change_number)
            .returning(model.id)
            .cte()
        )
        constants = map(literal, (org_id, change_number, from_user_id, entity_type))
        db.session.execute(
            insert(Removal).from_select(
                ["id", "entity_id", "org_id", "change_number", "user_id", "entity_type"],
                select(func.gen_random_uuid(), moved_rows.c.id, *constants),
            )
        )

    move_rows(
        "patient",
        Patient,
        update(Patient)
        .where(Patient.id.in_(patient_ids))
        .values(former_chw_ids=func.array_append(Patient.former_chw_ids, from_user_id)),
    )
    for entity_type, model in CHILD_MODELS.items():
        move_rows(entity_type, model, update(model).where(model.patient_id.in_(patient_ids)))
    move_pending_tasks(org_id, patient_ids, from_user_id, to_user_id)
    activity_rows = [
        build_activity_row(actor.user, "reassigned", "patient", patient_id, patient_id=patient_id)
        for patient_id in patient_ids
    ]
    insert_rows(ActivityEntry, activity_rows)
    db.session.commit()
    publish_change(org_id, {from_user_id, to_user_id})
    return len(patient_ids)


def list_movable_patient_ids(
    org_id: UUID, from_user_id: UUID, requested_ids: Sequence[UUID] | None
) -> Sequence[UUID]:
    """Skip requested patients that the user no longer has, so that a retry succeeds."""
    query = select(Patient.id).where(Patient.assigned_chw_id == from_user_id)
    if requested_ids is not None:
        is_requested = Patient.id.in_(requested_ids)
        foreign_id = db.session.scalar(
            select(Patient.id).where(is_requested, Patient.org_id != org_id).limit(1)
        )
        if foreign_id:
            raise create_forbidden_error(f"Patient {foreign_id} is in another organization.")
        query = query.where(is_requested)
    return db.session.scalars(scope_to_tenant(query, Patient, org_id)).all()


def move_pending_tasks(
    org_id: UUID, patient_ids: Sequence[UUID], from_user_id: UUID, to_user_id: UUID
) -> None:
    db.session.execute(
        scope_to_tenant(update(Task), Task, org_id)
        .where(
            Task.patient_id.in_(patient_ids),
            Task.assignee_id == from_user_id,
            Task.status == "pending",
        )
        .values(
            assignee_id=to_user_id,
            former_assignee_ids=func.array_append(Task.former_assignee_ids, from_user_id),
        )
    )
