"""Strings, numbers and dates of the PDF summary in the reader's language."""

from datetime import date

from babel import Locale
from babel.dates import format_date, format_skeleton
from babel.numbers import format_decimal, format_percent

from hodi.i18n import translate

# CLDR files Twi under Akan.
CLDR_CODES = {"tw": "ak"}


class ReportFormatter:
    def __init__(self, language: str) -> None:
        self.language = language
        self._locale = Locale.parse(CLDR_CODES.get(language, language))

    def translate(self, key: str, **placeholders: str) -> str:
        return translate(self.language, key, catalog="reports", **placeholders)

    def format_number(self, number: float) -> str:
        return format_decimal(round(number, 1), locale=self._locale)

    def format_percentage(self, part: int, total: int) -> str:
        """Round half up, as the app does; Babel alone would round half to even."""
        whole_percent = (200 * part + total) // (2 * total)
        return format_percent(whole_percent / 100, locale=self._locale)

    def format_fraction(self, part: int, total: int) -> str:
        return self.translate(
            "fraction", part=self.format_number(part), total=self.format_number(total)
        )

    def format_long_date(self, day: date) -> str:
        return format_date(day, "long", locale=self._locale)

    def format_short_date(self, day: date) -> str:
        return format_skeleton("yMMMd", day, locale=self._locale)

    def format_day_and_month(self, day: date) -> str:
        return format_skeleton("MMMd", day, locale=self._locale)

    def format_month_and_year(self, day: date) -> str:
        return format_skeleton("yMMM", day, locale=self._locale)
