import pytest

from tests.sync.phone import (
    build_task,
    format_offset,
)


@pytest.fixture
def task(phone, chw):
    payload = build_task(chw)
    phone.push_record("task", payload, updated_at=format_offset(hours=-3))
    return payload


def test_chw_cannot_create_a_task_for_someone_else(phone, other_chw):
    assert phone.push_record("task", build_task(other_chw))["status"] == 403


def test_chw_cannot_link_a_task_to_another_chws_patient(other_phone, other_chw, patient):
    payload = build_task(other_chw, patientId=str(patient.id))

    assert other_phone.push_record("task", payload)["status"] == 403


def test_chw_sees_but_cannot_edit_a_colleagues_task_for_their_patient(
    factory, phone, other_chw, patient
):
    held = phone.pull_record("task", factory.create_task(other_chw, patient).id)

    assert phone.push_record("task", held | {"status": "done"})["status"] == 403


def test_assignee_completes_a_task_for_another_chws_patient(
    factory, other_phone, other_chw, patient
):
    held = other_phone.pull_record("task", factory.create_task(other_chw, patient).id)

    assert other_phone.push_record("task", held | {"status": "done"})["status"] == 200


def test_completion_counts_after_an_admin_unlinked_another_chws_patient(
    factory, other_phone, admin_phone, other_chw, patient
):
    held = other_phone.pull_record("task", factory.create_task(other_chw, patient).id)
    admin_phone.push_record("task", held | {"patientId": None})

    other_phone.push_record("task", held | {"status": "done"})

    stored = admin_phone.pull_record("task", held["id"])
    assert (stored["status"], stored["patientId"]) == ("done", None)


def test_completion_brings_back_a_deleted_task_without_another_chws_patient(
    factory, other_phone, admin_phone, other_chw, patient
):
    held = other_phone.pull_record("task", factory.create_task(other_chw, patient).id)
    admin_phone.delete_record("task", held["id"])

    other_phone.push_record("task", held | {"status": "done"})

    stored = admin_phone.pull_record("task", held["id"])
    assert (stored["status"], stored["patientId"]) == ("done", None)


def test_chws_push_never_changes_the_assignee(phone, chw, other_chw, task):
    phone.push_record("task", task | {"assigneeId": str(other_chw.id)})

    assert phone.pull_record("task", task["id"])["assigneeId"] == str(chw.id)


def test_admin_moves_a_task_from_one_phone_to_another(
    admin_phone, phone, other_phone, other_chw, task
):
    phone.pull_all()

    admin_phone.push_record("task", task | {"assigneeId": str(other_chw.id)})

    assert (len(phone.pull_records("task")), len(other_phone.pull_records("task"))) == (0, 1)


def test_newer_edit_wins(phone, admin_phone, task):
    admin_phone.push_record("task", task | {"title": "Older"}, updated_at=format_offset(hours=-2))

    phone.push_record("task", task | {"title": "Newer"}, updated_at=format_offset(hours=-1))

    assert admin_phone.pull_record("task", task["id"])["title"] == "Newer"


def test_older_edit_loses_and_gets_the_server_copy(phone, admin_phone, task):
    admin_phone.push_record("task", task | {"title": "Newer"})

    result = phone.push_record(
        "task", task | {"title": "Older"}, updated_at=format_offset(hours=-1)
    )

    assert (result["status"], result["record"]["title"]) == (200, "Newer")


def test_assignees_delete_reaches_the_admin(phone, admin_phone, task):
    admin_phone.pull_all()

    phone.delete_record("task", task["id"])

    assert admin_phone.pull_records("task") == []


def test_other_chw_cannot_delete_a_task(other_phone, task):
    assert other_phone.delete_record("task", task["id"])["status"] == 403


def test_delete_older_than_an_edit_loses(phone, admin_phone, task):
    admin_phone.push_record("task", task | {"title": "Newer"})

    result = phone.delete_record("task", task["id"], updated_at=format_offset(hours=-1))

    assert result["record"]["title"] == "Newer"


def test_edit_older_than_a_delete_loses(phone, admin_phone, task):
    phone.pull_all()
    admin_phone.delete_record("task", task["id"])

    phone.push_record("task", task | {"title": "Older"}, updated_at=format_offset(hours=-1))

    assert phone.pull_records("task") == []


def test_edit_newer_than_a_delete_brings_the_task_back(phone, admin_phone, task):
    phone.pull_all()
    admin_phone.delete_record("task", task["id"], updated_at=format_offset(hours=-1))

    phone.push_record("task", task | {"status": "done"})

    assert phone.pull_record("task", task["id"])["status"] == "done"


def test_second_delete_succeeds(phone, admin_phone, task):
    admin_phone.delete_record("task", task["id"])

    assert phone.delete_record("task", task["id"])["status"] == 200
