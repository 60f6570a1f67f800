from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from hodi.activity.models import ActivityEntry
from hodi.invites.models import Invite
from tests.paging import fetch_all_pages, list_ids

NOON = datetime.fromisoformat("2027-01-12T12:00:00+03:00")


@pytest.fixture
def create_entry(factory, chw):
    def insert_entry(user=chw, **overrides):
        defaults = {"action": "signed_in", "entity_type": "user", "entity_id": user.id, "at": NOON}
        entry = ActivityEntry(org_id=user.org_id, user_id=user.id, **defaults | overrides)
        return str(factory.save_row(entry).id)

    return insert_entry


def fetch_entries(client, **query):
    return client.get("/activity", query_string=query).json["items"]


def test_entry_names_its_actor_and_patient(admin_client, factory, chw, create_entry):
    patient, referral_id = factory.create_patient(chw), uuid4()
    entry_id = create_entry(
        action="status_changed",
        entity_type="referral",
        entity_id=referral_id,
        status="completed",
        patient_id=patient.id,
    )

    assert fetch_entries(admin_client) == [
        {
            "id": entry_id,
            "at": "2027-01-12T09:00:00.000Z",
            "userId": str(chw.id),
            "userName": "Amina Otieno",
            "action": "status_changed",
            "entityType": "referral",
            "entityId": str(referral_id),
            "status": "completed",
            "patientId": str(patient.id),
            "subjectName": "Neema Achieng",
        }
    ]


def test_each_kind_of_record_is_named(
    admin_client, factory, organization, chw, other_chw, create_entry
):
    invite = Invite(
        org_id=organization.id,
        email="f@example.org",
        full_name="Faith",
        code_hash="",
        expires_at=NOON,
    )
    records = {
        "patient": factory.create_patient(chw),
        "task": factory.create_task(chw),
        "facility": factory.create_facility(organization),
        "user": other_chw,
        "invite": factory.save_row(invite),
        "organization": organization,
    }
    for entity_type, record in records.items():
        create_entry(entity_type=entity_type, entity_id=record.id)

    entries = fetch_entries(admin_client)

    assert {entry["entityType"]: entry["subjectName"] for entry in entries} == {
        "patient": "Neema Achieng",
        "task": "Home visit",
        "facility": "Ojola Dispensary",
        "user": "Brian Kiprop",
        "invite": "Faith",
        "organization": "Lakeside Health",
    }


def test_deleted_record_has_no_name(admin_client, create_entry):
    patient_id = uuid4()
    create_entry(
        action="deleted", entity_type="patient", entity_id=patient_id, patient_id=patient_id
    )

    assert [entry["subjectName"] for entry in fetch_entries(admin_client)] == [None]


def test_patient_of_another_organization_is_not_named(
    admin_client, factory, foreign_admin, create_entry
):
    create_entry(entity_type="patient", entity_id=factory.create_patient(foreign_admin).id)

    assert [entry["subjectName"] for entry in fetch_entries(admin_client)] == [None]


def test_pages_run_from_newest_to_oldest(admin_client, create_entry):
    entry_ids = [create_entry(at=NOON - timedelta(microseconds=age)) for age in range(5)]

    assert list_ids(fetch_all_pages(admin_client, "/activity", limit=2)) == entry_ids


def test_entries_with_one_timestamp_appear_once_across_pages(admin_client, create_entry):
    entry_ids = [create_entry() for _ in range(6)]

    listed_ids = list_ids(fetch_all_pages(admin_client, "/activity", limit=2))

    assert sorted(listed_ids) == sorted(entry_ids)


def test_user_filter_keeps_the_entries_of_that_user(admin_client, other_chw, create_entry):
    create_entry()
    entry_id = create_entry(user=other_chw)

    assert list_ids(fetch_entries(admin_client, userId=other_chw.id)) == [entry_id]


def test_action_filter_keeps_the_entries_of_that_action(admin_client, create_entry):
    create_entry()
    entry_id = create_entry(action="joined")

    assert list_ids(fetch_entries(admin_client, action="joined")) == [entry_id]


def test_date_filter_covers_the_whole_local_day(admin_client, create_entry):
    times = ["13T00:00:00", "12T23:59:59.999", "12T00:00:00", "11T23:59:59.999"]
    entry_ids = [create_entry(at=f"2027-01-{time}+03:00") for time in times]

    entries = fetch_entries(admin_client, startDate="2027-01-12", endDate="2027-01-12")

    assert list_ids(entries) == entry_ids[1:3]


def test_entries_of_another_organization_are_hidden(admin_client, foreign_admin, create_entry):
    create_entry(user=foreign_admin)

    assert fetch_entries(admin_client) == []


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"cursor": "not a cursor"}, "cursor"),
        ({"cursor": "ሀ"}, "cursor"),
        ({"cursor": urlsafe_b64encode(b"7").decode()}, "cursor"),
        ({"cursor": urlsafe_b64encode(b'["a", "b"]').decode()}, "cursor"),
        ({"limit": 201}, "limit"),
        ({"action": "erased"}, "action"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"startDate": "2027-01-12", "endDate": "2027-01-11"}, "endDate"),
    ],
)
def test_invalid_parameter_is_named(admin_client, query, field):
    response = admin_client.get("/activity", query_string=query)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_no_route_changes_an_entry(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/activity")]

    assert {method for rule in rules for method in rule.methods} == {"GET", "HEAD", "OPTIONS"}
