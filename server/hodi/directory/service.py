"""Server-side lists for an admin whose phone does not hold the whole organization."""

import re
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, null, select, true

from hodi.api.pagination import fetch_page
from hodi.db import db
from hodi.directory.schemas import (
    PatientHistory,
    PatientPage,
    PatientSearchQuery,
    ReferralListQuery,
    ReferralPage,
    TaskListQuery,
    TaskPage,
)
from hodi.patients.models import Patient, format_short_code
from hodi.patients.schemas import Patient as PatientRecord
from hodi.patients.search_text import fold_text
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.tasks.models import Task
from hodi.tenancy import get_tenant_record, scope_to_tenant

SHORT_CODE_PREFIX = re.compile(r"\bpt ?(?=\d)")
STATUSES_BY_STATE = {"open": ["open", "received"], "closed": ["completed", "cancelled"]}


def match_word(word: str) -> ColumnElement[bool]:
    if word.isdecimal():
        return Patient.short_code == format_short_code(int(word))
    return Patient.search_text.contains(word, autoescape=True)


def match_search(search: str) -> ColumnElement[bool]:
    """Require each word of `search` to be a part of a name, or the number of the short code."""
    words = SHORT_CODE_PREFIX.sub("", fold_text(search)).split()
    return and_(true(), *map(match_word, words))


def select_referrals(org_id: UUID) -> Select[*tuple[Any, ...]]:
    return scope_to_tenant(select(Referral.__table__, null().label("incoming")), Referral, org_id)


def select_tasks(org_id: UUID) -> Select[*tuple[Any, ...]]:
    return scope_to_tenant(select(Task.__table__), Task, org_id)


def select_patients(org_id: UUID) -> Select[*tuple[Any, ...]]:
    return scope_to_tenant(select(Patient.__table__), Patient, org_id)


def load_rows(statement: Select[*tuple[Any, ...]]) -> list[Any]:
    return list(db.session.execute(statement))


def load_patients_of(org_id: UUID, rows: Iterable[Any]) -> list[Any]:
    patient_ids = {row.patient_id for row in rows} - {None}
    return load_rows(select_patients(org_id).where(Patient.id.in_(patient_ids)))


def search_patients(org_id: UUID, query: PatientSearchQuery) -> PatientPage:
    statement = select_patients(org_id).where(match_search(query.search))
    if query.active is not None:
        statement = statement.where(Patient.active == query.active)
    if query.assigned_chw_id:
        statement = statement.where(Patient.assigned_chw_id == query.assigned_chw_id)
    page = fetch_page(statement, (Patient.search_text, Patient.id), query)
    return PatientPage(items=page.rows, next_cursor=page.next_cursor)


def fetch_referrals(org_id: UUID, query: ReferralListQuery) -> ReferralPage:
    statement = select_referrals(org_id)
    if query.state:
        statement = statement.where(Referral.status.in_(STATUSES_BY_STATE[query.state]))
    page = fetch_page(statement, (Referral.created_at, Referral.id), query, descending=True)
    patients = load_patients_of(org_id, page.rows)
    return ReferralPage(items=page.rows, patients=patients, next_cursor=page.next_cursor)


def fetch_tasks(org_id: UUID, query: TaskListQuery) -> TaskPage:
    """List pending tasks by earliest due date, and any other selection by latest."""
    statement = select_tasks(org_id)
    if query.status:
        statement = statement.where(Task.status == query.status)
    if query.assignee_id:
        statement = statement.where(Task.assignee_id == query.assignee_id)
    descending = query.status != "pending"
    page = fetch_page(statement, (Task.due_date, Task.id), query, descending=descending)
    patients = load_patients_of(org_id, page.rows)
    return TaskPage(items=page.rows, patients=patients, next_cursor=page.next_cursor)


def load_patient_history(org_id: UUID, patient_id: UUID) -> PatientHistory:
    screenings = scope_to_tenant(select(Screening.__table__), Screening, org_id)
    return PatientHistory(
        patient=PatientRecord.model_validate(get_tenant_record(Patient, patient_id, org_id)),
        screenings=load_rows(screenings.where(Screening.patient_id == patient_id)),
        referrals=load_rows(select_referrals(org_id).where(Referral.patient_id == patient_id)),
        tasks=load_rows(select_tasks(org_id).where(Task.patient_id == patient_id)),
    )
