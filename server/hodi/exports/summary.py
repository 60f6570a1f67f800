"""The figures that a PDF summary shows."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from hodi.dashboard.periods import Period
from hodi.db import db
from hodi.exports.datasets import DATASETS, Dataset
from hodi.exports.models import DatasetName
from hodi.patients.models import Patient
from hodi.patients.names import PATIENT_NAME
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User

LATEST_RECORD_COUNT = 25


class GroupCount(NamedTuple):
    name: str
    record_count: int
    highlighted_count: int


class RecordLine(NamedTuple):
    day: date
    patient_name: str | None
    short_code: str | None
    category: str
    user_name: str


@dataclass(frozen=True)
class Summary:
    dataset: DatasetName
    period: Period
    counts_by_day: dict[date, int]
    categories: list[GroupCount]
    users: list[GroupCount]
    latest_records: list[RecordLine]

    @property
    def record_count(self) -> int:
        return sum(category.record_count for category in self.categories)

    @property
    def highlighted_count(self) -> int:
        return sum(category.highlighted_count for category in self.categories)


def build_summary(org_id: UUID, dataset_name: DatasetName, period: Period) -> Summary:
    dataset = DATASETS[dataset_name]
    work = dataset.work
    by_day = work.count_by_day(org_id, period)
    by_category = work.count_by_column(org_id, period, dataset.category)
    by_user = work.count_by_column(org_id, period, work.author_id)
    users = db.session.execute(scope_to_tenant(select(User.id, User.full_name), User, org_id))
    return Summary(
        dataset=dataset_name,
        period=period,
        counts_by_day={day: count.total for day, count in by_day.items()},
        categories=sort_groups(GroupCount(name, *count) for name, count in by_category.items()),
        users=sort_groups(
            GroupCount(full_name, *by_user[user_id])
            for user_id, full_name in users
            if user_id in by_user
        ),
        latest_records=list_latest_records(org_id, dataset, period),
    )


def sort_groups(groups: Iterable[GroupCount]) -> list[GroupCount]:
    return sorted(groups, key=lambda group: (-group.record_count, group.name))


def list_latest_records(org_id: UUID, dataset: Dataset, period: Period) -> list[RecordLine]:
    work = dataset.work
    rows = db.session.execute(
        dataset.select_records(org_id, period)
        .add_columns(
            work.time_column, PATIENT_NAME, Patient.short_code, dataset.category, User.full_name
        )
        .where(work.is_counted)
        .order_by(work.time_column.desc(), work.model.id.desc())
        .limit(LATEST_RECORD_COUNT)
    )
    return [RecordLine(get_local_day(time, period), *fields) for time, *fields in rows]


def get_local_day(time: date | datetime, period: Period) -> date:
    return time.astimezone(period.time_zone).date() if isinstance(time, datetime) else time
