"""Builds large exports in the worker, resumes interrupted ones and deletes expired ones."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from celery import shared_task
from sqlalchemy import BigInteger, delete, func, literal, select, update

from hodi.clock import get_now
from hodi.db import db
from hodi.exports.files import generate_file, store_file
from hodi.exports.models import Export
from hodi.jobs.queue import enqueue_job
from hodi.organizations.models import Organization

MAX_ATTEMPT_COUNT = 3
UNFINISHED_STATUSES = ("queued", "running")


@shared_task(name="exports.build")
def build_export(export_id: str) -> None:
    """Write the whole file in one transaction, so an interrupted attempt leaves no chunk behind.

    A second delivery of the job, during or after the first, does nothing.
    """
    export = lock_unfinished_export(UUID(export_id))
    if export is None:
        return
    if export.attempt_count >= MAX_ATTEMPT_COUNT:
        export.status = "failed"
    else:
        publish_progress(
            export, status="running", attempt_count=export.attempt_count + 1, written_row_count=0
        )
        store_file(export, generate_content(export))
        export.status = "ready"
        export.written_row_count = export.row_count
    db.session.commit()


@shared_task(name="exports.resume")
def resume_exports() -> None:
    """Queue every unfinished export again, since its worker or its message may have been lost."""
    statement = select(Export.id).where(Export.status.in_(UNFINISHED_STATUSES))
    for export_id in db.session.scalars(statement):
        enqueue_job(build_export, str(export_id))


@shared_task(name="exports.delete_expired")
def delete_expired_exports() -> None:
    db.session.execute(delete(Export).where(Export.expires_at <= get_now()))
    db.session.commit()


def lock_unfinished_export(export_id: UUID) -> Export | None:
    """Take an advisory lock, because a row lock would block `publish_progress`."""
    lock_key = literal(export_id.int % 2**63, BigInteger)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    export = db.session.get(Export, export_id)
    return export if export and export.status in UNFINISHED_STATUSES else None


def publish_progress(export: Export, **values: Any) -> None:
    """Commit `values` on a second connection, so the API sees them while the file is written."""
    with db.engine.begin() as connection:
        connection.execute(update(Export).where(Export.id == export.id).values(**values))


def generate_content(export: Export) -> Iterator[bytes]:
    organization = db.session.get_one(Organization, export.org_id)
    written_row_count = byte_count = 0
    for part in generate_file(organization, export):
        yield part.content
        written_row_count += part.row_count
        byte_count += len(part.content)
        # Records that were synced after the request can exceed row_count.
        publish_progress(export, written_row_count=min(written_row_count, export.row_count))
    export.byte_count = byte_count
