"""Computes the dashboard. docs/reports.md defines each figure."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from hodi.clock import get_now
from hodi.dashboard.needs_action import count_needs_action
from hodi.dashboard.periods import Period
from hodi.dashboard.schemas import Dashboard, DashboardQuery, DayFigures, Figures, UserFigures
from hodi.dashboard.work import PATIENTS, REFERRALS, SCREENINGS, TASKS, WorkCount
from hodi.db import db
from hodi.organizations.models import Organization
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import User

ALL_WORK = (PATIENTS, SCREENINGS, REFERRALS, TASKS)

# One mapping for each member of ALL_WORK, in that order, keyed by day or by user id.
WorkCounts = Sequence[Mapping[Any, WorkCount]]


def build_dashboard(organization: Organization, query: DashboardQuery) -> Dashboard:
    org_id, now = organization.id, get_now()
    period = Period.ending_on(now, query.range_days, ZoneInfo(organization.time_zone))
    both_periods = replace(period, start_date=period.previous.start_date)

    work_kinds = list(ALL_WORK)
    if query.user_id:
        get_tenant_record(User, query.user_id, org_id)
        work_kinds = [work.limit_to_user(query.user_id) for work in ALL_WORK]
    by_day = [work.count_by_day(org_id, both_periods) for work in work_kinds]
    by_user = [work.count_by_column(org_id, period, work.author_id) for work in work_kinds]

    return Dashboard(
        start_date=period.start_date,
        end_date=period.end_date,
        generated_at=now,
        totals=Figures(**sum_figures(by_day, period.days)),
        previous_totals=Figures(**sum_figures(by_day, period.previous.days)),
        days=[DayFigures(date=day, **sum_figures(by_day, [day])) for day in period.days],
        users=list_user_figures(org_id, query.user_id, by_user),
        needs_action=count_needs_action(organization, query.user_id),
    )


def sum_counts(counts: Mapping[Any, WorkCount], keys: Iterable[object]) -> WorkCount:
    selected = [counts[key] for key in keys if key in counts]
    return WorkCount(
        sum(count.total for count in selected), sum(count.highlighted for count in selected)
    )


def sum_figures(work_counts: WorkCounts, keys: Sequence[object]) -> dict[str, int]:
    """Return the fields of Figures, added up over `keys`."""
    patients, screenings, referrals, tasks = (sum_counts(counts, keys) for counts in work_counts)
    return {
        "patients_registered": patients.total,
        "screenings_done": screenings.total,
        "referrals_opened": referrals.total,
        "referrals_completed": referrals.highlighted,
        "tasks_due": tasks.total,
        "tasks_done": tasks.highlighted,
    }


def list_user_figures(org_id: UUID, user_id: UUID | None, by_user: WorkCounts) -> list[UserFigures]:
    is_active_chw = (User.role == "chw") & (User.status == "active")
    statement = scope_to_tenant(select(User.id, User.full_name, is_active_chw), User, org_id)
    if user_id:
        statement = statement.where(User.id == user_id)
    users = [
        UserFigures(user_id=row_id, full_name=full_name, **sum_figures(by_user, [row_id]))
        for row_id, full_name, is_always_listed in db.session.execute(statement)
        if is_always_listed or any(row_id in counts for counts in by_user)
    ]
    return sorted(users, key=lambda user: (-user.screenings_done, user.full_name))
