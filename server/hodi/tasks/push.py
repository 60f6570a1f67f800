"""Applies pushed tasks and their deletes. Last write wins."""

from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID

from hodi.errors import ErrorCode, create_validation_error
from hodi.patients.models import Patient
from hodi.patients.push import list_chw_ids, require_patient_access
from hodi.referrals.models import Referral, ReferralStatus
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.sync.models import Tombstone
from hodi.tasks.models import Task, TaskStatus
from hodi.tasks.schemas import TaskPayload
from hodi.users.models import User

FOLLOW_UP_STATUS_BY_REFERRAL_STATUS: dict[ReferralStatus, TaskStatus] = {
    "completed": "done",
    "cancelled": "cancelled",
}


def close_follow_up_task(batch: PushBatch, task: Task, referral: Referral) -> None:
    """Close `task` if it is pending and `referral` is closed."""
    status = FOLLOW_UP_STATUS_BY_REFERRAL_STATUS.get(referral.status)
    if status and task.status == "pending":
        closed_at = datetime.fromisoformat(referral.history[-1]["at"])
        columns = {"status": status, "completed_at": closed_at if status == "done" else None}
        batch.update_record(task, columns, closed_at)
        batch.log_activity("status_changed", task, status)


def find_linked_patient(
    batch: PushBatch, payload: TaskPayload, task: Task | None
) -> Patient | None:
    """An assignee may edit a task for anyone's patient, but link it only to their own."""
    if payload.patient_id is None:
        patient = None
    elif task and task.patient_id == payload.patient_id:
        patient = batch.rows.require_row(Patient, payload.patient_id)
    else:
        patient = require_patient_access(batch, payload.patient_id)
    if payload.referral_id:
        referral = batch.rows.require_row(Referral, payload.referral_id)
        if referral.patient_id != payload.patient_id:
            raise create_validation_error({"referralId": ErrorCode.INVALID_VALUE})
    return patient


def replace_stale_link(
    batch: PushBatch, edit: Edit[TaskPayload], task: Task | None
) -> Edit[TaskPayload]:
    """Keep an offline edit whose patient the sender may not link, by ignoring only that link.

    An admin had linked that patient, and has since relinked `task` or deleted it (None).
    """
    patient_id = edit.payload.patient_id
    if patient_id is None:
        return edit
    tombstone = batch.rows.find_tombstone("patient", patient_id)
    if tombstone:
        chw_ids = tombstone.list_owner_ids()
    else:
        chw_ids = list_chw_ids(batch.rows.require_row(Patient, patient_id))
    if batch.is_admin_or_among(chw_ids):
        return edit
    link = {
        "patient_id": task.patient_id if task else None,
        "referral_id": task.referral_id if task else None,
    }
    return replace(edit, payload=edit.payload.model_copy(update=link))


def build_task_columns(
    batch: PushBatch, edit: Edit[TaskPayload], patient: Patient | None
) -> dict[str, object]:
    payload = edit.payload
    completed_at = batch.clock.correct_instant(payload.completed_at or edit.updated_at)
    return {
        "patient_id": payload.patient_id,
        "assigned_chw_id": patient.assigned_chw_id if patient else None,
        "referral_id": payload.referral_id,
        "type": payload.type,
        "title": payload.title,
        "notes": payload.notes,
        "due_date": payload.due_date,
        "status": payload.status,
        "completed_at": completed_at if payload.status == "done" else None,
    }


def resolve_assignee_id(batch: PushBatch, payload: TaskPayload, patient: Patient | None) -> UUID:
    """A pending task that predates a reassignment moves as the patient's other tasks did."""
    assignee_id = batch.rows.require_row(User, payload.assignee_id).id
    is_admin_choice = batch.actor.is_admin and payload.referral_id is None
    if patient is None or payload.status != "pending" or is_admin_choice:
        return assignee_id
    return patient.assigned_chw_id if assignee_id in patient.former_chw_ids else assignee_id


def create_task(batch: PushBatch, edit: Edit[TaskPayload]) -> Outcome:
    payload = edit.payload
    tombstone = batch.rows.find_tombstone("task", edit.record_id)
    owner_ids = tombstone.list_owner_ids() if tombstone else [payload.assignee_id]
    batch.require_admin_or_among(owner_ids, "write another user's task")
    if tombstone and batch.is_superseded(edit, tombstone.deleted_at, tombstone.deleted_by):
        batch.add_removal(batch.actor.user_id, "task", edit.record_id)
        return Outcome()

    if tombstone:
        edit = replace_stale_link(batch, edit, None)
    patient = find_linked_patient(batch, edit.payload, None)
    if tombstone and not batch.actor.is_admin:
        assignee_id = tombstone.owner_id
    else:
        assignee_id = resolve_assignee_id(batch, payload, patient)
    task = Task(
        **build_task_columns(batch, edit, patient),
        id=edit.record_id,
        assignee_id=assignee_id,
        former_assignee_ids=[user_id for user_id in owner_ids if user_id != assignee_id],
        created_at=batch.resolve_created_at(edit),
    )
    if tombstone:
        batch.rows.delete_tombstone(tombstone)
    batch.insert_record(task, edit.updated_at)
    if task.referral_id:
        close_follow_up_task(batch, task, batch.rows.require_row(Referral, task.referral_id))
    return Outcome()


def require_task_access(batch: PushBatch, task: Task) -> None:
    assignee_ids = [task.assignee_id, *task.former_assignee_ids]
    batch.require_admin_or_among(assignee_ids, "write another user's task")


def update_task(batch: PushBatch, edit: Edit[TaskPayload], task: Task) -> Outcome:
    payload = edit.payload
    require_task_access(batch, task)
    if batch.is_superseded(edit, task.updated_at, task.updated_by):
        return Outcome.create_with_server_copy(edit)
    edit = replace_stale_link(batch, edit, task)
    columns = build_task_columns(batch, edit, find_linked_patient(batch, edit.payload, task))
    if batch.actor.is_admin and payload.assignee_id != task.assignee_id:
        columns["assignee_id"] = batch.rows.require_row(User, payload.assignee_id).id
        columns["former_assignee_ids"] = [*task.former_assignee_ids, task.assignee_id]
    changed_names = batch.update_record(task, columns, edit.updated_at)
    if changed_names - {"status", "completed_at"}:
        batch.log_activity("updated", task)
    if "status" in changed_names:
        batch.log_activity("status_changed", task, task.status)
    return Outcome()


def upsert_task(batch: PushBatch, edit: Edit[TaskPayload]) -> Outcome:
    task = batch.rows.find_row(Task, edit.record_id)
    return update_task(batch, edit, task) if task else create_task(batch, edit)


def create_task_tombstone(task: Task, deleted_at: datetime) -> Tombstone:
    return Tombstone(
        owner_id=task.assignee_id, former_owner_ids=task.former_assignee_ids, deleted_at=deleted_at
    )


def delete_task(batch: PushBatch, edit: Edit[Any]) -> Outcome:
    task = batch.rows.find_row(Task, edit.record_id)
    if task is None:
        return Outcome()
    require_task_access(batch, task)
    if batch.is_superseded(edit, task.updated_at, task.updated_by):
        return Outcome.create_with_server_copy(edit)
    batch.delete_record(task, create_task_tombstone(task, edit.updated_at))
    return Outcome()
