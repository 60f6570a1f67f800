from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from hodi.users.models import User
from tests.sync.phone import (
    Phone,
    build_facility,
    build_item,
    build_patient,
    build_screening,
)


def list_statuses(response):
    return [result["status"] for result in response.json["results"]]


def test_mixed_results_give_207_and_a_refusal_blocks_no_other_item(phone):
    response = phone.push_items(
        build_item("patient", build_patient(consent=False)), build_item("patient", build_patient())
    )

    assert (response.status_code, list_statuses(response)) == (207, [422, 200])
    assert len(phone.pull_records("patient")) == 1


def test_shared_item_status_is_the_http_status(phone):
    assert phone.push_items(build_item("facility", build_facility())).status_code == 403


def test_empty_push_succeeds(phone):
    response = phone.push_items()

    assert (response.status_code, response.json["results"]) == (200, [])


def test_more_than_500_items_are_refused(phone):
    response = phone.push_items(*(build_item("patient", {}) for _ in range(501)))

    assert response.json["fields"] == {"items": "too_long"}


def test_child_may_precede_its_parent_in_a_push(phone):
    patient = build_patient()

    response = phone.push_items(
        build_item("screening", build_screening(patient["id"])), build_item("patient", patient)
    )

    assert list_statuses(response) == [200, 200]


def test_second_item_for_one_record_is_refused(phone):
    patient = build_patient()

    response = phone.push_items(build_item("patient", patient), build_item("patient", patient))

    assert [result.get("code") for result in response.json["results"]] == [None, "duplicate_record"]


def test_ten_replays_of_an_edit_write_it_once(phone, patient, list_activity):
    item = build_item("patient", build_patient(id=str(patient.id), area="Ahero", version=1))

    results = [phone.push_items(item).json["results"][0] for _ in range(11)]

    assert (
        results == [{"id": item["id"], "status": 200, "version": 2, "shortCode": "PT-00001"}] * 11
    )
    assert list_activity() == [("patient", "updated", None)]


def test_concurrent_replays_write_once(factory, chw, list_activity):
    item = build_item("patient", build_patient())
    phones = [Phone(factory.create_client(chw)) for _ in range(8)]

    with ThreadPoolExecutor(len(phones)) as pool:
        responses = list(pool.map(lambda phone: phone.push_items(item), phones))

    assert {response.json["results"][0]["shortCode"] for response in responses} == {"PT-00001"}
    assert list_activity() == [("patient", "created", None)]


def test_replay_leaves_the_cursor_where_it_was(phone):
    item = build_item("patient", build_patient())
    phone.push_items(item)
    cursor = phone.pull_page()["cursor"]

    phone.push_items(item)

    assert phone.pull_page()["cursor"] == cursor


def test_replay_of_a_refusal_repeats_it_after_its_cause_is_gone(phone):
    patient = build_patient()
    item = build_item("screening", build_screening(patient["id"]))
    phone.push_items(item)
    phone.push_record("patient", patient)

    assert phone.push_items(item).status_code == 404


def test_another_users_item_id_is_not_a_replay(phone, other_phone):
    item = build_item("patient", build_patient())
    phone.push_items(item)

    assert other_phone.push_items(item).status_code == 403


def test_replayed_conflict_omits_a_record_that_is_no_longer_visible(
    phone, patient, chw, other_chw, reassign_patients
):
    item = build_item("patient", build_patient(id=str(patient.id), version=7))
    phone.push_items(item)
    reassign_patients(chw, other_chw)

    result = phone.push_items(item).json["results"][0]

    assert result == {"id": item["id"], "status": 409, "code": "version_conflict"}


def test_unknown_payload_fields_are_ignored(phone):
    assert phone.push_record("patient", build_patient(bloodGroup="O"))["status"] == 200


@pytest.mark.parametrize("payload", [None, [], "text", {}, {"id": 5}])
def test_malformed_payload_refuses_only_its_item(phone, payload):
    response = phone.push_items(build_item("task", payload), build_item("patient", build_patient()))

    assert list_statuses(response) == [422, 200]


@pytest.mark.parametrize("entity_type", ["screening", "referral", "facility"])
def test_only_patients_and_tasks_can_be_deleted(admin_phone, entity_type):
    assert admin_phone.delete_record(entity_type, uuid4())["status"] == 403


def test_push_stores_the_last_sync_time(phone, chw, session):
    phone.push_record("patient", build_patient())

    assert session.get(User, chw.id).last_synced_at is not None
