"""Applies pushed referrals. After creation, only the status and the history change."""

from typing import Any

from hodi.clock import format_instant
from hodi.errors import ErrorCode, create_validation_error
from hodi.facilities.models import Facility
from hodi.patients.models import Patient
from hodi.patients.push import list_chw_ids, require_patient_access
from hodi.referrals.history import check_history_ends, check_history_step, is_later_stage
from hodi.referrals.models import Referral
from hodi.referrals.schemas import HistoryEntryPayload, ReferralPayload
from hodi.screenings.models import Screening
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome
from hodi.tasks.push import close_follow_up_task

StoredEntry = dict[str, Any]


def build_stored_entry(batch: PushBatch, entry: HistoryEntryPayload) -> StoredEntry:
    return {
        "status": entry.status,
        "by": str(batch.resolve_author(entry.by, entry.at)),
        "at": format_instant(batch.clock.correct_instant(entry.at)),
        "note": entry.note,
    }


def list_new_steps(
    batch: PushBatch, payload: ReferralPayload, stored_history: list[StoredEntry]
) -> list[StoredEntry]:
    """Check and return the entries after the first that `stored_history` lacks.

    An entry is identified by its status and author, since the server may have corrected its time.
    """
    stored_keys = {(entry["status"], entry["by"]) for entry in stored_history[1:]}
    new_steps = []
    for index, entry in enumerate(payload.history[1:], start=1):
        step = build_stored_entry(batch, entry)
        if {(entry.status, str(entry.by)), (entry.status, step["by"])} & stored_keys:
            continue
        # A history that a restore lost may already hold merged, concurrent entries.
        check_history_step(payload.history, index, may_be_merged=batch.predates_restore(entry.at))
        new_steps.append(step)
    return new_steps


def create_referral(batch: PushBatch, edit: Edit[ReferralPayload]) -> Outcome:
    payload = edit.payload
    patient = require_patient_access(batch, payload.patient_id)
    batch.rows.require_row(Facility, payload.facility_id)
    if payload.screening_id:
        screening = batch.rows.require_row(Screening, payload.screening_id)
        if screening.patient_id != patient.id:
            raise create_validation_error({"screeningId": ErrorCode.INVALID_VALUE})
    opening = payload.history[0]
    steps = list_new_steps(batch, payload, [])
    referral = Referral(
        id=edit.record_id,
        patient_id=patient.id,
        assigned_chw_id=patient.assigned_chw_id,
        screening_id=payload.screening_id,
        facility_id=payload.facility_id,
        urgency=payload.urgency,
        reason=payload.reason,
        status=payload.status,
        history=[build_stored_entry(batch, opening), *steps],
        created_by=batch.resolve_author(opening.by, opening.at),
        created_at=batch.resolve_created_at(edit),
    )
    batch.insert_record(referral, edit.updated_at)
    for step in steps:
        batch.log_activity("status_changed", referral, step["status"])
    return Outcome()


def update_referral(batch: PushBatch, edit: Edit[ReferralPayload], referral: Referral) -> Outcome:
    """Merge the new entries. The status only advances, and the last entry always matches it."""
    payload = edit.payload
    chw_ids = list_chw_ids(batch.rows.require_row(Patient, referral.patient_id))
    receiver_ids = batch.rows.get_receiver_ids(referral.facility_id)
    batch.require_admin_or_among([*chw_ids, *receiver_ids], "change this referral")
    steps = list_new_steps(batch, payload, referral.history)
    if any(step["status"] == "cancelled" for step in steps):
        batch.require_admin_or_among(chw_ids, "cancel an incoming referral")
    if not steps:
        return Outcome.create_with_server_copy(edit)

    if is_later_stage(payload.status, referral.status):
        columns = {"status": payload.status, "history": [*referral.history, *steps]}
        batch.update_record(referral, columns, edit.updated_at)
        for step in steps:
            batch.log_activity("status_changed", referral, step["status"])
        for task in batch.rows.tasks_by_referral_id[referral.id]:
            close_follow_up_task(batch, task, referral)
    else:
        *earlier_entries, current_entry = referral.history
        history = [*earlier_entries, *steps, current_entry]
        batch.update_record(referral, {"history": history}, edit.updated_at)
        batch.log_activity("updated", referral)
    is_as_sent = len(referral.history) == len(payload.history) and referral.status == payload.status
    return Outcome() if is_as_sent else Outcome.create_with_server_copy(edit)


def upsert_referral(batch: PushBatch, edit: Edit[ReferralPayload]) -> Outcome:
    referral = batch.rows.find_row(Referral, edit.record_id)
    check_history_ends(edit.payload.history, edit.payload.status)
    return update_referral(batch, edit, referral) if referral else create_referral(batch, edit)
