"""Reads the versioned template files in `templates/`."""

from functools import cache
from pathlib import Path

from hodi.screenings.template_schemas import ScreeningTemplate

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


@cache
def load_templates() -> tuple[ScreeningTemplate, ...]:
    """Return every version of every template, since old screenings display with their own."""
    paths = sorted(TEMPLATE_DIRECTORY.glob("*.json"))
    return tuple(ScreeningTemplate.model_validate_json(path.read_bytes()) for path in paths)


def find_template(template_id: str, version: int) -> ScreeningTemplate | None:
    for template in load_templates():
        if template.id == template_id and template.version == version:
            return template
    return None
