"""What counts as work, on which day and for whom. The dashboard and the exports share it."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, Select, false, func, literal, select, true
from sqlalchemy.orm import InstrumentedAttribute

from hodi.dashboard.periods import Period, get_day_start
from hodi.db import TenantModel, db
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.tasks.models import Task
from hodi.tenancy import scope_to_tenant


class WorkCount(NamedTuple):
    total: int = 0
    # How many of `total` meet the work's `highlight`.
    highlighted: int = 0


@dataclass(frozen=True)
class Work:
    """One kind of record, as the reports count it."""

    model: type[TenantModel]
    author_id: InstrumentedAttribute[UUID]
    time_column: InstrumentedAttribute[Any]
    is_counted: ColumnElement[bool] = field(default_factory=true)
    # The numerator of this work's rate.
    highlight: ColumnElement[bool] = field(default_factory=false)

    def limit_to_user(self, user_id: UUID) -> "Work":
        return replace(self, is_counted=self.is_counted & (self.author_id == user_id))

    def match_period(self, period: Period) -> ColumnElement[bool]:
        boundaries = self._list_day_boundaries(period)
        return (self.time_column >= boundaries[0]) & (self.time_column < boundaries[-1])

    def count_by_day(self, org_id: UUID, period: Period) -> dict[date, WorkCount]:
        """Count every day of `period`.

        One index range scan per day is faster than converting each row to the time zone.
        """
        boundaries = self._list_day_boundaries(period)
        boundary_array = ARRAY(self.time_column.type)
        days = (
            func.unnest(
                literal(boundaries[:-1], boundary_array), literal(boundaries[1:], boundary_array)
            )
            .table_valued("starts_at", "ends_before")
            .render_derived()
        )
        counts = (
            self._select_counts(org_id)
            .where(self.time_column >= days.c.starts_at, self.time_column < days.c.ends_before)
            .lateral()
        )
        rows = db.session.execute(
            select(counts).select_from(days.join(counts, true())).order_by(days.c.starts_at)
        )
        return {day: WorkCount(*row) for day, row in zip(period.days, rows, strict=True)}

    def count_by_column(
        self, org_id: UUID, period: Period, column: InstrumentedAttribute[Any]
    ) -> dict[Any, WorkCount]:
        rows = db.session.execute(
            self._select_counts(org_id)
            .add_columns(column)
            .where(self.match_period(period))
            .group_by(column)
        )
        return {value: WorkCount(total, highlighted) for total, highlighted, value in rows}

    def _select_counts(self, org_id: UUID) -> Select[int, int]:
        counts = select(
            func.count().label("total"), func.count().filter(self.highlight).label("highlighted")
        )
        return scope_to_tenant(counts.where(self.is_counted), self.model, org_id)

    def _list_day_boundaries(self, period: Period) -> Sequence[date | datetime]:
        """Return the start of each day and the end of the last, in the type of `time_column`."""
        days = [*period.days, period.end_date + timedelta(days=1)]
        if isinstance(self.time_column.type, Date):
            return days
        return [get_day_start(day, period.time_zone) for day in days]


PATIENTS = Work(Patient, Patient.created_by, Patient.created_at)
SCREENINGS = Work(
    Screening,
    Screening.performed_by,
    Screening.performed_at,
    is_counted=~Screening.entered_in_error,
)
REFERRALS = Work(
    Referral, Referral.created_by, Referral.created_at, highlight=Referral.status == "completed"
)
TASKS = Work(
    Task,
    Task.assignee_id,
    Task.due_date,
    is_counted=Task.status != "cancelled",
    highlight=Task.status == "done",
)
