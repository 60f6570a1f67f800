"""Field types of the account requests."""

import unicodedata
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

import pycountry
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, StringConstraints

from hodi.api.schema import NORMALIZED, UNSTORABLE_CHARACTERS
from hodi.errors import ErrorCode, create_field_error

get_time_zone_names = cache(available_timezones)


def normalize_email(email: str) -> str:
    """Check the syntax only. `test_environment` skips DNS and admits `.test` domains."""
    try:
        address = validate_email(email, allow_smtputf8=False, test_environment=True)
    except EmailNotValidError:
        raise create_field_error(ErrorCode.INVALID_EMAIL) from None
    return address.normalized.lower()


def normalize_password(value: Any) -> Any:
    """Make the same password typed on different keyboards equal. Spaces are significant."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise create_field_error(ErrorCode.INVALID_VALUE)
    return unicodedata.normalize("NFKC", value)


def normalize_country(country: str) -> str:
    if pycountry.countries.get(alpha_2=country) is None:
        raise create_field_error(ErrorCode.INVALID_VALUE)
    return country.upper()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise create_field_error(ErrorCode.INVALID_VALUE)
    return time_zone


Email = Annotated[
    str, StringConstraints(max_length=254), NORMALIZED, AfterValidator(normalize_email)
]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=128), BeforeValidator(normalize_password)
]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128), BeforeValidator(normalize_password)
]
Code = Annotated[str, StringConstraints(min_length=1, max_length=64), NORMALIZED]
Country = Annotated[str, NORMALIZED, AfterValidator(normalize_country)]
TimeZone = Annotated[str, NORMALIZED, AfterValidator(validate_time_zone)]
