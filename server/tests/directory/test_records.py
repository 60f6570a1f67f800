from uuid import uuid4

import pytest

from tests.paging import fetch_all_pages, list_ids


@pytest.fixture
def _history(factory, chw, patient, facility):
    factory.create_screening(patient, values={"weightKg": 70, "strokeSigns": False})
    factory.create_referral(patient, facility)
    factory.create_task(chw, patient)


@pytest.mark.usefixtures("_history")
def test_history_has_the_records_of_the_pull(admin_client, patient):
    changes = admin_client.get("/sync/pull").json["changes"]

    assert admin_client.get(f"/directory/patients/{patient.id}").json == {
        "patient": changes["patient"][0],
        "screenings": changes["screening"],
        "referrals": changes["referral"],
        "tasks": changes["task"],
    }


@pytest.mark.usefixtures("_history")
def test_history_omits_the_records_of_other_patients(admin_client, factory, chw):
    history = admin_client.get(f"/directory/patients/{factory.create_patient(chw).id}").json

    assert history["screenings"] + history["referrals"] + history["tasks"] == []


def test_history_in_another_organization_is_forbidden(factory, foreign_admin, patient):
    response = factory.create_client(foreign_admin).get(f"/directory/patients/{patient.id}")

    assert response.status_code == 403


def test_history_of_an_unknown_patient_is_not_found(admin_client):
    assert admin_client.get(f"/directory/patients/{uuid4()}").status_code == 404


@pytest.mark.parametrize(
    ("state", "statuses"), [("open", {"open", "received"}), ("closed", {"completed", "cancelled"})]
)
def test_referral_state_selects_its_statuses(
    admin_client, factory, patient, facility, state, statuses
):
    for status in ("open", "received", "completed", "cancelled"):
        factory.create_referral(patient, facility, status=status)

    referrals = fetch_all_pages(admin_client, "/directory/referrals", state=state, limit=1)

    assert {referral["status"] for referral in referrals} == statuses


@pytest.mark.parametrize(
    ("status", "due_dates"),
    [("pending", ["2027-01-11", "2027-01-12"]), ("done", ["2027-01-12", "2027-01-11"])],
)
def test_pending_tasks_start_with_the_earliest_and_done_tasks_with_the_latest(
    admin_client, factory, chw, status, due_dates
):
    for due_date in due_dates:
        factory.create_task(chw, due_date=due_date, status="pending")
        factory.create_task(chw, due_date=due_date, status="done")

    tasks = fetch_all_pages(admin_client, "/directory/tasks", status=status, limit=1)

    assert [task["dueDate"] for task in tasks] == due_dates


def test_assignee_filter_selects_the_tasks_of_that_user(admin_client, factory, chw, other_chw):
    factory.create_task(chw)
    task = factory.create_task(other_chw)

    tasks = fetch_all_pages(admin_client, "/directory/tasks", assigneeId=other_chw.id)

    assert list_ids(tasks) == [str(task.id)]


@pytest.mark.usefixtures("_history")
@pytest.mark.parametrize("path", ["/directory/referrals", "/directory/tasks"])
def test_page_carries_the_patients_of_its_items(admin_client, factory, chw, patient, path):
    factory.create_patient(chw)

    assert list_ids(admin_client.get(path).json["patients"]) == [str(patient.id)]


@pytest.mark.usefixtures("_history")
@pytest.mark.parametrize("path", ["/directory/referrals", "/directory/tasks"])
def test_records_of_another_organization_are_hidden(factory, foreign_admin, path):
    page = factory.create_client(foreign_admin).get(path).json

    assert page == {"items": [], "patients": [], "nextCursor": None}
