import gzip
from codecs import BOM_UTF8

import pytest

from hodi.exports.datasets import DATASETS
from hodi.screenings.template_loader import load_templates
from tests.exports.requests import IN_RANGE, parse_csv, request_export


def export_rows(client, dataset):
    return parse_csv(request_export(client, dataset))


def test_file_is_a_named_attachment(admin_client):
    response = request_export(admin_client, "tasks")

    assert response.mimetype == "text/csv"
    assert response.headers["Content-Disposition"] == (
        "attachment; filename=hodi-tasks-2027-01-03-to-2027-01-12.csv"
    )


def test_empty_range_gives_a_byte_order_mark_and_the_header(admin_client):
    [header] = request_export(admin_client, "tasks").data.splitlines()

    assert header.startswith(BOM_UTF8 + b"id,dueDate,")


def test_file_is_compressed_for_a_client_that_accepts_gzip(admin_client):
    response = request_export(admin_client, "tasks", headers={"Accept-Encoding": "br, gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == request_export(admin_client, "tasks").data


@pytest.mark.parametrize("name", ["Aïssatou", "Ọláyínká", "አበበ"])
def test_name_is_intact(admin_client, factory, chw, name):
    factory.create_patient(chw, given_name=name, created_at=IN_RANGE)

    assert [row["givenName"] for row in export_rows(admin_client, "patients")] == [name]


@pytest.mark.parametrize("phone", ["+254700000001", "0700000001"])
def test_phone_digits_stay_text(admin_client, factory, chw, phone):
    factory.create_patient(chw, phone=phone, created_at=IN_RANGE)

    assert [row["phone"] for row in export_rows(admin_client, "patients")] == [f"'{phone}"]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t=1+1"),
        ("Ana;=1+1", "Ana;'=1+1"),
        ('Ana;"=1+1', "Ana;'\"=1+1"),
        ("Ana\r\n=1+1", "Ana\r\n'=1+1"),
        ("Jean-Paul", "Jean-Paul"),
    ],
)
def test_text_that_would_start_a_formula_is_escaped(
    admin_client, factory, chw, name, expected_cell
):
    factory.create_patient(chw, given_name=name, created_at=IN_RANGE)

    assert [row["givenName"] for row in export_rows(admin_client, "patients")] == [expected_cell]


def test_reason_with_a_comma_quote_and_newline_stays_in_one_row(
    admin_client, factory, organization, patient
):
    reason = 'Dizzy, says "very weak"\nsince Monday'
    facility = factory.create_facility(organization)
    factory.create_referral(patient, facility, reason=reason, created_at=IN_RANGE)

    assert [row["reason"] for row in export_rows(admin_client, "referrals")] == [reason]


def test_every_screening_field_has_a_column(admin_client, factory, patient):
    factory.create_screening(patient, performed_at=IN_RANGE)

    [row] = export_rows(admin_client, "screenings")

    assert {field.key for template in load_templates() for field in template.fields} <= set(row)


@pytest.mark.parametrize(
    ("values", "column", "expected_cell"),
    [
        ({"heightM": 1.75}, "heightM", "1.75"),
        ({"coughDays": 0}, "coughDays", "0"),
        ({"strokeSigns": False}, "strokeSigns", "no"),
        ({"strokeSigns": True}, "strokeSigns", "yes"),
        ({"malariaRdt": "positive"}, "malariaRdt", "positive"),
        ({"weightKg": None}, "weightKg", "not_measured"),
        ({}, "weightKg", ""),
        ({"notes": "=1+1"}, "notes", "'=1+1"),
    ],
)
def test_screening_value_is_in_its_column(
    admin_client, factory, patient, values, column, expected_cell
):
    factory.create_screening(patient, values=values, performed_at=IN_RANGE)

    assert [row[column] for row in export_rows(admin_client, "screenings")] == [expected_cell]


def test_screening_entered_in_error_is_listed_and_marked(admin_client, factory, patient):
    factory.create_screening(patient, entered_in_error=True, performed_at=IN_RANGE)

    assert [row["enteredInError"] for row in export_rows(admin_client, "screenings")] == ["yes"]


@pytest.mark.usefixtures("_one_record_of_each_dataset")
@pytest.mark.parametrize(
    ("dataset", "expected_names"),
    [
        ("screenings", {"patientName": "Neema Achieng", "performedByName": "Amina Otieno"}),
        ("referrals", {"patientName": "Neema Achieng", "facilityName": "Ojola Dispensary"}),
        ("tasks", {"patientName": "Neema Achieng", "assigneeName": "Amina Otieno"}),
    ],
)
def test_names_stand_beside_ids(admin_client, patient, dataset, expected_names):
    [row] = export_rows(admin_client, dataset)

    assert row.items() >= {"patientId": str(patient.id), **expected_names}.items()


def test_reassigned_patient_names_both_chws(admin_client, factory, chw, other_chw):
    factory.create_patient(other_chw, created_by=chw.id, created_at=IN_RANGE)

    [row] = export_rows(admin_client, "patients")

    assert (row["createdByName"], row["assignedChwName"]) == ("Amina Otieno", "Brian Kiprop")


def test_task_without_a_patient_is_listed(admin_client, factory, chw):
    factory.create_task(chw, due_date=IN_RANGE.date())

    assert [row["patientName"] for row in export_rows(admin_client, "tasks")] == [""]


def test_range_and_times_are_in_the_time_zone_of_the_organization(admin_client, factory, patient):
    for time in ("13T00:00:00", "12T23:59:59", "03T00:00:00", "02T23:59:59"):
        factory.create_screening(patient, performed_at=f"2027-01-{time}+03:00")

    rows = export_rows(admin_client, "screenings")

    assert [row["performedAt"] for row in rows] == ["2027-01-03 00:00:00", "2027-01-12 23:59:59"]


@pytest.mark.usefixtures("_one_record_of_each_dataset")
@pytest.mark.parametrize("dataset", DATASETS)
def test_records_of_another_organization_are_not_exported(factory, foreign_admin, dataset):
    assert export_rows(factory.create_client(foreign_admin), dataset) == []


def test_export_appears_in_the_activity_log(admin_client, admin):
    request_export(admin_client, "screenings")

    [entry] = admin_client.get("/activity").json["items"]

    assert (entry["userId"], entry["action"], entry["status"]) == (
        str(admin.id),
        "exported",
        "screenings",
    )


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"endDate": "2027-01-02"}, {"endDate": "out_of_range"}),
        ({"startDate": "2016-01-01"}, {"startDate": "out_of_range"}),
        ({"startDate": "12/01/2027"}, {"startDate": "invalid_value"}),
        ({"format": "xlsx"}, {"format": "invalid_value"}),
    ],
)
def test_invalid_request_names_its_field(admin_client, overrides, expected_fields):
    response = request_export(admin_client, "tasks", **overrides)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)
