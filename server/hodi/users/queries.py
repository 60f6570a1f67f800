from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from hodi.db import db
from hodi.patients.models import Patient
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import User
from hodi.users.schemas import ManagedUser


def list_managed_users(org_id: UUID, *conditions: ColumnElement[bool]) -> list[ManagedUser]:
    query = (
        select(
            User.id,
            User.full_name,
            User.email,
            User.role,
            User.status,
            User.area,
            User.last_synced_at,
            User.created_at,
            func.count(Patient.id).filter(Patient.active).label("active_patient_count"),
            func.count(Patient.id).label("assigned_patient_count"),
        )
        .outerjoin(Patient, (Patient.org_id == User.org_id) & (Patient.assigned_chw_id == User.id))
        .where(*conditions)
        .group_by(User.id)
        .order_by(func.lower(User.full_name), User.id)
    )
    rows = db.session.execute(scope_to_tenant(query, User, org_id))
    return [ManagedUser.model_validate(row) for row in rows]


def get_managed_user(org_id: UUID, user_id: UUID) -> ManagedUser:
    user = get_tenant_record(User, user_id, org_id)
    return list_managed_users(org_id, User.id == user.id)[0]
