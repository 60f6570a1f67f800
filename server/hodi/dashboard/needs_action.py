"""The cases that an admin should act on. Each count and its list share one condition."""

from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, func, or_, select

from hodi.api.pagination import fetch_page
from hodi.clock import get_now
from hodi.dashboard.periods import Period
from hodi.dashboard.schemas import (
    NeedsAction,
    NeedsActionQuery,
    OverdueReferral,
    OverdueReferralPage,
    UnreferredScreening,
    UnreferredScreeningPage,
    UnsyncedChw,
    UnsyncedChwPage,
)
from hodi.db import db
from hodi.facilities.models import Facility
from hodi.organizations.models import Organization
from hodi.patients.models import Patient
from hodi.patients.names import PATIENT_NAME
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User

FOLLOW_UP_DAYS = {"urgent": 2, "emergency": 1}
RED_FLAG_WINDOW_DAYS = 90
MAX_SYNC_AGE = timedelta(days=7)

IdSelect = Select[UUID]


def get_recent_period(organization: Organization, day_count: int) -> Period:
    return Period.ending_on(get_now(), day_count, ZoneInfo(organization.time_zone))


def select_overdue_referrals(organization: Organization, chw_id: UUID | None) -> IdSelect:
    is_past_follow_up_date = or_(
        *(
            (Referral.urgency == urgency)
            & (Referral.created_at < get_recent_period(organization, day_count + 1).starts_at)
            for urgency, day_count in FOLLOW_UP_DAYS.items()
        )
    )
    statement = select(Referral.id).where(
        Referral.status.in_(["open", "received"]), is_past_follow_up_date
    )
    if chw_id:
        statement = statement.where(Referral.assigned_chw_id == chw_id)
    return scope_to_tenant(statement, Referral, organization.id)


def select_unreferred_screenings(organization: Organization, chw_id: UUID | None) -> IdSelect:
    window_start = get_recent_period(organization, RED_FLAG_WINDOW_DAYS).starts_at
    is_sufficient = (Referral.status != "cancelled") & or_(
        Referral.urgency == Screening.urgency,
        Referral.urgency == "emergency",
        Screening.urgency == "routine",
    )
    # The conditions on org_id and window_start are implied. They let each subquery read one index.
    has_later_referral = exists().where(
        is_sufficient,
        Referral.patient_id == Screening.patient_id,
        Referral.created_at >= Screening.performed_at,
        Referral.org_id == organization.id,
        Referral.created_at >= window_start,
    )
    has_inactive_patient = (
        exists()
        .where(
            Patient.id == Screening.patient_id, ~Patient.active, Patient.org_id == organization.id
        )
        .correlate(Screening)
    )
    statement = select(Screening.id).where(
        Screening.urgency.is_not(None),
        ~Screening.entered_in_error,
        Screening.performed_at >= window_start,
        ~has_later_referral,
        ~exists().where(Referral.screening_id == Screening.id, is_sufficient),
        ~has_inactive_patient,
    )
    if chw_id:
        statement = statement.where(Screening.assigned_chw_id == chw_id)
    return scope_to_tenant(statement, Screening, organization.id)


def select_unsynced_chws(organization: Organization, chw_id: UUID | None) -> IdSelect:
    statement = select(User.id).where(
        User.role == "chw",
        User.status == "active",
        func.coalesce(User.last_synced_at, User.created_at) <= get_now() - MAX_SYNC_AGE,
    )
    if chw_id:
        statement = statement.where(User.id == chw_id)
    return scope_to_tenant(statement, User, organization.id)


def count_rows(statement: IdSelect) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def count_needs_action(organization: Organization, chw_id: UUID | None) -> NeedsAction:
    return NeedsAction(
        overdue_referral_count=count_rows(select_overdue_referrals(organization, chw_id)),
        unreferred_screening_count=count_rows(select_unreferred_screenings(organization, chw_id)),
        unsynced_chw_count=count_rows(select_unsynced_chws(organization, chw_id)),
    )


def add_patient_columns(statement: IdSelect) -> Select[*tuple[Any, ...]]:
    """Add the patient and CHW fields of PatientCase to a `statement` that joins patients."""
    return statement.join(User, User.id == Patient.assigned_chw_id).add_columns(
        Patient.id.label("patient_id"),
        PATIENT_NAME.label("patient_name"),
        Patient.short_code,
        User.id.label("chw_id"),
        User.full_name.label("chw_name"),
    )


def fetch_overdue_referrals(
    organization: Organization, query: NeedsActionQuery
) -> OverdueReferralPage:
    referrals = (
        select_overdue_referrals(organization, query.user_id)
        .join(Patient, Patient.id == Referral.patient_id)
        .join(Facility, Facility.id == Referral.facility_id)
    )
    statement = add_patient_columns(referrals).add_columns(
        Facility.name.label("facility_name"), Referral.urgency, Referral.status, Referral.created_at
    )
    page = fetch_page(statement, (Referral.created_at, Referral.id), query, descending=True)
    items = []
    for row in page.rows:
        opened_on = row.created_at.astimezone(ZoneInfo(organization.time_zone)).date()
        follow_up_date = opened_on + timedelta(days=FOLLOW_UP_DAYS[row.urgency])
        items.append(OverdueReferral(**row._asdict(), follow_up_date=follow_up_date))
    return OverdueReferralPage(items=items, next_cursor=page.next_cursor)


def fetch_unreferred_screenings(
    organization: Organization, query: NeedsActionQuery
) -> UnreferredScreeningPage:
    screenings = select_unreferred_screenings(organization, query.user_id).join(
        Patient, Patient.id == Screening.patient_id
    )
    statement = add_patient_columns(screenings).add_columns(
        Screening.template_id, Screening.red_flags, Screening.urgency, Screening.performed_at
    )
    page = fetch_page(statement, (Screening.performed_at, Screening.id), query, descending=True)
    items = [UnreferredScreening.model_validate(row) for row in page.rows]
    return UnreferredScreeningPage(items=items, next_cursor=page.next_cursor)


def fetch_unsynced_chws(organization: Organization, query: NeedsActionQuery) -> UnsyncedChwPage:
    statement = select_unsynced_chws(organization, query.user_id).add_columns(
        User.full_name, User.area, User.last_synced_at
    )
    page = fetch_page(statement, (User.full_name, User.id), query)
    items = [UnsyncedChw.model_validate(row) for row in page.rows]
    return UnsyncedChwPage(items=items, next_cursor=page.next_cursor)
