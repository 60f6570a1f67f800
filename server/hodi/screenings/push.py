"""Applies pushed screenings. Last write wins."""

from hodi.errors import ApiError, ErrorCode, create_validation_error
from hodi.patients.push import require_patient_access
from hodi.screenings.models import Screening
from hodi.screenings.schemas import ScreeningPayload
from hodi.screenings.template_loader import find_template
from hodi.screenings.template_validation import validate_screening_values
from hodi.sync.batch import PushBatch
from hodi.sync.items import Edit, Outcome

FIELD_CODE_BY_VALUE_ERROR = {
    "invalid": ErrorCode.INVALID_VALUE,
    "out_of_range": ErrorCode.OUT_OF_RANGE,
    "too_long": ErrorCode.TOO_LONG,
}


def build_screening_columns(batch: PushBatch, payload: ScreeningPayload) -> dict[str, object]:
    template = find_template(payload.template_id, payload.template_version)
    if template is None:
        raise ApiError(422, ErrorCode.UNKNOWN_TEMPLATE, "templateId or templateVersion is unknown.")
    errors = validate_screening_values(template, payload.values)
    if errors:
        raise create_validation_error(
            {f"values.{key}": FIELD_CODE_BY_VALUE_ERROR[error] for key, error in errors.items()}
        )
    return {
        "template_id": payload.template_id,
        "template_version": payload.template_version,
        "values": payload.values,
        "bmi": payload.bmi,
        "red_flags": payload.red_flags,
        "urgency": payload.urgency,
        "entered_in_error": payload.entered_in_error,
        "performed_at": batch.clock.correct_instant(payload.performed_at),
    }


def create_screening(batch: PushBatch, edit: Edit[ScreeningPayload]) -> Outcome:
    payload = edit.payload
    patient = require_patient_access(batch, payload.patient_id)
    screening = Screening(
        **build_screening_columns(batch, payload),
        id=edit.record_id,
        patient_id=patient.id,
        assigned_chw_id=patient.assigned_chw_id,
        performed_by=batch.resolve_author(payload.performed_by, payload.performed_at),
    )
    batch.insert_record(screening, edit.updated_at)
    return Outcome()


def correct_screening(
    batch: PushBatch, edit: Edit[ScreeningPayload], screening: Screening
) -> Outcome:
    """A correction keeps the screening's patient and performer."""
    batch.require_admin_or_among([screening.performed_by], "correct another user's screening")
    columns = build_screening_columns(batch, edit.payload)
    if batch.is_superseded(edit, screening.updated_at, screening.updated_by):
        return Outcome.create_with_server_copy(edit)
    changed_names = batch.update_record(screening, columns, edit.updated_at)
    batch.summary_patient_ids.add(screening.patient_id)
    if "entered_in_error" in changed_names and screening.entered_in_error:
        batch.log_activity("status_changed", screening, "entered_in_error")
    else:
        batch.log_activity("updated", screening)
    return Outcome()


def upsert_screening(batch: PushBatch, edit: Edit[ScreeningPayload]) -> Outcome:
    screening = batch.rows.find_row(Screening, edit.record_id)
    return correct_screening(batch, edit, screening) if screening else create_screening(batch, edit)
