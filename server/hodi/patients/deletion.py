"""Deletes a patient who has no screening or referral, along with their tasks."""

from typing import Any

from sqlalchemy import exists, or_, select

from hodi.db import db
from hodi.errors import ErrorCode
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.sync.models import Tombstone
from hodi.tasks.models import Task
from hodi.tasks.push import create_task_tombstone
from hodi.tenancy import scope_to_tenant


def has_clinical_records(patient: Patient) -> bool:
    has_screening = exists().where(Screening.patient_id == patient.id)
    has_referral = exists().where(Referral.patient_id == patient.id)
    return bool(db.session.scalar(select(or_(has_screening, has_referral))))


def delete_patient(batch: PushBatch, edit: Edit[Any]) -> Outcome:
    batch.require_admin("delete a patient")
    patient = batch.rows.find_row(Patient, edit.record_id)
    if patient is None:
        return Outcome()
    if has_clinical_records(patient):
        return Outcome.create_with_server_copy(edit, 409, ErrorCode.PATIENT_HAS_RECORDS)
    task_query = select(Task).where(Task.patient_id == patient.id)
    for task in db.session.scalars(scope_to_tenant(task_query, Task, patient.org_id)).all():
        batch.delete_record(task, create_task_tombstone(task, edit.updated_at))
    tombstone = Tombstone(
        owner_id=patient.assigned_chw_id,
        former_owner_ids=patient.former_chw_ids,
        deleted_at=edit.updated_at,
        short_code=patient.short_code,
        version=patient.version,
        created_by=patient.created_by,
    )
    batch.delete_record(patient, tombstone)
    batch.actor.organization.patient_count -= 1
    return Outcome()
