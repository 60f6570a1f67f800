"""Applies pushed patients. A version mismatch keeps the server's copy."""

from typing import Any
from uuid import UUID

from hodi.errors import ApiError, ErrorCode, create_validation_error
from hodi.patients.models import Patient, format_short_code
from hodi.patients.schemas import PatientPayload
from hodi.patients.search_text import build_search_text
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.sync.models import Tombstone
from hodi.users.models import User

SERVER_CONTROLLED_FIELDS = {"assigned_chw_id", "created_by", "created_at", "version"}


def list_chw_ids(patient: Patient) -> list[UUID]:
    return [patient.assigned_chw_id, *patient.former_chw_ids]


def require_patient_access(batch: PushBatch, patient_id: UUID) -> Patient:
    """Return the patient if the sender is an admin, or is or once was the patient's CHW."""
    tombstone = batch.rows.find_tombstone("patient", patient_id)
    if tombstone:
        batch.require_admin_or_among(tombstone.list_owner_ids(), "write to this patient")
        raise ApiError(404, ErrorCode.PATIENT_DELETED, f"Patient {patient_id} was deleted.")
    patient = batch.rows.require_row(Patient, patient_id)
    batch.require_admin_or_among(list_chw_ids(patient), "write to this patient")
    return patient


def build_patient_columns(batch: PushBatch, edit: Edit[PatientPayload]) -> dict[str, Any]:
    payload = edit.payload
    columns = payload.model_dump(by_alias=False, exclude=SERVER_CONTROLLED_FIELDS)
    columns["search_text"] = build_search_text(payload.given_name, payload.family_name)
    if payload.dob is not None:
        columns["dob"] = batch.clock.cap_date(payload.dob)
        # A date that is in the future only by the server's clock is capped, not refused.
        if payload.dob > max(columns["dob"], batch.clock.sent_at.date()):
            raise create_validation_error({"dob": ErrorCode.DATE_IN_FUTURE})
    elif payload.estimated_age_years is None:
        raise create_validation_error({"dob": ErrorCode.REQUIRED})
    if payload.estimated_age_years is not None:
        estimated_on = payload.age_estimated_on or edit.updated_at.date()
        columns["age_estimated_on"] = batch.clock.cap_date(estimated_on)
    return columns


def resolve_chw_id(batch: PushBatch, chw_id: UUID) -> UUID:
    """A deactivated user holds no patients, so the sender takes one meant for them."""
    sender_id = batch.actor.user_id
    if chw_id == sender_id or batch.rows.require_row(User, chw_id).status != "active":
        return sender_id
    return chw_id


def create_patient(batch: PushBatch, edit: Edit[PatientPayload]) -> Patient:
    columns = build_patient_columns(batch, edit)
    chw_id = edit.payload.assigned_chw_id or batch.actor.user_id
    batch.require_admin_or_among([chw_id], "assign a patient to another user")
    chw_id = resolve_chw_id(batch, chw_id)
    created_at = batch.resolve_created_at(edit)
    batch.actor.organization.last_patient_number += 1
    return Patient(
        **columns,
        id=edit.record_id,
        short_code=format_short_code(batch.actor.organization.last_patient_number),
        assigned_chw_id=chw_id,
        former_chw_ids=[],
        created_by=batch.resolve_author(edit.payload.created_by, created_at),
        created_at=created_at,
        version=1,
    )


def recreate_patient(batch: PushBatch, edit: Edit[PatientPayload], tombstone: Tombstone) -> Patient:
    """Bring a deleted patient back as inactive, so that work recorded offline has its patient."""
    batch.require_admin_or_among(tombstone.list_owner_ids(), "write to this patient")
    patient = Patient(
        **build_patient_columns(batch, edit) | {"active": False},
        id=edit.record_id,
        short_code=tombstone.short_code,
        assigned_chw_id=resolve_chw_id(batch, tombstone.owner_id),
        former_chw_ids=tombstone.list_owner_ids(),
        created_by=tombstone.created_by,
        created_at=batch.resolve_created_at(edit),
        version=(tombstone.version or 0) + 1,
    )
    batch.rows.delete_tombstone(tombstone)
    return patient


def update_patient(batch: PushBatch, edit: Edit[PatientPayload], patient: Patient) -> None:
    changed_names = batch.update_record(
        patient, build_patient_columns(batch, edit), edit.updated_at
    )
    patient.version += 1
    batch.summary_patient_ids.add(patient.id)
    if changed_names != {"active"}:
        batch.log_activity("updated", patient)
    if "active" in changed_names:
        batch.log_activity("status_changed", patient, "active" if patient.active else "inactive")


def upsert_patient(batch: PushBatch, edit: Edit[PatientPayload]) -> Outcome:
    patient = batch.rows.find_row(Patient, edit.record_id)
    if patient:
        require_patient_access(batch, patient.id)
        if edit.payload.version != patient.version:
            return Outcome.create_with_server_copy(edit, 409, ErrorCode.VERSION_CONFLICT)
        update_patient(batch, edit, patient)
    else:
        tombstone = batch.rows.find_tombstone("patient", edit.record_id)
        patient = (
            recreate_patient(batch, edit, tombstone) if tombstone else create_patient(batch, edit)
        )
        batch.insert_record(patient, edit.updated_at)
        batch.actor.organization.patient_count += 1
    return Outcome(version=patient.version, short_code=patient.short_code)
