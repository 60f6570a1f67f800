from datetime import datetime, timedelta

import pytest

from tests.dashboard.known_answers import NOW

COUNT_KEY_BY_LIST = {
    "overdue-referrals": "overdueReferralCount",
    "unreferred-screenings": "unreferredScreeningCount",
    "unsynced-chws": "unsyncedChwCount",
}
YESTERDAY = NOW - timedelta(days=1)
LAST_WEEK = NOW - timedelta(days=7)


def count_cases(client, list_name, **query):
    """Return the dashboard's count, after checking that the list has as many items."""
    needs_action = client.get("/dashboard", query_string=query).json["needsAction"]
    items = client.get(f"/dashboard/{list_name}", query_string=query).json["items"]
    assert needs_action[COUNT_KEY_BY_LIST[list_name]] == len(items)
    return len(items)


def create_flagged_screening(factory, patient, **overrides):
    columns = {"red_flags": ["highFever"], "urgency": "urgent", "performed_at": YESTERDAY}
    return factory.create_screening(patient, **columns | overrides)


@pytest.mark.parametrize(
    ("urgency", "opened_at", "expected_count"),
    [
        ("urgent", "2027-01-10T23:59:59+03:00", 1),
        ("urgent", "2027-01-11T00:00:00+03:00", 0),
        ("emergency", "2027-01-11T23:59:59+03:00", 1),
        ("emergency", "2027-01-12T00:00:00+03:00", 0),
        ("routine", "2026-11-01T12:00:00+03:00", 0),
    ],
)
def test_referral_is_overdue_from_the_day_after_its_follow_up_date(
    admin_client, factory, patient, facility, urgency, opened_at, expected_count
):
    created_at = datetime.fromisoformat(opened_at)
    factory.create_referral(patient, facility, urgency=urgency, created_at=created_at)

    assert count_cases(admin_client, "overdue-referrals") == expected_count


@pytest.mark.parametrize(
    ("status", "expected_count"), [("open", 1), ("received", 1), ("completed", 0), ("cancelled", 0)]
)
def test_referral_is_overdue_until_it_is_closed(
    admin_client, factory, patient, facility, status, expected_count
):
    factory.create_referral(patient, facility, status=status, created_at=LAST_WEEK)

    assert count_cases(admin_client, "overdue-referrals") == expected_count


def test_overdue_referral_names_its_people_and_local_follow_up_date(
    admin_client, factory, chw, patient, facility
):
    referral = factory.create_referral(patient, facility, created_at=LAST_WEEK)

    assert admin_client.get("/dashboard/overdue-referrals").json["items"] == [
        {
            "id": str(referral.id),
            "patientId": str(patient.id),
            "patientName": "Neema Achieng",
            "shortCode": "PT-00001",
            "chwId": str(chw.id),
            "chwName": "Amina Otieno",
            "facilityName": "Ojola Dispensary",
            "urgency": "urgent",
            "status": "open",
            "createdAt": "2027-01-05T21:30:00.000Z",
            "followUpDate": "2027-01-08",
        }
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({}, 1),
        ({"red_flags": [], "urgency": None}, 0),
        ({"entered_in_error": True}, 0),
        ({"performed_at": NOW - timedelta(days=89)}, 1),
        ({"performed_at": NOW - timedelta(days=90)}, 0),
    ],
)
def test_only_a_recent_valid_red_flag_needs_a_referral(
    admin_client, factory, patient, overrides, expected_count
):
    create_flagged_screening(factory, patient, **overrides)

    assert count_cases(admin_client, "unreferred-screenings") == expected_count


@pytest.mark.parametrize(("referred_at", "expected_count"), [(LAST_WEEK, 1), (NOW, 0)])
def test_unlinked_referral_answers_only_an_earlier_red_flag(
    admin_client, factory, patient, facility, referred_at, expected_count
):
    create_flagged_screening(factory, patient)
    factory.create_referral(patient, facility, created_at=referred_at)

    assert count_cases(admin_client, "unreferred-screenings") == expected_count


def test_linked_referral_answers_a_red_flag_whatever_its_time(
    admin_client, factory, patient, facility
):
    screening = create_flagged_screening(factory, patient)
    factory.create_referral(patient, facility, screening_id=screening.id, created_at=LAST_WEEK)

    assert count_cases(admin_client, "unreferred-screenings") == 0


@pytest.mark.parametrize("is_linked", [True, False])
@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [({"urgency": "emergency"}, 0), ({"urgency": "routine"}, 1), ({"status": "cancelled"}, 1)],
)
def test_cancelled_or_less_urgent_referral_leaves_the_red_flag_unreferred(
    admin_client, factory, patient, facility, is_linked, overrides, expected_count
):
    screening = create_flagged_screening(factory, patient)
    link = {"screening_id": screening.id, "created_at": LAST_WEEK} if is_linked else {}
    factory.create_referral(patient, facility, **{"created_at": NOW} | link | overrides)

    assert count_cases(admin_client, "unreferred-screenings") == expected_count


def test_red_flag_of_an_inactive_patient_needs_no_action(admin_client, factory, chw):
    create_flagged_screening(factory, factory.create_patient(chw, active=False))

    assert count_cases(admin_client, "unreferred-screenings") == 0


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"last_synced_at": LAST_WEEK}, 1),
        ({"last_synced_at": LAST_WEEK + timedelta(seconds=1)}, 0),
        ({"last_synced_at": None, "created_at": LAST_WEEK}, 1),
        ({"last_synced_at": None, "created_at": YESTERDAY}, 0),
        ({"last_synced_at": LAST_WEEK, "status": "inactive"}, 0),
        ({"last_synced_at": LAST_WEEK, "role": "admin"}, 0),
    ],
)
def test_active_chw_is_unsynced_after_seven_days(
    admin_client, factory, organization, overrides, expected_count
):
    factory.create_user(organization, **overrides)

    assert count_cases(admin_client, "unsynced-chws") == expected_count


@pytest.fixture
def chw_with_every_case(factory, organization, facility):
    chw = factory.create_user(organization, last_synced_at=LAST_WEEK)
    patient = factory.create_patient(chw)
    factory.create_referral(patient, facility, created_at=LAST_WEEK)
    create_flagged_screening(factory, patient)
    return chw


@pytest.mark.parametrize("list_name", COUNT_KEY_BY_LIST)
def test_user_filter_keeps_only_the_cases_of_that_chw(
    admin_client, chw_with_every_case, other_chw, list_name
):
    assert count_cases(admin_client, list_name, userId=chw_with_every_case.id) == 1
    assert count_cases(admin_client, list_name, userId=other_chw.id) == 0


@pytest.mark.usefixtures("chw_with_every_case")
@pytest.mark.parametrize("list_name", COUNT_KEY_BY_LIST)
def test_cases_of_another_organization_are_hidden(factory, foreign_admin, list_name):
    assert count_cases(factory.create_client(foreign_admin), list_name) == 0
