"""How each dataset is selected and summarized."""

from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import InstrumentedAttribute

from hodi.dashboard.periods import Period
from hodi.dashboard.work import PATIENTS, REFERRALS, SCREENINGS, TASKS, Work
from hodi.db import db
from hodi.exports.models import DatasetName
from hodi.patients.models import Patient
from hodi.referrals.models import Referral
from hodi.screenings.models import Screening
from hodi.tasks.models import Task
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User


@dataclass(frozen=True)
class Dataset:
    work: Work
    # The column by which the PDF breaks the records down.
    category: InstrumentedAttribute[Any]
    # None in the dataset of the patients themselves.
    patient_id: InstrumentedAttribute[Any] | None

    def select_records(self, org_id: UUID, period: Period) -> Select[*tuple[Any, ...]]:
        """Join the records of `period` to their author and patient. The caller adds columns."""
        work = self.work
        statement = select().select_from(work.model).join(User, User.id == work.author_id)
        if self.patient_id:
            statement = statement.outerjoin(Patient, Patient.id == self.patient_id)
        return scope_to_tenant(statement.where(work.match_period(period)), work.model, org_id)

    def count_records(self, org_id: UUID, period: Period) -> int:
        statement = select(func.count()).where(self.work.match_period(period))
        return db.session.execute(scope_to_tenant(statement, self.work.model, org_id)).scalar_one()


DATASETS: dict[DatasetName, Dataset] = {
    "patients": Dataset(replace(PATIENTS, highlight=Patient.active == true()), Patient.sex, None),
    "screenings": Dataset(
        replace(SCREENINGS, highlight=Screening.urgency.is_not(None)),
        Screening.template_id,
        Screening.patient_id,
    ),
    "referrals": Dataset(REFERRALS, Referral.urgency, Referral.patient_id),
    "tasks": Dataset(TASKS, Task.type, Task.patient_id),
}
