import logging

import pytest
from sqlalchemy import select, text

from hodi.db import db
from hodi.logs import LOG_FORMAT, RedactingFormatter
from tests.security.routes import (
    CODE,
    EMAIL,
    OPERATIONS,
    PASSWORD,
    build_payloads,
    build_push_body,
    send_request,
)

PATIENT_NAME = "Zawadi"


@pytest.fixture
def get_log(app, caplog):
    """Return a function that formats the records so far as the server's handler does."""
    formatter = RedactingFormatter(LOG_FORMAT)
    return lambda: "\n".join(formatter.format(record) for record in caplog.records)


def test_no_route_logs_its_input(admin_client, records, caplog, get_log):
    caplog.set_level(logging.DEBUG)
    token = admin_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    for entity_type, payload in build_payloads(records).items():
        admin_client.post("/sync/push", json=build_push_body(entity_type, [payload]))

    for route in OPERATIONS:
        send_request(admin_client, route, records, query_string={"search": PATIENT_NAME})

    log = get_log()
    private_values = [PATIENT_NAME, "Wekesa", "headache", "systolic", EMAIL, PASSWORD, CODE, token]
    assert [value for value in private_values if value in log] == []


def test_a_request_is_logged_by_its_route_pattern(admin_client, records, get_log):
    admin_client.get(f"/patients/{records.patient.id}")

    assert "GET /patients/<uuid:patient_id> 200" in get_log()


def test_a_database_error_is_logged_without_the_value_that_it_quotes(create_new_app, get_log):
    app = create_new_app()

    @app.get("/failure")
    def cast_name_to_integer():
        db.session.execute(select(text("CAST(:name AS integer)")), {"name": PATIENT_NAME})

    app.test_client().get("/failure")

    assert "psycopg2.errors.InvalidTextRepresentation" in get_log()
    assert PATIENT_NAME not in get_log()
