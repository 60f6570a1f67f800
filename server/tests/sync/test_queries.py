"""Guards against a query per record, and against reading rows that the result does not need."""

import pytest
from sqlalchemy import text

from tests.query_plans import get_largest_scan
from tests.sync.phone import (
    advance_referral,
    build_item,
    build_patient,
    build_referral,
    build_screening,
    build_task,
)

COLLEAGUE_ROW_COUNT = 3_000


@pytest.fixture
def build_visit_items(chw, facility):
    def build_items(visit_count):
        items = []
        for _ in range(visit_count):
            patient = build_patient()
            screening = build_screening(patient["id"])
            referral = build_referral(patient["id"], facility.id, chw, screeningId=screening["id"])
            task = build_task(chw, patientId=patient["id"], referralId=referral["id"])
            payloads = {
                "patient": patient,
                "screening": screening,
                "referral": referral,
                "task": task,
            }
            items += [build_item(*entry) for entry in payloads.items()]
        return items

    return build_items


@pytest.fixture
def colleague_rows(factory, organization, other_chw, session):
    patient = factory.create_patient(other_chw)
    referral = factory.create_referral(patient, factory.create_facility(organization))
    for row in (
        factory.create_screening(patient),
        referral,
        factory.create_task(other_chw, patient),
    ):
        factory.copy_row(row, COLLEAGUE_ROW_COUNT)
    session.execute(text("ANALYZE"))


def test_statement_count_of_new_records_is_constant(phone, build_visit_items, capture_statements):
    with capture_statements() as small_push:
        phone.push_items(*build_visit_items(2))
    with capture_statements() as large_push:
        phone.push_items(*build_visit_items(100))

    assert len(large_push) == len(small_push)


def test_statement_count_of_edits_is_constant(phone, chw, build_visit_items, capture_statements):
    items = build_visit_items(52)
    phone.push_items(*items)
    completions = [
        build_item("referral", advance_referral(item["payload"], chw, "received", "completed"))
        for item in items
        if item["entityType"] == "referral"
    ]

    with capture_statements() as small_push:
        phone.push_items(*completions[:2])
    with capture_statements() as large_push:
        phone.push_items(*completions[2:])

    assert len(large_push) == len(small_push)


def test_statement_count_of_a_reassignment_is_constant(
    factory,
    phone,
    chw,
    other_chw,
    patient,
    build_visit_items,
    reassign_patients,
    capture_statements,
):
    phone.push_items(*build_visit_items(50))

    with capture_statements() as small_move:
        reassign_patients(chw, other_chw, patientIds=[str(patient.id)])
    with capture_statements() as large_move:
        reassign_patients(chw, other_chw)

    assert len(large_move) <= len(small_move)


def test_empty_pull_takes_three_statements(factory, phone, other_chw, capture_statements):
    phone.pull_all()
    factory.create_patient(other_chw)

    with capture_statements() as statements:
        phone.pull_page()

    assert len(statements) == 3


def test_first_pull_reads_no_colleagues_rows(
    colleague_rows, phone, build_visit_items, capture_statements, session
):
    phone.push_items(*build_visit_items(2))

    with capture_statements() as statements:
        phone.pull_all()

    assert get_largest_scan(session, statements) < 100


def test_admins_later_pull_reads_no_earlier_rows(
    colleague_rows, phone, admin_phone, build_visit_items, capture_statements, session
):
    admin_phone.pull_all()
    phone.push_items(*build_visit_items(2))

    with capture_statements() as statements:
        admin_phone.pull_all()

    assert get_largest_scan(session, statements) < 100


def test_push_reads_no_colleagues_rows(
    colleague_rows, phone, build_visit_items, capture_statements, session
):
    with capture_statements() as statements:
        phone.push_items(*build_visit_items(2))

    assert get_largest_scan(session, statements) < 100
