"""Checks a screening's values against the types, options and ranges of its template.

Required fields are not checked here: they depend on the age and on the emergency waiver.
"""

from collections.abc import Mapping
from typing import Literal

from hodi.screenings.template_schemas import ScreeningTemplate, TemplateField

ValueErrorCode = Literal["invalid", "out_of_range", "too_long"]


def validate_screening_values(
    template: ScreeningTemplate, values: Mapping[str, object]
) -> dict[str, ValueErrorCode]:
    """Return an error code for each invalid key of `values`."""
    fields_by_key = {field.key: field for field in template.fields}
    errors: dict[str, ValueErrorCode] = {}
    for key in values:
        field = fields_by_key.get(key)
        code = _validate_value(field, values) if field else "invalid"
        if code:
            errors[key] = code
    return errors


def _validate_value(field: TemplateField, values: Mapping[str, object]) -> ValueErrorCode | None:
    value = values[field.key]
    match field.type:
        case "number":
            return _validate_number(field, values)
        case "yes_no":
            return None if isinstance(value, bool) else "invalid"
        case "choice":
            return None if value in (field.options or []) else "invalid"
        case "text":
            if not isinstance(value, str):
                return "invalid"
            return "too_long" if field.max_length and len(value) > field.max_length else None


def _validate_number(field: TemplateField, values: Mapping[str, object]) -> ValueErrorCode | None:
    value = values[field.key]
    if value is None:  # "Could not measure".
        return None
    if isinstance(value, bool) or not isinstance(value, int | float):
        return "invalid"
    if field.min is not None and field.max is not None and not field.min <= value <= field.max:
        return "out_of_range"
    if field.integer and value % 1 != 0:
        return "invalid"
    upper_bound = values.get(field.less_than_field) if field.less_than_field else None
    if isinstance(upper_bound, int | float) and value >= upper_bound:
        return "out_of_range"
    return None
