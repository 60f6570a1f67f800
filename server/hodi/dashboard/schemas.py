from datetime import date
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from hodi.api.pagination import PageQuery
from hodi.api.schema import Instant, Schema
from hodi.referrals.models import ReferralStatus
from hodi.screenings.models import Urgency


def parse_integer(value: Any) -> Any:
    """Convert a query parameter, since Pydantic does not coerce a string to an integer literal."""
    return int(value) if isinstance(value, str) else value


class DashboardQuery(Schema):
    range_days: Annotated[Literal[7, 30, 90], BeforeValidator(parse_integer)] = 30
    user_id: UUID | None = Field(None, description="Limits every figure to one user.")


class Figures(Schema):
    patients_registered: int
    screenings_done: int
    referrals_opened: int
    referrals_completed: int = Field(description="Those of `referralsOpened` that are completed.")
    tasks_due: int
    tasks_done: int = Field(description="Those of `tasksDue` that are done.")


class DayFigures(Figures):
    date: date


class UserFigures(Figures):
    user_id: UUID
    full_name: str


class NeedsAction(Schema):
    overdue_referral_count: int
    unreferred_screening_count: int
    unsynced_chw_count: int


class Dashboard(Schema):
    start_date: date
    end_date: date
    generated_at: Instant
    totals: Figures
    previous_totals: Figures
    days: list[DayFigures] = Field(description="Every day of the period, oldest first.")
    users: list[UserFigures] = Field(
        description="Active CHWs and anyone else with work in the period, most screenings first."
    )
    needs_action: NeedsAction


class NeedsActionQuery(PageQuery):
    user_id: UUID | None = Field(None, description="Limits the list to one CHW's patients.")


class PatientCase(Schema):
    id: UUID
    patient_id: UUID
    patient_name: str
    short_code: str
    chw_id: UUID
    chw_name: str
    urgency: Urgency


class OverdueReferral(PatientCase):
    facility_name: str
    status: ReferralStatus
    created_at: Instant
    follow_up_date: date


class UnreferredScreening(PatientCase):
    template_id: str
    red_flags: list[str]
    performed_at: Instant


class UnsyncedChw(Schema):
    id: UUID
    full_name: str
    area: str | None
    last_synced_at: Instant | None


class OverdueReferralPage(Schema):
    items: list[OverdueReferral]
    next_cursor: str | None


class UnreferredScreeningPage(Schema):
    items: list[UnreferredScreening]
    next_cursor: str | None


class UnsyncedChwPage(Schema):
    items: list[UnsyncedChw]
    next_cursor: str | None
