"""Kills a real worker while it builds an export."""

from sqlalchemy import text

from hodi.exports.jobs import resume_exports
from tests.exports.requests import IN_RANGE, parse_csv, request_export
from tests.processes import WORKER_COMMAND, wait_until

SCREENING_COUNT = 5_001
ADVISORY_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
    " WHERE locktype = 'advisory' AND datname = current_database()"
)


def test_export_of_a_killed_worker_resumes_with_each_row_once(
    app, engine, session, factory, admin_client, patient, start_process
):
    factory.copy_row(factory.create_screening(patient, performed_at=IN_RANGE), SCREENING_COUNT - 1)
    path = f"/exports/{request_export(admin_client, 'screenings').json['id']}"
    with engine.begin() as connection:
        # The lock stops the build before it can finish.
        connection.execute(text("LOCK TABLE screenings"))
        worker = start_process(*WORKER_COMMAND)
        wait_until(lambda: admin_client.get(path).json["status"] == "running")
        worker.kill()
    wait_until(lambda: session.scalar(ADVISORY_LOCK_COUNT) == 0)

    with app.app_context():
        resume_exports.run()
    start_process(*WORKER_COMMAND)
    wait_until(lambda: admin_client.get(path).json["status"] == "ready")

    ids = [row["id"] for row in parse_csv(admin_client.get(f"{path}/file"))]
    assert len(ids) == len(set(ids)) == SCREENING_COUNT
