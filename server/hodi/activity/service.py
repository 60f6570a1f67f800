"""Reads the activity log."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, case, func, select

from hodi.activity import schemas
from hodi.activity.models import ActivityEntry
from hodi.api.pagination import fetch_page
from hodi.dashboard.date_range import validate_date_order
from hodi.dashboard.periods import get_day_start
from hodi.db import TenantModel
from hodi.facilities.models import Facility
from hodi.invites.models import Invite
from hodi.organizations.models import Organization
from hodi.patients.models import Patient
from hodi.patients.names import PATIENT_NAME
from hodi.tasks.models import Task
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import User


def select_name(
    model: type[TenantModel],
    name: SQLColumnExpression[str],
    record_id: SQLColumnExpression[UUID | None] = ActivityEntry.entity_id,
) -> ScalarSelect[str]:
    """A subquery rather than a join, so that it runs only for the rows of one page."""
    return (
        select(name)
        .where(model.id == record_id, model.org_id == ActivityEntry.org_id)
        .scalar_subquery()
    )


def build_subject_name(organization: Organization) -> ColumnElement[str | None]:
    name_by_entity_type = {
        "patient": select_name(Patient, PATIENT_NAME),
        "task": select_name(Task, func.nullif(Task.title, "")),
        "facility": select_name(Facility, Facility.name),
        "user": select_name(User, User.full_name),
        "invite": select_name(Invite, Invite.full_name),
        "organization": organization.name,
    }
    patient_name = select_name(Patient, PATIENT_NAME, ActivityEntry.patient_id)
    return func.coalesce(patient_name, case(name_by_entity_type, value=ActivityEntry.entity_type))


def fetch_activity(
    organization: Organization, query: schemas.ActivityQuery
) -> schemas.ActivityPage:
    validate_date_order(query.start_date, query.end_date)
    time_zone = ZoneInfo(organization.time_zone)
    columns = select(
        ActivityEntry.__table__,
        select_name(User, User.full_name, ActivityEntry.user_id).label("user_name"),
        build_subject_name(organization).label("subject_name"),
    )
    statement = scope_to_tenant(columns, ActivityEntry, organization.id)
    if query.user_id:
        get_tenant_record(User, query.user_id, organization.id)
        statement = statement.where(ActivityEntry.user_id == query.user_id)
    if query.action:
        statement = statement.where(ActivityEntry.action == query.action)
    if query.start_date:
        statement = statement.where(ActivityEntry.at >= get_day_start(query.start_date, time_zone))
    if query.end_date:
        ends_before = get_day_start(query.end_date + timedelta(days=1), time_zone)
        statement = statement.where(ActivityEntry.at < ends_before)

    page = fetch_page(statement, (ActivityEntry.at, ActivityEntry.id), query, descending=True)
    items = [schemas.ActivityEntry.model_validate(row) for row in page.rows]
    return schemas.ActivityPage(items=items, next_cursor=page.next_cursor)
