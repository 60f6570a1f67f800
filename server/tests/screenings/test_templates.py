import pytest

from hodi.screenings.template_loader import TEMPLATE_DIRECTORY, find_template, load_templates
from hodi.screenings.template_schemas import Comparison
from hodi.screenings.template_validation import validate_screening_values

ADULT_TEMPLATE = find_template("general_adult", 1)
PATIENT_FACTS = {"sex", "ageDays", "ageMonths", "ageYears", "ageInWholeYears", "ageBandUncertain"}
INDICATOR_FACTS = {"bmi", "waz", "haz", "whz"}

for_each_template = pytest.mark.parametrize(
    "template", load_templates(), ids=lambda template: f"{template.id}.v{template.version}"
)


def list_comparisons(condition):
    if condition is None:
        return []
    if isinstance(condition, Comparison):
        return [condition]
    [(_, operands)] = condition
    return [comparison for operand in operands for comparison in list_comparisons(operand)]


def collect_facts(condition):
    return {comparison.fact for comparison in list_comparisons(condition)}


def test_each_file_is_named_for_its_id_and_version():
    expected = [f"{template.id}.v{template.version}.json" for template in load_templates()]
    assert sorted(path.name for path in TEMPLATE_DIRECTORY.iterdir()) == expected


def test_unknown_version_is_not_found():
    assert find_template("general_adult", 0) is None


@for_each_template
def test_visibility_reads_only_earlier_fields(template):
    known_facts = set(PATIENT_FACTS)
    for field in template.fields:
        facts = collect_facts(field.visible_when) | collect_facts(field.hint_when)
        assert facts <= known_facts, field.key
        known_facts.add(field.key)


@for_each_template
def test_rules_read_only_known_facts_and_earlier_findings(template):
    known_facts = PATIENT_FACTS | INDICATOR_FACTS | {field.key for field in template.fields}
    for rule in template.rules:
        assert collect_facts(rule.when) | {rule.field} <= known_facts, rule.finding
        known_facts.add(f"finding.{rule.finding}")


@for_each_template
def test_rules_compare_choices_with_their_own_options(template):
    options_by_key = {field.key: field.options for field in template.fields if field.options}
    for rule in template.rules:
        for comparison in list_comparisons(rule.when):
            if comparison.fact in options_by_key:
                assert comparison.value in options_by_key[comparison.fact]


@for_each_template
def test_every_field_is_in_a_step(template):
    assert {field.step for field in template.fields} == set(template.steps)


@pytest.mark.parametrize(
    "values",
    [
        {"systolicBp": 40},
        {"systolicBp": 300},
        {"systolicBp": 120, "diastolicBp": 119},
        {"heightM": 1.75},
        {"weightKg": None},
        {"strokeSigns": False},
        {"malariaRdt": "positive"},
        {"notes": "a" * 500},
    ],
)
def test_valid_values_have_no_errors(values):
    assert validate_screening_values(ADULT_TEMPLATE, values) == {}


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("systolicBp", 39, "out_of_range"),
        ("systolicBp", 301, "out_of_range"),
        ("systolicBp", 120.5, "invalid"),
        ("systolicBp", "120", "invalid"),
        ("coughDays", True, "invalid"),
        ("weightKg", float("nan"), "out_of_range"),
        ("strokeSigns", 1, "invalid"),
        ("strokeSigns", None, "invalid"),
        ("malariaRdt", "maybe", "invalid"),
        ("notes", 5, "invalid"),
        ("notes", "a" * 501, "too_long"),
        ("muacCm", 12, "invalid"),
    ],
)
def test_invalid_value_is_reported_by_key(key, value, expected):
    assert validate_screening_values(ADULT_TEMPLATE, {key: value}) == {key: expected}


def test_diastolic_equal_to_systolic_is_out_of_range():
    values = {"systolicBp": 120, "diastolicBp": 120}
    assert validate_screening_values(ADULT_TEMPLATE, values) == {"diastolicBp": "out_of_range"}
