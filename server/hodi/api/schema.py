"""The base class and field types of every request and response schema."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from hodi.clock import format_instant, truncate_to_milliseconds
from hodi.errors import ErrorCode, convert_validation_error, create_field_error

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
# Zero-width spaces and direction marks, which pasted text carries.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    @classmethod
    def parse_input(cls, data: object) -> Self:
        """Validate untrusted `data`, raising a 422 ApiError that names the invalid fields."""
        try:
            return cls.model_validate(data, from_attributes=False)
        except ValidationError as error:
            raise convert_validation_error(error) from None


def normalize_text(value: Any) -> Any:
    """Trim and NFC-normalize a string. Other types pass through to the type check."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise create_field_error(ErrorCode.INVALID_VALUE)
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", value)).strip()


def normalize_line(value: Any) -> Any:
    """Also replace each run of whitespace, line breaks included, with one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def normalize_optional_text(value: Any) -> Any:
    text = normalize_text(value)
    return None if text == "" else text


def normalize_instant(instant: datetime) -> datetime:
    try:
        utc_instant = instant.astimezone(UTC)
    except OverflowError:
        raise create_field_error(ErrorCode.OUT_OF_RANGE) from None
    return truncate_to_milliseconds(utc_instant)


# Put these last in Annotated[...], so that length constraints see the normalized text.
NORMALIZED = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)
BLANK_AS_NONE = BeforeValidator(normalize_optional_text)

Text = Annotated[str, NORMALIZED]
Text60 = Annotated[str, StringConstraints(min_length=1, max_length=60), SINGLE_LINE]
Text100 = Annotated[str, StringConstraints(min_length=1, max_length=100), SINGLE_LINE]
Text500 = Annotated[str, StringConstraints(min_length=1, max_length=500), NORMALIZED]
OptionalText100 = Annotated[Text100 | None, BLANK_AS_NONE]
OptionalText500 = Annotated[Text500 | None, BLANK_AS_NONE]

Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, return_type=str, when_used="json"),
]


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, ErrorCode] | None = None
