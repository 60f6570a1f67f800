from uuid import UUID

from flask import Blueprint

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin, require_user
from hodi.errors import create_forbidden_error
from hodi.patients import models
from hodi.patients.reassignment import reassign_patients
from hodi.patients.schemas import Patient, ReassignPatientsRequest, ReassignPatientsResponse
from hodi.tenancy import get_tenant_record

blueprint = Blueprint("patients", __name__)

MAX_REASSIGNMENT_BODY_BYTES = 512 * 1024


@api_route(blueprint, "GET", "/patients/<uuid:patient_id>", guard=require_user)
def get_patient(actor: Actor, patient_id: UUID) -> Patient:
    patient = get_tenant_record(models.Patient, patient_id, actor.org_id)
    if not actor.is_admin and patient.assigned_chw_id != actor.user_id:
        raise create_forbidden_error(f"Patient {patient_id} is assigned to another user.")
    return Patient.model_validate(patient)


@api_route(
    blueprint,
    "POST",
    "/users/<uuid:user_id>/reassign-patients",
    guard=require_admin,
    max_body_bytes=MAX_REASSIGNMENT_BODY_BYTES,
)
def reassign_user_patients(
    actor: Actor, user_id: UUID, body: ReassignPatientsRequest
) -> ReassignPatientsResponse:
    reassigned_count = reassign_patients(actor, user_id, body.to_chw_id, body.patient_ids)
    return ReassignPatientsResponse(reassigned_count=reassigned_count)
