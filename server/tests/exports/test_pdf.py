from typing import get_args

import pytest
from fontTools.ttLib import TTFont

from hodi.exports.datasets import DATASETS
from hodi.exports.pdf import theme
from hodi.i18n import load_strings
from hodi.screenings.template_loader import load_templates
from hodi.users.models import Language
from tests.exports.requests import IN_RANGE, extract_pdf_text, request_export

LANGUAGES = get_args(Language)
SPECIAL_LETTERS = "ƁɓƊɗƘƙƳƴƐɛƆɔŊŋƝɲẸẹỌọṢṣỊịỤụṄṅ\u0300\u0301አበ"


def export_text(client, dataset, **overrides):
    return extract_pdf_text(request_export(client, dataset, "pdf", **overrides))


@pytest.mark.usefixtures("_one_record_of_each_dataset")
@pytest.mark.parametrize("dataset", DATASETS)
def test_summary_names_the_organization_chw_and_patient(admin_client, dataset):
    text = export_text(admin_client, dataset)

    assert all(name in text for name in ("Lakeside Health", "Amina Otieno", "Neema Achieng"))


def test_figures_omit_screenings_entered_in_error(admin_client, factory, patient):
    for overrides in ({"urgency": "urgent"}, {}, {}, {"entered_in_error": True}):
        factory.create_screening(patient, performed_at=IN_RANGE, **overrides)

    text = export_text(admin_client, "screenings")

    assert "Screenings 3 With a red flag 33% 1 of 3 Average per day 0.3" in text


def test_percentage_rounds_half_up(admin_client, factory, chw):
    for status in ["done"] + ["pending"] * 7:
        factory.create_task(chw, due_date=IN_RANGE.date(), status=status)

    assert "13% 1 of 8" in export_text(admin_client, "tasks")


@pytest.mark.parametrize("name", ["Aïssatou", "Ọláyínká", "አበበ", "<b>Ana</b>&amp;"])
def test_name_is_shown_as_written(admin_client, factory, chw, name):
    factory.create_patient(chw, given_name=name, created_at=IN_RANGE)

    assert name in export_text(admin_client, "patients")


def test_empty_range_says_that_there_are_no_records(admin_client):
    assert "No records in this period." in export_text(admin_client, "patients")


@pytest.mark.usefixtures("patient")
def test_long_range_is_charted_per_month(admin_client):
    assert "Per month" in export_text(admin_client, "patients", startDate="2026-01-13")


def test_language_defaults_to_that_of_the_admin(factory, organization):
    client = factory.create_client(factory.create_user(organization, role="admin", language="fr"))

    assert "12 janvier 2027" in export_text(client, "patients")


@pytest.mark.usefixtures("patient")
@pytest.mark.parametrize("language", [language for language in LANGUAGES if language != "en"])
def test_dates_follow_the_requested_language(admin_client, language):
    text = export_text(admin_client, "patients", language=language)

    assert "2027" in text
    assert "January" not in text


@pytest.mark.parametrize("font_name", [theme.REGULAR_FONT, theme.BOLD_FONT])
def test_font_has_the_letters_of_every_language(font_name):
    font = TTFont(theme.FONT_DIRECTORY / f"{font_name}.ttf")
    strings = [
        text for language in LANGUAGES for text in load_strings("reports", language).values()
    ]

    assert set(SPECIAL_LETTERS + "".join(strings)) - set(map(chr, font.getBestCmap())) == set()


def test_every_screening_template_has_a_label():
    keys = {f"screenings.categories.{template.id}" for template in load_templates()}

    assert keys <= set(load_strings("reports", "en"))
