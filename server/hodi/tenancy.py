"""Tenant isolation in queries. Composite foreign keys are the second guard."""

from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import BindParameter, Delete, Select, Update

from hodi.db import TenantModel, db
from hodi.errors import ApiError, ErrorCode, create_forbidden_error

Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]] | Update | Delete)
Model = TypeVar("Model", bound=TenantModel)


def scope_to_tenant(
    statement: Statement, model: type[TenantModel], org_id: UUID | BindParameter[UUID]
) -> Statement:
    """Restrict `statement` to the rows of `model` that belong to `org_id`."""
    return cast(Statement, statement.where(model.org_id == org_id))


def check_tenant(record: Model, org_id: UUID) -> Model:
    """Return `record`, or raise 403 if it belongs to an organization other than `org_id`."""
    if record.org_id != org_id:
        name = type(record).__name__
        raise create_forbidden_error(f"{name} {record.id} is in another organization.")
    return record


def get_tenant_record(model: type[Model], record_id: UUID, org_id: UUID) -> Model:
    """Load one row. Raise 404 for an unknown `record_id` and 403 for another organization's."""
    record = db.session.get(model, record_id)
    if record is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No {model.__name__} has id {record_id}.")
    return check_tenant(record, org_id)
