import pytest

from tests.sync.phone import (
    build_item,
    build_patient,
)


def test_short_codes_are_sequential_within_an_organization(factory, phone, foreign_admin):
    factory.create_patient(foreign_admin)

    response = phone.push_items(*(build_item("patient", build_patient()) for _ in range(2)))

    assert [result["shortCode"] for result in response.json["results"]] == ["PT-00001", "PT-00002"]


def test_payload_cannot_forge_server_controlled_fields(phone, chw, admin):
    phone.push_record(
        "patient", build_patient(shortCode="PT-9", version=9, createdBy=str(admin.id))
    )

    (stored,) = phone.pull_records("patient")

    assert (stored["shortCode"], stored["version"]) == ("PT-00001", 1)
    assert stored["createdBy"] == str(chw.id)


@pytest.mark.parametrize(
    ("overrides", "fields"),
    [
        ({"consent": False}, {"consent": "consent_required"}),
        ({"givenName": "  "}, {"givenName": "too_short"}),
        ({"familyName": "x" * 61}, {"familyName": "too_long"}),
        ({"givenName": "a\x00b"}, {"givenName": "invalid_value"}),
        ({"givenName": "a\ud83d"}, {"givenName": "invalid_value"}),
        ({"dob": None}, {"dob": "required"}),
        ({"dob": "2999-01-01"}, {"dob": "date_in_future"}),
        ({"estimatedAgeYears": 121}, {"estimatedAgeYears": "out_of_range"}),
        ({"phone": "12345"}, {"phone": "invalid_phone"}),
    ],
)
def test_invalid_patient_is_refused_with_the_field(phone, overrides, fields):
    result = phone.push_record("patient", build_patient(**overrides))

    assert (result["status"], result["fields"]) == (422, fields)


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("givenName", "\u00a0E\u0301mile ", "Émile"),
        ("phone", "+254 (700) 000-001", "+254700000001"),
        ("givenName", "Mary\u00a0 Jane", "Mary Jane"),
        ("area", "Kisumu\nWest", "Kisumu West"),
        ("familyName", "\u200eAchieng\u200b", "Achieng"),
        ("phone", "\u202a+254\u00a0700\u00a0000001\u202c", "+254700000001"),
        ("phone", "０７００ ０００ ００１", "0700000001"),
        ("phone", " ", None),
        ("householdHead", "", None),
    ],
)
def test_typed_text_is_stored_in_its_clean_form(phone, field, typed, expected):
    phone.push_record("patient", build_patient(**{field: typed}))

    assert phone.pull_records("patient")[0][field] == expected


def test_estimated_age_without_a_date_is_dated_by_the_edit(phone):
    payload = build_patient(dob=None, estimatedAgeYears=4)

    phone.push_record("patient", payload, updated_at="2020-03-04T10:00:00.000Z")

    assert phone.pull_records("patient")[0]["ageEstimatedOn"] == "2020-03-04"


def test_stale_version_gives_409_with_the_server_copy(phone, admin_phone, patient):
    admin_phone.push_record("patient", build_patient(id=str(patient.id), area="Ahero", version=1))

    response = phone.push_items(build_item("patient", build_patient(id=str(patient.id), version=1)))

    assert response.status_code == 409
    assert response.json["results"][0]["record"] == phone.pull_record("patient", patient.id)


def test_stale_version_leaves_the_server_copy(phone, admin_phone, patient):
    admin_phone.push_record("patient", build_patient(id=str(patient.id), area="Ahero", version=1))

    phone.push_record("patient", build_patient(id=str(patient.id), version=1))

    assert phone.pull_record("patient", patient.id)["area"] == "Ahero"


def test_chw_cannot_edit_another_chws_patient(other_phone, patient):
    payload = build_patient(id=str(patient.id), version=1)

    assert other_phone.push_record("patient", payload)["status"] == 403


def test_chw_cannot_register_a_patient_for_another_chw(phone, other_chw):
    payload = build_patient(assignedChwId=str(other_chw.id))

    assert phone.push_record("patient", payload)["status"] == 403


def test_admin_chooses_the_chw_at_creation(admin_phone, phone, chw):
    admin_phone.push_record("patient", build_patient(assignedChwId=str(chw.id)))

    assert len(phone.pull_records("patient")) == 1


def test_patient_meant_for_a_deactivated_chw_goes_to_the_admin(
    factory, organization, admin, admin_phone
):
    inactive_chw = factory.create_user(organization, status="inactive")

    admin_phone.push_record("patient", build_patient(assignedChwId=str(inactive_chw.id)))

    assert admin_phone.pull_records("patient")[0]["assignedChwId"] == str(admin.id)


def test_edit_never_changes_the_assigned_chw(admin_phone, patient, chw, other_chw):
    payload = build_patient(id=str(patient.id), version=1, assignedChwId=str(other_chw.id))

    admin_phone.push_record("patient", payload)

    assert admin_phone.pull_record("patient", patient.id)["assignedChwId"] == str(chw.id)


def test_deactivation_is_logged_as_a_status_change(phone, patient, list_activity):
    phone.push_record("patient", phone.pull_record("patient", patient.id) | {"active": False})

    assert list_activity() == [("patient", "status_changed", "inactive")]
