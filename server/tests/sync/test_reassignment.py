from datetime import timedelta

import pytest

from hodi.clock import get_now
from tests.sync.phone import (
    build_item,
    build_screening,
    build_task,
)

ENTITY_TYPES = ("patient", "screening", "referral", "task")


@pytest.fixture
def history(factory, chw, patient, facility):
    factory.create_screening(patient, performed_at=get_now() - timedelta(days=900))
    referral = factory.create_referral(patient, facility)
    factory.create_task(chw, patient, referral_id=referral.id)


def count_records(phone):
    return [len(phone.pull_records(entity_type)) for entity_type in ENTITY_TYPES]


def test_new_chw_gets_the_whole_history(history, other_phone, chw, other_chw, reassign_patients):
    other_phone.pull_all()

    reassign_patients(chw, other_chw)

    assert count_records(other_phone) == [1, 1, 1, 1]


def test_previous_chw_loses_the_whole_history(history, phone, chw, other_chw, reassign_patients):
    phone.pull_all()

    reassign_patients(chw, other_chw)

    assert count_records(phone) == [0, 0, 0, 0]


def test_patient_moved_away_and_back_stays_on_the_phone(
    history, phone, chw, other_chw, reassign_patients
):
    phone.pull_all()

    reassign_patients(chw, other_chw)
    reassign_patients(other_chw, chw)

    assert phone.pull_page()["removals"] == []
    assert count_records(phone) == [1, 1, 1, 1]


def test_done_task_stays_with_its_assignee(
    factory, phone, chw, other_chw, patient, reassign_patients
):
    task = factory.create_task(chw, patient, status="done")
    phone.pull_all()

    reassign_patients(chw, other_chw)

    assert phone.pull_record("task", task.id)["assigneeId"] == str(chw.id)


def test_offline_screening_goes_to_the_new_chw(
    phone, other_phone, chw, other_chw, patient, reassign_patients
):
    reassign_patients(chw, other_chw)

    phone.push_record("screening", build_screening(patient.id))

    assert other_phone.pull_records("screening")[0]["performedBy"] == str(chw.id)


def test_offline_screening_leaves_the_previous_phone(
    phone, chw, other_chw, patient, reassign_patients
):
    reassign_patients(chw, other_chw)
    phone.pull_all()
    screening = build_screening(patient.id)

    phone.push_record("screening", screening)

    assert phone.pull_page()["removals"] == [{"entityType": "screening", "id": screening["id"]}]


def test_offline_pending_task_goes_to_the_new_chw(
    phone, other_phone, chw, other_chw, patient, reassign_patients
):
    reassign_patients(chw, other_chw)

    phone.push_record("task", build_task(chw, patientId=str(patient.id)))

    assert other_phone.pull_records("task")[0]["assigneeId"] == str(other_chw.id)


def test_offline_completion_of_a_moved_task_counts(
    factory, phone, other_phone, chw, other_chw, patient, reassign_patients
):
    task = phone.pull_record("task", factory.create_task(chw, patient).id)
    item = build_item("task", task | {"status": "done"})
    reassign_patients(chw, other_chw)

    phone.push_items(item)

    assert other_phone.pull_record("task", task["id"])["status"] == "done"


def test_offline_patient_edit_neither_conflicts_nor_undoes_the_move(
    phone, other_phone, chw, other_chw, patient, reassign_patients
):
    held = phone.pull_record("patient", patient.id)
    reassign_patients(chw, other_chw)

    phone.push_record("patient", held | {"area": "Ahero"})

    assert other_phone.pull_record("patient", patient.id)["area"] == "Ahero"


def test_only_the_listed_patients_move(factory, phone, chw, other_chw, patient, reassign_patients):
    moved = factory.create_patient(chw)

    response = reassign_patients(chw, other_chw, patientIds=[str(moved.id)])

    assert response.json == {"reassignedCount": 1}
    assert [record["id"] for record in phone.pull_records("patient")] == [str(patient.id)]


def test_retry_succeeds_and_is_logged_once(
    chw, other_chw, patient, reassign_patients, list_activity
):
    reassign_patients(chw, other_chw, patientIds=[str(patient.id)])

    response = reassign_patients(chw, other_chw, patientIds=[str(patient.id)])

    assert response.json == {"reassignedCount": 0}
    assert list_activity() == [("patient", "reassigned", None)]


def test_deactivated_target_is_refused(factory, organization, chw, reassign_patients):
    inactive_chw = factory.create_user(organization, status="inactive")

    assert reassign_patients(chw, inactive_chw).json["code"] == "user_inactive"


def test_same_user_as_target_is_refused(chw, reassign_patients):
    assert reassign_patients(chw, chw).json["fields"] == {"toChwId": "invalid_value"}


def test_foreign_target_is_forbidden(chw, foreign_admin, reassign_patients):
    assert reassign_patients(chw, foreign_admin).status_code == 403


def test_foreign_patient_is_forbidden(factory, chw, other_chw, foreign_admin, reassign_patients):
    patient_ids = [str(factory.create_patient(foreign_admin).id)]

    assert reassign_patients(chw, other_chw, patientIds=patient_ids).status_code == 403
