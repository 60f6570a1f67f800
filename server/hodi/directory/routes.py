from uuid import UUID

from flask import Blueprint

from hodi.api.routing import api_route
from hodi.auth.guards import Actor, require_admin
from hodi.directory import service
from hodi.directory.schemas import (
    PatientHistory,
    PatientPage,
    PatientSearchQuery,
    ReferralListQuery,
    ReferralPage,
    TaskListQuery,
    TaskPage,
)

blueprint = Blueprint("directory", __name__, url_prefix="/directory")


@api_route(blueprint, "GET", "/patients", guard=require_admin)
def search_patients(actor: Actor, query: PatientSearchQuery) -> PatientPage:
    return service.search_patients(actor.org_id, query)


@api_route(blueprint, "GET", "/patients/<uuid:patient_id>", guard=require_admin)
def get_patient_history(actor: Actor, patient_id: UUID) -> PatientHistory:
    return service.load_patient_history(actor.org_id, patient_id)


@api_route(blueprint, "GET", "/referrals", guard=require_admin)
def list_referrals(actor: Actor, query: ReferralListQuery) -> ReferralPage:
    return service.fetch_referrals(actor.org_id, query)


@api_route(blueprint, "GET", "/tasks", guard=require_admin)
def list_tasks(actor: Actor, query: TaskListQuery) -> TaskPage:
    return service.fetch_tasks(actor.org_id, query)
