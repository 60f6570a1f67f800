from tests.sync.phone import (
    build_screening,
    format_offset,
)


def test_values_come_back_with_their_types(phone, patient):
    values = {"weightKg": 70.5, "systolicBp": 170, "pulseRate": None, "strokeSigns": True}

    phone.push_record("screening", build_screening(patient.id, values=values))

    stored = phone.pull_records("screening")[0]["values"]
    assert stored == values
    assert stored["strokeSigns"] is True


def test_value_outside_the_templates_range_is_refused(phone, patient):
    result = phone.push_record("screening", build_screening(patient.id, values={"heightM": 175}))

    assert result["fields"] == {"values.heightM": "out_of_range"}


def test_unknown_template_version_is_refused(phone, patient):
    result = phone.push_record("screening", build_screening(patient.id, templateVersion=99))

    assert result["code"] == "unknown_template"


def test_performer_is_the_sender(phone, chw, admin, patient):
    phone.push_record("screening", build_screening(patient.id, performedBy=str(admin.id)))

    assert phone.pull_records("screening")[0]["performedBy"] == str(chw.id)


def test_chw_who_never_had_the_patient_is_forbidden(other_phone, patient):
    assert other_phone.push_record("screening", build_screening(patient.id))["status"] == 403


def test_chw_cannot_correct_another_users_screening(factory, phone, admin, patient):
    screening = factory.create_screening(patient, performed_by=admin.id)

    result = phone.push_record("screening", build_screening(patient.id, id=str(screening.id)))

    assert result["status"] == 403


def test_admin_corrects_any_screening(factory, phone, admin_phone, patient):
    screening = factory.create_screening(patient)

    admin_phone.push_record(
        "screening", build_screening(patient.id, id=str(screening.id), enteredInError=True)
    )

    assert phone.pull_record("screening", screening.id)["enteredInError"] is True


def test_correction_moves_a_screening_to_another_template(factory, phone, patient):
    held = phone.pull_record("screening", factory.create_screening(patient).id)
    correction = {"templateId": "maternal", "values": {"maternalStage": "pregnant"}}

    phone.push_record("screening", held | correction)

    assert phone.pull_record("screening", held["id"])["templateId"] == "maternal"


def test_older_correction_loses_and_gets_the_server_copy(phone, admin_phone, patient):
    screening = build_screening(patient.id)
    phone.push_record("screening", screening, updated_at=format_offset(hours=-2))
    admin_phone.push_record("screening", screening | {"bmi": 30})

    result = phone.push_record(
        "screening", screening | {"bmi": 18}, updated_at=format_offset(hours=-1)
    )

    assert (result["status"], result["record"]["bmi"]) == (200, 30)


def test_marking_as_entered_in_error_is_logged_as_a_status_change(
    factory, phone, patient, list_activity
):
    held = phone.pull_record("screening", factory.create_screening(patient).id)

    phone.push_record("screening", held | {"enteredInError": True})

    assert list_activity() == [("screening", "status_changed", "entered_in_error")]
