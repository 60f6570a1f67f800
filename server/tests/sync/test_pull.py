from concurrent.futures import ThreadPoolExecutor

import pytest

from hodi.sync.schemas import PullChanges, PullResponse
from hodi.users.models import User
from tests.sync.phone import (
    Phone,
    build_patient,
)


@pytest.fixture
def small_pages(settings):
    settings.pull_page_size = 3


def test_page_matches_the_published_schema_exactly(factory, organization, phone, chw, patient):
    screening = factory.create_screening(patient, values={"weightKg": 70.5}, bmi=22.9)
    facility = factory.create_facility(organization, receivers=[chw])
    factory.create_referral(patient, facility, screening_id=screening.id)
    factory.create_task(chw, patient)

    page = phone.pull_page()

    assert len(page["changes"]) == len(PullChanges.model_fields)
    assert PullResponse.model_validate(page).model_dump(mode="json", exclude_unset=True) == page


def test_users_carry_no_contact_details(phone):
    assert set(phone.pull_records("user")[0]) == {"id", "fullName", "role", "area", "status"}


def test_chw_gets_nothing_about_another_chws_patient(factory, other_phone, chw, patient, facility):
    factory.create_screening(patient)
    factory.create_referral(patient, facility)
    factory.create_task(chw, patient)

    assert set(other_phone.pull_page()["changes"]) == {"template", "user", "facility"}


def test_second_pull_is_empty(phone, patient):
    phone.pull_all()

    page = phone.pull_page()

    assert (page["changes"], page["removals"], page["hasMore"]) == ({}, [], False)


def test_changed_templates_are_sent_again(phone, monkeypatch):
    phone.pull_all()
    monkeypatch.setattr("hodi.sync.pull.get_template_digest", lambda: "changed")

    assert set(phone.pull_page()["changes"]) == {"template"}


def test_first_pull_carries_no_removals(admin_phone, phone, patient):
    admin_phone.delete_record("patient", patient.id)

    assert phone.pull_page()["removals"] == []


def test_5000_records_with_one_change_number_arrive_exactly_once(factory, phone, patient):
    factory.copy_row(factory.create_screening(patient), 4_999)

    pages = [phone.pull_page() for _ in range(3)]

    assert sum(len(page["changes"]["screening"]) for page in pages) == 5_000
    assert len(phone.records["screening"]) == 5_000


def test_each_page_but_the_last_counts_the_remaining_records(factory, phone, patient):
    factory.copy_row(factory.create_screening(patient), 4_999)

    pages = [phone.pull_page() for _ in range(3)]

    assert [page.get("remainingCount") for page in pages] == [3_002, 1_002, None]


def test_exactly_full_page_has_no_successor(small_pages, factory, phone, chw, patient):
    factory.create_patient(chw)

    assert phone.pull_page()["hasMore"] is False


def test_edit_of_an_already_sent_record_arrives_before_paging_ends(
    small_pages, factory, phone, chw, patient
):
    for _ in range(4):
        factory.create_screening(patient)
    phone.pull_page()

    phone.push_record("patient", build_patient(id=str(patient.id), area="Ahero", version=1))

    assert phone.pull_record("patient", patient.id)["area"] == "Ahero"


def test_reassignment_during_the_first_pull_removes_what_was_sent(
    small_pages, factory, phone, chw, other_chw, reassign_patients
):
    for _ in range(5):
        factory.create_patient(chw)
    phone.pull_page()
    phone.pull_page()
    assert len(phone.records["patient"]) == 3

    reassign_patients(chw, other_chw)

    assert phone.pull_records("patient") == []


def test_pulls_beside_eight_writers_miss_no_row(factory, organization, admin_phone):
    writers = [Phone(factory.create_client(factory.create_user(organization))) for _ in range(8)]

    def push_patients(writer):
        return [writer.push_record("patient", build_patient()) for _ in range(5)]

    with ThreadPoolExecutor(len(writers)) as pool:
        futures = [pool.submit(push_patients, writer) for writer in writers]
        while not all(future.done() for future in futures):
            admin_phone.pull_page()

    short_codes = {patient["shortCode"] for patient in admin_phone.pull_records("patient")}
    assert short_codes == {f"PT-{number:05d}" for number in range(1, 41)}


def test_role_change_invalidates_the_cursor(phone, chw, session):
    phone.pull_all()
    session.get(User, chw.id).role = "admin"
    session.commit()

    response = phone.request_page()

    assert (response.status_code, response.json["code"]) == (410, "visibility_changed")


def test_another_users_cursor_is_not_accepted(phone, other_phone):
    other_phone.cursor = phone.pull_page()["cursor"]

    assert other_phone.request_page().json["code"] == "visibility_changed"


@pytest.mark.parametrize("cursor", ["", "text", "a.b.c.-1", "a.b.c.1.2", "a.b.c.0.1.0.0.z"])
def test_unreadable_cursor_asks_for_a_fresh_pull(phone, cursor):
    phone.cursor = cursor

    assert phone.request_page().json["code"] == "visibility_changed"


def test_admin_above_the_patient_limit_gets_only_their_own_work(
    factory, settings, admin_phone, admin, patient
):
    settings.admin_full_sync_patient_limit = 1
    own_patient = factory.create_patient(admin)

    page = admin_phone.pull_page()

    assert page["scope"] == "own"
    assert [record["id"] for record in page["changes"]["patient"]] == [str(own_patient.id)]


def test_crossing_the_patient_limit_invalidates_an_admins_cursor(
    settings, admin_phone, phone, patient
):
    settings.admin_full_sync_patient_limit = 1
    admin_phone.pull_all()

    phone.push_record("patient", build_patient())

    assert admin_phone.request_page().json["code"] == "visibility_changed"


def test_admin_above_the_patient_limit_still_gets_a_conflicts_record(
    settings, admin_phone, patient
):
    settings.admin_full_sync_patient_limit = 0

    result = admin_phone.push_record("patient", build_patient(id=str(patient.id), version=5))

    assert result["record"]["version"] == 1


def test_pull_stores_the_last_sync_time(phone, chw, session):
    phone.pull_all()

    assert session.get(User, chw.id).last_synced_at is not None
