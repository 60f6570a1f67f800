"""Which rows a user may hold, as SQL conditions over the parameters of a Viewer."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, or_, select, true

from hodi.auth.guards import Actor
from hodi.config import get_settings
from hodi.db import db
from hodi.facilities.models import FacilityReceiver
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.sync.change_numbers import SyncedModel
from hodi.sync.models import Removal
from hodi.sync.schemas import Scope
from hodi.tasks.models import Task
from hodi.tenancy import scope_to_tenant

AnySelect = Select[*tuple[Any, ...]]

ORG_ID = bindparam("org_id", type_=Uuid)
USER_ID = bindparam("user_id", type_=Uuid)

IS_INCOMING = Referral.facility_id == any_(bindparam("facility_ids", type_=ARRAY(Uuid)))

# A model without an entry is visible to the whole organization.
CONDITIONS_BY_SCOPE: dict[Scope, dict[type[SyncedModel], ColumnElement[bool]]] = {
    "own": {
        Patient: Patient.assigned_chw_id == USER_ID,
        Screening: Screening.assigned_chw_id == USER_ID,
        Referral: or_(Referral.assigned_chw_id == USER_ID, IS_INCOMING),
        Task: or_(Task.assigned_chw_id == USER_ID, Task.assignee_id == USER_ID),
        Removal: Removal.user_id == USER_ID,
    },
    "full": {Removal: Removal.user_id.is_(None)},
}

RECEIVER_FACILITY_QUERY = scope_to_tenant(
    select(FacilityReceiver.facility_id).where(FacilityReceiver.user_id == USER_ID),
    FacilityReceiver,
    ORG_ID,
)


@dataclass(frozen=True)
class Viewer:
    scope: Scope
    # The values of this module's bind parameters.
    parameters: dict[str, UUID | list[UUID]]


def get_pull_scope(actor: Actor) -> Scope:
    fits_on_phone = actor.organization.patient_count <= get_settings().admin_full_sync_patient_limit
    return "full" if actor.is_admin and fits_on_phone else "own"


def load_viewer(actor: Actor, scope: Scope) -> Viewer:
    """The facility ids are read first: as a subquery they would mislead the query planner."""
    identity = {"org_id": actor.org_id, "user_id": actor.user_id}
    facility_ids = list(db.session.scalars(RECEIVER_FACILITY_QUERY, identity))
    return Viewer(scope, {**identity, "facility_ids": facility_ids})


def restrict_to_visible(query: AnySelect, model: type[SyncedModel], scope: Scope) -> AnySelect:
    condition = CONDITIONS_BY_SCOPE[scope].get(model, true())
    return scope_to_tenant(query.where(condition), model, ORG_ID)
