"""Turns values into CSV cells that a spreadsheet shows as they were recorded."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

# A spreadsheet evaluates a cell that starts with one of these characters. In French and Portuguese
# locales it also starts a new cell at a semicolon, and so misses the quotes around a line break.
_FORMULA_START = re.compile(r'(?:^|(?<=[;\r\n]))(?=(?:[^\S\r\n]|")*[=+\-@])')


def escape_text(text: str | None) -> str:
    """Return `text` with an apostrophe wherever a spreadsheet would start a formula."""
    if not text:
        return ""
    # Most cells pass this test, which costs a fraction of the regular expression.
    if text[0].isalnum() and ";" not in text and text.isprintable():
        return text
    return _FORMULA_START.sub("'", text)


def format_phone(phone: str | None) -> str:
    """Return `phone` behind an apostrophe, which keeps its plus sign and leading zeros."""
    return f"'{phone}" if phone else ""


def format_boolean(value: bool) -> str:
    return "yes" if value else "no"


def format_screening_value(value: float | str | bool | None) -> float | str:
    if value is None:
        return "not_measured"
    if isinstance(value, bool):
        return format_boolean(value)
    return escape_text(value) if isinstance(value, str) else value


def format_local_time(instant: datetime | None, time_zone: ZoneInfo) -> str:
    """Omit the offset, since a spreadsheet reads an instant that has one as text."""
    if instant is None:
        return ""
    return instant.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
