from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hodi.api.schema import Instant, OptionalText500, Schema, Text500
from hodi.patients.models import Sex
from hodi.referrals.models import ReferralStatus
from hodi.screenings.models import Urgency


class ReferralHistoryEntry(Schema):
    status: ReferralStatus
    by: UUID
    at: Instant
    note: str | None


class IncomingSummary(Schema):
    """All that a facility's receiver learns about the patient."""

    given_name: str
    family_name: str
    sex: Sex
    dob: date | None
    dob_approximate: bool
    estimated_age_years: int | None
    age_estimated_on: date | None
    short_code: str
    red_flags: list[str]


class Referral(Schema):
    id: UUID
    patient_id: UUID
    screening_id: UUID | None
    facility_id: UUID
    urgency: Urgency
    reason: str
    status: ReferralStatus
    history: list[ReferralHistoryEntry]
    created_by: UUID
    created_at: Instant
    updated_at: Instant
    incoming: IncomingSummary | None


class HistoryEntryPayload(Schema):
    status: ReferralStatus
    by: UUID
    at: Instant
    note: OptionalText500 = None


class ReferralPayload(Schema):
    """The fields of a pushed referral that the server reads."""

    patient_id: UUID
    screening_id: UUID | None = None
    facility_id: UUID
    urgency: Urgency
    reason: Text500
    status: ReferralStatus
    history: Annotated[list[HistoryEntryPayload], Field(min_length=1, max_length=100)]
    created_at: Instant | None = None
