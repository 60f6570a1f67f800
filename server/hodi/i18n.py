"""Translated text for mail and exported files."""

import json
import re
from functools import cache
from pathlib import Path
from typing import Any

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
FALLBACK_LANGUAGE = "en"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


def translate(language: str, key: str, /, *, catalog: str = "", **values: object) -> str:
    """Return the string at the dotted `key`, with each `{{name}}` replaced from `values`.

    `catalog` is a subdirectory of `locales/`. A key that `language` lacks falls back to English,
    and a key that English lacks raises KeyError.
    """
    template = load_strings(catalog, language).get(key)
    if not template:
        template = load_strings(catalog, FALLBACK_LANGUAGE)[key]
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), template)


@cache
def load_strings(catalog: str, language: str) -> dict[str, str]:
    """Return one locale file's strings by dotted key, or none if the file does not exist."""
    path = LOCALES_DIRECTORY / catalog / f"{language}.json"
    if not path.exists():
        return {}
    return flatten_strings(json.loads(path.read_text(encoding="utf-8")))


def flatten_strings(tree: dict[str, Any], prefix: str = "") -> dict[str, str]:
    strings: dict[str, str] = {}
    for name, value in tree.items():
        if isinstance(value, dict):
            strings |= flatten_strings(value, f"{prefix}{name}.")
        else:
            strings[f"{prefix}{name}"] = value
    return strings
