from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import func, select

from hodi.clock import get_now
from hodi.exports import csv_file, jobs, service
from hodi.exports.models import Export, ExportChunk
from tests.exports.requests import IN_RANGE, extract_pdf_text, parse_csv, request_export

PATIENT_COUNT = 5


@pytest.fixture
def settings(settings):
    settings.export_inline_row_limit = PATIENT_COUNT - 1
    return settings


@pytest.fixture(autouse=True)
def patients(factory, chw, monkeypatch):
    monkeypatch.setattr(csv_file, "BATCH_ROW_COUNT", 2)
    return [factory.create_patient(chw, created_at=IN_RANGE) for _ in range(PATIENT_COUNT)]


@pytest.fixture(autouse=True)
def queued_export_ids(monkeypatch):
    """Stands in for the queue, so that each test decides when and how a job runs."""
    export_ids = []

    def enqueue_job(_job, export_id):
        export_ids.append(export_id)
        return True

    monkeypatch.setattr(service, "enqueue_job", enqueue_job)
    monkeypatch.setattr(jobs, "enqueue_job", enqueue_job)
    return export_ids


@pytest.fixture
def export_id(admin_client):
    return request_export(admin_client, "patients").json["id"]


def run_job(app, job, *arguments):
    with app.app_context():
        job.run(*arguments)


def interrupt_build(app, export_id):
    """Stop a build after its header and first batch of rows, as a worker's shutdown would."""
    generate_file = jobs.generate_file

    def generate_first_batch(*arguments):
        parts = generate_file(*arguments)
        yield next(parts)
        yield next(parts)
        raise SystemExit

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(jobs, "generate_file", generate_first_batch)
        with pytest.raises(SystemExit):
            run_job(app, jobs.build_export, export_id)


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def test_export_above_the_row_limit_is_queued(admin_client, queued_export_ids):
    response = request_export(admin_client, "patients")

    assert (response.status_code, response.json["status"]) == (202, "queued")
    assert queued_export_ids == [response.json["id"]]


def test_export_at_the_row_limit_is_returned_at_once(admin_client, settings):
    settings.export_inline_row_limit = PATIENT_COUNT

    assert len(parse_csv(request_export(admin_client, "patients"))) == PATIENT_COUNT


def test_queued_export_appears_in_the_activity_log(admin_client, export_id):
    entries = admin_client.get("/activity?action=exported").json["items"]

    assert [entry["entityId"] for entry in entries] == [export_id]


def test_built_file_equals_the_inline_file(app, admin_client, settings, export_id):
    run_job(app, jobs.build_export, export_id)
    settings.export_inline_row_limit = PATIENT_COUNT

    built_file = admin_client.get(f"/exports/{export_id}/file").data

    assert built_file == request_export(admin_client, "patients").data


def test_built_export_reports_its_size(app, admin_client, export_id):
    run_job(app, jobs.build_export, export_id)

    export = admin_client.get(f"/exports/{export_id}").json

    assert (export["status"], export["writtenRowCount"]) == ("ready", PATIENT_COUNT)
    assert export["byteCount"] == len(admin_client.get(f"/exports/{export_id}/file").data)


def test_worker_builds_a_pdf(app, admin_client):
    export_id = request_export(admin_client, "patients", "pdf").json["id"]

    run_job(app, jobs.build_export, export_id)

    assert "5 of 5" in extract_pdf_text(admin_client.get(f"/exports/{export_id}/file"))


def test_progress_is_visible_before_the_file_is_committed(app, admin_client, export_id):
    interrupt_build(app, export_id)

    export = admin_client.get(f"/exports/{export_id}").json

    assert (export["status"], export["writtenRowCount"]) == ("running", 2)


def test_unfinished_export_has_no_file(app, admin_client, export_id):
    interrupt_build(app, export_id)

    assert admin_client.get(f"/exports/{export_id}/file").status_code == 404


def test_interrupted_export_is_queued_again(app, export_id, queued_export_ids):
    interrupt_build(app, export_id)
    queued_export_ids.clear()

    run_job(app, jobs.resume_exports)

    assert queued_export_ids == [export_id]


def test_second_attempt_writes_each_row_once(app, admin_client, patients, export_id):
    interrupt_build(app, export_id)

    run_job(app, jobs.build_export, export_id)

    rows = parse_csv(admin_client.get(f"/exports/{export_id}/file"))
    assert sorted(row["id"] for row in rows) == sorted(str(patient.id) for patient in patients)


def test_job_delivered_after_the_build_does_nothing(app, session, export_id):
    run_job(app, jobs.build_export, export_id)

    run_job(app, jobs.build_export, export_id)

    assert session.scalar(select(Export.attempt_count)) == 1


def test_job_delivered_during_the_build_does_nothing(app, session, export_id):
    with app.app_context():
        jobs.lock_unfinished_export(UUID(export_id))

        run_job(app, jobs.build_export, export_id)

    assert session.scalar(select(Export.attempt_count)) == 0


def test_export_fails_after_its_last_attempt(app, admin_client, export_id):
    for _ in range(jobs.MAX_ATTEMPT_COUNT):
        interrupt_build(app, export_id)

    run_job(app, jobs.build_export, export_id)

    assert admin_client.get(f"/exports/{export_id}/file").json["code"] == "export_failed"


def test_unavailable_queue_refuses_the_export_and_stores_nothing(
    admin_client, session, monkeypatch
):
    monkeypatch.setattr(service, "enqueue_job", lambda *_: False)

    response = request_export(admin_client, "patients")

    assert (response.status_code, count_rows(session, Export)) == (503, 0)


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_admin_of_another_organization_is_forbidden(app, factory, foreign_admin, export_id, suffix):
    run_job(app, jobs.build_export, export_id)

    response = factory.create_client(foreign_admin).get(f"/exports/{export_id}{suffix}")

    assert response.status_code == 403


def test_expired_export_is_refused(app, factory, admin, export_id):
    run_job(app, jobs.build_export, export_id)

    with time_machine.travel(get_now() + timedelta(hours=24)):
        response = factory.create_client(admin).get(f"/exports/{export_id}/file")

    assert (response.status_code, response.json["code"]) == (410, "export_expired")


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (24, False)])
def test_cleanup_deletes_only_expired_files(app, session, export_id, age_hours, is_kept):
    run_job(app, jobs.build_export, export_id)

    with time_machine.travel(get_now() + timedelta(hours=age_hours)):
        run_job(app, jobs.delete_expired_exports)

    assert (count_rows(session, ExportChunk) > 0) == is_kept
