import pytest

from tests.sync.phone import (
    advance_referral,
    build_facility,
    build_patient,
    format_offset,
)


@pytest.fixture
def staffed_facility(factory, organization, other_chw):
    return factory.create_facility(organization, receivers=[other_chw])


@pytest.fixture
def referral(factory, patient, staffed_facility):
    screening = factory.create_screening(patient, red_flags=["highGlucose"])
    return factory.create_referral(patient, staffed_facility, screening_id=screening.id)


def test_facility_reaches_every_chw_with_its_receivers(admin_phone, phone, other_chw):
    admin_phone.push_record("facility", build_facility(receiverIds=[str(other_chw.id)]))

    assert phone.pull_records("facility")[0]["receiverIds"] == [str(other_chw.id)]


def test_receiver_gets_the_referral_with_a_summary(other_phone, patient, referral):
    assert other_phone.pull_record("referral", referral.id)["incoming"] == {
        "givenName": "Neema",
        "familyName": "Achieng",
        "sex": "female",
        "dob": None,
        "dobApproximate": False,
        "estimatedAgeYears": 34,
        "ageEstimatedOn": patient.age_estimated_on.isoformat(),
        "shortCode": "PT-00001",
        "redFlags": ["highGlucose"],
    }


def test_receiver_gets_no_other_part_of_the_record(factory, other_phone, chw, patient, referral):
    factory.create_task(chw, patient, referral_id=referral.id)

    assert set(other_phone.pull_page()["changes"]) == {"template", "user", "facility", "referral"}


def test_referring_chw_gets_no_summary(phone, referral):
    assert phone.pull_record("referral", referral.id)["incoming"] is None


def test_patient_edit_refreshes_the_summary(phone, other_phone, patient, referral):
    other_phone.pull_all()

    phone.push_record("patient", build_patient(id=str(patient.id), givenName="Rehema", version=1))

    assert other_phone.pull_record("referral", referral.id)["incoming"]["givenName"] == "Rehema"


def test_screening_entered_in_error_leaves_the_summary(phone, other_phone, referral):
    other_phone.pull_all()
    screening = phone.pull_record("screening", referral.screening_id)

    phone.push_record("screening", screening | {"enteredInError": True})

    assert other_phone.pull_record("referral", referral.id)["incoming"]["redFlags"] == []


def test_receiver_completes_a_referral(phone, other_phone, other_chw, referral):
    incoming = other_phone.pull_record("referral", referral.id)

    other_phone.push_record(
        "referral", advance_referral(incoming, other_chw, "received", "completed")
    )

    assert phone.pull_record("referral", referral.id)["status"] == "completed"


def test_receiver_cannot_cancel(other_phone, other_chw, referral):
    incoming = other_phone.pull_record("referral", referral.id)

    result = other_phone.push_record(
        "referral", advance_referral(incoming, other_chw, "cancelled", note="Full")
    )

    assert result["status"] == 403


def test_gaining_receiver_duties_invalidates_the_cursor(admin_phone, phone, chw, facility):
    phone.pull_all()

    admin_phone.push_record(
        "facility", build_facility(id=str(facility.id), receiverIds=[str(chw.id)])
    )

    assert phone.request_page().json["code"] == "visibility_changed"


def test_losing_receiver_duties_invalidates_the_cursor(admin_phone, other_phone, staffed_facility):
    other_phone.pull_all()

    admin_phone.push_record("facility", build_facility(id=str(staffed_facility.id)))

    assert other_phone.request_page().status_code == 410


def test_renaming_a_facility_keeps_its_receivers_cursors(
    admin_phone, other_phone, staffed_facility
):
    held = other_phone.pull_record("facility", staffed_facility.id)

    admin_phone.push_record("facility", held | {"name": "Ahero"})

    assert other_phone.pull_record("facility", staffed_facility.id)["name"] == "Ahero"


def test_older_facility_edit_loses_and_gets_the_server_copy(admin_phone, facility):
    payload = build_facility(id=str(facility.id), name="Older")

    result = admin_phone.push_record("facility", payload, updated_at=format_offset(hours=-1))

    assert result["record"]["name"] == facility.name


def test_archiving_is_logged_as_a_status_change(admin_phone, facility, list_activity):
    admin_phone.push_record("facility", build_facility(id=str(facility.id), archived=True))

    assert list_activity() == [("facility", "status_changed", "archived")]
