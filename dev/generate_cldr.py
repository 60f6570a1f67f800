"""Write locales/cldr/<language>.json from the CLDR data in Babel.

Run from the repository root: server/.venv/bin/python dev/generate_cldr.py
"""

import json
from pathlib import Path

import pycountry
from babel import Locale

OUTPUT_DIRECTORY = Path(__file__).parent.parent / "locales" / "cldr"
LANGUAGES = ["en", "fr", "sw", "ha", "yo", "ig", "tw", "wo", "bm", "am", "zu", "so", "pt"]
CLDR_LOCALES = {"en": "en_GB", "tw": "ak", "pt": "pt_MZ"}
# CLDR's Akan data has the English abbreviation for Sunday.
WEEKDAY_CORRECTIONS = {"Sun": "Kwasiada"}


def build_locale_data(language: str) -> dict[str, object]:
    locale = Locale.parse(CLDR_LOCALES.get(language, language))
    skeletons = {name: pattern.pattern for name, pattern in locale.datetime_skeletons.items()}
    symbols = locale.number_symbols["latn"]
    english_names = Locale("en").territories
    weekdays = [locale.days["format"]["wide"][day] for day in (6, 0, 1, 2, 3, 4, 5)]
    return {
        "decimalSeparator": symbols["decimal"],
        "groupSeparator": symbols["group"],
        "months": [locale.months["format"]["wide"][month] for month in range(1, 13)],
        "shortMonths": [locale.months["format"]["abbreviated"][month] for month in range(1, 13)],
        "weekdays": [WEEKDAY_CORRECTIONS.get(name, name) for name in weekdays],
        "patterns": {
            "dayMonth": skeletons["MMMMd"],
            "dayMonthYear": locale.date_formats["long"].pattern,
        },
        "countries": {
            code: locale.territories.get(code, english_names[code])
            for code in sorted(country.alpha_2 for country in pycountry.countries)
        },
    }


if __name__ == "__main__":
    for language in LANGUAGES:
        text = json.dumps(build_locale_data(language), ensure_ascii=False)
        (OUTPUT_DIRECTORY / f"{language}.json").write_text(text + "\n", encoding="utf-8")
