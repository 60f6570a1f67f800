import pytest
import time_machine

from hodi.clock import get_now
from tests.sync.phone import (
    build_item,
    build_patient,
    build_screening,
    build_task,
    format_offset,
)


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(get_now(), tick=False):
        yield


def test_future_timestamp_moves_back_by_the_skew(phone, patient):
    performed_at = format_offset(days=365, hours=-2)
    item = build_item("screening", build_screening(patient.id, performedAt=performed_at))

    phone.push_items(item, sentAt=format_offset(days=365))

    assert phone.pull_records("screening")[0]["performedAt"] == format_offset(hours=-2)


def test_future_timestamp_without_skew_is_capped_at_now(phone, chw):
    phone.push_record("task", build_task(chw), updated_at=format_offset(days=3))

    assert phone.pull_records("task")[0]["updatedAt"] == format_offset()


def test_past_timestamp_is_kept_whatever_the_skew(phone):
    item = build_item("patient", build_patient(createdAt=format_offset(days=-3)))

    phone.push_items(item, sentAt=format_offset(days=365))

    assert phone.pull_records("patient")[0]["createdAt"] == format_offset(days=-3)


def test_completion_stamped_in_1970_beats_the_same_users_earlier_edit(phone, chw):
    task = build_task(chw)
    phone.push_record("task", task)

    phone.push_record("task", task | {"status": "done"}, updated_at="1970-01-01T00:05:00.000Z")

    stored = phone.pull_record("task", task["id"])
    assert (stored["status"], stored["updatedAt"]) == ("done", format_offset(milliseconds=1))


def test_birth_date_from_a_fast_clock_is_not_refused(phone):
    item = build_item("patient", build_patient(dob=format_offset(days=300)[:10]))

    assert phone.push_items(item, sentAt=format_offset(days=365)).status_code == 200


def test_largest_skew_is_not_refused(phone, chw):
    item = build_item("task", build_task(chw), updated_at=format_offset(days=1))

    assert phone.push_items(item, sentAt="9999-12-31T23:59:59.999Z").status_code == 200


def test_timestamp_before_1970_is_raised_to_1970(phone):
    phone.push_record("patient", build_patient(createdAt="0001-01-01T00:00:00.000Z"))

    assert phone.pull_records("patient")[0]["createdAt"] == "1970-01-01T00:00:00.000Z"
