"""Validation of the date ranges that the activity log and the exports accept."""

from datetime import date
from typing import Annotated

from pydantic import Field

from hodi.errors import ErrorCode, create_validation_error

# The bounds keep time zone arithmetic inside the range of `datetime`.
ReportDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]


def validate_date_order(start_date: date | None, end_date: date | None) -> None:
    if start_date and end_date and end_date < start_date:
        raise create_validation_error({"endDate": ErrorCode.OUT_OF_RANGE})
