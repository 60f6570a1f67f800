import re
import unicodedata
from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field, field_validator

from hodi.api.schema import Instant, OptionalText100, Schema, Text60, Text100, normalize_text
from hodi.errors import ErrorCode, create_field_error
from hodi.patients.models import Sex

PHONE_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{7,15}")


def normalize_phone(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    phone = PHONE_SEPARATORS.sub("", unicodedata.normalize("NFKC", normalize_text(value)))
    if phone and not PHONE_PATTERN.fullmatch(phone):
        raise create_field_error(ErrorCode.INVALID_PHONE)
    return phone or None


class Patient(Schema):
    id: UUID
    short_code: str | None
    given_name: str
    family_name: str
    sex: Sex
    dob: date | None
    dob_approximate: bool
    estimated_age_years: int | None
    age_estimated_on: date | None
    phone: str | None
    area: str
    household_head: str | None
    consent: bool
    assigned_chw_id: UUID
    active: bool
    created_by: UUID
    created_at: Instant
    updated_at: Instant
    version: int


class PatientPayload(Schema):
    """The fields of a pushed patient that the server reads."""

    given_name: Text60
    family_name: Text60
    sex: Sex
    estimated_age_years: Annotated[int, Field(ge=0, le=120)] | None = None
    dob: date | None = None
    dob_approximate: bool = False
    age_estimated_on: date | None = None
    phone: Annotated[str | None, BeforeValidator(normalize_phone)] = None
    area: Text100
    household_head: OptionalText100 = None
    consent: bool
    active: bool = True
    assigned_chw_id: UUID | None = None
    created_by: UUID | None = None
    created_at: Instant | None = None
    version: int = 0

    @field_validator("consent")
    @classmethod
    def require_consent(cls, consent: bool) -> bool:
        if not consent:
            raise create_field_error(ErrorCode.CONSENT_REQUIRED)
        return consent


class ReassignPatientsRequest(Schema):
    to_chw_id: UUID
    # Absent or null: all of the user's patients, active or not.
    patient_ids: Annotated[list[UUID], Field(max_length=10_000)] | None = None


class ReassignPatientsResponse(Schema):
    reassigned_count: int
