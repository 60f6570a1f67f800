import pytest

from tests.sync.phone import (
    build_item,
    build_patient,
    build_screening,
)


def test_chw_cannot_delete_a_patient(phone, patient):
    assert phone.delete_record("patient", patient.id)["status"] == 403


def test_patient_with_a_screening_cannot_be_deleted(factory, admin_phone, patient):
    factory.create_screening(patient)

    result = admin_phone.delete_record("patient", patient.id)

    assert (result["code"], result["record"]["id"]) == ("patient_has_records", str(patient.id))


@pytest.mark.parametrize("phone_name", ["phone", "admin_phone"])
def test_delete_removes_the_patient_and_their_tasks(
    request, factory, admin_phone, chw, patient, phone_name
):
    holder = request.getfixturevalue(phone_name)
    factory.create_task(chw, patient)
    holder.pull_all()

    admin_phone.delete_record("patient", patient.id)

    assert holder.pull_records("patient") + holder.pull_records("task") == []


def test_delete_is_not_announced_to_other_chws(admin_phone, other_phone, patient):
    other_phone.pull_all()

    admin_phone.delete_record("patient", patient.id)

    assert other_phone.pull_page()["removals"] == []


def test_second_delete_succeeds(admin_phone, patient):
    admin_phone.delete_record("patient", patient.id)

    assert admin_phone.delete_record("patient", patient.id)["status"] == 200


def test_screening_of_a_deleted_patient_asks_for_the_patient(phone, admin_phone, patient):
    admin_phone.delete_record("patient", patient.id)

    result = phone.push_record("screening", build_screening(patient.id))

    assert (result["status"], result["code"]) == (404, "patient_deleted")


def test_resent_patient_returns_inactive_with_their_screening(phone, admin_phone, patient):
    held_patient = phone.pull_record("patient", patient.id)
    admin_phone.delete_record("patient", patient.id)

    phone.push_items(
        build_item("patient", held_patient), build_item("screening", build_screening(patient.id))
    )

    returned = phone.pull_record("patient", patient.id)
    assert (returned["active"], returned["shortCode"]) == (False, patient.short_code)
    assert len(phone.pull_records("screening")) == 1


def test_chw_who_never_had_a_deleted_patient_cannot_resend_them(other_phone, admin_phone, patient):
    admin_phone.delete_record("patient", patient.id)

    assert other_phone.push_record("patient", build_patient(id=str(patient.id)))["status"] == 403
