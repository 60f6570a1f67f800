import pytest

from tests.sync.phone import (
    advance_referral,
    build_item,
    build_referral,
    build_task,
    format_offset,
)


@pytest.fixture
def referral(phone, chw, patient, facility):
    payload = build_referral(patient.id, facility.id, chw)
    phone.push_record("referral", payload)
    return payload


@pytest.fixture
def follow_up(chw, patient, referral):
    return build_task(
        chw, type="follow_up", title="", patientId=str(patient.id), referralId=referral["id"]
    )


def list_history_statuses(record):
    return [entry["status"] for entry in record["history"]]


def test_one_item_carries_several_steps_and_each_is_logged(phone, chw, referral, list_activity):
    phone.push_record("referral", advance_referral(referral, chw, "received", "completed"))

    assert list_activity() == [
        ("referral", "created", None),
        ("referral", "status_changed", "received"),
        ("referral", "status_changed", "completed"),
    ]


@pytest.mark.parametrize(
    "statuses",
    [
        ["completed"],
        ["received", "open"],
        ["cancelled", "received"],
        ["received", "completed", "cancelled"],
    ],
)
def test_disallowed_transition_is_refused(phone, admin, referral, statuses):
    result = phone.push_record("referral", advance_referral(referral, admin, *statuses, note="Why"))

    assert (result["status"], result["code"]) == (422, "invalid_transition")


def test_status_without_a_history_entry_is_refused(phone, referral):
    assert phone.push_record("referral", referral | {"status": "received"})["status"] == 422


def test_cancelling_requires_a_note(phone, chw, referral):
    result = phone.push_record("referral", advance_referral(referral, chw, "cancelled", note=" "))

    assert result["fields"] == {"history.1.note": "required"}


@pytest.mark.parametrize(
    ("statuses", "task_status"),
    [(["received"], "pending"), (["received", "completed"], "done"), (["cancelled"], "cancelled")],
)
def test_follow_up_task_closes_with_its_referral(
    phone, admin_phone, admin, referral, follow_up, statuses, task_status
):
    phone.push_record("task", follow_up)

    admin_phone.push_record("referral", advance_referral(referral, admin, *statuses, note="Seen"))

    assert phone.pull_record("task", follow_up["id"])["status"] == task_status


def test_follow_up_that_arrives_after_completion_is_closed(
    phone, admin_phone, admin, referral, follow_up
):
    admin_phone.push_record("referral", advance_referral(referral, admin, "received", "completed"))

    phone.push_record("task", follow_up)

    assert phone.pull_record("task", follow_up["id"])["status"] == "done"


def test_follow_up_closed_on_both_sides_is_logged_once(
    phone, chw, referral, follow_up, list_activity
):
    phone.push_record("task", follow_up)

    phone.push_items(
        build_item("referral", advance_referral(referral, chw, "received", "completed")),
        build_item("task", follow_up | {"status": "done"}),
    )

    assert list_activity().count(("task", "status_changed", "done")) == 1


def test_final_status_stays_and_the_concurrent_entry_is_kept(
    phone, admin_phone, chw, admin, referral
):
    admin_phone.push_record("referral", advance_referral(referral, admin, "received", "completed"))

    result = phone.push_record(
        "referral", advance_referral(referral, chw, "cancelled", note="Moved")
    )

    assert result["record"]["status"] == "completed"
    assert list_history_statuses(result["record"]) == ["open", "received", "cancelled", "completed"]


def test_completion_applies_on_top_of_a_concurrent_receipt(
    phone, admin_phone, chw, admin, referral
):
    admin_phone.push_record("referral", advance_referral(referral, admin, "received"))

    result = phone.push_record("referral", advance_referral(referral, chw, "received", "completed"))

    assert list_history_statuses(result["record"]) == ["open", "received", "received", "completed"]


def test_entry_whose_time_was_corrected_is_not_doubled(phone, chw, referral):
    received = advance_referral(referral, chw, "received")
    received["history"][1]["at"] = format_offset(days=400)
    phone.push_record("referral", received)

    phone.push_record("referral", advance_referral(received, chw, "completed"))

    stored = phone.pull_record("referral", referral["id"])
    assert list_history_statuses(stored) == ["open", "received", "completed"]


def test_author_of_an_entry_is_the_sender(phone, chw, admin, referral):
    phone.push_record("referral", advance_referral(referral, admin, "received"))

    assert phone.pull_record("referral", referral["id"])["history"][1]["by"] == str(chw.id)


def test_unrelated_chw_cannot_change_the_status(other_phone, other_chw, referral):
    payload = advance_referral(referral, other_chw, "received")

    assert other_phone.push_record("referral", payload)["status"] == 403


def test_screening_of_another_patient_cannot_be_linked(factory, phone, chw, patient, facility):
    screening = factory.create_screening(factory.create_patient(chw))
    payload = build_referral(patient.id, facility.id, chw, screeningId=str(screening.id))

    assert phone.push_record("referral", payload)["fields"] == {"screeningId": "invalid_value"}


def test_stale_copy_without_a_new_entry_gets_the_server_copy(phone, admin_phone, admin, referral):
    admin_phone.push_record("referral", advance_referral(referral, admin, "received"))

    assert phone.push_record("referral", referral)["record"]["status"] == "received"


def test_task_cannot_link_a_referral_of_another_patient(factory, phone, chw, follow_up):
    payload = follow_up | {"patientId": str(factory.create_patient(chw).id)}

    assert phone.push_record("task", payload)["fields"] == {"referralId": "invalid_value"}
