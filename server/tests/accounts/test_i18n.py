import json

import pytest

from hodi import i18n


@pytest.fixture(autouse=True)
def locale_files(tmp_path, monkeypatch):
    english = {"mail": {"greeting": "Hello {{name}}", "closing": "Goodbye"}}
    (tmp_path / "en.json").write_text(json.dumps(english))
    (tmp_path / "sw.json").write_text(json.dumps({"mail": {"greeting": "Habari {{name}}"}}))
    monkeypatch.setattr(i18n, "LOCALES_DIRECTORY", tmp_path)
    monkeypatch.setattr(i18n, "load_strings", i18n.load_strings.__wrapped__)


def test_a_string_is_translated_with_its_values():
    assert i18n.translate("sw", "mail.greeting", name="Amina") == "Habari Amina"


def test_a_missing_string_falls_back_to_english():
    assert i18n.translate("sw", "mail.closing") == "Goodbye"


def test_a_missing_locale_file_falls_back_to_english():
    assert i18n.translate("zu", "mail.closing") == "Goodbye"
