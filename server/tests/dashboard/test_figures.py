from datetime import datetime

import pytest
import time_machine

from tests.dashboard.known_answers import KNOWN_ANSWERS, insert_known_records


@pytest.fixture
def _known_records(factory, organization):
    insert_known_records(factory, organization)


@pytest.mark.usefixtures("_known_records")
@pytest.mark.parametrize("expected", KNOWN_ANSWERS["expectedFigures"])
def test_totals_equal_the_known_answers(admin_client, expected):
    query = {"rangeDays": expected["rangeDays"], "userId": expected["userId"]}

    dashboard = admin_client.get("/dashboard", query_string=query).json

    compared_keys = ("startDate", "endDate", "totals", "previousTotals")
    assert [dashboard[key] for key in compared_keys] == [expected[key] for key in compared_keys]


@pytest.mark.usefixtures("_known_records")
def test_series_has_every_day_split_at_local_midnight(admin_client):
    dashboard = admin_client.get("/dashboard?rangeDays=7").json

    assert dashboard["days"] == KNOWN_ANSWERS["expectedOrganizationDays"]


@pytest.mark.usefixtures("_known_records")
def test_users_have_their_own_figures_with_most_screenings_first(admin_client):
    names = {user["id"]: user["fullName"] for user in KNOWN_ANSWERS["users"]}

    users = admin_client.get("/dashboard?rangeDays=7").json["users"]

    assert users == [
        {"userId": expected["userId"], "fullName": names[expected["userId"]], **expected["totals"]}
        for expected in KNOWN_ANSWERS["expectedFigures"]
        if expected["rangeDays"] == 7 and expected["userId"]
    ]


def test_active_chw_without_work_is_listed(admin_client, chw):
    users = admin_client.get("/dashboard").json["users"]

    assert [(user["userId"], user["screeningsDone"]) for user in users] == [(str(chw.id), 0)]


def test_inactive_chw_is_listed_only_with_work(admin_client, factory, organization):
    factory.create_user(organization, status="inactive")
    former_chw = factory.create_user(organization, status="inactive")
    factory.create_patient(former_chw)

    users = admin_client.get("/dashboard").json["users"]

    assert [user["userId"] for user in users] == [str(former_chw.id)]


def test_day_of_25_hours_counts_its_last_hour(factory):
    organization = factory.create_organization(time_zone="Africa/Cairo")
    admin = factory.create_user(organization, role="admin")
    factory.create_patient(admin, created_at=datetime.fromisoformat("2024-10-31T23:30+02:00"))

    with time_machine.travel(datetime.fromisoformat("2024-11-02T12:00Z")):
        days = factory.create_client(admin).get("/dashboard?rangeDays=7").json["days"]

    assert [day["date"] for day in days if day["patientsRegistered"]] == ["2024-10-31"]


@pytest.mark.usefixtures("_known_records")
def test_work_of_another_organization_is_not_counted(factory, foreign_admin):
    dashboard = factory.create_client(foreign_admin).get("/dashboard").json

    assert set(dashboard["totals"].values()) == {0}
    assert dashboard["users"] == []


def test_user_of_another_organization_is_forbidden(admin_client, foreign_admin):
    assert admin_client.get(f"/dashboard?userId={foreign_admin.id}").status_code == 403


@pytest.mark.parametrize("range_days", ["0", "14", "-7", "week", ""])
def test_unsupported_range_is_refused(admin_client, range_days):
    response = admin_client.get(f"/dashboard?rangeDays={range_days}")

    assert (response.status_code, response.json["fields"]) == (422, {"rangeDays": "invalid_value"})
