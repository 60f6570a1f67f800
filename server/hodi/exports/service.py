"""Creates exports and decides who may read them."""

from datetime import timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from hodi.activity.recording import record_activity
from hodi.auth.guards import Actor
from hodi.clock import get_now
from hodi.config import get_settings
from hodi.dashboard.date_range import validate_date_order
from hodi.dashboard.periods import Period
from hodi.db import db
from hodi.errors import ApiError, ErrorCode, create_validation_error
from hodi.exports.datasets import DATASETS
from hodi.exports.files import generate_file
from hodi.exports.jobs import build_export
from hodi.exports.models import Export
from hodi.exports.schemas import ExportRequest
from hodi.jobs.queue import enqueue_job
from hodi.tenancy import get_tenant_record

MAX_RANGE_DAYS = 3_660
EXPORT_LIFETIME = timedelta(hours=24)


def prepare_export(actor: Actor, request: ExportRequest) -> Export:
    """Validate `request` and count its rows. The result is not stored."""
    validate_date_order(request.start_date, request.end_date)
    period = Period(request.start_date, request.end_date, ZoneInfo(actor.organization.time_zone))
    if period.day_count > MAX_RANGE_DAYS:
        raise create_validation_error({"startDate": ErrorCode.OUT_OF_RANGE})
    return Export(
        id=uuid4(),
        org_id=actor.org_id,
        requested_by=actor.user_id,
        dataset=request.dataset,
        format=request.format,
        start_date=request.start_date,
        end_date=request.end_date,
        language=request.language or actor.user.language,
        row_count=DATASETS[request.dataset].count_records(actor.org_id, period),
        expires_at=get_now() + EXPORT_LIFETIME,
    )


def needs_worker(export: Export) -> bool:
    return export.row_count > get_settings().export_inline_row_limit


def build_inline_file(actor: Actor, export: Export) -> bytes:
    content = b"".join(part.content for part in generate_file(actor.organization, export))
    log_export(actor, export)
    return content


def queue_export(actor: Actor, export: Export) -> None:
    # The row is committed first, since the worker may start at once.
    db.session.add(export)
    db.session.commit()
    if not enqueue_job(build_export, str(export.id)):
        db.session.delete(export)
        db.session.commit()
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The job queue is unavailable.")
    log_export(actor, export)


def log_export(actor: Actor, export: Export) -> None:
    record_activity(actor.user, "exported", "export", export.id, status=export.dataset)
    db.session.commit()


def get_unexpired_export(org_id: UUID, export_id: UUID) -> Export:
    export = get_tenant_record(Export, export_id, org_id)
    if export.expires_at <= get_now():
        raise ApiError(410, ErrorCode.EXPORT_EXPIRED, f"Export {export_id} has expired.")
    return export


def get_ready_export(org_id: UUID, export_id: UUID) -> Export:
    export = get_unexpired_export(org_id, export_id)
    if export.status == "failed":
        raise ApiError(409, ErrorCode.EXPORT_FAILED, f"Export {export_id} failed.")
    if export.status != "ready":
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Export {export_id} has no file yet.")
    return export
