"""The columns of each dataset's CSV file. A column's label is its header."""

from typing import Any

from sqlalchemy import Label, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.orm import aliased

from hodi.exports.models import DatasetName
from hodi.facilities.models import Facility
from hodi.patients.models import Patient
from hodi.patients.names import PATIENT_NAME
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.screenings.template_loader import load_templates
from hodi.tasks.models import Task
from hodi.users.models import User

# Dataset.select_records joins User as the author, so the assigned CHW needs an alias.
AssignedChw = aliased(User)


def label_id(column: SQLColumnExpression[Any], header: str) -> Label[str]:
    """Select an id as text, which saves parsing and formatting a UUID in each row."""
    return cast(column, Text).label(header)


def label_name(name: SQLColumnExpression[str], condition: Any, header: str) -> Label[str]:
    return select(name).where(condition).scalar_subquery().label(header)


def list_screening_field_keys() -> list[str]:
    """Return each field key once, over all templates and versions, in the order of the forms."""
    keys = (field.key for template in load_templates() for field in template.fields)
    return list(dict.fromkeys(keys))


PATIENT_REFERENCE = [
    label_id(Patient.id, "patientId"),
    Patient.short_code.label("patientShortCode"),
    PATIENT_NAME.label("patientName"),
]

COLUMNS_BY_DATASET: dict[DatasetName, list[Label[Any]]] = {
    "patients": [
        label_id(Patient.id, "id"),
        Patient.short_code.label("shortCode"),
        Patient.given_name.label("givenName"),
        Patient.family_name.label("familyName"),
        Patient.sex.label("sex"),
        Patient.dob.label("dob"),
        Patient.dob_approximate.label("dobApproximate"),
        Patient.estimated_age_years.label("estimatedAgeYears"),
        Patient.age_estimated_on.label("ageEstimatedOn"),
        Patient.phone.label("phone"),
        Patient.area.label("area"),
        Patient.household_head.label("householdHead"),
        Patient.consent.label("consent"),
        Patient.active.label("active"),
        label_id(Patient.assigned_chw_id, "assignedChwId"),
        label_name(
            AssignedChw.full_name, AssignedChw.id == Patient.assigned_chw_id, "assignedChwName"
        ),
        label_id(Patient.created_by, "createdById"),
        User.full_name.label("createdByName"),
        Patient.created_at.label("createdAt"),
    ],
    "screenings": [
        label_id(Screening.id, "id"),
        Screening.performed_at.label("performedAt"),
        *PATIENT_REFERENCE,
        Patient.sex.label("patientSex"),
        Patient.dob.label("patientDob"),
        Patient.estimated_age_years.label("patientEstimatedAgeYears"),
        Patient.area.label("patientArea"),
        label_id(Screening.performed_by, "performedById"),
        User.full_name.label("performedByName"),
        Screening.template_id.label("templateId"),
        Screening.template_version.label("templateVersion"),
        Screening.entered_in_error.label("enteredInError"),
        func.array_to_string(Screening.red_flags, " ", type_=Text).label("redFlags"),
        Screening.urgency.label("urgency"),
        Screening.bmi.label("bmi"),
    ],
    "referrals": [
        label_id(Referral.id, "id"),
        Referral.created_at.label("createdAt"),
        *PATIENT_REFERENCE,
        label_id(Referral.facility_id, "facilityId"),
        label_name(Facility.name, Facility.id == Referral.facility_id, "facilityName"),
        Referral.urgency.label("urgency"),
        Referral.reason.label("reason"),
        Referral.status.label("status"),
        cast(Referral.history[-1]["at"].astext, Referral.created_at.type).label("statusChangedAt"),
        Referral.history[-1]["note"].astext.label("statusNote"),
        label_id(Referral.screening_id, "screeningId"),
        label_id(Referral.created_by, "createdById"),
        User.full_name.label("createdByName"),
    ],
    "tasks": [
        label_id(Task.id, "id"),
        Task.due_date.label("dueDate"),
        Task.type.label("type"),
        Task.title.label("title"),
        Task.notes.label("notes"),
        Task.status.label("status"),
        Task.completed_at.label("completedAt"),
        *PATIENT_REFERENCE,
        label_id(Task.referral_id, "referralId"),
        label_id(Task.assignee_id, "assigneeId"),
        User.full_name.label("assigneeName"),
        Task.created_at.label("createdAt"),
    ],
}
