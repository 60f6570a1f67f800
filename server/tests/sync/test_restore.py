from datetime import timedelta

import pytest
import time_machine

from hodi.clock import get_now
from hodi.organizations.models import Organization
from tests.sync.phone import (
    advance_referral,
    build_item,
    build_patient,
    build_referral,
    build_screening,
    format_offset,
)


@pytest.fixture
def mark_restored(app):
    return lambda: app.test_cli_runner().invoke(
        args=["sync", "mark-restored"], catch_exceptions=False
    )


def test_pull_with_an_earlier_cursor_gives_410(phone, mark_restored):
    phone.pull_all()
    mark_restored()

    response = phone.request_page()

    assert (response.status_code, response.json["code"]) == (410, "server_restored")


def test_push_with_an_earlier_cursor_gives_410_and_writes_nothing(
    phone, mark_restored, list_activity
):
    phone.pull_all()
    mark_restored()

    response = phone.push_items(build_item("patient", build_patient()))

    assert (response.json["code"], list_activity()) == ("server_restored", [])


def test_cursor_ahead_of_the_counter_reveals_an_unannounced_restore(phone, organization, session):
    phone.pull_all()
    session.get(Organization, organization.id).last_change_number = 0
    session.commit()

    assert phone.request_page().json["code"] == "server_restored"


def test_short_codes_move_ahead(phone, patient, mark_restored):
    mark_restored()

    assert phone.push_record("patient", build_patient())["shortCode"] == "PT-10002"


def test_resent_screening_keeps_its_performer(admin_phone, chw, patient, mark_restored):
    screening = build_screening(
        patient.id, performedBy=str(chw.id), performedAt=format_offset(hours=-1)
    )
    mark_restored()

    admin_phone.push_record("screening", screening)

    assert admin_phone.pull_records("screening")[0]["performedBy"] == str(chw.id)


def test_screening_made_after_the_restore_belongs_to_its_sender(
    admin_phone, admin, chw, patient, mark_restored
):
    mark_restored()
    screening = build_screening(
        patient.id, performedBy=str(chw.id), performedAt=format_offset(seconds=1)
    )

    admin_phone.push_record("screening", screening)

    assert admin_phone.pull_records("screening")[0]["performedBy"] == str(admin.id)


def test_resent_referral_keeps_its_merged_history(
    phone, chw, admin, patient, facility, mark_restored
):
    received = advance_referral(build_referral(patient.id, facility.id, chw), admin, "received")
    cancelled = advance_referral(received, chw, "cancelled", note="Moved")
    completed = advance_referral(cancelled, admin, "completed")
    mark_restored()

    phone.push_record("referral", completed)

    assert phone.pull_records("referral")[0]["history"] == completed["history"]


def test_claimed_performer_is_ignored_31_days_after_a_restore(
    admin_phone, admin, chw, patient, mark_restored
):
    with time_machine.travel(get_now() - timedelta(days=31)):
        screening = build_screening(
            patient.id, performedBy=str(chw.id), performedAt=format_offset(hours=-1)
        )
        mark_restored()

    admin_phone.push_record("screening", screening)

    assert admin_phone.pull_records("screening")[0]["performedBy"] == str(admin.id)


def test_claimed_performer_who_joined_after_the_restore_is_ignored(
    factory, organization, phone, chw, patient, mark_restored
):
    mark_restored()
    new_chw = factory.create_user(organization)
    screening = build_screening(
        patient.id, performedBy=str(new_chw.id), performedAt=format_offset(hours=-1)
    )

    phone.push_record("screening", screening)

    assert phone.pull_records("screening")[0]["performedBy"] == str(chw.id)


def test_activity_log_names_the_sender_of_a_resent_record(
    phone, admin_client, chw, other_chw, patient, mark_restored
):
    screening = build_screening(
        patient.id, performedBy=str(other_chw.id), performedAt=format_offset(hours=-1)
    )
    mark_restored()

    phone.push_record("screening", screening)

    entries = admin_client.get("/activity").json["items"]
    assert [entry["userId"] for entry in entries] == [str(chw.id)]


@pytest.mark.parametrize(
    "statuses", [["cancelled"], ["completed"], ["received", "completed", "open"]], ids="-".join
)
def test_resent_referral_needs_a_history_that_a_merge_can_produce(
    phone, chw, patient, facility, mark_restored, statuses
):
    referral = advance_referral(build_referral(patient.id, facility.id, chw), chw, *statuses)
    mark_restored()

    assert phone.push_record("referral", referral)["status"] == 422
