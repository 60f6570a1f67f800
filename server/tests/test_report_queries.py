"""Guards the admin's routes against a query per row, and against reading old records."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from hodi.activity.models import ActivityEntry
from hodi.clock import get_now
from tests.exports.requests import IN_RANGE, request_export
from tests.query_plans import get_largest_scan

OLD_ROW_COUNT = 3_000
PAGED_PATHS = [
    "/activity",
    "/activity?action=created",
    "/activity?action=exported",
    "/dashboard/overdue-referrals",
    "/dashboard/unreferred-screenings",
    "/directory/referrals?state=open",
    "/directory/tasks?status=pending",
]


@pytest.fixture
def create_caseload(factory, organization):
    """Create a CHW with one record of each kind, all dated `instant`, and return the records."""

    def insert_records(instant):
        chw = factory.create_user(organization)
        patient = factory.create_patient(chw, created_at=instant)
        facility = factory.create_facility(organization)
        entry = ActivityEntry(
            org_id=organization.id,
            user_id=chw.id,
            action="created",
            entity_type="screening",
            entity_id=uuid4(),
            patient_id=patient.id,
            at=instant,
        )
        return [
            factory.create_referral(patient, facility, created_at=instant - timedelta(days=3)),
            factory.create_screening(patient, urgency="urgent", performed_at=instant),
            factory.create_task(chw, patient, due_date=instant.date()),
            factory.save_row(entry),
        ]

    return insert_records


@pytest.fixture
def _old_records(factory, session, create_caseload):
    for record in create_caseload(get_now() - timedelta(days=365)):
        factory.copy_row(record, OLD_ROW_COUNT)
    session.execute(text("VACUUM ANALYZE"))


@pytest.mark.parametrize("path", ["/dashboard", "/directory/patients", *PAGED_PATHS])
def test_statement_count_of_a_route_is_constant(
    admin_client, create_caseload, capture_statements, path
):
    create_caseload(get_now())
    with capture_statements() as for_one_caseload:
        admin_client.get(path)

    for _ in range(3):
        create_caseload(get_now())
    with capture_statements() as for_four_caseloads:
        admin_client.get(path)

    assert len(for_four_caseloads) == len(for_one_caseload)


@pytest.mark.parametrize("export_format", ["csv", "pdf"])
def test_statement_count_of_an_export_is_constant(
    admin_client, create_caseload, capture_statements, export_format
):
    create_caseload(IN_RANGE)
    with capture_statements() as for_one_caseload:
        request_export(admin_client, "referrals", export_format)

    for _ in range(3):
        create_caseload(IN_RANGE)
    with capture_statements() as for_four_caseloads:
        request_export(admin_client, "referrals", export_format)

    assert len(for_four_caseloads) == len(for_one_caseload)


@pytest.mark.usefixtures("_old_records")
@pytest.mark.parametrize("path", PAGED_PATHS)
def test_list_reads_about_one_page_of_rows(admin_client, session, capture_statements, path):
    with capture_statements() as statements:
        admin_client.get(path)

    assert get_largest_scan(session, statements) < OLD_ROW_COUNT / 10


@pytest.mark.usefixtures("_old_records")
def test_dashboard_figures_read_no_records_before_the_periods(
    admin_client, session, capture_statements
):
    with capture_statements() as statements:
        admin_client.get("/dashboard?rangeDays=90")

    figure_statements = [statement for statement in statements if "highlighted" in statement[0]]
    assert get_largest_scan(session, figure_statements) < OLD_ROW_COUNT / 10
