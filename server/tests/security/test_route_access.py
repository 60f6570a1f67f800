"""Calls every route of openapi.json as each kind of caller who must not get the data."""

import pytest

from tests.security.routes import (
    ADMIN_ROUTES,
    OPERATIONS,
    PROTECTED_ROUTES,
    PUBLIC_ROUTES,
    USER_ROUTES,
    send_request,
)

# These name one of the organization's records, in the path or the body.
RECORD_ROUTES = [route for route in PROTECTED_ROUTES if "{id}" in route] + ["POST /sync/push"]
COLLECTION_ROUTES = [route for route in PROTECTED_ROUTES if route not in RECORD_ROUTES]


def find_records(response, records):
    """Return the names of the records whose id appears in `response`."""
    found = {name for name, record in vars(records).items() if str(record.id) in response.text}
    if records.patient.family_name in response.text:
        found.add("patient")
    return found


def test_every_route_is_covered():
    assert sorted(PUBLIC_ROUTES + PROTECTED_ROUTES) == sorted(OPERATIONS)


def test_the_document_lists_every_route_of_the_app(app):
    assert len(list(app.url_map.iter_rules())) == len(OPERATIONS)


def test_only_the_expected_routes_are_public():
    public_routes = [route for route, operation in OPERATIONS.items() if not operation["security"]]

    assert sorted(public_routes) == sorted(PUBLIC_ROUTES)


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_the_organizations_admin_is_admitted(admin_client, records, route):
    assert send_request(admin_client, route, records).status_code in {200, 201, 204, 409}


def test_a_response_with_patient_data_may_not_be_cached(admin_client, records):
    assert send_request(admin_client, "GET /patients/{id}", records).cache_control.no_store


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_a_caller_without_a_token_gets_401(client, records, route):
    assert send_request(client, route, records).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_a_deactivated_admin_gets_403(factory, organization, records, route):
    user = factory.create_user(organization, role="admin", status="inactive")

    response = send_request(factory.create_client(user), route, records)

    assert (response.status_code, response.json["code"]) == (403, "account_deactivated")


@pytest.mark.parametrize("route", sorted({*ADMIN_ROUTES, *RECORD_ROUTES}))
def test_another_chw_gets_403(factory, other_chw, records, route):
    assert send_request(factory.create_client(other_chw), route, records).status_code == 403


@pytest.mark.parametrize("route", [route for route in USER_ROUTES if route in COLLECTION_ROUTES])
def test_another_chw_sees_no_patient_data(factory, other_chw, records, route):
    response = send_request(factory.create_client(other_chw), route, records)

    assert response.status_code < 300
    assert find_records(response, records) <= {"admin", "chw", "facility"}


@pytest.mark.parametrize("route", RECORD_ROUTES)
def test_another_organizations_admin_gets_403(factory, foreign_admin, records, route):
    assert send_request(factory.create_client(foreign_admin), route, records).status_code == 403


@pytest.mark.parametrize("route", COLLECTION_ROUTES)
def test_another_organizations_admin_sees_no_record(factory, foreign_admin, records, route):
    response = send_request(factory.create_client(foreign_admin), route, records)

    assert response.status_code < 300
    assert find_records(response, records) == set()


@pytest.mark.parametrize(
    ("route", "parameter"),
    [
        (route, parameter["name"])
        for route, operation in OPERATIONS.items()
        for parameter in operation["parameters"]
        if parameter["in"] == "query" and parameter["name"].endswith("Id")
    ],
)
def test_filtering_by_another_organizations_user_shows_no_record(
    factory, foreign_admin, records, route, parameter
):
    client = factory.create_client(foreign_admin)

    response = send_request(client, route, records, query_string={parameter: records.chw.id})

    assert find_records(response, records) <= ({"chw"} if response.status_code == 403 else set())
