"""Puts arbitrary values in every field and query parameter. None may cause a server error."""

import gzip
import json
from base64 import urlsafe_b64encode
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import strategies

from hodi.api.request_body import DEFAULT_MAX_BODY_BYTES
from hodi.patients.routes import MAX_REASSIGNMENT_BODY_BYTES
from hodi.sync.routes import MAX_PUSH_BODY_BYTES
from tests.security.routes import (
    OPERATIONS,
    build_body,
    build_payloads,
    build_push_body,
    send_request,
)

BODY_ROUTES = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]
QUERY_NAMES_BY_ROUTE = {
    route: names
    for route, operation in OPERATIONS.items()
    if (names := [item["name"] for item in operation["parameters"] if item["in"] == "query"])
}
BOUNDARY_VALUES = [
    None,
    "",
    "a\x00b",
    "\ud800",
    "%_\\'",
    "a" * 3_000,
    -1,
    2**31,
    10**400,
    1e308,
    float("nan"),
    float("inf"),
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59.999Z",
    "00000000-0000-0000-0000-000000000000",
    {"\ud800\x00": 1},
    json.loads("[" * 300 + "]" * 300),
]
JSON_VALUES = strategies.recursive(
    strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters()),
    lambda children: (
        strategies.lists(children) | strategies.dictionaries(strategies.text(), children)
    ),
    max_leaves=5,
)


@pytest.fixture
def settings(settings):
    settings.rate_limit_multiplier = 1_000
    return settings


def given_any_value(test):
    """Run `test` with each of BOUNDARY_VALUES, then with generated values, on one database."""
    test = hypothesis.given(value=JSON_VALUES)(test)
    for value in BOUNDARY_VALUES:
        test = hypothesis.example(value=value)(test)
    return hypothesis.settings(
        max_examples=10,
        deadline=None,
        derandomize=True,
        suppress_health_check=list(hypothesis.HealthCheck),
    )(test)


def list_variants(document, value):
    """Return the copies of `document` that have one node, at any depth, replaced by `value`."""
    variants = [value]
    if isinstance(document, dict):
        for key, child in document.items():
            variants += [document | {key: variant} for variant in list_variants(child, value)]
    elif isinstance(document, list):
        variants += [[variant] for variant in list_variants(document[0], value)]
    return variants


def get_body_limit(route):
    return {
        "POST /sync/push": MAX_PUSH_BODY_BYTES,
        "POST /users/{id}/reassign-patients": MAX_REASSIGNMENT_BODY_BYTES,
    }.get(route, DEFAULT_MAX_BODY_BYTES)


@pytest.mark.parametrize("route", BODY_ROUTES)
@given_any_value
def test_no_body_field_causes_a_server_error(admin_client, records, route, value):
    body = build_body(route, records)
    if route == "POST /sync/push":
        body["items"][0]["payload"] = {"id": body["items"][0]["id"]}

    for variant in list_variants(body, value):
        response = send_request(admin_client, route, records, data=json.dumps(variant))

        assert response.status_code < 500


@pytest.mark.parametrize("entity_type", ["patient", "screening", "referral", "task", "facility"])
@given_any_value
def test_each_pushed_payload_gets_its_own_result(admin_client, records, entity_type, value):
    variant_count = len(list_variants(build_payloads(records)[entity_type], value))
    # Each variant comes from a new payload, so that the record ids differ.
    payloads = [
        list_variants(build_payloads(records)[entity_type], value)[index]
        for index in range(variant_count)
    ]

    response = admin_client.post(
        "/sync/push", data=json.dumps(build_push_body(entity_type, payloads))
    )

    assert len(response.json["results"]) == variant_count


@pytest.mark.parametrize("entity_type", ["patient", "screening", "referral", "task", "facility"])
def test_the_unchanged_payload_is_accepted(admin_client, records, entity_type):
    body = build_push_body(entity_type, [build_payloads(records)[entity_type]])

    assert admin_client.post("/sync/push", json=body).json["results"][0]["status"] == 200


@pytest.mark.parametrize("route", QUERY_NAMES_BY_ROUTE)
@given_any_value
def test_no_query_parameter_causes_a_server_error(admin_client, records, route, value):
    text = quote(str(value), errors="surrogatepass")

    for name in QUERY_NAMES_BY_ROUTE[route]:
        response = send_request(admin_client, route, records, query_string=f"{name}={text}")

        assert response.status_code < 500


@given_any_value
def test_no_part_of_a_pull_cursor_causes_a_server_error(admin_client, records, value):
    *digests, change_number = admin_client.get("/sync/pull").json["cursor"].split(".")
    parts = [*digests, "0", change_number, "0", "0", str(records.patient.id)]

    for index in range(len(parts)):
        cursor = ".".join([*parts[:index], str(value), *parts[index + 1 :]])
        query = f"since={quote(cursor, errors='surrogatepass')}"

        assert admin_client.get("/sync/pull", query_string=query).status_code < 500


@pytest.mark.parametrize(
    "route", [route for route, names in QUERY_NAMES_BY_ROUTE.items() if "cursor" in names]
)
@given_any_value
def test_no_sort_key_in_a_page_cursor_causes_a_server_error(admin_client, records, route, value):
    cursor = urlsafe_b64encode(json.dumps([value, str(records.patient.id)]).encode()).decode()

    response = send_request(admin_client, route, records, query_string={"cursor": cursor})

    assert response.status_code < 500


@pytest.mark.parametrize("token", ["", "a.b.c", "é" * 10, "a" * 10_000, "e30.e30."])
def test_a_malformed_token_gets_401(client, token):
    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize(
    "body", [b"", b"\xff\xfe{", b"[" * 50_000, b"1" * 10_000], ids=lambda body: repr(body[:4])
)
def test_a_body_that_is_not_json_gets_400(client, body):
    assert client.post("/auth/login", data=body).status_code == 400


@pytest.mark.parametrize("route", BODY_ROUTES)
def test_an_oversized_body_gets_413(admin_client, records, route):
    body = b" " * (get_body_limit(route) + 1)

    assert send_request(admin_client, route, records, data=body).status_code == 413


@pytest.mark.parametrize("route", BODY_ROUTES)
def test_a_body_oversized_after_decompression_gets_413(admin_client, records, route):
    body = gzip.compress(b" " * (get_body_limit(route) + 1))

    response = send_request(
        admin_client, route, records, data=body, headers={"Content-Encoding": "gzip"}
    )

    assert response.status_code == 413
